import type { CompanyContext } from '#platform/context.ts';
import { mergeRollup } from '#platform/database/rollups.ts';
import { acquireAdvisoryLock } from '#platform/database/transactions.ts';
import type { Job } from '#platform/jobs/job.ts';
import { sql } from 'kysely';

async function mergeAccountTotals(context: CompanyContext): Promise<void> {
  // The merged balances would miss the rows of a concurrent merge.
  await acquireAdvisoryLock(context, `account-totals:${context.company.id}`);
  await mergeRollup(context, {
    table: 'accountDailyTotals',
    keyColumns: ['accountId', 'branchId', 'sourceType'],
    sumColumns: ['debitMinor', 'creditMinor'],
  });
  await sql`
    insert into account_merged_balances (account_id, balance_minor)
    select account_id, sum(debit_minor - credit_minor) from account_daily_totals where is_merged group by account_id
    on conflict (company_id, account_id) do update set balance_minor = excluded.balance_minor
  `.execute(context.transaction);
}

export const mergeAccountTotalsJob: Job = {
  name: 'merge_account_totals',
  schedule: '*/5 * * * *',
  run: (job) => job.runTransaction(mergeAccountTotals),
};
