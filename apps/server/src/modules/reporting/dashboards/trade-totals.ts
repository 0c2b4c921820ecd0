// Subqueries over one series of `trade_facts`. Each adds the pending events to a rollup, so its sums are exact.
import { matchBranches } from '#platform/access.ts';
import { matchDateRange, matchIds } from '#platform/database/conditions.ts';
import { addDays, type DateRange } from '@company-manager/domain';
import { sql, type RawBuilder } from 'kysely';
import type { DashboardContext } from './dashboard-context.ts';

export type TradeSeries =
  | 'pos'
  | 'agent'
  | 'customer'
  | 'hour'
  | 'payment_method'
  | 'sold_product'
  | 'purchase'
  | 'supplier'
  | 'purchased_product'
  | 'stocked_product'
  | 'warehouse';

const TYPE_BY_COLUMN = { itemCount: 'integer', qty: 'numeric', amountMinor: 'bigint', costMinor: 'bigint' };

/** The sum of one column of `trade_facts` over a range of dates. An absent end leaves the range open. */
interface RangeSum extends Partial<DateRange> {
  column: keyof typeof TYPE_BY_COLUMN;
}

/** Builds a FROM item with the facts that the dashboard's rollup rows lack. The rollups have no rows for a member. */
function selectUnrolledFacts({ branchIds, ownMemberId }: DashboardContext, series: TradeSeries) {
  const facts = sql`select * from trade_facts where series = ${series} and ${matchBranches('branchId', branchIds)}`;
  if (ownMemberId) {
    return sql`(${facts} and agent_id = ${ownMemberId}) as facts`;
  }
  // OFFSET 0 makes the planner look up each event's document, whatever it estimates for the pending table.
  return sql`pending_trade_events as pending,
    lateral (${facts} and doc_id = pending.doc_id and event = pending.event offset 0) as facts`;
}

function matchRollupRows({ branchIds, includesEveryBranch, ownMemberId }: DashboardContext, series: TradeSeries) {
  if (ownMemberId) {
    return sql`false`;
  }
  return sql`series = ${series} and ${includesEveryBranch ? sql`branch_id is null` : matchBranches('branchId', branchIds)}`;
}

/** Builds a FROM item with date, category, item_count, amount_minor and cost_minor. A date can have several rows. */
export function selectDailyTotals(context: DashboardContext, series: TradeSeries): RawBuilder<unknown> {
  const columns = sql`date, category, item_count, amount_minor, cost_minor`;
  return sql`(
    select ${columns} from trade_daily_totals where ${matchRollupRows(context, series)}
    union all select ${columns} from ${selectUnrolledFacts(context, series)}) as totals`;
}

function selectValueInRange(sum: RangeSum) {
  return sql`case when ${matchDateRange('date', sum)} then ${sql.ref(sum.column)} else 0 end`;
}

/** Selects record_id, category and each of `sums` from the rows of `trade_running_totals` that match `condition`. */
function selectRunningSums(sums: RangeSum[], condition: RawBuilder<unknown>) {
  const bounds = sums.map(({ column, from, to = 'infinity' }) => ({
    column,
    previousDate: from && addDays(from, -1),
    endDate: to,
  }));
  const boundDates = [
    ...new Set(bounds.flatMap(({ previousDate, endDate }) => [previousDate ?? endDate, endDate])),
  ].sort();
  const getIndexColumn = (date: string) => sql.ref(`index${boundDates.indexOf(date)}`);
  const indexes = boundDates.map((date) => sql`width_bucket(${date}::date, dates) as ${getIndexColumn(date)}`);
  const selectTotal = (column: string, date: string) => sql`coalesce(${sql.ref(column)}[${getIndexColumn(date)}], 0)`;
  const differences = bounds.map(({ column, previousDate, endDate }) =>
    previousDate
      ? sql`${selectTotal(column, endDate)} - ${selectTotal(column, previousDate)}`
      : selectTotal(column, endDate),
  );
  const canBeNonZero = sums.every((sum) => sum.from) ? sql`last_date > ${boundDates[0]}` : sql`true`;
  // OFFSET 0 makes PostgreSQL search for each date once per row, however many sums use it.
  return sql`select record_id, category, ${sql.join(differences)} from (
    select *, ${sql.join(indexes)} from trade_running_totals where ${canBeNonZero} and ${condition} offset 0
  ) as running_totals`;
}

/**
 * Builds a FROM item with id, category and a column for each of `sumByName`. It has at most one row per record and
 * category, and can omit one whose sums are all zero.
 */
export function selectRecordTotals(
  context: DashboardContext,
  series: TradeSeries,
  sumByName: Record<string, RangeSum>,
  recordIds?: string[],
): RawBuilder<unknown> {
  const sums = Object.values(sumByName);
  const columnNames = sql`id, category, ${sql.join(Object.keys(sumByName).map((name) => sql.ref(name)))}`;
  const isRequested = recordIds ? matchIds('recordId', recordIds) : sql`true`;
  const isInAnyRange = sql.join(
    sums.map((sum) => matchDateRange('date', sum)),
    sql` or `,
  );
  const isRollupRow = sql`${matchRollupRows(context, series)} and ${isRequested}`;
  const mergedSums = Object.entries(sumByName).map(
    ([name, { column }]) => sql`sum(${sql.ref(name)})::${sql.raw(TYPE_BY_COLUMN[column])}`,
  );
  // Grouping costs as much as reading, so only the records that can have several rows are grouped.
  const hasSeveralRows =
    context.includesEveryBranch || context.branchIds?.length === 1
      ? sql`record_id in (select record_id from unrolled_rows)`
      : sql`true`;

  return sql`(
    with unrolled_rows as (
      select record_id, category, ${sql.join(sums.map(selectValueInRange))} from ${selectUnrolledFacts(context, series)}
      where (${isInAnyRange}) and ${isRequested}
    )
    ${selectRunningSums(sums, sql`${isRollupRow} and not ${hasSeveralRows}`)}
    union all
    select id, category, ${sql.join(mergedSums)}
    from (
      ${selectRunningSums(sums, sql`${isRollupRow} and ${hasSeveralRows}`)} union all select * from unrolled_rows
    ) as parts (${columnNames})
    group by id, category
  ) as totals (${columnNames})`;
}
