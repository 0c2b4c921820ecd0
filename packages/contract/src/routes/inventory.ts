import * as v from 'valibot';
import { defineCreateRoute } from '../create-route.ts';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  nameSchema,
  queryBooleanSchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { STOCK_DOC_TYPES } from './stock-docs.ts';

export interface ShortLine {
  productId: string;
  sku: string;
  name: string;
  /** Missing quantity. */
  short: number;
}

export interface InventoryErrors {
  insufficient_stock: { lines: ShortLine[] };
}

const warehouseSchema = v.object({ id: v.string(), name: v.string(), branchId: v.string(), branchName: v.string() });
export type Warehouse = v.InferOutput<typeof warehouseSchema>;

export const warehouseInputSchema = v.object({ branchId: idSchema, name: nameSchema });
export type WarehouseInput = v.InferOutput<typeof warehouseInputSchema>;

const transferTargetSchema = v.object({
  id: v.string(),
  name: v.string(),
  branchName: v.nullable(v.pipe(v.string(), v.description("Null for a branch outside the caller's scope"))),
});
export type TransferTarget = v.InferOutput<typeof transferTargetSchema>;

export const posUnitSchema = v.object({
  id: v.string(),
  name: v.string(),
  active: v.boolean(),
  branchId: v.string(),
  branchName: v.string(),
  warehouseId: v.string(),
  warehouseName: v.string(),
  sellers: v.array(v.object({ id: v.string(), name: v.string() })),
});
export type PosUnit = v.InferOutput<typeof posUnitSchema>;

export const posUnitInputSchema = v.object({
  branchId: idSchema,
  name: nameSchema,
  warehouseId: v.nullish(v.pipe(idSchema, v.description('If omitted, a warehouse is created for the POS'))),
  memberIds: v.optional(v.pipe(v.array(idSchema), v.maxLength(1000, 'Choose at most 1,000 sellers'))),
});
export type PosUnitInput = v.InferOutput<typeof posUnitInputSchema>;

const posUnitUpdateSchema = v.partial(
  v.object({ ...v.pick(posUnitInputSchema, ['name', 'memberIds']).entries, active: v.boolean() }),
);
export type PosUnitUpdate = v.InferOutput<typeof posUnitUpdateSchema>;

const posUnitQuerySchema = v.object({ ...listQuerySchema.entries, active: v.optional(queryBooleanSchema) });
export type PosUnitQuery = v.InferOutput<typeof posUnitQuerySchema>;

const stockLevelSchema = v.object({
  warehouseId: v.string(),
  warehouseName: v.string(),
  productId: v.string(),
  productName: v.string(),
  sku: v.string(),
  unit: v.string(),
  qty: v.number(),
  valueMinor: v.number(),
});
export type StockLevel = v.InferOutput<typeof stockLevelSchema>;

const stockLevelQuerySchema = v.object({
  ...listQuerySchema.entries,
  warehouseId: v.optional(idSchema),
  productId: v.optional(idSchema),
});
export type StockLevelQuery = v.InferOutput<typeof stockLevelQuerySchema>;

const stockMovementSchema = v.object({
  id: v.number(),
  date: v.string(),
  event: v.picklist(['post', 'void']),
  docId: v.string(),
  docType: v.picklist(STOCK_DOC_TYPES),
  docNumber: v.nullable(v.string()),
  warehouseId: v.string(),
  warehouseName: v.string(),
  qty: v.number(),
  valueMinor: v.number(),
});
export type ProductMovement = v.InferOutput<typeof stockMovementSchema>;

const stockMovementQuerySchema = v.omit(stockLevelQuerySchema, ['productId', 'search']);
export type StockMovementQuery = v.InferOutput<typeof stockMovementQuerySchema>;

export const inventoryRoutes = {
  listWarehouses: {
    method: 'GET',
    path: '/warehouses',
    summary: 'List warehouses',
    query: listQuerySchema,
    response: createPageSchema(warehouseSchema),
  },
  getWarehouse: {
    method: 'GET',
    path: '/warehouses/:id',
    summary: 'Read a warehouse',
    params: idParamsSchema,
    response: warehouseSchema,
  },
  createWarehouse: {
    ...defineCreateRoute(warehouseInputSchema.entries),
    path: '/warehouses',
    summary: 'Create a warehouse',
    response: warehouseSchema,
  },
  updateWarehouse: {
    method: 'PATCH',
    path: '/warehouses/:id',
    summary: 'Rename a warehouse',
    params: idParamsSchema,
    body: v.object({ name: v.optional(nameSchema) }),
    response: warehouseSchema,
  },
  listTransferTargets: {
    method: 'GET',
    path: '/transfer-targets',
    summary: 'List the names of all warehouses that can receive a transfer',
    query: listQuerySchema,
    response: createPageSchema(transferTargetSchema),
  },
  getTransferTarget: {
    method: 'GET',
    path: '/transfer-targets/:id',
    summary: 'Read the name of a warehouse that can receive a transfer',
    params: idParamsSchema,
    response: transferTargetSchema,
  },
  listPosUnits: {
    method: 'GET',
    path: '/pos-units',
    summary: 'List points of sale',
    query: posUnitQuerySchema,
    response: createPageSchema(posUnitSchema),
  },
  getPosUnit: {
    method: 'GET',
    path: '/pos-units/:id',
    summary: 'Read a point of sale',
    params: idParamsSchema,
    response: posUnitSchema,
  },
  createPosUnit: {
    ...defineCreateRoute(posUnitInputSchema.entries),
    path: '/pos-units',
    summary: 'Create a point of sale',
    response: posUnitSchema,
  },
  updatePosUnit: {
    method: 'PATCH',
    path: '/pos-units/:id',
    summary: 'Rename, deactivate or activate a point of sale, or replace its sellers',
    params: idParamsSchema,
    body: posUnitUpdateSchema,
    response: posUnitSchema,
  },
  listStockMovements: {
    method: 'GET',
    path: '/products/:id/movements',
    summary: 'List the stock movements of a product, latest posting first',
    params: idParamsSchema,
    query: stockMovementQuerySchema,
    response: createPageSchema(stockMovementSchema),
  },
  listStockLevels: {
    method: 'GET',
    path: '/stock-levels',
    summary: 'List quantity and value per warehouse and product',
    query: stockLevelQuerySchema,
    response: createPageSchema(stockLevelSchema),
  },
} satisfies RouteTable;
