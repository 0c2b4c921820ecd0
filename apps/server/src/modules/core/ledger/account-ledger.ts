import { resolveBranchFilter } from '#modules/core/organisation';
import { matchBranches } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchDateRange, matchValues } from '#platform/database/conditions.ts';
import { selectName } from '#platform/database/names.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import type { AccountLedger, AccountLedgerQuery, SourceType } from '@company-manager/contract';
import { sumMinor } from '@company-manager/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import { getAccount } from './accounts.ts';

/** Builds a condition on the columns that `journal_lines` and `account_daily_totals` share, apart from account and date. */
export async function buildLineFilter(
  context: RequestContext,
  { branch, exactBranch, sourceType }: AccountLedgerQuery,
): Promise<Expression<SqlBool>> {
  return sql`${matchValues({ sourceType })}
    and ${matchBranches('branchId', await resolveBranchFilter(context, branch))}
    and ${exactBranch === 'none' ? sql`branch_id is null` : matchValues({ branchId: exactBranch })}`;
}

interface DailyTotal {
  date: string;
  debitMinor: number;
  creditMinor: number;
}

function sumBalance(dailyTotals: DailyTotal[]): number {
  return sumMinor(dailyTotals.map((total) => total.debitMinor - total.creditMinor));
}

function listDailyTotals(
  { transaction }: RequestContext,
  filter: Expression<SqlBool>,
  to: string | undefined,
): Promise<DailyTotal[]> {
  return transaction
    .selectFrom('accountDailyTotals')
    .select(['date', sql<number>`sum(debit_minor)`.as('debitMinor'), sql<number>`sum(credit_minor)`.as('creditMinor')])
    .where(filter)
    .where(matchDateRange('date', { to }))
    .groupBy('date')
    .orderBy('date')
    .execute();
}

/** Returns the balance after `line`. Earlier days come from the rollup, so the cost does not depend on the page's depth. */
async function getBalanceAfterLine(
  { transaction }: RequestContext,
  filter: Expression<SqlBool>,
  dailyTotals: DailyTotal[],
  line: { id: number; date: string },
): Promise<number> {
  const { sameDayMinor } = await transaction
    .selectFrom('journalLines')
    .select(sql<number>`sum(debit_minor - credit_minor)`.as('sameDayMinor'))
    .where(filter)
    .where('date', '=', line.date)
    .where('id', '<=', line.id)
    .executeTakeFirstOrThrow();
  return sumMinor([sumBalance(dailyTotals.filter((total) => total.date < line.date)), sameDayMinor]);
}

export async function getAccountLedger(
  context: RequestContext,
  accountId: string,
  query: AccountLedgerQuery,
): Promise<AccountLedger> {
  await getAccount(context, accountId);
  const filter = sql<SqlBool>`account_id = ${accountId} and ${await buildLineFilter(context, query)}`;
  const dailyTotals = await listDailyTotals(context, filter, query.to);
  const { earlier = [], period = [] } = Object.groupBy(dailyTotals, ({ date }) =>
    query.from && date < query.from ? 'earlier' : 'period',
  );

  const lines = context.transaction
    .selectFrom('journalLines')
    .select(['id', 'entryId', 'date', 'sourceType', 'debitMinor', 'creditMinor'])
    .select([
      sql<string>`(select memo from journal_entries where id = entry_id)`.as('memo'),
      sql<string>`(select source_id from journal_entries where id = entry_id)`.as('sourceId'),
      selectName('branches', 'journalLines.branchId').as('branchName'),
    ])
    .$narrowType<{ sourceType: SourceType }>()
    .where(filter)
    // These bounds are tighter than the period's, so that a filter that matches few lines does not scan all of them.
    .where(sql<SqlBool>`date between ${period.at(0)?.date ?? null} and ${period.at(-1)?.date ?? null}`);
  const page = await fetchPage(lines, query, { columns: ['date', 'id'], direction: 'desc' });

  const [newestLine] = page.items;
  let balanceMinor = newestLine ? await getBalanceAfterLine(context, filter, dailyTotals, newestLine) : 0;
  const items = page.items.map((line) => {
    const runningBalanceMinor = balanceMinor;
    balanceMinor = sumMinor([balanceMinor, -line.debitMinor, line.creditMinor]);
    return { ...line, runningBalanceMinor };
  });
  return {
    openingMinor: sumBalance(earlier),
    debitMinor: sumMinor(period.map((total) => total.debitMinor)),
    creditMinor: sumMinor(period.map((total) => total.creditMinor)),
    closingMinor: sumBalance(dailyTotals),
    items,
    nextCursor: page.nextCursor,
  };
}
