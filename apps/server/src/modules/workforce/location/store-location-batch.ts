import { getMemberInScope } from '#modules/core/organisation';
import { lockMemberShifts, updateShift, type ShiftRecord } from '#modules/workforce/attendance';
import type { RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import type { LocationPointInput, ShiftFlagReason } from '@company-manager/contract';
import { getRetentionCutoff, isInTrackingPeriod } from '@company-manager/domain';

// A phone uploads a point at once, and its clock is often a few seconds ahead of the server's.
const CLOCK_SKEW_TOLERANCE_MS = 30_000;

/** Stores the acceptable `points` of one shift, and returns how many were new. */
async function storeShiftPoints(
  context: RequestContext,
  shift: ShiftRecord,
  points: LocationPointInput[],
): Promise<number> {
  const earliestInstant = getRetentionCutoff(context.now);
  const latestInstant = new Date(context.now.getTime() + CLOCK_SKEW_TOLERANCE_MS).toISOString();
  const shiftPoints = points
    .map((point) => ({ ...point, recordedAt: new Date(point.recordedAt).toISOString() }))
    .filter(({ recordedAt }) => recordedAt >= earliestInstant && isInTrackingPeriod(shift, recordedAt));
  const pastPoints = shiftPoints.filter(({ recordedAt }) => recordedAt <= latestInstant);

  const flagReasons: ShiftFlagReason[] = [];
  if (pastPoints.length < shiftPoints.length) {
    flagReasons.push('wrong_clock');
  }
  if (pastPoints.some((point) => point.isMocked)) {
    flagReasons.push('mock_location');
  }

  const insertedCount = await insertPoints(context, pastPoints);
  await updateShift(context, shift, {}, flagReasons);
  return insertedCount;
}

async function insertPoints({ transaction, actor }: RequestContext, points: LocationPointInput[]): Promise<number> {
  if (points.length === 0) {
    return 0;
  }
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('locationPoints')
    .values(
      points.map(({ shiftId, lat, lng, accuracyM, recordedAt }) => ({
        memberId: actor.memberId,
        shiftId,
        lat,
        lng,
        accuracyM,
        recordedAt,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows);
}

/** Skips an unacceptable point instead of refusing the batch, so that it cannot cost a queued batch its other points. */
export async function storeLocationBatch(
  context: RequestContext,
  points: LocationPointInput[],
): Promise<{ acceptedCount: number }> {
  const { memberId } = context.actor;
  await lockMemberShifts(context, memberId);
  const member = await getMemberInScope(context, memberId);
  if (!member.locationConsent) {
    return { acceptedCount: 0 };
  }

  const pointsByShiftId = Map.groupBy(points, (point) => point.shiftId);
  const shifts = await context.transaction
    .selectFrom('shifts')
    .selectAll()
    .where(matchIds('id', [...pointsByShiftId.keys()]))
    .where('memberId', '=', memberId)
    .where('isLocationExpired', '=', false)
    .execute();

  let acceptedCount = 0;
  for (const shift of shifts) {
    acceptedCount += await storeShiftPoints(context, shift, pointsByShiftId.get(shift.id) ?? []);
  }
  return { acceptedCount };
}
