import type { RouteTable } from '../route.ts';

export const fileRoutes = {} satisfies RouteTable;

export type FileErrors = object;
