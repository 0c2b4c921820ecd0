import type { RouteTable } from '../route.ts';

export const passkeyRoutes = {} satisfies RouteTable;

export type PasskeyErrors = object;
