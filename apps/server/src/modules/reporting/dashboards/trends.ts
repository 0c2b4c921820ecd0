import { matchDateRange } from '#platform/database/conditions.ts';
import type { DashboardMetric } from '@company-manager/contract';
import { sumMinor, type DateRange } from '@company-manager/domain';
import { sql, type RawBuilder } from 'kysely';
import type { DashboardContext } from './dashboard-context.ts';
import { listBuckets } from './date-ranges.ts';
import { buildMetric, type Field } from './fields.ts';

export interface Trend<Totals> {
  period: DateRange;
  current: Totals;
  previous: Totals;
  buckets: { from: string; totals: Totals }[];
}

/**
 * Sums integer `aggregates` over the period, its buckets and the previous period, in one query. `source` is a FROM item
 * with a `date` column.
 */
export async function fetchTrend<Key extends string>(
  { transaction, period, previousPeriod, bothPeriods }: DashboardContext,
  source: RawBuilder<unknown>,
  aggregates: Record<Key, RawBuilder<unknown>>,
): Promise<Trend<Record<Key, number>>> {
  const keys = Object.keys(aggregates) as Key[];
  const columns = keys.map((key) => sql`coalesce(${aggregates[key]}, 0) as ${sql.ref(key)}`);
  const { rows } = await sql<Record<Key, number> & { date: string }>`
    select date, ${sql.join(columns)} from ${source} where ${matchDateRange('date', bothPeriods)} group by date
  `.execute(transaction);

  function sumRange({ from, to }: DateRange): Record<Key, number> {
    const days = rows.filter(({ date }) => date >= from && date <= to);
    return Object.fromEntries(keys.map((key) => [key, sumMinor(days.map((day) => day[key]))])) as Record<Key, number>;
  }
  const buckets = listBuckets(period).map((bucket) => ({ from: bucket.from, totals: sumRange(bucket) }));
  return { period, current: sumRange(period), previous: sumRange(previousPeriod), buckets };
}

/** Derives the values that cannot be summed, such as averages, from each set of totals. */
export function mapTrend<Totals, Result>(trend: Trend<Totals>, mapTotals: (totals: Totals) => Result): Trend<Result> {
  return {
    period: trend.period,
    current: mapTotals(trend.current),
    previous: mapTotals(trend.previous),
    buckets: trend.buckets.map(({ from, totals }) => ({ from, totals: mapTotals(totals) })),
  };
}

export function buildTrendMetric<Key extends string>(
  trend: Trend<Record<Key, number | null>>,
  field: Field<NoInfer<Key>>,
): DashboardMetric {
  return buildMetric(field, trend.current[field.key], trend.previous[field.key]);
}
