import { requireLedgerAccess } from '#modules/core/ledger';
import { resolveBranchFilter } from '#modules/core/organisation';
import { matchBranches } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchDateRange } from '#platform/database/conditions.ts';
import type { ReportQuery, TrialBalance } from '@company-manager/contract';
import { sumMinor } from '@company-manager/domain';
import { sql } from 'kysely';

export async function getTrialBalance(
  context: RequestContext,
  { from, to, branch }: ReportQuery,
): Promise<TrialBalance> {
  requireLedgerAccess(context);
  const isInPeriod = matchDateRange('date', { from });
  const totals = context.transaction
    .selectFrom('accountDailyTotals')
    .select([
      'accountId',
      sql<number>`coalesce(sum(debit_minor - credit_minor) filter (where not ${isInPeriod}), 0)`.as('openingMinor'),
      sql<number>`coalesce(sum(debit_minor) filter (where ${isInPeriod}), 0)`.as('debitMinor'),
      sql<number>`coalesce(sum(credit_minor) filter (where ${isInPeriod}), 0)`.as('creditMinor'),
    ])
    .where(matchBranches('branchId', await resolveBranchFilter(context, branch)))
    .where(matchDateRange('date', { to }))
    .groupBy('accountId');
  const rows = await context.transaction
    .selectFrom('accounts')
    .innerJoin(totals.as('totals'), 'totals.accountId', 'accounts.id')
    .selectAll()
    .orderBy('code')
    .execute();

  return {
    completeFrom: context.company.ledgerCompleteFrom,
    totalDebitMinor: sumMinor(rows.map((row) => row.debitMinor)),
    totalCreditMinor: sumMinor(rows.map((row) => row.creditMinor)),
    accounts: rows.map((row) => ({
      ...row,
      closingMinor: sumMinor([row.openingMinor, row.debitMinor, -row.creditMinor]),
    })),
  };
}
