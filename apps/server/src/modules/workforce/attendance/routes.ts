import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { attendanceRoutes } from '@company-manager/contract';
import { recordClockIn, recordClockOut } from './clock-events.ts';
import { correctShift, createShift } from './corrections.ts';
import { flagLongShiftsJob } from './jobs.ts';
import { getShift, getShiftTotals, listShifts } from './read-shifts.ts';

export const attendanceModule: ServerModule = {
  routes: bindRoutes(attendanceRoutes, {
    clockIn: (context, { body }) => recordClockIn(context, body),
    clockOut: (context, { params, body }) => recordClockOut(context, params.id, body),
    listShifts: (context, { query }) => listShifts(context, query),
    getShiftTotals: (context, { query }) => getShiftTotals(context, query),
    getShift: (context, { params }) => getShift(context, params.id),
    createShift: (context, { body }) => createShift(context, body),
    correctShift: (context, { params, body }) => correctShift(context, params.id, body),
  }),
  jobs: [flagLongShiftsJob],
};
