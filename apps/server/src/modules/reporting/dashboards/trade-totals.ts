// Subqueries over one series of `trade_facts`. Each adds the pending events to a rollup, so its sums are exact.
import { matchBranches } from '#platform/access.ts';
import { matchDateRange, matchIds } from '#platform/database/conditions.ts';
import { addDays, type DateRange } from '@company-manager/domain';
import { sql, type RawBuilder } from 'kysely';
import type { DashboardContext } from './dashboard-context.ts';

type TradeSeries =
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

/** The sum of one column of `trade_facts` over a range of dates. An absent end leaves the range open. */
interface RangeSum extends Partial<DateRange> {
  column: 'itemCount' | 'qty' | 'amountMinor' | 'costMinor';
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

function matchRollupRows({ branchIds, ownMemberId }: DashboardContext, series: TradeSeries) {
  if (ownMemberId) {
    return sql`false`;
  }
  return sql`series = ${series} and ${branchIds ? matchIds('branchId', branchIds) : sql`branch_id is null`}`;
}

/** Builds a FROM item with date, category, item_count, amount_minor and cost_minor. A date can have several rows. */
export function selectDailyTotals(context: DashboardContext, series: TradeSeries): RawBuilder<unknown> {
  const columns = sql`date, category, item_count, amount_minor, cost_minor`;
  return sql`(
    select ${columns} from trade_daily_totals where ${matchRollupRows(context, series)}
    union all select ${columns} from ${selectUnrolledFacts(context, series)}) as totals`;
}

function subtractRunningTotals({ column, from, to = 'infinity' }: RangeSum) {
  const getTotalThrough = (date: string) => sql`get_running_total(dates, ${sql.ref(column)}, ${date})`;
  return from ? sql`${getTotalThrough(to)} - ${getTotalThrough(addDays(from, -1))}` : getTotalThrough(to);
}

function selectValueInRange(sum: RangeSum) {
  return sql`case when ${matchDateRange('date', sum)} then ${sql.ref(sum.column)} else 0 end`;
}

/** Builds a FROM item with one row per record and category: id, category and a column for each of `sumByName`. */
export function selectRecordTotals(
  context: DashboardContext,
  series: TradeSeries,
  sumByName: Record<string, RangeSum>,
): RawBuilder<unknown> {
  const sums = Object.values(sumByName);
  const names = Object.keys(sumByName).map((name) => sql.ref(name));
  const isInAnyRange = sql.join(
    sums.map((sum) => matchDateRange('date', sum)),
    sql` or `,
  );
  return sql`(
    select id, category, ${sql.join(names.map((name) => sql`sum(${name}) as ${name}`))}
    from (
      select record_id, category, ${sql.join(sums.map(subtractRunningTotals))}
      from trade_running_totals where ${matchRollupRows(context, series)}
      union all
      select record_id, category, ${sql.join(sums.map(selectValueInRange))} from ${selectUnrolledFacts(context, series)}
      where ${isInAnyRange}
    ) as parts (id, category, ${sql.join(names)})
    group by id, category) as totals`;
}
