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
import { selectPeriodAmounts } from './period-amounts.ts';

/** Builds a condition on the columns that `journal_lines` and `account_daily_totals` share, apart from the date. */
async function buildLineFilter(
  context: RequestContext,
  accountId: string,
  { branch, exactBranch, sourceType }: AccountLedgerQuery,
): Promise<Expression<SqlBool>> {
  return sql`${matchValues({ accountId, sourceType })}
    and ${matchBranches('branchId', await resolveBranchFilter(context, branch))}
    and ${exactBranch === 'none' ? sql`branch_id is null` : matchValues({ branchId: exactBranch })}`;
}

/** Returns the balance after `line`. Earlier days come from the rollup, so the cost does not depend on the page's depth. */
async function getBalanceAfterLine(
  { transaction }: RequestContext,
  filter: Expression<SqlBool>,
  line: { id: number; date: string },
): Promise<number> {
  const balance = sql`select coalesce(sum(debit_minor - credit_minor), 0)`;
  const { balanceMinor } = await transaction
    .selectNoFrom(
      sql<number>`(${balance} from account_daily_totals where ${filter} and date < ${line.date})
        + (${balance} from journal_lines where ${filter} and date = ${line.date} and id <= ${line.id})`.as(
        'balanceMinor',
      ),
    )
    .executeTakeFirstOrThrow();
  return balanceMinor;
}

export async function getAccountLedger(
  context: RequestContext,
  accountId: string,
  query: AccountLedgerQuery,
): Promise<AccountLedger> {
  await getAccount(context, accountId);
  const filter = await buildLineFilter(context, accountId, query);
  const totals = await context.transaction
    .selectFrom('accountDailyTotals')
    .select(selectPeriodAmounts(query.from))
    .select([sql<string | null>`min(date)`.as('firstDate'), sql<string | null>`max(date)`.as('lastDate')])
    .where(filter)
    .where(matchDateRange('date', { to: query.to }))
    .executeTakeFirstOrThrow();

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
    .where(matchDateRange('date', query))
    // Without these bounds, a filter that matches few lines would scan all of the account's.
    .where(sql<SqlBool>`date between ${totals.firstDate} and ${totals.lastDate}`);
  const page = await fetchPage(lines, query, { columns: ['date', 'id'], direction: 'desc' });

  const [newestLine] = page.items;
  let balanceMinor = newestLine ? await getBalanceAfterLine(context, filter, newestLine) : 0;
  const items = page.items.map((line) => {
    const runningBalanceMinor = balanceMinor;
    balanceMinor = sumMinor([balanceMinor, -line.debitMinor, line.creditMinor]);
    return { ...line, runningBalanceMinor };
  });
  return { ...totals, items, nextCursor: page.nextCursor };
}
