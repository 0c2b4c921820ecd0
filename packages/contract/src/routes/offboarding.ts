import type { RouteTable } from '../route.ts';

export const offboardingRoutes = {} satisfies RouteTable;
