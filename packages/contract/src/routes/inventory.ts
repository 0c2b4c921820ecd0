import * as v from 'valibot';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  nameSchema,
  queryBooleanSchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';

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

export const posUnitSchema = v.object({
  id: v.string(),
  name: v.string(),
  active: v.boolean(),
  branchId: v.string(),
  branchName: v.string(),
  warehouseId: v.string(),
  warehouseName: v.string(),
});
export type PosUnit = v.InferOutput<typeof posUnitSchema>;

export const posUnitInputSchema = v.object({
  branchId: idSchema,
  name: nameSchema,
  warehouseId: v.nullish(v.pipe(idSchema, v.description('If omitted, a warehouse is created for the POS'))),
});
export type PosUnitInput = v.InferOutput<typeof posUnitInputSchema>;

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
    method: 'POST',
    path: '/warehouses',
    summary: 'Create a warehouse',
    body: warehouseInputSchema,
    response: warehouseSchema,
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
    method: 'POST',
    path: '/pos-units',
    summary: 'Create a point of sale',
    body: posUnitInputSchema,
    response: posUnitSchema,
  },
  listStockLevels: {
    method: 'GET',
    path: '/stock-levels',
    summary: 'List quantity and value per warehouse and product',
    query: stockLevelQuerySchema,
    response: createPageSchema(stockLevelSchema),
  },
} satisfies RouteTable;
