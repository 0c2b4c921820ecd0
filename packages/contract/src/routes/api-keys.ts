import type { RouteTable } from '../route.ts';

export const apiKeyRoutes = {} satisfies RouteTable;
