import { getMemberInScope, resolveRecordBranchId } from '#modules/core/organisation';
import type { CompanyContext, RequestContext } from '#platform/context.ts';
import { hashRequest, isRepeatedRequest } from '#platform/idempotency.ts';
import {
  ApiError,
  createFieldError,
  type ClockEvent,
  type ClockInInput,
  type Shift,
  type ShiftFlagReason,
} from '@company-manager/contract';
import { CLOCK_TOLERANCE_MS, DAY_MS, MAX_QUEUE_AGE_DAYS } from '@company-manager/domain';
import { getShift } from './read-shifts.ts';
import {
  findOpenShift,
  findOverlappingShift,
  insertShift,
  lockMemberShifts,
  updateShift,
  type ShiftPeriod,
} from './shift-records.ts';

/** Returns the event's instant, which is never in the future, the coordinates that may be stored, and its flags. */
function resolveClockEvent({ now }: RequestContext, event: ClockEvent, canStoreLocation: boolean) {
  const { lat = null, lng = null } = canStoreLocation ? event : {};
  if ((lat === null) !== (lng === null)) {
    throw createFieldError(lat === null ? 'lat' : 'lng', 'Send lat and lng together');
  }

  const reportedTime = event.occurredAt ? new Date(event.occurredAt) : now;
  const ageMs = now.getTime() - reportedTime.getTime();
  const maxAgeMs = event.isOffline === false ? CLOCK_TOLERANCE_MS : MAX_QUEUE_AGE_DAYS * DAY_MS;
  const flagReasons: ShiftFlagReason[] = [];
  if (ageMs < -CLOCK_TOLERANCE_MS || ageMs > maxAgeMs) {
    flagReasons.push('wrong_clock');
  }
  if (lat !== null && event.isMocked) {
    flagReasons.push('mock_location');
  }
  return { instant: (ageMs < 0 ? now : reportedTime).toISOString(), lat, lng, flagReasons };
}

function getLaterInstant(left: string, right: string): string {
  return left > right ? left : right;
}

export async function recordClockIn(context: RequestContext, input: ClockInInput): Promise<Shift> {
  const { memberId } = context.actor;
  await lockMemberShifts(context, memberId);
  const member = await getMemberInScope(context, memberId);
  // The member may have left while this request waited for the lock.
  if (member.status !== 'active') {
    throw new ApiError('forbidden');
  }
  const requestHash = hashRequest(context.actor, { ...input, isOffline: undefined, endedAt: undefined });
  if (await isRepeatedRequest(context, 'shifts', input.id, requestHash)) {
    return getShift(context, input.id);
  }

  const branchId = await resolveRecordBranchId(context, input.branchId);
  const { instant, lat, lng, flagReasons } = resolveClockEvent(context, input, member.locationConsent);
  const period: ShiftPeriod = { id: input.id, memberId, clockIn: instant, clockOut: null };
  let overlappingShift = await findOverlappingShift(context, period);
  // A queued shift can arrive after a later one. It is then stored as closed, if it ended in time.
  if (overlappingShift && input.endedAt && Date.parse(input.endedAt) > Date.parse(instant)) {
    period.clockOut = new Date(input.endedAt).toISOString();
    overlappingShift = await findOverlappingShift(context, period);
  }
  if (overlappingShift) {
    throw new ApiError('already_on_shift', { openShiftId: overlappingShift.clockOut ? null : overlappingShift.id });
  }
  if (lat === null) {
    flagReasons.push('no_location');
  }

  await insertShift(context, { ...period, requestHash, branchId, inLat: lat, inLng: lng }, flagReasons);
  return getShift(context, input.id);
}

export async function recordClockOut(context: RequestContext, shiftId: string, event: ClockEvent): Promise<Shift> {
  const { memberId } = context.actor;
  await lockMemberShifts(context, memberId);
  const shift = await getShift(context, shiftId);
  if (shift.memberId !== memberId) {
    throw new ApiError('forbidden');
  }

  const member = await getMemberInScope(context, memberId);
  const canStoreLocation = member.locationConsent && !shift.isLocationExpired;
  const { instant, lat, lng, flagReasons } = resolveClockEvent(context, event, canStoreLocation);
  // A clock-in with endedAt may have closed the shift at this event's time, without the event's position.
  const addsPosition = instant === shift.clockOut && shift.outLat === null && lat !== null;
  if (shift.clockOut && !addsPosition) {
    return shift;
  }
  if (instant < shift.clockIn) {
    flagReasons.push('wrong_clock');
  }

  const clockOut = getLaterInstant(instant, shift.clockIn);
  await updateShift(context, shift, { clockOut, outLat: lat, outLng: lng }, flagReasons);
  return getShift(context, shiftId);
}

/** Ends and flags the open shift of `memberId`, if there is one. The caller has authorised the departure. */
export async function closeOpenShiftOfDepartedMember(context: CompanyContext, memberId: string): Promise<void> {
  await lockMemberShifts(context, memberId);
  const shift = await findOpenShift(context, memberId);
  if (shift) {
    const clockOut = getLaterInstant(context.now.toISOString(), shift.clockIn);
    await updateShift(context, shift, { clockOut }, ['member_left']);
  }
}
