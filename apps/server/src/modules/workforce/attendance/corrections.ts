import { getManagedMember, resolveRecordBranchId } from '#modules/core/organisation';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { hashRequest, isRepeatedRequest } from '#platform/idempotency.ts';
import { generateRecordId } from '#platform/record-ids.ts';
import {
  ApiError,
  createFieldError,
  type Shift,
  type ShiftCorrection,
  type ShiftInput,
} from '@company-manager/contract';
import { canManageMember } from '@company-manager/domain';
import { getShift } from './read-shifts.ts';
import { findOverlappingShift, insertShift, lockMemberShifts, updateShift, type ShiftPeriod } from './shift-records.ts';

/** Returns `instant` in UTC with milliseconds, the form in which instants compare as strings. */
function normalizeInstant(instant: string): string {
  return new Date(instant).toISOString();
}

async function requireValidPeriod(context: RequestContext, period: ShiftPeriod): Promise<void> {
  const { clockIn, clockOut } = period;
  if (clockOut !== null && clockOut < clockIn) {
    throw createFieldError('clockOut', 'The end cannot be before the start');
  }
  if ((clockOut ?? clockIn) > context.now.toISOString()) {
    throw createFieldError(clockOut ? 'clockOut' : 'clockIn', 'The time cannot be in the future');
  }
  if (await findOverlappingShift(context, period)) {
    throw new ApiError('shift_overlap');
  }
}

export async function createShift(context: RequestContext, input: ShiftInput): Promise<Shift> {
  requirePermission(context.actor, 'people.manage');
  const member = await getManagedMember(context, input.memberId);
  await lockMemberShifts(context, member.id);
  const id = input.id ?? generateRecordId();
  const requestHash = hashRequest(context.actor, input);
  if (await isRepeatedRequest(context, 'shifts', id, requestHash)) {
    return getShift(context, id);
  }

  const branchId = await resolveRecordBranchId(context, input.branchId, member);
  const period = {
    id,
    memberId: member.id,
    clockIn: normalizeInstant(input.clockIn),
    clockOut: normalizeInstant(input.clockOut),
  };
  await requireValidPeriod(context, period);

  await insertShift(context, { ...period, requestHash, branchId, correctionReason: input.reason }, ['corrected']);
  return getShift(context, id);
}

export async function correctShift(context: RequestContext, shiftId: string, input: ShiftCorrection): Promise<Shift> {
  requirePermission(context.actor, 'people.manage');
  const { memberId, memberRole } = await getShift(context, shiftId);
  if (!canManageMember(context.actor, { role: memberRole })) {
    throw new ApiError('forbidden');
  }
  await lockMemberShifts(context, memberId);
  const shift = await getShift(context, shiftId);

  const times = {
    clockIn: input.clockIn ? normalizeInstant(input.clockIn) : shift.clockIn,
    clockOut: input.clockOut ? normalizeInstant(input.clockOut) : shift.clockOut,
  };
  await requireValidPeriod(context, { ...shift, ...times });

  await updateShift(context, shift, { ...times, correctionReason: input.reason }, ['corrected']);
  return getShift(context, shiftId);
}
