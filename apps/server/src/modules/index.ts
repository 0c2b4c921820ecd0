import { authModule } from '#modules/core/auth';
import { ledgerModule } from '#modules/core/ledger';
import { organisationModule } from '#modules/core/organisation';
import { financialModeModule } from '#modules/reporting/financial-mode';
import { reportsModule } from '#modules/reporting/reports';
import { catalogueModule } from '#modules/trade/catalogue';
import { contactsModule } from '#modules/trade/contacts';
import { inventoryModule } from '#modules/trade/inventory';
import { salesModule } from '#modules/trade/sales';
import { stockDocsModule } from '#modules/trade/stock-docs';
import type { ServerModule } from '#platform/module.ts';

export const serverModules: ServerModule[] = [
  authModule,
  organisationModule,
  ledgerModule,
  contactsModule,
  catalogueModule,
  inventoryModule,
  stockDocsModule,
  salesModule,
  reportsModule,
  financialModeModule,
];

export const serverJobs = serverModules.flatMap((serverModule) => serverModule.jobs ?? []);
