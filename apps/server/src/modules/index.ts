import { authModule } from '#modules/core/auth';
import { filesModule } from '#modules/core/files';
import { ledgerModule } from '#modules/core/ledger';
import { organisationModule } from '#modules/core/organisation';
import { auditModule } from '#modules/reporting/audit';
import { dashboardsModule } from '#modules/reporting/dashboards';
import { exportsModule } from '#modules/reporting/exports';
import { financialModeModule } from '#modules/reporting/financial-mode';
import { importsModule } from '#modules/reporting/imports';
import { reportsModule } from '#modules/reporting/reports';
import { catalogueModule } from '#modules/trade/catalogue';
import { contactsModule } from '#modules/trade/contacts';
import { documentsModule } from '#modules/trade/documents';
import { inventoryModule } from '#modules/trade/inventory';
import { paymentsModule } from '#modules/trade/payments';
import { salesModule } from '#modules/trade/sales';
import { stockDocsModule } from '#modules/trade/stock-docs';
import { assetsModule } from '#modules/workforce/assets';
import { attendanceModule } from '#modules/workforce/attendance';
import { compensationModule } from '#modules/workforce/compensation';
import { locationModule } from '#modules/workforce/location';
import { offboardingModule } from '#modules/workforce/offboarding';
import { performanceReviewsModule } from '#modules/workforce/performance-reviews';
import type { ServerModule } from '#platform/module.ts';
import { deleteExpiredResponsesJob } from '#platform/stored-responses.ts';

export const serverModules: ServerModule[] = [
  authModule,
  organisationModule,
  filesModule,
  ledgerModule,
  attendanceModule,
  locationModule,
  compensationModule,
  performanceReviewsModule,
  assetsModule,
  offboardingModule,
  contactsModule,
  documentsModule,
  catalogueModule,
  inventoryModule,
  paymentsModule,
  stockDocsModule,
  salesModule,
  reportsModule,
  financialModeModule,
  dashboardsModule,
  auditModule,
  importsModule,
  exportsModule,
];

export const serverJobs = [
  deleteExpiredResponsesJob,
  ...serverModules.flatMap((serverModule) => serverModule.jobs ?? []),
];
