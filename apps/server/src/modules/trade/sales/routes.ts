import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { saleRoutes } from '@company-manager/contract';
import { createSale } from './create-sale.ts';
import { getSaleDataChanges } from './sale-data-changes.ts';

export const salesModule: ServerModule = {
  routes: bindRoutes(saleRoutes, {
    createSale: (context, { body }) => createSale(context, body),
    getSaleDataChanges: (context, { query }) => getSaleDataChanges(context, query.cursor),
  }),
};
