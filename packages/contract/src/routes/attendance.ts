import type { RouteTable } from '../route.ts';

export const attendanceRoutes = {} satisfies RouteTable;

export type AttendanceErrors = object;
