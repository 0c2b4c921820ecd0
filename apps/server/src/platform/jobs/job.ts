import { sql } from 'kysely';
import type { CompanyContext } from '../context.ts';
import type { CompanyTransactionOptions } from '../database/transactions.ts';
import type { ServerDependencies } from '../module.ts';

// A lower value runs first, and the default is 0.
const SCHEDULED_JOB_PRIORITY = 1;

export interface JobContext {
  /** The id that was passed to `enqueueJob`. For a scheduled job it is the company's id. */
  recordId: string;
  isLastAttempt: boolean;
  runTransaction<Result>(
    callback: (context: CompanyContext) => Promise<Result>,
    options?: Omit<CompanyTransactionOptions, 'companyId'>,
  ): Promise<Result>;
}

/** Background work for one company. A job that throws is retried with backoff, so it must be idempotent. */
export interface Job {
  name: string;
  /** A cron expression in UTC. Each time it matches, the job is enqueued once per company. */
  schedule?: string;
  run(context: JobContext): Promise<void>;
}

/** Enqueues `job` for one record. The job exists only if the transaction commits. */
export async function enqueueJob(context: CompanyContext, job: Pick<Job, 'name'>, recordId: string): Promise<void> {
  const payload = { companyId: context.company.id, recordId };
  // A job replaces a pending one with the same key, and two companies can choose the same `recordId`.
  const jobKey = `${job.name}:${context.company.id}:${recordId}`;
  await sql`select enqueue_job(${job.name}, ${payload}, ${jobKey})`.execute(context.transaction);
}

/** Enqueues a scheduled job for every company, behind the jobs that users wait for, such as imports and emails. */
export async function enqueueForEachCompany({ database }: ServerDependencies, job: Pick<Job, 'name'>): Promise<void> {
  await sql`
    select from companies, graphile_worker.add_job(${job.name},
      json_build_object('companyId', companies.id, 'recordId', companies.id),
      job_key => ${`${job.name}:`} || companies.id, priority => ${SCHEDULED_JOB_PRIORITY})
  `.execute(database);
}
