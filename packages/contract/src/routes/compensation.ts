import type { RouteTable } from '../route.ts';

export const compensationRoutes = {} satisfies RouteTable;
