import { describe, expect, test } from 'vitest';
import { convertToInstant, convertToZonedTime } from '../src/index.ts';

describe.each([
  { timeZone: 'Asia/Kolkata', date: '2026-03-15', time: '00:10', instant: '2026-03-14T18:40:00.000Z' },
  { timeZone: 'Europe/Berlin', date: '2026-03-29', time: '01:30', instant: '2026-03-29T00:30:00.000Z' },
  { timeZone: 'America/New_York', date: '2026-03-08', time: '03:30', instant: '2026-03-08T07:30:00.000Z' },
])('$date $time in $timeZone', ({ timeZone, date, time, instant }) => {
  test('converts to its instant', () => {
    expect(convertToInstant({ date, time }, timeZone).toISOString()).toBe(instant);
  });

  test('converts from its instant', () => {
    expect(convertToZonedTime(new Date(instant), timeZone)).toEqual({ date, time });
  });
});
