import type { CompanyContext } from '#platform/context.ts';
import type { Shifts } from '#platform/database/schema.ts';
import { acquireAdvisoryLock } from '#platform/database/transactions.ts';
import type { ShiftFlagReason } from '@company-manager/contract';
import { calculateShiftCoverage, getBusinessDate, MAX_SHIFT_DURATION_MS } from '@company-manager/domain';
import { sql, type Insertable, type Selectable, type SqlBool } from 'kysely';

export type ShiftRecord = Selectable<Shifts>;
export type ShiftPeriod = Pick<ShiftRecord, 'id' | 'memberId' | 'clockIn' | 'clockOut'>;
type ShiftChanges = Partial<Pick<ShiftRecord, 'clockIn' | 'clockOut' | 'outLat' | 'outLng' | 'correctionReason'>>;

/** Serialises the writes to one member's shifts and location points. Read the shift after taking this lock. */
export function lockMemberShifts(context: CompanyContext, memberId: string): Promise<void> {
  return acquireAdvisoryLock(context, `shifts:${memberId}`);
}

export function findOpenShift({ transaction }: CompanyContext, memberId: string): Promise<ShiftRecord | undefined> {
  return transaction
    .selectFrom('shifts')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('clockOut', 'is', null)
    .executeTakeFirst();
}

/** Returns the member's earliest other shift that overlaps `period`. An open shift has no upper bound. */
export function findOverlappingShift(context: CompanyContext, period: ShiftPeriod): Promise<ShiftRecord | undefined> {
  return context.transaction
    .selectFrom('shifts')
    .selectAll()
    .where('memberId', '=', period.memberId)
    .where('id', '<>', period.id)
    .where(sql<SqlBool>`tstzrange(clock_in, clock_out) && tstzrange(${period.clockIn}, ${period.clockOut})`)
    .orderBy('clockIn')
    .limit(1)
    .executeTakeFirst();
}

function deriveDateAndFlags({ company }: CompanyContext, period: ShiftPeriod, flagReasons: ShiftFlagReason[]) {
  const uniqueReasons = new Set(flagReasons);
  if (period.clockOut && Date.parse(period.clockOut) - Date.parse(period.clockIn) > MAX_SHIFT_DURATION_MS) {
    uniqueReasons.add('open_too_long');
  }
  return { date: getBusinessDate(new Date(period.clockIn), company.timeZone), flagReasons: [...uniqueReasons] };
}

export async function insertShift(
  context: CompanyContext,
  shift: ShiftPeriod & Omit<Insertable<Shifts>, 'date'>,
  flagReasons: ShiftFlagReason[],
): Promise<void> {
  await context.transaction
    .insertInto('shifts')
    .values({ ...shift, ...deriveDateAndFlags(context, shift, flagReasons) })
    .execute();
}

/** Applies `changes`, adds flags, and recalculates the coverage and distance from the shift's stored points. */
export async function updateShift(
  context: CompanyContext,
  shift: ShiftRecord,
  changes: ShiftChanges,
  addedFlagReasons: ShiftFlagReason[],
): Promise<void> {
  const changedShift = { ...shift, ...changes };
  const points = await context.transaction
    .selectFrom('locationPoints')
    .select(['lat', 'lng', 'accuracyM', 'recordedAt'])
    .where('shiftId', '=', shift.id)
    .orderBy('recordedAt')
    .execute();
  await context.transaction
    .updateTable('shifts')
    .set({
      ...changes,
      ...deriveDateAndFlags(context, changedShift, [...shift.flagReasons, ...addedFlagReasons]),
      ...(!shift.isLocationExpired && calculateShiftCoverage(changedShift, points)),
    })
    .where('id', '=', shift.id)
    .execute();
}

/** Removes the coordinates of up to `limit` shifts that started before `cutoff`. Returns the number of shifts. */
export async function expireShiftLocations(
  { transaction }: CompanyContext,
  cutoff: string,
  limit: number,
): Promise<number> {
  const expiredIds = transaction
    .selectFrom('shifts')
    .select('id')
    .where('isLocationExpired', '=', false)
    .where('clockIn', '<', cutoff)
    .limit(limit);
  const { numUpdatedRows } = await transaction
    .updateTable('shifts')
    .set({ inLat: null, inLng: null, outLat: null, outLng: null, isLocationExpired: true })
    .where('id', 'in', expiredIds)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
