import type { ClientInput, RouteResponse } from './route.ts';
import { authRoutes } from './routes/auth.ts';
import { branchRoutes } from './routes/branches.ts';
import { catalogueRoutes } from './routes/catalogue.ts';
import { companyRoutes } from './routes/company.ts';
import { contactRoutes } from './routes/contacts.ts';
import { financialModeRoutes } from './routes/financial-mode.ts';
import { inventoryRoutes } from './routes/inventory.ts';
import { ledgerRoutes } from './routes/ledger.ts';
import { reportRoutes } from './routes/reports.ts';
import { saleRoutes } from './routes/sales.ts';
import { stockDocRoutes } from './routes/stock-docs.ts';

export const routes = {
  ...authRoutes,
  ...branchRoutes,
  ...catalogueRoutes,
  ...companyRoutes,
  ...contactRoutes,
  ...financialModeRoutes,
  ...inventoryRoutes,
  ...ledgerRoutes,
  ...reportRoutes,
  ...saleRoutes,
  ...stockDocRoutes,
};

export type RouteName = keyof typeof routes;
export type InputOf<Name extends RouteName> = ClientInput<(typeof routes)[Name]>;
export type ResponseOf<Name extends RouteName> = RouteResponse<(typeof routes)[Name]>;

/** Names of the routes that return `{ items, nextCursor }`. */
export type ListRouteName = {
  [Name in RouteName]: ResponseOf<Name> extends { nextCursor: string | null } ? Name : never;
}[RouteName];
export type ItemOf<Name extends ListRouteName> = ResponseOf<Name> extends { items: (infer Item)[] } ? Item : never;
