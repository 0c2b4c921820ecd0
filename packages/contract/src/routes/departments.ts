import type { RouteTable } from '../route.ts';

export const departmentRoutes = {} satisfies RouteTable;

export type DepartmentErrors = object;
