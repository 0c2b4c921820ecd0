import type { RouteTable } from '../route.ts';

export const dashboardRoutes = {} satisfies RouteTable;
