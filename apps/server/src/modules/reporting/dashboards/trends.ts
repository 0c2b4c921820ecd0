import { matchDateRange } from '#platform/database/conditions.ts';
import type { DashboardField, DashboardMetric } from '@company-manager/contract';
import { sumMinor, type DateRange } from '@company-manager/domain';
import { sql, type RawBuilder } from 'kysely';
import type { DashboardContext } from './dashboard-context.ts';
import { listBucketStarts } from './date-ranges.ts';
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
  { transaction, period, bothPeriods }: DashboardContext,
  source: RawBuilder<unknown>,
  aggregates: Record<Key, RawBuilder<unknown>>,
): Promise<Trend<Record<Key, number>>> {
  const keys = Object.keys(aggregates) as Key[];
  const columns = keys.map((key) => sql`coalesce(${aggregates[key]}, 0) as ${sql.ref(key)}`);
  const bucketStarts = listBucketStarts(period);
  // width_bucket numbers the buckets from 1, and gives 0 to earlier dates, which are those of the previous period.
  const { rows } = await sql<Record<Key, number> & { bucketNumber: number }>`
    select width_bucket(date, ${bucketStarts}::date[]) as bucket_number, ${sql.join(columns)}
    from ${source} where ${matchDateRange('date', bothPeriods)} group by bucket_number
  `.execute(transaction);

  function sumBuckets(isIncluded: (bucketNumber: number) => boolean): Record<Key, number> {
    const includedRows = rows.filter((row) => isIncluded(row.bucketNumber));
    const entries = keys.map((key) => [key, sumMinor(includedRows.map((row) => row[key]))]);
    return Object.fromEntries(entries) as Record<Key, number>;
  }
  return {
    period,
    current: sumBuckets((bucketNumber) => bucketNumber > 0),
    previous: sumBuckets((bucketNumber) => bucketNumber === 0),
    buckets: bucketStarts.map((from, index) => ({
      from,
      totals: sumBuckets((bucketNumber) => bucketNumber === index + 1),
    })),
  };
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

/** Builds a metric that has no trend, by calling `getValue` for the period and for the previous period. */
export async function fetchComparedMetric(
  { period, previousPeriod }: DashboardContext,
  field: DashboardField,
  getValue: (range: DateRange) => Promise<number>,
): Promise<DashboardMetric> {
  return buildMetric(field, await getValue(period), await getValue(previousPeriod));
}
