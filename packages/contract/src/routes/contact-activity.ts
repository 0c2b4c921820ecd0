import type { RouteTable } from '../route.ts';

export const contactActivityRoutes = {} satisfies RouteTable;
