import { getBusinessDate } from './dates.ts';

/** A wall-clock reading: `date` is `YYYY-MM-DD` and `time` is `HH:mm`. */
export interface ZonedTime {
  date: string;
  time: string;
}

export function convertToZonedTime(instant: Date, timeZone: string): ZonedTime {
  const timeFormat = new Intl.DateTimeFormat('en-US', { timeZone, hour: '2-digit', minute: '2-digit', hour12: false });
  // Some engines write the hour after midnight as 24.
  return { date: getBusinessDate(instant, timeZone), time: timeFormat.format(instant).replace(/^24/, '00') };
}

function parseAsUtc({ date, time }: ZonedTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function getOffsetMs(timeMs: number, timeZone: string): number {
  return parseAsUtc(convertToZonedTime(new Date(timeMs), timeZone)) - timeMs;
}

export function convertToInstant(zonedTime: ZonedTime, timeZone: string): Date {
  const wallClockMs = parseAsUtc(zonedTime);
  // Near a daylight-saving transition, the offset at `wallClockMs` differs from the offset at the result.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs, timeZone);
  return new Date(wallClockMs - getOffsetMs(estimateMs, timeZone));
}
