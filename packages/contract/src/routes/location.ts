import type { RouteTable } from '../route.ts';

export const locationRoutes = {} satisfies RouteTable;
