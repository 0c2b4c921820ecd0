export {
  createPosUnit,
  getPosUnit,
  listPosUnits,
  matchPosScope,
  selectPosUnits,
  selectPosUnitsWithSellers,
  updatePosUnit,
} from './pos-units.ts';
export { inventoryModule } from './routes.ts';
export { listStockLevels } from './stock-levels.ts';
export {
  calculateAverageValue,
  planStockMovements,
  type MovementRequest,
  type StockMovement,
} from './stock-movements.ts';
export { getTransferTarget } from './transfer-targets.ts';
export { createWarehouse, getWarehouse, selectWarehouses } from './warehouses.ts';
