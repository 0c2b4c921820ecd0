import type { RouteTable } from '../route.ts';

export const importRoutes = {} satisfies RouteTable;

export type ImportErrors = object;
