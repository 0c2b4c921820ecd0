import { getMemberInScope, matchMemberScope, resolveBranchFilter } from '#modules/core/organisation';
import { selectShifts, type ShiftRecord } from '#modules/workforce/attendance';
import { matchBranches, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import type { LiveLocations, Trail } from '@company-manager/contract';
import { isInTrackingPeriod, type TrailPoint } from '@company-manager/domain';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

/** Returns the latest point, or else the position of the clock-in. */
function getLatestPosition(shift: ShiftRecord & { latestPoint: TrailPoint | null }): TrailPoint | null {
  const { latestPoint, inLat, inLng, clockIn } = shift;
  if (latestPoint) {
    // PostgreSQL's JSON writes an instant with a numeric offset.
    return { ...latestPoint, recordedAt: new Date(latestPoint.recordedAt).toISOString() };
  }
  return inLat === null || inLng === null ? null : { lat: inLat, lng: inLng, accuracyM: null, recordedAt: clockIn };
}

export async function getLiveLocations(context: RequestContext, branchId: string | undefined): Promise<LiveLocations> {
  requirePermission(context.actor, 'locations.read');
  const shifts = await selectShifts(context)
    .select((builder) => [
      'members.locationConsent',
      jsonObjectFrom(
        builder
          .selectFrom('locationPoints')
          .select(['lat', 'lng', 'accuracyM', 'recordedAt'])
          .whereRef('shiftId', '=', 'shifts.id')
          .whereRef('recordedAt', '>=', 'shifts.clockIn')
          .orderBy('recordedAt', 'desc')
          .limit(1),
      ).as('latestPoint'),
    ])
    .where('clockOut', 'is', null)
    .where(matchMemberScope(context.actor))
    .where(matchBranches('shifts.branchId', await resolveBranchFilter(context, branchId)))
    .orderBy('members.searchText')
    .execute();

  return {
    mapStyleUrl: context.services.config.MAP_STYLE_URL,
    items: shifts.map((shift) => ({
      ...shift,
      shiftId: shift.id,
      position: shift.locationConsent ? getLatestPosition(shift) : null,
    })),
  };
}

export async function getTrail(context: RequestContext, memberId: string, date: string): Promise<Trail> {
  const member = await getMemberInScope(context, memberId);
  if (member.id !== context.actor.memberId) {
    requirePermission(context.actor, 'locations.read');
  }

  const shifts = await selectShifts(context).where('memberId', '=', member.id).where('date', '=', date).execute();
  const shiftIds = shifts.map((shift) => shift.id);
  const points = await context.transaction
    .selectFrom('locationPoints')
    .selectAll()
    .where(matchIds('shiftId', shiftIds))
    .orderBy('recordedAt')
    .execute();

  return {
    mapStyleUrl: context.services.config.MAP_STYLE_URL,
    distanceM: shifts.reduce((totalM, shift) => totalM + shift.distanceM, 0),
    // A correction can shorten a shift after its points were stored.
    points: points.filter((point) =>
      shifts.some((shift) => shift.id === point.shiftId && isInTrackingPeriod(shift, point.recordedAt)),
    ),
  };
}
