export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Inclusive range of `YYYY-MM-DD` dates. */
export interface DateRange {
  from: string;
  to: string;
}

// Constructing a DateTimeFormat costs about 50 times as much as using one.
const dateFormatByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the `YYYY-MM-DD` date of `instant` in the IANA zone `timeZone`. */
export function getBusinessDate(instant: Date, timeZone: string): string {
  const dateFormat =
    dateFormatByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  dateFormatByTimeZone.set(timeZone, dateFormat);
  return dateFormat.format(instant).replace(/^(\d+)\/(\d+)\/(\d+)$/, '$3-$1-$2');
}

/** Accepts IANA names only: PostgreSQL reads an offset such as `+02:00` with the opposite sign. */
export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return /^(UTC|GMT|[A-Za-z]+\/.+)$/.test(timeZone);
  } catch {
    return false;
  }
}

export function isValidDate(date: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(date) && !Number.isNaN(Date.parse(date)) && addDays(date, 0) === date;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the first day of the fiscal year that contains `date`. The year of `fiscalStart` is ignored. */
export function getFiscalYearStart(date: string, fiscalStart: string): string {
  const monthAndDay = fiscalStart.slice(5).replace('02-29', '03-01');
  const year = Number(date.slice(0, 4));
  return `${date.slice(5) >= monthAndDay ? year : year - 1}-${monthAndDay}`;
}
