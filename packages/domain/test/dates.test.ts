import { expect, test } from 'vitest';
import { getBusinessDate, getFiscalYearStart } from '../src/index.ts';

test.each([
  ['Pacific/Kiritimati', '2026-03-16'],
  ['UTC', '2026-03-15'],
  ['Pacific/Pago_Pago', '2026-03-14'],
])('10:30 UTC on 15 March in %s is on %s', (timeZone, expectedDate) => {
  expect(getBusinessDate(new Date('2026-03-15T10:30:00Z'), timeZone)).toBe(expectedDate);
});

test.each([
  ['2026-04-05', '2025-04-06'],
  ['2026-04-06', '2026-04-06'],
])('with a start on 6 April, the fiscal year of %s began on %s', (date, expectedStart) => {
  expect(getFiscalYearStart(date, '2020-04-06')).toBe(expectedStart);
});
