import * as v from 'valibot';
import {
  amountSchema,
  codeSchema,
  createPageSchema,
  idParamsSchema,
  listQuerySchema,
  nameSchema,
  percentSchema,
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

const productQuerySchema = v.object({ ...listQuerySchema.entries, archived: v.optional(queryBooleanSchema, false) });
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
    method: 'POST',
    path: '/products',
    summary: 'Create a product',
    body: productInputSchema,
    response: productSchema,
  },
} satisfies RouteTable;

export type CatalogueErrors = object;
