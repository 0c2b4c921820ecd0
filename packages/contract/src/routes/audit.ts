import type { RouteTable } from '../route.ts';

export const auditRoutes = {} satisfies RouteTable;
