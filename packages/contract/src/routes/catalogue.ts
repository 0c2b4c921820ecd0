import * as v from 'valibot';
import { defineCreateRoute } from '../create-route.ts';
import {
  amountSchema,
  codeSchema,
  createLinesSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  nameSchema,
  percentSchema,
  qtySchema,
  queryBooleanSchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';

const productSchema = v.object({
  id: v.string(),
  sku: v.string(),
  name: v.string(),
  unit: v.string(),
  barcode: v.nullable(v.string()),
  basePriceMinor: v.number(),
  costMinor: v.number(),
  taxRatePercent: v.number(),
  isManufactured: v.boolean(),
  archived: v.boolean(),
});
export type Product = v.InferOutput<typeof productSchema>;

export const productInputSchema = v.object({
  sku: codeSchema,
  name: nameSchema,
  unit: codeSchema,
  basePriceMinor: amountSchema,
  costMinor: v.optional(amountSchema),
  taxRatePercent: v.optional(percentSchema),
  barcode: v.nullish(codeSchema),
  isManufactured: v.optional(v.boolean()),
});
export type ProductInput = v.InferOutput<typeof productInputSchema>;

const productUpdateSchema = v.partial(v.object({ ...productInputSchema.entries, archived: v.boolean() }));
export type ProductUpdate = v.InferOutput<typeof productUpdateSchema>;

const bomSchema = v.object({
  lines: v.array(
    v.object({ componentId: v.string(), name: v.string(), sku: v.string(), unit: v.string(), qty: v.number() }),
  ),
});
export type Bom = v.InferOutput<typeof bomSchema>;

export const bomInputSchema = v.object({
  lines: v.pipe(
    createLinesSchema(v.object({ componentId: idSchema, qty: qtySchema })),
    v.check(
      (lines) => new Set(lines.map((line) => line.componentId)).size === lines.length,
      'List each component once',
    ),
  ),
});
export type BomInput = v.InferOutput<typeof bomInputSchema>;

const productQuerySchema = v.object({
  ...listQuerySchema.entries,
  archived: v.optional(queryBooleanSchema, false),
  isManufactured: v.optional(queryBooleanSchema),
});
export type ProductQuery = v.InferOutput<typeof productQuerySchema>;

export const catalogueRoutes = {
  listProducts: {
    method: 'GET',
    path: '/products',
    summary: 'List products',
    query: productQuerySchema,
    response: createPageSchema(productSchema),
  },
  getProduct: {
    method: 'GET',
    path: '/products/:id',
    summary: 'Read a product',
    params: idParamsSchema,
    response: productSchema,
  },
  createProduct: {
    ...defineCreateRoute(productInputSchema.entries),
    path: '/products',
    summary: 'Create a product',
    response: productSchema,
  },
  updateProduct: {
    method: 'PATCH',
    path: '/products/:id',
    summary: 'Edit, archive or restore a product',
    params: idParamsSchema,
    body: productUpdateSchema,
    response: productSchema,
  },
  getBom: {
    method: 'GET',
    path: '/products/:id/bom',
    summary: 'Read the components of one unit of a product',
    params: idParamsSchema,
    response: bomSchema,
  },
  setBom: {
    method: 'PUT',
    path: '/products/:id/bom',
    summary: 'Replace the components of a product, and mark it as manufactured',
    params: idParamsSchema,
    body: bomInputSchema,
    response: bomSchema,
  },
} satisfies RouteTable;

export interface CatalogueErrors {
  bom_cycle: object;
  bom_missing: { productId: string; name: string };
}
