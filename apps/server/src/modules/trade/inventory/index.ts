export { getPosUnit, matchPosScope, selectPosUnits } from './pos-units.ts';
export { inventoryModule } from './routes.ts';
export {
  calculateAverageValue,
  planStockMovements,
  type MovementRequest,
  type StockMovement,
} from './stock-movements.ts';
export { getTransferTarget } from './transfer-targets.ts';
export { getWarehouse } from './warehouses.ts';
