import * as v from 'valibot';
import {
  amountSchema,
  createLinesSchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  qtySchema,
  signedQtySchema,
} from '../fields.ts';
import { paymentMethodSchema } from './payments.ts';

const headerEntries = {
  id: v.optional(idSchema),
  date: v.optional(dateSchema),
  toWarehouseId: idSchema,
  note: v.nullish(noteSchema),
};
const lineSchema = v.object({ productId: idSchema, qty: qtySchema });
const pricedLineSchema = v.object({ ...lineSchema.entries, unitPriceMinor: v.nullish(amountSchema) });
const adjustmentLineSchema = v.object({ ...pricedLineSchema.entries, qty: signedQtySchema, reason: nameSchema });
const issueEntries = { fromWarehouseId: idSchema, lines: createLinesSchema(lineSchema) };

export const stockDocInputSchema = v.variant(
  'type',
  [
    v.object({
      type: v.literal('purchase'),
      ...headerEntries,
      contactId: idSchema,
      lines: createLinesSchema(pricedLineSchema),
    }),
    v.pipe(
      v.object({ type: v.literal('transfer'), ...headerEntries, ...issueEntries }),
      v.forward(
        v.check((input) => input.fromWarehouseId !== input.toWarehouseId, 'Choose a different warehouse'),
        ['toWarehouseId'],
      ),
    ),
    v.object({
      type: v.literal('adjustment'),
      ...headerEntries,
      isOpening: v.optional(v.boolean()),
      lines: createLinesSchema(adjustmentLineSchema),
    }),
    v.object({ type: v.literal('manufacture'), ...headerEntries, ...issueEntries }),
  ],
  'Choose purchase, transfer, adjustment or manufacture',
);
export type StockDocInput = v.InferOutput<typeof stockDocInputSchema>;
export type StockOperationType = StockDocInput['type'];

/** The edited draft must still satisfy `stockDocInputSchema`. */
export const stockDocUpdateSchema = v.partial(
  v.object({
    date: dateSchema,
    fromWarehouseId: idSchema,
    toWarehouseId: idSchema,
    contactId: idSchema,
    isOpening: v.boolean(),
    note: v.nullable(noteSchema),
    lines: createLinesSchema(v.object({ ...adjustmentLineSchema.entries, reason: v.nullish(nameSchema) })),
  }),
);
export type StockDocUpdate = v.InferOutput<typeof stockDocUpdateSchema>;

export const stockDocVoidSchema = v.object({ reason: noteSchema, keepPayments: v.optional(v.boolean()) });
export type StockDocVoid = v.InferOutput<typeof stockDocVoidSchema>;

export const stockReturnInputSchema = v.object({
  id: v.optional(idSchema),
  lines: v.pipe(
    createLinesSchema(v.object({ lineId: idSchema, qty: qtySchema })),
    v.check((lines) => new Set(lines.map((line) => line.lineId)).size === lines.length, 'List each line once'),
  ),
  refundMethod: v.nullish(paymentMethodSchema),
  note: v.nullish(noteSchema),
});
export type StockReturnInput = v.InferOutput<typeof stockReturnInputSchema>;

export const manufacturePreviewInputSchema = v.object(issueEntries);
export type ManufacturePreviewInput = v.InferOutput<typeof manufacturePreviewInputSchema>;
