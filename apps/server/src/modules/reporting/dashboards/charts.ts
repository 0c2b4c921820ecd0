import type { DashboardChart, DashboardField, DashboardTable } from '@company-manager/contract';
import { chooseInterval } from './date-ranges.ts';
import type { Field } from './fields.ts';
import type { Trend } from './trends.ts';

const RANKING_BAR_COUNT = 5;

type ChartHeading = Pick<DashboardChart, 'key' | 'title'>;

export interface ChartPoint {
  label: string;
  value: number;
}

/** Builds a chart over time with one series for each of `fields`, which share a value type. */
export function buildTrendChart<Key extends string>(
  heading: ChartHeading & { kind: 'line' | 'column' },
  { period, buckets }: Trend<Record<Key, number | null>>,
  fields: NoInfer<[Field<Key>, ...Field<Key>[]]>,
): DashboardChart {
  return {
    ...heading,
    valueType: fields[0].valueType,
    interval: chooseInterval(period),
    labels: buckets.map((bucket) => bucket.from),
    series: fields.map(({ key, label }) => ({ label, values: buckets.map(({ totals }) => totals[key]) })),
  };
}

export function buildCategoryChart(
  heading: ChartHeading & { kind?: 'column' },
  { label, valueType }: DashboardField,
  points: ChartPoint[],
): DashboardChart {
  const labels = points.map((point) => point.label);
  const series = [{ label, values: points.map((point) => point.value) }];
  return { kind: 'bar', ...heading, valueType, interval: null, labels, series };
}

/** Builds bars from the column `field` of the first rows of `table`. */
export function buildRankingChart(heading: ChartHeading, table: DashboardTable, field: DashboardField): DashboardChart {
  const points = table.rows
    .slice(0, RANKING_BAR_COUNT)
    .map(({ values }) => ({ label: String(values.name), value: Number(values[field.key]) }));
  return buildCategoryChart(heading, field, points);
}

/** Returns a point for each entry of `labelByCategory`, with the value 0 where `rows` has none. */
export function fillCategories(
  labelByCategory: Record<string, string>,
  rows: { category: string; value: number }[],
): ChartPoint[] {
  return Object.entries(labelByCategory).map(([category, label]) => ({
    label,
    value: rows.find((row) => row.category === category)?.value ?? 0,
  }));
}
