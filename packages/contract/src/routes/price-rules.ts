import type { RouteTable } from '../route.ts';

export const priceRuleRoutes = {} satisfies RouteTable;
