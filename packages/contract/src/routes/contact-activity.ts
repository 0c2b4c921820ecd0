import * as v from 'valibot';
import { defineCreateRoute } from '../create-route.ts';
import {
  createPageSchema,
  dateSchema,
  emptyResponseSchema,
  idParamsSchema,
  noteSchema,
  pageQuerySchema,
  reportQuerySchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';

export const contactAgeingSchema = v.object({
  days0To30Minor: v.number(),
  days31To60Minor: v.number(),
  days61To90Minor: v.number(),
  over90DaysMinor: v.number(),
  creditMinor: v.pipe(v.number(), v.description('Credit that no open amount absorbs; zero or negative')),
  balanceMinor: v.number(),
});
export type ContactAgeing = v.InferOutput<typeof contactAgeingSchema>;

/** The fields of `ContactAgeing` that sum to its balance. */
export const AGEING_BUCKETS = [
  'days0To30Minor',
  'days31To60Minor',
  'days61To90Minor',
  'over90DaysMinor',
  'creditMinor',
] as const;
export type AgeingBucket = (typeof AGEING_BUCKETS)[number];

const activityKindSchema = v.picklist([
  'sale',
  'sale_return',
  'purchase',
  'purchase_return',
  'payment',
  'refund',
  'opening',
  'write_off',
  'note',
]);
export type ContactActivityKind = v.InferOutput<typeof activityKindSchema>;

const activityEntries = {
  sourceId: v.string(),
  kind: activityKindSchema,
  number: v.nullable(v.string()),
  date: v.string(),
};

const contactActivitySchema = v.object({
  ...activityEntries,
  amountMinor: v.nullable(v.pipe(v.number(), v.description('The change of the balance; null for a note'))),
  isVoided: v.boolean(),
  note: v.nullable(v.string()),
  authorName: v.nullable(v.string()),
});
export type ContactActivity = v.InferOutput<typeof contactActivitySchema>;

const contactStatementSchema = v.object({
  openingMinor: v.number(),
  closingMinor: v.number(),
  rows: v.array(
    v.object({
      ...activityEntries,
      event: v.picklist(['post', 'void']),
      amountMinor: v.number(),
      balanceMinor: v.number(),
    }),
  ),
});
export type ContactStatement = v.InferOutput<typeof contactStatementSchema>;

const contactNoteSchema = v.object({ id: v.string(), contactId: v.string(), date: v.string(), note: v.string() });
export type ContactNote = v.InferOutput<typeof contactNoteSchema>;

export const contactNoteInputSchema = v.object({ date: v.optional(dateSchema), note: noteSchema });
export type ContactNoteInput = v.InferOutput<typeof contactNoteInputSchema>;

export const contactActivityRoutes = {
  getContactAgeing: {
    method: 'GET',
    path: '/contacts/:id/ageing',
    summary: "Read a contact's open balance by age",
    params: idParamsSchema,
    response: contactAgeingSchema,
  },
  getContactStatement: {
    method: 'GET',
    path: '/contacts/:id/statement',
    summary: "Read a contact's transactions with a running balance",
    params: idParamsSchema,
    query: reportQuerySchema,
    response: contactStatementSchema,
  },
  listContactActivity: {
    method: 'GET',
    path: '/contacts/:id/timeline',
    summary: "List a contact's documents, payments and notes, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(contactActivitySchema),
  },
  createContactNote: {
    ...defineCreateRoute(contactNoteInputSchema.entries),
    path: '/contacts/:id/notes',
    summary: 'Add a dated note to a contact',
    params: idParamsSchema,
    response: contactNoteSchema,
  },
  deleteContactNote: {
    method: 'DELETE',
    path: '/contact-notes/:id',
    summary: "Delete a contact's note",
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies RouteTable;
