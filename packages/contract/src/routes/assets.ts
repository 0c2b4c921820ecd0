import type { RouteTable } from '../route.ts';

export const assetRoutes = {} satisfies RouteTable;

export type AssetErrors = object;
