import { expect, test } from 'vitest';
import { calculateShiftCoverage, isPointDue } from '../src/index.ts';

// 0.001 degrees of latitude are 111 m.
function buildPoint(time, lat = 0, accuracyM = 10) {
  return { lat, lng: 0, accuracyM, recordedAt: `2026-03-15T${time}Z` };
}

const shift = { clockIn: '2026-03-15T08:00:00Z', clockOut: '2026-03-15T08:10:00Z' };

test.each([
  { time: '08:04:59', lat: 0.0008, isDue: false },
  { time: '08:05:00', lat: 0, isDue: true },
  { time: '08:00:10', lat: 0.001, isDue: true },
  { time: '07:59:00', lat: 0.001, isDue: false },
])('after a point at 08:00, one at $time and latitude $lat is due: $isDue', ({ time, lat, isDue }) => {
  expect(isPointDue(buildPoint('08:00:00'), buildPoint(time, lat))).toBe(isDue);
});

test('a point at the instant of clock-out adds no interval', () => {
  const points = [buildPoint('08:00:00'), buildPoint('08:05:00'), buildPoint('08:10:00')];

  expect(calculateShiftCoverage(shift, points).coveredIntervalCount).toBe(2);
});

test('a step within the accuracy of its points adds no distance', () => {
  const points = [buildPoint('08:00:00'), buildPoint('08:05:00', 0.001, 500)];

  expect(calculateShiftCoverage(shift, points).distanceM).toBe(0);
});
