import type { DashboardField, DashboardMetric, DashboardValueType } from '@company-manager/contract';

/** Describes a value that is shown as a metric, a chart series or a table column. */
export interface Field<Key extends string> extends DashboardField {
  key: Key;
}

export function defineField<Key extends string>(key: Key, label: string, valueType: DashboardValueType): Field<Key> {
  return { key, label, valueType };
}

export function buildMetric(
  field: DashboardField,
  value: number | null,
  previousValue: number | null = null,
): DashboardMetric {
  return { ...field, value, previousValue };
}

/** Returns the percentage with one decimal, or null unless `total` is positive. */
export function calculatePercent(part: number, total: number): number | null {
  return total > 0 ? Math.round((1000 * part) / total) / 10 : null;
}
