import type { ClientInput, RouteResponse } from './route.ts';
import { apiKeyRoutes } from './routes/api-keys.ts';
import { assetRoutes } from './routes/assets.ts';
import { attendanceRoutes } from './routes/attendance.ts';
import { auditRoutes } from './routes/audit.ts';
import { authRoutes } from './routes/auth.ts';
import { branchRoutes } from './routes/branches.ts';
import { catalogueRoutes } from './routes/catalogue.ts';
import { companyRoutes } from './routes/company.ts';
import { compensationRoutes } from './routes/compensation.ts';
import { contactActivityRoutes } from './routes/contact-activity.ts';
import { contactRoutes } from './routes/contacts.ts';
import { dashboardRoutes } from './routes/dashboards.ts';
import { departmentRoutes } from './routes/departments.ts';
import { documentRoutes } from './routes/documents.ts';
import { exportRoutes } from './routes/exports.ts';
import { fileRoutes } from './routes/files.ts';
import { financialModeRoutes } from './routes/financial-mode.ts';
import { importRoutes } from './routes/imports.ts';
import { inventoryRoutes } from './routes/inventory.ts';
import { ledgerRoutes } from './routes/ledger.ts';
import { locationRoutes } from './routes/location.ts';
import { memberRoutes } from './routes/members.ts';
import { offboardingRoutes } from './routes/offboarding.ts';
import { passkeyRoutes } from './routes/passkeys.ts';
import { paymentRoutes } from './routes/payments.ts';
import { performanceReviewRoutes } from './routes/performance-reviews.ts';
import { priceRuleRoutes } from './routes/price-rules.ts';
import { reportRoutes } from './routes/reports.ts';
import { saleRoutes } from './routes/sales.ts';
import { stockDocRoutes } from './routes/stock-docs.ts';

export const routes = {
  ...apiKeyRoutes,
  ...assetRoutes,
  ...attendanceRoutes,
  ...auditRoutes,
  ...authRoutes,
  ...branchRoutes,
  ...catalogueRoutes,
  ...companyRoutes,
  ...compensationRoutes,
  ...contactActivityRoutes,
  ...contactRoutes,
  ...dashboardRoutes,
  ...departmentRoutes,
  ...documentRoutes,
  ...exportRoutes,
  ...fileRoutes,
  ...financialModeRoutes,
  ...importRoutes,
  ...inventoryRoutes,
  ...ledgerRoutes,
  ...locationRoutes,
  ...memberRoutes,
  ...offboardingRoutes,
  ...passkeyRoutes,
  ...paymentRoutes,
  ...performanceReviewRoutes,
  ...priceRuleRoutes,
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
