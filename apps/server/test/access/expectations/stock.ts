import { buildReturn } from '../../factories/trade.ts';
import {
  ALLOWED,
  bindRecord,
  buildManagerCase,
  FOR_ANY_ROLE,
  FOR_MANAGERS,
  FOR_MANAGERS_AND_ACCOUNTANTS,
} from '../cases.ts';

export { createTradeFixtures as createFixtures } from '../trade-fixtures.ts';

export const expectations = {
  listWarehouses: { ...ALLOWED, employee: 403 },
  getWarehouse: { ...FOR_MANAGERS_AND_ACCOUNTANTS, buildInput: bindRecord('warehouse') },
  createWarehouse: { ...FOR_MANAGERS, buildInput: ({ branch }) => ({ body: { branchId: branch.id, name: 'Store' } }) },
  updateWarehouse: { ...FOR_MANAGERS, buildInput: bindRecord('warehouse', {}) },
  listPosUnits: ALLOWED,
  getPosUnit: { ...FOR_ANY_ROLE, buildInput: bindRecord('pos') },
  createPosUnit: {
    ...FOR_MANAGERS,
    buildInput: ({ branch }) => ({ body: { branchId: branch.id, name: 'Till' } }),
    extraCases: [
      buildManagerCase('warehouseId out of scope', 404, ({ otherBranch, warehouse }) => ({
        body: { branchId: otherBranch.id, name: 'Till', warehouseId: warehouse.id },
      })),
    ],
  },
  updatePosUnit: {
    ...FOR_MANAGERS,
    buildInput: bindRecord('pos', {}),
    extraCases: [
      buildManagerCase('memberIds out of scope', 404, ({ otherPos, agent }) => ({
        params: { id: otherPos.id },
        body: { memberIds: [agent.id] },
      })),
    ],
  },
  listStockLevels: { ...ALLOWED, employee: 403 },
  listStockMovements: { ...FOR_MANAGERS_AND_ACCOUNTANTS, otherManager: 200, buildInput: bindRecord('product') },
  listStockDocs: ALLOWED,
  getStockDoc: { ...FOR_ANY_ROLE, buildInput: bindRecord('sale') },
  getStockDocRemainder: { ...FOR_ANY_ROLE, buildInput: bindRecord('sale') },
  previewManufacture: {
    ...FOR_MANAGERS_AND_ACCOUNTANTS,
    buildInput: ({ warehouse, kit }) => ({
      body: { fromWarehouseId: warehouse.id, lines: [{ productId: kit.id, qty: 1 }] },
    }),
  },
  createStockDoc: {
    ...FOR_MANAGERS,
    buildInput: ({ purchaseBody }) => ({ body: purchaseBody }),
    extraCases: [
      buildManagerCase('contactId out of scope', 404, ({ purchaseBody, otherPos }) => ({
        body: { ...purchaseBody, toWarehouseId: otherPos.warehouseId },
      })),
      buildManagerCase('fromWarehouseId out of scope', 404, ({ purchaseBody, warehouse, otherPos }) => ({
        body: {
          type: 'transfer',
          lines: purchaseBody.lines,
          fromWarehouseId: warehouse.id,
          toWarehouseId: otherPos.warehouseId,
        },
      })),
    ],
  },
  updateStockDoc: { ...FOR_MANAGERS, buildInput: bindRecord('draft', {}) },
  discardStockDoc: { ...FOR_MANAGERS, buildInput: bindRecord('draft') },
  postStockDoc: { ...FOR_MANAGERS, buildInput: bindRecord('purchase') },
  acceptSale: { ...FOR_MANAGERS, buildInput: bindRecord('sale') },
  createReturn: { ...FOR_MANAGERS, buildInput: ({ purchase }) => buildReturn(purchase, [1]) },
  voidStockDoc: { ...FOR_MANAGERS, buildInput: bindRecord('sale', { reason: 'Error' }) },
};
