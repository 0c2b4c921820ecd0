// graphile-worker keeps the job of a killed process locked for 4 hours. A job that users wait for is therefore enqueued
// again while its record is unfinished, and an advisory lock, which ends with its connection, prevents a double run.
import { sql } from 'kysely';
import type { CompanyContext } from '../context.ts';
import { enqueueJob, type Job, type JobContext } from './job.ts';

/** Creates the scheduled job that enqueues `job` for each unfinished record. `job` must use `tryExclusiveTransaction`. */
export function createResumeJob(job: Job, listUnfinished: (context: CompanyContext) => Promise<{ id: string }[]>): Job {
  return {
    name: `resume_${job.name}`,
    schedule: '*/2 * * * *',
    run: (jobContext) =>
      jobContext.runTransaction(async (context) => {
        for (const { id } of await listUnfinished(context)) {
          await enqueueJob(context, job, id);
        }
      }),
  };
}

/** Runs `callback` in a transaction and returns its result, or undefined if another run holds the job's record. */
export function tryExclusiveTransaction<Result>(
  job: JobContext,
  callback: (context: CompanyContext) => Promise<Result>,
  options?: Parameters<JobContext['runTransaction']>[1],
): Promise<Result | undefined> {
  return job.runTransaction(async (context) => {
    // A host that disappears does not close its connection, so only this timeout would release the lock.
    await sql`set local idle_in_transaction_session_timeout = '2min'`.execute(context.transaction);
    const { isAcquired } = await context.transaction
      .selectNoFrom(
        sql<boolean>`pg_try_advisory_xact_lock(hashtextextended(${`job:${context.company.id}:${job.recordId}`}, 0))`.as(
          'isAcquired',
        ),
      )
      .executeTakeFirstOrThrow();
    return isAcquired ? callback(context) : undefined;
  }, options);
}
