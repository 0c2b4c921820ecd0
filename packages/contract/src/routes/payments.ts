import * as v from 'valibot';
import {
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  noteSchema,
  positiveAmountSchema,
  reportQuerySchema,
  signedAmountSchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { contactTypeSchema } from './contacts.ts';

export interface PaymentErrors {
  payment_exceeds_due: { maxAmountMinor: number };
  refund_exceeds_paid: { maxAmountMinor: number };
  write_off_exceeds_balance: { maxAmountMinor: number };
  payment_without_contact: object;
}

export const paymentMethodSchema = v.picklist(['cash', 'card', 'bank'], 'Choose a payment method');
export type PaymentMethod = v.InferOutput<typeof paymentMethodSchema>;

export const paymentDirectionSchema = v.picklist(['in', 'out']);
export const paymentStatusSchema = v.picklist(['posted', 'voided']);
const adjustmentKindSchema = v.picklist(['opening', 'write_off']);

export const PAYMENT_LABELS = {
  customer: { in: 'Customer payment', out: 'Customer refund' },
  supplier: { in: 'Supplier refund', out: 'Supplier payment' },
};
export const BALANCE_ADJUSTMENT_LABELS = { opening: 'Opening balance', write_off: 'Write-off' };

/** The direction of a payment that lowers the contact's balance. The opposite direction is a refund. */
export const SETTLING_DIRECTIONS = { customer: 'in', supplier: 'out' } as const;

const transactionEntries = {
  id: v.string(),
  branchId: v.string(),
  branchName: v.nullable(v.string()),
  contactId: v.nullable(v.string()),
  contactName: v.nullable(v.string()),
  contactType: contactTypeSchema,
  amountMinor: v.number(),
  date: v.string(),
  status: paymentStatusSchema,
  note: v.nullable(v.string()),
  voidDate: v.nullable(v.string()),
  voidReason: v.nullable(v.string()),
  createdBy: v.string(),
};

const paymentSchema = v.object({
  ...transactionEntries,
  docId: v.nullable(v.string()),
  docNumber: v.nullable(v.string()),
  direction: paymentDirectionSchema,
  method: paymentMethodSchema,
});
export type Payment = v.InferOutput<typeof paymentSchema>;

const balanceAdjustmentSchema = v.object({ ...transactionEntries, kind: adjustmentKindSchema });
export type BalanceAdjustment = v.InferOutput<typeof balanceAdjustmentSchema>;

const transactionInputEntries = {
  id: v.optional(idSchema),
  contactId: idSchema,
  branchId: v.nullish(idSchema),
  date: v.optional(dateSchema),
  note: v.nullish(noteSchema),
};

export const paymentInputSchema = v.object({
  ...transactionInputEntries,
  docId: v.nullish(idSchema),
  posId: v.nullish(v.pipe(idSchema, v.description('The POS whose daily summary includes the payment'))),
  direction: paymentDirectionSchema,
  method: paymentMethodSchema,
  amountMinor: positiveAmountSchema,
});
export type PaymentInput = v.InferOutput<typeof paymentInputSchema>;

export const balanceAdjustmentInputSchema = v.pipe(
  v.object({
    ...transactionInputEntries,
    kind: adjustmentKindSchema,
    amountMinor: v.pipe(signedAmountSchema, v.description('Negative only for an opening credit')),
  }),
  v.forward(
    v.check(
      ({ kind, amountMinor }) => (kind === 'opening' ? amountMinor !== 0 : amountMinor > 0),
      'Enter more than zero',
    ),
    ['amountMinor'],
  ),
);
export type BalanceAdjustmentInput = v.InferOutput<typeof balanceAdjustmentInputSchema>;

const paymentQuerySchema = v.object({
  ...listQuerySchema.entries,
  ...reportQuerySchema.entries,
  contactId: v.optional(idSchema),
  docId: v.optional(idSchema),
  direction: v.optional(paymentDirectionSchema),
});
export type PaymentQuery = v.InferOutput<typeof paymentQuerySchema>;

const dailySummarySchema = v.object({
  date: v.string(),
  posName: v.string(),
  netMinor: v.pipe(v.number(), v.description('Money received less money paid out, over all sellers and methods')),
  sellers: v.array(
    v.object({
      memberId: v.string(),
      name: v.string(),
      saleCount: v.number(),
      salesTotalMinor: v.number(),
      onAccountMinor: v.number(),
      voidedSalesMinor: v.pipe(
        v.number(),
        v.description('The part of salesTotalMinor that was voided on the same day'),
      ),
      methods: v.array(
        v.object({
          method: paymentMethodSchema,
          salesMinor: v.number(),
          collectionsMinor: v.number(),
          refundsMinor: v.number(),
          voidsMinor: v.number(),
          netMinor: v.number(),
        }),
      ),
    }),
  ),
});
export type DailySummary = v.InferOutput<typeof dailySummarySchema>;

const voidInputSchema = v.object({ reason: noteSchema });

export const paymentRoutes = {
  listPayments: {
    method: 'GET',
    path: '/payments',
    summary: 'List payments and refunds, newest first',
    query: paymentQuerySchema,
    response: createPageSchema(paymentSchema),
  },
  getPayment: {
    method: 'GET',
    path: '/payments/:id',
    summary: 'Read a payment',
    params: idParamsSchema,
    response: paymentSchema,
  },
  createPayment: {
    method: 'POST',
    path: '/payments',
    summary: 'Record a payment or refund',
    isIdempotent: true,
    body: paymentInputSchema,
    response: paymentSchema,
  },
  voidPayment: {
    method: 'POST',
    path: '/payments/:id/void',
    summary: 'Void a payment, dated today',
    params: idParamsSchema,
    body: voidInputSchema,
    response: paymentSchema,
  },
  getBalanceAdjustment: {
    method: 'GET',
    path: '/balance-adjustments/:id',
    summary: 'Read an opening balance or write-off',
    params: idParamsSchema,
    response: balanceAdjustmentSchema,
  },
  createBalanceAdjustment: {
    method: 'POST',
    path: '/balance-adjustments',
    summary: 'Record an opening balance or write-off',
    isIdempotent: true,
    body: balanceAdjustmentInputSchema,
    response: balanceAdjustmentSchema,
  },
  voidBalanceAdjustment: {
    method: 'POST',
    path: '/balance-adjustments/:id/void',
    summary: 'Void an opening balance or write-off, dated today',
    params: idParamsSchema,
    body: voidInputSchema,
    response: balanceAdjustmentSchema,
  },
  getDailySummary: {
    method: 'GET',
    path: '/pos-units/:id/daily-summary',
    summary: "Read a day's sales, collections and refunds at a POS, by seller and payment method",
    params: idParamsSchema,
    query: v.object({ date: v.optional(dateSchema) }),
    response: dailySummarySchema,
  },
} satisfies RouteTable;
