import { PRICE_RULE_SCOPES, PRICE_SOURCES } from '@company-manager/domain';
import * as v from 'valibot';
import {
  amountSchema,
  createLinesSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  percentSchema,
  qtySchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { paymentMethodSchema } from './payments.ts';
import { stockDocSchema } from './stock-docs.ts';

export interface SaleErrors {
  price_changed: { productId: string; name: string };
  discount_exceeded: { maxDiscountPercent: number };
  credit_limit_exceeded: { creditLimitMinor: number };
  customer_required: object;
  customer_archived: object;
  product_archived: { productId: string; name: string };
  payments_exceed_total: { totalMinor: number };
  pos_inactive: object;
}

export const saleInputSchema = v.object({
  id: idSchema,
  posId: idSchema,
  contactId: v.nullish(idSchema),
  agentId: v.nullish(idSchema),
  occurredAt: v.optional(instantSchema),
  isOffline: v.optional(v.boolean()),
  overrideCreditLimit: v.optional(v.boolean()),
  pricesIncludeTax: v.optional(v.boolean()),
  lines: createLinesSchema(
    v.object({
      productId: idSchema,
      qty: qtySchema,
      unitPriceMinor: v.optional(amountSchema),
      priceSource: v.optional(
        v.pipe(
          v.picklist(PRICE_SOURCES),
          v.description('Where the client took unitPriceMinor from; manual if omitted'),
        ),
      ),
      discountPercent: v.optional(percentSchema),
      taxRatePercent: v.optional(percentSchema),
    }),
  ),
  payments: v.pipe(v.array(v.object({ method: paymentMethodSchema, amountMinor: amountSchema })), v.maxLength(100)),
});
export type SaleInput = v.InferOutput<typeof saleInputSchema>;

const sellerPosSchema = v.object({
  id: v.string(),
  name: v.string(),
  branchId: v.string(),
  branchName: v.string(),
  warehouseId: v.string(),
  isAssigned: v.pipe(v.boolean(), v.description('The caller is one of its sellers')),
});
export type SellerPos = v.InferOutput<typeof sellerPosSchema>;

const saleDataSchema = v.object({
  products: v.array(
    v.object({
      id: v.string(),
      sku: v.string(),
      name: v.string(),
      unit: v.string(),
      barcode: v.nullable(v.string()),
      basePriceMinor: v.number(),
      taxRatePercent: v.number(),
      archived: v.boolean(),
    }),
  ),
  priceRules: v.array(
    v.object({
      id: v.string(),
      productId: v.string(),
      scope: v.picklist(PRICE_RULE_SCOPES),
      scopeId: v.string(),
      priceMinor: v.number(),
      validFrom: v.string(),
      validTo: v.nullable(v.string()),
      sequenceNumber: v.number(),
      isDeleted: v.boolean(),
    }),
  ),
  customers: v.array(v.object({ id: v.string(), name: v.string(), phone: v.nullable(v.string()) })),
  removedCustomerIds: v.array(v.string()),
  stockLevels: v.array(v.object({ warehouseId: v.string(), productId: v.string(), qty: v.number() })),
});
export type SaleData = v.InferOutput<typeof saleDataSchema>;

const saleDataChangesSchema = v.object({
  ...saleDataSchema.entries,
  posUnits: v.array(sellerPosSchema),
  isReset: v.pipe(
    v.boolean(),
    v.description('This page starts a full pass. After its last page, discard the rows that it did not list'),
  ),
  hasMore: v.boolean(),
  cursor: v.string(),
});
export type SaleDataChanges = v.InferOutput<typeof saleDataChangesSchema>;

export const saleRoutes = {
  createSale: {
    method: 'POST',
    path: '/sales',
    summary: 'Record and post a sale with its payments',
    isIdempotent: true,
    body: saleInputSchema,
    response: stockDocSchema,
  },
  getSaleDataChanges: {
    method: 'GET',
    path: '/sale-data/changes',
    summary: 'Read the products, prices, customers and stock that changed since a cursor',
    query: v.object({ cursor: v.optional(createTextSchema(16_000)) }),
    response: saleDataChangesSchema,
  },
} satisfies RouteTable;
