import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { inventoryRoutes } from '@company-manager/contract';
import { createPosUnit, getPosUnit, listPosUnits } from './pos-units.ts';
import { listStockLevels } from './stock-levels.ts';
import { createWarehouse, getWarehouse, listWarehouses } from './warehouses.ts';

export const inventoryModule: ServerModule = {
  routes: bindRoutes(inventoryRoutes, {
    listWarehouses: (context, { query }) => listWarehouses(context, query),
    getWarehouse: (context, { params }) => getWarehouse(context, params.id),
    createWarehouse: (context, { body }) => createWarehouse(context, body),
    listPosUnits: (context, { query }) => listPosUnits(context, query),
    getPosUnit: (context, { params }) => getPosUnit(context, params.id),
    createPosUnit: (context, { body }) => createPosUnit(context, body),
    listStockLevels: (context, { query }) => listStockLevels(context, query),
  }),
};
