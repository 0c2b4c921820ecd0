import { addDays, DAY_MS, type DateRange } from '@company-manager/domain';

type Interval = 'day' | 'week' | 'month';

const MAX_DAY_BUCKET_COUNT = 45;
const MAX_WEEK_BUCKET_COUNT = 26;
const MONDAY = 1;

export function countDays({ from, to }: DateRange): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function chooseInterval(range: DateRange): Interval {
  const dayCount = countDays(range);
  if (dayCount <= MAX_DAY_BUCKET_COUNT) {
    return 'day';
  }
  return dayCount <= MAX_WEEK_BUCKET_COUNT * 7 ? 'week' : 'month';
}

function isIntervalStart(date: string, interval: Interval): boolean {
  return { day: true, week: new Date(date).getUTCDay() === MONDAY, month: date.endsWith('-01') }[interval];
}

/** Returns the first date of each day, week or month of `range`. The first and last bucket may be partial. */
export function listBucketStarts(range: DateRange): string[] {
  const interval = chooseInterval(range);
  const dates = Array.from({ length: countDays(range) }, (_, index) => addDays(range.from, index));
  return dates.filter((date) => date === range.from || isIntervalStart(date, interval));
}
