// Schemas of single values. Forms show their messages, so the messages are in the user's words.
import { hasAtMostDecimals, isValidDate, MAX_AMOUNT_MINOR, MAX_QTY, QTY_DECIMALS } from '@company-manager/domain';
import * as v from 'valibot';

export const MAX_LINE_COUNT = 1000;
export const MAX_PAGE_SIZE = 200;

export const idSchema = v.pipe(v.string('Choose one'), v.uuid('Choose one'), v.toLowerCase());
export const idParamsSchema = v.object({ id: idSchema });
export const emptyResponseSchema = v.object({});

export function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string('Fill this in'),
    v.trim(),
    v.nonEmpty('Fill this in'),
    v.maxLength(maxLength, `Use at most ${maxLength} characters`),
    // PostgreSQL stores neither NUL nor an unpaired surrogate.
    v.check((text) => !/[\0\ud800-\udfff]/u.test(text), 'Remove the unreadable character'),
  );
}

export const nameSchema = createTextSchema(200);
export const codeSchema = createTextSchema(64);
export const noteSchema = createTextSchema(2000);
export const emailSchema = v.pipe(createTextSchema(254), v.toLowerCase(), v.rfcEmail('Enter a valid email address'));

function isSupportedDate(date: string): boolean {
  return isValidDate(date) && date >= '1900-01-01' && date <= '2999-12-31';
}

export const dateSchema = v.pipe(
  v.string('Choose a date'),
  v.isoDate('Enter a valid date'),
  v.check(isSupportedDate, 'Enter a valid date'),
);

export const instantSchema = v.pipe(
  v.string('Choose a time'),
  v.isoTimestamp('Enter a valid time'),
  v.check((text) => isSupportedDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)), 'Enter a valid time'),
);

export const signedAmountSchema = v.pipe(
  v.number('Enter a valid amount'),
  v.integer('Enter a valid amount'),
  v.minValue(-MAX_AMOUNT_MINOR, 'This amount is too large'),
  v.maxValue(MAX_AMOUNT_MINOR, 'This amount is too large'),
);
export const amountSchema = v.pipe(signedAmountSchema, v.minValue(0, 'Enter zero or more'));
export const positiveAmountSchema = v.pipe(signedAmountSchema, v.minValue(1, 'Enter more than zero'));

const decimalSchema = v.pipe(
  v.number(`Enter a number with at most ${QTY_DECIMALS} decimals`),
  v.check((value) => hasAtMostDecimals(value, QTY_DECIMALS), `Use at most ${QTY_DECIMALS} decimals`),
);

export const signedQtySchema = v.pipe(
  decimalSchema,
  v.notValue(0, 'The quantity cannot be zero'),
  v.minValue(-MAX_QTY, 'This quantity is too large'),
  v.maxValue(MAX_QTY, 'This quantity is too large'),
);
export const qtySchema = v.pipe(signedQtySchema, v.minValue(0, 'Enter more than zero'));
export const percentSchema = v.pipe(decimalSchema, v.minValue(0, 'Enter 0 to 100'), v.maxValue(100, 'Enter 0 to 100'));

export function createLinesSchema<Line extends v.GenericSchema>(lineSchema: Line) {
  return v.pipe(
    v.array(lineSchema, 'Add at least one line'),
    v.minLength(1, 'Add at least one line'),
    v.maxLength(MAX_LINE_COUNT, 'Use at most 1,000 lines'),
  );
}

/** A boolean query parameter: clients pass a boolean, and the server receives its text. */
export const queryBooleanSchema = v.pipe(
  v.union([v.boolean(), v.picklist(['true', 'false'])]),
  v.transform((value) => String(value) === 'true'),
);

export const pageQuerySchema = v.object({
  cursor: v.optional(createTextSchema(4000)),
  limit: v.optional(
    v.pipe(
      v.union([v.number(), v.string()]),
      v.transform(Number),
      v.integer(),
      v.minValue(1),
      v.maxValue(MAX_PAGE_SIZE),
    ),
    50,
  ),
});

export const listQuerySchema = v.object({ ...pageQuerySchema.entries, search: v.optional(nameSchema) });
export type ListQuery = v.InferOutput<typeof listQuerySchema>;

/** Both dates are inclusive, and `branch` includes its descendants. */
export const reportQuerySchema = v.object({
  from: v.optional(dateSchema),
  to: v.optional(dateSchema),
  branch: v.optional(idSchema),
});
export type ReportQuery = v.InferOutput<typeof reportQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends v.GenericSchema>(itemSchema: Item) {
  return v.object({ items: v.array(itemSchema), nextCursor: v.nullable(v.string()) });
}
