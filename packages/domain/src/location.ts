import { DAY_MS, MINUTE_MS } from './dates.ts';

/** A longer shift is flagged, and its location is no longer recorded. */
export const MAX_SHIFT_DURATION_MS = 16 * 60 * MINUTE_MS;
export const LOCATION_RETENTION_DAYS = 90;

export const POINT_INTERVAL_MS = 5 * MINUTE_MS;
const POINT_DISTANCE_M = 100;
const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface TrailPoint extends Coordinates {
  accuracyM: number | null;
  recordedAt: string;
}

interface ShiftPeriod {
  clockIn: string;
  clockOut?: string | null;
}

/** Returns the instant before which no coordinates are kept. */
export function getRetentionCutoff(now: Date): string {
  return new Date(now.getTime() - LOCATION_RETENTION_DAYS * DAY_MS).toISOString();
}

/** Returns the great-circle distance, by the haversine formula. */
function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** True if `candidate` is later than `previous`, and either 5 minutes or 100 m from it. */
export function isPointDue(previous: TrailPoint | null, candidate: TrailPoint): boolean {
  if (!previous) {
    return true;
  }
  const elapsedMs = Date.parse(candidate.recordedAt) - Date.parse(previous.recordedAt);
  return (
    elapsedMs >= POINT_INTERVAL_MS || (elapsedMs > 0 && calculateDistanceM(previous, candidate) >= POINT_DISTANCE_M)
  );
}

/** True if `instant` is inside the first 16 hours of `shift`. */
export function isInTrackingPeriod(shift: ShiftPeriod, instant: string): boolean {
  const timeMs = Date.parse(instant);
  const elapsedMs = timeMs - Date.parse(shift.clockIn);
  return (
    elapsedMs >= 0 && elapsedMs <= MAX_SHIFT_DURATION_MS && (!shift.clockOut || timeMs <= Date.parse(shift.clockOut))
  );
}

/** A step that is shorter than the accuracy of either of its ends is measurement noise, and counts as 0. */
function calculateStepDistanceM(from: TrailPoint, to: TrailPoint): number {
  const distanceM = calculateDistanceM(from, to);
  return distanceM > Math.max(from.accuracyM ?? 0, to.accuracyM ?? 0) ? distanceM : 0;
}

/** Counts the 5-minute intervals of `shift` that contain a point, and sums the distance. `points` are in time order. */
export function calculateShiftCoverage(
  shift: ShiftPeriod,
  points: TrailPoint[],
): { coveredIntervalCount: number; distanceM: number } {
  const startMs = Date.parse(shift.clockIn);
  const endMs = shift.clockOut ? Date.parse(shift.clockOut) : Infinity;
  const intervalIndexes = new Set<number>();
  let distanceM = 0;
  let previous: TrailPoint | undefined;

  for (const point of points.filter(({ recordedAt }) => isInTrackingPeriod(shift, recordedAt))) {
    const timeMs = Date.parse(point.recordedAt);
    // An interval excludes its end, so a point at the instant of clock-out is in none.
    if (timeMs < endMs) {
      intervalIndexes.add(Math.floor((timeMs - startMs) / POINT_INTERVAL_MS));
    }
    distanceM += previous ? calculateStepDistanceM(previous, point) : 0;
    previous = point;
  }
  return { coveredIntervalCount: intervalIndexes.size, distanceM: Math.round(distanceM) };
}
