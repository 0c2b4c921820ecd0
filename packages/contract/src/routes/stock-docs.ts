import { PRICE_SOURCES } from '@company-manager/domain';
import * as v from 'valibot';
import {
  createPageSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  queryBooleanSchema,
  reportQuerySchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { paymentDirectionSchema, paymentMethodSchema, paymentStatusSchema } from './payments.ts';
import {
  manufacturePreviewInputSchema,
  stockDocInputSchema,
  stockDocUpdateSchema,
  stockDocVoidSchema,
  stockReturnInputSchema,
} from './stock-doc-inputs.ts';

export * from './stock-doc-inputs.ts';

export interface StockDocErrors {
  not_a_draft: object;
  not_posted: object;
  sale_not_editable: object;
  not_returnable: object;
  has_returns: object;
  return_exceeds_remaining: { lineId: string; remainingQty: number };
  warehouse_unavailable: object;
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
  'branch_changed',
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
  posName: v.nullable(v.string()),
  agentName: v.nullable(v.string()),
  fromWarehouseName: v.nullable(v.string()),
  toWarehouseName: v.nullable(v.string()),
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
  fromWarehouseId: v.nullable(v.string()),
  toWarehouseId: v.nullable(v.string()),
  originalDocId: v.nullable(v.string()),
  isOpening: v.boolean(),
  agentId: v.nullable(v.string()),
  createdBy: v.string(),
  postedAt: v.nullable(v.string()),
  voidDate: v.nullable(v.string()),
  voidReason: v.nullable(v.string()),
  canManage: v.pipe(v.boolean(), v.description('Whether the caller may edit, post, void or return it')),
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

const stockDocRemainderSchema = v.object({
  dueMinor: v.pipe(v.number(), v.description('The total less returns and net payments. Negative if overpaid')),
  lines: v.array(v.object({ lineId: v.string(), qty: v.number(), totalMinor: v.number() })),
});
export type StockDocRemainder = v.InferOutput<typeof stockDocRemainderSchema>;

const manufacturePreviewSchema = v.object({
  components: v.array(
    v.object({
      productId: v.string(),
      name: v.string(),
      unit: v.string(),
      requiredQty: v.number(),
      availableQty: v.number(),
    }),
  ),
});
export type ManufacturePreview = v.InferOutput<typeof manufacturePreviewSchema>;

const stockDocQuerySchema = v.object({
  ...listQuerySchema.entries,
  ...reportQuerySchema.entries,
  type: v.optional(v.picklist(STOCK_DOC_TYPES)),
  status: v.optional(stockDocStatusSchema),
  posId: v.optional(idSchema),
  contactId: v.optional(idSchema),
  originalDocId: v.optional(idSchema),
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
  updateStockDoc: {
    method: 'PATCH',
    path: '/stock-docs/:id',
    summary: 'Edit a draft',
    isIdempotent: true,
    params: idParamsSchema,
    body: stockDocUpdateSchema,
    response: stockDocSchema,
  },
  discardStockDoc: {
    method: 'DELETE',
    path: '/stock-docs/:id',
    summary: 'Discard a draft',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  voidStockDoc: {
    method: 'POST',
    path: '/stock-docs/:id/void',
    summary: 'Void a document and reverse its effects, dated today',
    params: idParamsSchema,
    body: stockDocVoidSchema,
    response: stockDocSchema,
  },
  acceptSale: {
    method: 'POST',
    path: '/stock-docs/:id/accept',
    summary: 'Accept a posted sale that needs review',
    isIdempotent: true,
    params: idParamsSchema,
    response: stockDocSchema,
  },
  createReturn: {
    method: 'POST',
    path: '/stock-docs/:id/returns',
    summary: 'Post a return of a sale or purchase',
    isIdempotent: true,
    params: idParamsSchema,
    body: stockReturnInputSchema,
    response: stockDocSchema,
  },
  getStockDocRemainder: {
    method: 'GET',
    path: '/stock-docs/:id/remainder',
    summary: 'Read what can still be paid and returned on a sale or purchase',
    params: idParamsSchema,
    response: stockDocRemainderSchema,
  },
  previewManufacture: {
    method: 'POST',
    path: '/stock-docs/manufacture-preview',
    summary: 'Compare the components that a manufacture needs with the stock',
    isIdempotent: true,
    body: manufacturePreviewInputSchema,
    response: manufacturePreviewSchema,
  },
} satisfies RouteTable;
