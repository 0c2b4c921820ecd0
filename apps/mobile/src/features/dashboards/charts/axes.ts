import type { DashboardChart } from '@company-manager/contract';
import { formatDate } from '../../../formatting/dates';

const TARGET_STEP_COUNT = 4;
const MAGNITUDES = [
  { divisor: 1e12, suffix: 'T' },
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

/** Returns an axis that includes zero and `values`, with a whole step of 1, 2 or 5 times a power of ten. */
export function calculateValueAxis(values: number[]): ValueAxis {
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(0, ...values);
  const minStep = Math.max(1, (maxValue - minValue) / TARGET_STEP_COUNT);
  const powerOfTen = 10 ** Math.floor(Math.log10(minStep));
  const step = powerOfTen * ([1, 2, 5].find((factor) => factor * powerOfTen >= minStep) ?? 10);
  const min = Math.floor(minValue / step) * step;
  const max = Math.max(Math.ceil(maxValue / step) * step, min + step);
  return { min, max, ticks: Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step) };
}

/** Formats 12,500 as `12.5k`. */
export function abbreviateNumber(value: number, formatNumber: (value: number) => string): string {
  const magnitude = MAGNITUDES.find(({ divisor }) => Math.abs(value) >= divisor);
  return magnitude ? `${formatNumber(value / magnitude.divisor)}${magnitude.suffix}` : formatNumber(value);
}

/** Returns the short label of a point for the axis, and its full label. */
export function formatPointLabel({ labels, interval }: DashboardChart, index: number): { short: string; full: string } {
  const label = labels[index] ?? '';
  if (!interval) {
    return { short: label, full: label };
  }
  const date = formatDate(label);
  const [day, month, year] = date.split(' ');
  if (interval === 'month') {
    return { short: `${month} ${year}`, full: `${month} ${year}` };
  }
  return { short: `${day} ${month}`, full: interval === 'week' ? `Week from ${date}` : date };
}
