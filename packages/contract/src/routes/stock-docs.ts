import { PRICE_SOURCES } from '@company-manager/domain';
import * as v from 'valibot';
import {
  amountSchema,
  createLinesSchema,
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  noteSchema,
  qtySchema,
  queryBooleanSchema,
  reportQuerySchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { paymentDirectionSchema, paymentMethodSchema, paymentStatusSchema } from './payments.ts';

export interface StockDocErrors {
  not_a_draft: object;
}

export const STOCK_DOC_TYPES = [
  'sale',
  'purchase',
  'transfer',
  'adjustment',
  'manufacture',
  'sale_return',
  'purchase_return',
] as const;
export type StockDocType = (typeof STOCK_DOC_TYPES)[number];

export const STOCK_DOC_TYPE_LABELS: Record<StockDocType, string> = {
  sale: 'Sale',
  purchase: 'Purchase',
  transfer: 'Transfer',
  adjustment: 'Adjustment',
  manufacture: 'Manufacture',
  sale_return: 'Sale return',
  purchase_return: 'Purchase return',
};

const stockDocStatusSchema = v.picklist(['draft', 'posted', 'voided']);

const reviewReasonSchema = v.picklist([
  'insufficient_stock',
  'price_differs',
  'tax_differs',
  'discount_exceeded',
  'credit_limit_exceeded',
  'wrong_clock',
  'period_locked',
  'pos_inactive',
  'pos_unassigned',
  'product_archived',
  'customer_archived',
]);
export type ReviewReason = v.InferOutput<typeof reviewReasonSchema>;

const stockDocSummarySchema = v.object({
  id: v.string(),
  type: v.picklist(STOCK_DOC_TYPES),
  status: stockDocStatusSchema,
  number: v.nullable(v.string()),
  date: v.string(),
  occurredAt: v.string(),
  contactId: v.nullable(v.string()),
  contactName: v.nullable(v.string()),
  posId: v.nullable(v.string()),
  totalMinor: v.number(),
  reviewReasons: v.array(reviewReasonSchema),
  needsReview: v.boolean(),
});
export type StockDocSummary = v.InferOutput<typeof stockDocSummarySchema>;

const stockDocLineSchema = v.object({
  id: v.string(),
  productId: v.string(),
  productName: v.string(),
  sku: v.string(),
  unit: v.string(),
  qty: v.number(),
  unitPriceMinor: v.nullable(v.number()),
  priceSource: v.nullable(v.picklist(PRICE_SOURCES)),
  discountPercent: v.number(),
  taxRatePercent: v.number(),
  netMinor: v.number(),
  taxMinor: v.number(),
  totalMinor: v.number(),
  reason: v.nullable(v.string()),
});
export type StockDocLine = v.InferOutput<typeof stockDocLineSchema>;

export const stockDocSchema = v.object({
  ...stockDocSummarySchema.entries,
  branchId: v.string(),
  posName: v.nullable(v.string()),
  fromWarehouseId: v.nullable(v.string()),
  fromWarehouseName: v.nullable(v.string()),
  toWarehouseId: v.nullable(v.string()),
  toWarehouseName: v.nullable(v.string()),
  agentId: v.nullable(v.string()),
  agentName: v.nullable(v.string()),
  createdBy: v.string(),
  postedAt: v.nullable(v.string()),
  pricesIncludeTax: v.boolean(),
  netMinor: v.number(),
  taxMinor: v.number(),
  costMinor: v.optional(v.pipe(v.number(), v.description('Omitted for employees and agents'))),
  note: v.nullable(v.string()),
  lines: v.array(stockDocLineSchema),
  payments: v.array(
    v.object({
      id: v.string(),
      direction: paymentDirectionSchema,
      method: paymentMethodSchema,
      status: paymentStatusSchema,
      amountMinor: v.number(),
      date: v.string(),
    }),
  ),
});
export type StockDoc = v.InferOutput<typeof stockDocSchema>;

export const stockDocInputSchema = v.object({
  id: v.optional(idSchema),
  type: v.literal('purchase'),
  date: v.optional(dateSchema),
  toWarehouseId: idSchema,
  contactId: idSchema,
  note: v.nullish(noteSchema),
  lines: createLinesSchema(v.object({ productId: idSchema, qty: qtySchema, unitPriceMinor: v.optional(amountSchema) })),
});
export type StockDocInput = v.InferOutput<typeof stockDocInputSchema>;

const stockDocQuerySchema = v.object({
  ...listQuerySchema.entries,
  ...reportQuerySchema.entries,
  type: v.optional(v.picklist(STOCK_DOC_TYPES)),
  status: v.optional(stockDocStatusSchema),
  posId: v.optional(idSchema),
  contactId: v.optional(idSchema),
  needsReview: v.optional(queryBooleanSchema),
});
export type StockDocQuery = v.InferOutput<typeof stockDocQuerySchema>;

export const stockDocRoutes = {
  listStockDocs: {
    method: 'GET',
    path: '/stock-docs',
    summary: 'List stock documents, newest first',
    query: stockDocQuerySchema,
    response: createPageSchema(stockDocSummarySchema),
  },
  getStockDoc: {
    method: 'GET',
    path: '/stock-docs/:id',
    summary: 'Read a stock document with its lines and payments',
    params: idParamsSchema,
    response: stockDocSchema,
  },
  createStockDoc: {
    method: 'POST',
    path: '/stock-docs',
    summary: 'Create a draft',
    isIdempotent: true,
    body: stockDocInputSchema,
    response: stockDocSchema,
  },
  postStockDoc: {
    method: 'POST',
    path: '/stock-docs/:id/post',
    summary: 'Post a draft. A document that is already posted is returned unchanged',
    isIdempotent: true,
    params: idParamsSchema,
    response: stockDocSchema,
  },
} satisfies RouteTable;
