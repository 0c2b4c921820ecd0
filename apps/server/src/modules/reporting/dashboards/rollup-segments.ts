import { addDays, DAY_MS, type DateRange } from '@company-manager/domain';

const MONTH_COUNT_BY_GRANULARITY = { year: 12, quarter: 3, month: 1 };
type Granularity = keyof typeof MONTH_COUNT_BY_GRANULARITY;

export interface RollupSegment {
  granularity: Granularity | 'day';
  start: string;
  /** Exclusive. */
  end: string;
  sign: 1 | -1;
}

function findNearestBoundary(date: string, granularity: Granularity): string {
  const monthCount = MONTH_COUNT_BY_GRANULARITY[granularity];
  const instant = new Date(date);
  const elapsedMonths = instant.getUTCMonth() + (instant.getUTCDate() - 1) / 30;
  const monthIndex = Math.round(elapsedMonths / monthCount) * monthCount;
  return new Date(Date.UTC(instant.getUTCFullYear(), monthIndex)).toISOString().slice(0, 10);
}

/** A span whose `end` is before its `start` is subtracted. */
function createSegment(granularity: RollupSegment['granularity'], start: string, end: string): RollupSegment {
  return start < end ? { granularity, start, end, sign: 1 } : { granularity, start: end, end: start, sign: -1 };
}

function splitSpan(start: string, end: string, [granularity, ...finerGranularities]: Granularity[]): RollupSegment[] {
  if (start === end) {
    return [];
  }
  if (!granularity) {
    return [createSegment('day', start, end)];
  }
  const alignedStart = findNearestBoundary(start, granularity);
  const alignedEnd = findNearestBoundary(end, granularity);
  // Aligning a span of less than half a period would leave remainders that are longer than the span.
  const monthCount = Math.abs(Date.parse(end) - Date.parse(start)) / (30 * DAY_MS);
  if (alignedStart === alignedEnd || monthCount < MONTH_COUNT_BY_GRANULARITY[granularity] / 2) {
    return splitSpan(start, end, finerGranularities);
  }
  return [
    ...splitSpan(start, alignedStart, finerGranularities),
    createSegment(granularity, alignedStart, alignedEnd),
    ...splitSpan(alignedEnd, end, finerGranularities),
  ];
}

/**
 * Expresses `range` as a signed sum of few calendar periods. For example, 3 January to 30 November is the year, less
 * two days of January, less the month of December.
 */
export function listRollupSegments({ from, to }: DateRange): RollupSegment[] {
  return splitSpan(from, addDays(to, 1), ['year', 'quarter', 'month']);
}
