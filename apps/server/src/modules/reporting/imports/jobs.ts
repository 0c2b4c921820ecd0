import { getFile } from '#modules/core/files';
import { resolveMemberContext } from '#modules/core/organisation';
import type { CompanyContext } from '#platform/context.ts';
import type { DB } from '#platform/database/schema.ts';
import { enqueueJob, type Job, type JobContext } from '#platform/jobs/job.ts';
import { createResumeJob } from '#platform/jobs/resumable-jobs.ts';
import { isApiError, type ImportSource } from '@company-manager/contract';
import { sql, type UpdateObject } from 'kysely';
import { getImporter, readTable, requireImportAccess } from './importers.ts';
import { IMPORT_JOB_NAME, selectImports } from './imports.ts';
import { planRows } from './planning/plan-rows.ts';
import { omitRecordedRows, writeRows } from './write-rows.ts';

const UNFINISHED_STATUSES = ['queued', 'validating'] as const;
const MAX_FAILURE_COUNT = 5;

/** A company's imports run one at a time, so that each is planned against the results of the one before. */
function selectNextImport(context: CompanyContext) {
  return selectImports(context)
    .where('status', 'in', UNFINISHED_STATUSES)
    .orderBy(sql`status = 'validating'`, 'desc')
    .orderBy('sequenceNumber')
    .limit(1);
}

async function updateImport(job: JobContext, changes: UpdateObject<DB, 'imports'>): Promise<void> {
  await job.runTransaction(({ transaction }) =>
    transaction
      .updateTable('imports')
      .set(changes)
      .where('id', '=', job.recordId)
      .where('status', 'in', UNFINISHED_STATUSES)
      .execute(),
  );
}

/** Returns false if it left the import to another run of the job. */
async function runImport(job: JobContext, source: ImportSource, memberId: string): Promise<boolean> {
  const { entity, fileKey } = source;
  await updateImport(job, { status: 'validating' });
  const { services, company, file } = await job.runTransaction(async (context) => ({
    ...context,
    file: await getFile(context, fileKey),
  }));
  const table = await readTable({ services, company }, file, source);

  // A resumed run plans the whole sheet, because a row's outcome depends on the rows before it.
  const pendingRows = await job.runTransaction(
    async (companyContext) => {
      const context = await resolveMemberContext(companyContext, memberId);
      requireImportAccess(context, entity);
      return omitRecordedRows(context, job.recordId, await planRows(context, getImporter(entity), table));
    },
    { isolationLevel: 'repeatable read' },
  );
  return writeRows({ job, entity, memberId, table }, pendingRows);
}

async function enqueueNextImport(context: CompanyContext): Promise<void> {
  const nextImport = await selectNextImport(context).executeTakeFirst();
  if (nextImport?.status === 'queued') {
    await enqueueJob(context, { name: IMPORT_JOB_NAME }, nextImport.id);
  }
}

export const importJob: Job = {
  name: IMPORT_JOB_NAME,
  async run(job) {
    const record = await job.runTransaction((context) => selectNextImport(context).executeTakeFirst());
    if (record?.id !== job.recordId) {
      return;
    }
    try {
      if (await runImport(job, record, record.createdBy)) {
        await updateImport(job, { status: 'done' });
      }
    } catch (error) {
      const hasLostAccess = isApiError(error, 'forbidden') || isApiError(error, 'financial_mode_off');
      // The row counts the failures, because enqueueing the job again resets the worker's count.
      await updateImport(job, {
        failureCount: sql`failure_count + 1`,
        status: sql`case when ${hasLostAccess} or failure_count + 1 >= ${MAX_FAILURE_COUNT} then 'failed' else status end`,
      });
      if (!hasLostAccess) {
        throw error;
      }
    }
    await job.runTransaction(enqueueNextImport);
  },
};

export const resumeImportJob = createResumeJob(importJob, (context) => selectNextImport(context).execute());
