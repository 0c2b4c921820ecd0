import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { inventoryRoutes } from '@company-manager/contract';
import { listStockMovements } from './movement-history.ts';
import { createPosUnit, getPosUnit, listPosUnits, updatePosUnit } from './pos-units.ts';
import { listStockLevels } from './stock-levels.ts';
import { getTransferTarget, listTransferTargets } from './transfer-targets.ts';
import { createWarehouse, getWarehouse, listWarehouses, updateWarehouse } from './warehouses.ts';

export const inventoryModule: ServerModule = {
  routes: bindRoutes(inventoryRoutes, {
    listWarehouses: (context, { query }) => listWarehouses(context, query),
    getWarehouse: (context, { params }) => getWarehouse(context, params.id),
    createWarehouse: (context, { body }) => createWarehouse(context, body),
    updateWarehouse: (context, { params, body }) => updateWarehouse(context, params.id, body),
    listTransferTargets: (context, { query }) => listTransferTargets(context, query),
    getTransferTarget: (context, { params }) => getTransferTarget(context, params.id),
    listPosUnits: (context, { query }) => listPosUnits(context, query),
    getPosUnit: (context, { params }) => getPosUnit(context, params.id),
    createPosUnit: (context, { body }) => createPosUnit(context, body),
    updatePosUnit: (context, { params, body }) => updatePosUnit(context, params.id, body),
    listStockMovements: (context, { params, query }) => listStockMovements(context, params.id, query),
    listStockLevels: (context, { query }) => listStockLevels(context, query),
  }),
};
