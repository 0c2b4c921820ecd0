import { ROLES } from '@company-manager/domain';
import * as v from 'valibot';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  listQuerySchema,
  noteSchema,
  queryBooleanSchema,
  reportQuerySchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { latitudeSchema, longitudeSchema } from './location.ts';

export interface AttendanceErrors {
  /** `openShiftId` is null if the clock-in overlaps only shifts that have ended. */
  already_on_shift: { openShiftId: string | null };
  shift_overlap: object;
}

const shiftFlagReasonSchema = v.picklist([
  'no_location',
  'open_too_long',
  'corrected',
  'mock_location',
  'wrong_clock',
  'member_left',
]);
export type ShiftFlagReason = v.InferOutput<typeof shiftFlagReasonSchema>;

const shiftSchema = v.object({
  id: v.string(),
  memberId: v.string(),
  memberName: v.string(),
  memberRole: v.picklist(ROLES),
  branchId: v.nullable(v.string()),
  branchName: v.nullable(v.string()),
  date: v.string(),
  clockIn: v.string(),
  clockOut: v.nullable(v.string()),
  durationMinutes: v.nullable(v.number()),
  inLat: v.nullable(v.number()),
  inLng: v.nullable(v.number()),
  outLat: v.nullable(v.number()),
  outLng: v.nullable(v.number()),
  flagged: v.boolean(),
  flagReasons: v.array(shiftFlagReasonSchema),
  correctionReason: v.nullable(v.string()),
  intervalCount: v.nullable(v.pipe(v.number(), v.description('The 5-minute intervals of a closed shift'))),
  coveredIntervalCount: v.pipe(v.number(), v.description('The intervals that contain a location point')),
  distanceM: v.number(),
});
export type Shift = v.InferOutput<typeof shiftSchema>;

const clockEventSchema = v.object({
  occurredAt: v.optional(instantSchema),
  isOffline: v.optional(
    v.pipe(v.boolean(), v.description('If false, the event is happening now, so a past occurredAt flags the shift')),
  ),
  lat: v.nullish(latitudeSchema),
  lng: v.nullish(longitudeSchema),
  isMocked: v.optional(v.boolean()),
});
export type ClockEvent = v.InferOutput<typeof clockEventSchema>;

const clockInSchema = v.object({
  id: idSchema,
  branchId: v.nullish(idSchema),
  endedAt: v.optional(v.pipe(instantSchema, v.description('The time of the clock-out, if that is queued too'))),
  ...clockEventSchema.entries,
});
export type ClockInInput = v.InferOutput<typeof clockInSchema>;

export const shiftInputSchema = v.object({
  id: v.optional(idSchema),
  memberId: idSchema,
  branchId: v.nullish(idSchema),
  clockIn: instantSchema,
  clockOut: instantSchema,
  reason: noteSchema,
});
export type ShiftInput = v.InferOutput<typeof shiftInputSchema>;

export const shiftCorrectionSchema = v.object({
  clockIn: v.optional(instantSchema),
  clockOut: v.optional(instantSchema),
  reason: noteSchema,
});
export type ShiftCorrection = v.InferOutput<typeof shiftCorrectionSchema>;

const shiftFilterSchema = v.object({
  ...reportQuerySchema.entries,
  search: listQuerySchema.entries.search,
  memberId: v.optional(idSchema),
  flagged: v.optional(queryBooleanSchema),
  isOpen: v.optional(queryBooleanSchema),
});
export type ShiftFilter = v.InferOutput<typeof shiftFilterSchema>;

const shiftTotalsSchema = v.object({ shiftCount: v.number(), flaggedCount: v.number(), durationMinutes: v.number() });
export type ShiftTotals = v.InferOutput<typeof shiftTotalsSchema>;

export const attendanceRoutes = {
  clockIn: {
    method: 'POST',
    path: '/shifts/clock-in',
    summary: 'Start a shift of the caller',
    isIdempotent: true,
    body: clockInSchema,
    response: shiftSchema,
  },
  clockOut: {
    method: 'POST',
    path: '/shifts/:id/clock-out',
    summary: 'End a shift of the caller. A shift that has already ended is returned unchanged',
    isIdempotent: true,
    params: idParamsSchema,
    body: clockEventSchema,
    response: shiftSchema,
  },
  listShifts: {
    method: 'GET',
    path: '/shifts',
    summary: 'List shifts, newest first',
    query: v.object({ ...listQuerySchema.entries, ...shiftFilterSchema.entries }),
    response: createPageSchema(shiftSchema),
  },
  getShiftTotals: {
    method: 'GET',
    path: '/shift-totals',
    summary: 'Count the matching shifts, and sum the duration of those that have ended',
    query: shiftFilterSchema,
    response: shiftTotalsSchema,
  },
  getShift: {
    method: 'GET',
    path: '/shifts/:id',
    summary: 'Read a shift',
    params: idParamsSchema,
    response: shiftSchema,
  },
  createShift: {
    method: 'POST',
    path: '/shifts',
    summary: 'Add a past shift for a person, with a reason',
    isIdempotent: true,
    body: shiftInputSchema,
    response: shiftSchema,
  },
  correctShift: {
    method: 'PATCH',
    path: '/shifts/:id',
    summary: 'Close a shift or correct its times, with a reason',
    params: idParamsSchema,
    body: shiftCorrectionSchema,
    response: shiftSchema,
  },
} satisfies RouteTable;
