import type { RequestContext } from '#platform/context.ts';
import type { ReportQuery, TrialBalance } from '@company-manager/contract';
import { resolveReportFilter, selectPeriodAmounts, sumField } from './account-totals.ts';

export async function getTrialBalance(context: RequestContext, query: ReportQuery): Promise<TrialBalance> {
  const totals = context.transaction
    .selectFrom('accountDailyTotals')
    .select(['accountId', ...selectPeriodAmounts(query.from)])
    .where(await resolveReportFilter(context, query))
    .groupBy('accountId');
  const accounts = await context.transaction
    .selectFrom('accounts')
    .innerJoin(totals.as('totals'), 'totals.accountId', 'accounts.id')
    .selectAll()
    .orderBy('code')
    .execute();

  return {
    completeFrom: context.company.ledgerCompleteFrom,
    totalDebitMinor: sumField(accounts, 'debitMinor'),
    totalCreditMinor: sumField(accounts, 'creditMinor'),
    accounts,
  };
}
