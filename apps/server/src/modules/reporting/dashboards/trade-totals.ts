// Subqueries over one series of `trade_facts`. Each adds the pending events to the rollups, so its sums are exact.
// Their rows have date, record_id, category, item_count, qty, amount_minor and cost_minor.
import { matchBranches } from '#platform/access.ts';
import { matchDateRange } from '#platform/database/conditions.ts';
import { addDays, type DateRange } from '@company-manager/domain';
import { sql, type RawBuilder } from 'kysely';
import type { DashboardContext } from './dashboard-context.ts';
import { listRollupSegments, type RollupSegment } from './rollup-segments.ts';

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
  | 'consumed_product'
  | 'warehouse';

const COLUMNS = sql`date, record_id, category, item_count, qty, amount_minor, cost_minor`;
const NEGATED_COLUMNS = sql`date, record_id, category, -item_count, -qty, -amount_minor, -cost_minor`;

function matchFacts({ branchIds }: DashboardContext, series: TradeSeries, range: DateRange) {
  return sql`series = ${series} and ${matchBranches('branchId', branchIds)} and ${matchDateRange('date', range)}`;
}

/** The index has branch_id before date, so a company-wide query lists every branch. */
function matchDailyTotals(context: DashboardContext, series: TradeSeries, range: DateRange) {
  const condition = matchFacts(context, series, range);
  return context.branchIds ? condition : sql`${condition} and branch_id = any(array(select id from branches))`;
}

function selectPendingFacts(context: DashboardContext, series: TradeSeries, range: DateRange) {
  // OFFSET 0 makes the planner look up each event's document, whatever it estimates for the pending table.
  return sql`select ${COLUMNS} from pending_trade_events as pending, lateral (
    select * from trade_facts
    where doc_id = pending.doc_id and event = pending.event and ${matchFacts(context, series, range)} offset 0) as facts`;
}

function selectSegment(
  context: DashboardContext,
  series: TradeSeries,
  { granularity, start, end, sign }: RollupSegment,
) {
  const columns = sign === 1 ? COLUMNS : NEGATED_COLUMNS;
  const range = { from: start, to: addDays(end, -1) };
  return granularity === 'day'
    ? sql`select ${columns} from trade_daily_totals where ${matchDailyTotals(context, series, range)}`
    : sql`select ${columns} from trade_period_totals
        where series = ${series} and granularity = ${granularity} and ${matchDateRange('date', range)}`;
}

/** Builds a FROM item whose rows can be grouped by date. */
export function selectDailyTotals(
  context: DashboardContext,
  series: TradeSeries,
  range: DateRange,
): RawBuilder<unknown> {
  if (context.ownMemberId) {
    return sql`(select ${COLUMNS} from trade_facts
      where agent_id = ${context.ownMemberId} and ${matchFacts(context, series, range)}) as totals`;
  }
  return sql`(${selectPendingFacts(context, series, range)} union all
    select ${COLUMNS} from trade_daily_totals where ${matchDailyTotals(context, series, range)}) as totals`;
}

/** Builds a FROM item whose sums by record_id or category cover `range`. A single row has no meaning of its own. */
export function selectRangeTotals(
  context: DashboardContext,
  series: TradeSeries,
  range = context.period,
): RawBuilder<unknown> {
  if (context.ownMemberId || context.branchIds) {
    return selectDailyTotals(context, series, range);
  }
  const segments = listRollupSegments(range).map((segment) => selectSegment(context, series, segment));
  return sql`(${sql.join([selectPendingFacts(context, series, range), ...segments], sql` union all `)}) as totals`;
}
