import { mergeRollup } from '#platform/database/rollups.ts';
import type { Job } from '#platform/jobs/job.ts';

export const mergeAccountTotalsJob: Job = {
  name: 'merge_account_totals',
  schedule: '*/5 * * * *',
  run: (job) =>
    job.runTransaction((context) =>
      mergeRollup(context, {
        table: 'accountDailyTotals',
        keyColumns: ['accountId', 'branchId', 'sourceType'],
        sumColumns: ['debitMinor', 'creditMinor'],
      }),
    ),
};
