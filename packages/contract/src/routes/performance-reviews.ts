import type { RouteTable } from '../route.ts';

export const performanceReviewRoutes = {} satisfies RouteTable;
