import { getBusinessDate } from '@company-manager/domain';

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Formats `2027-01-08` as `8 Jan 2027`. */
export function formatDate(date: string): string {
  const [year, month, day] = date.split('-');
  return `${Number(day)} ${MONTH_NAMES[Number(month) - 1]} ${year}`;
}

/** Returns formatters for ISO 8601 instants. */
export function createInstantFormatters(locale: string, timeZone: string) {
  const timeFormat = new Intl.DateTimeFormat(locale, { timeZone, hour: 'numeric', minute: '2-digit' });
  const formatTime = (instant: string) => timeFormat.format(new Date(instant));
  const formatDateTime = (instant: string) =>
    `${formatDate(getBusinessDate(new Date(instant), timeZone))}, ${formatTime(instant)}`;
  return { formatTime, formatDateTime };
}
