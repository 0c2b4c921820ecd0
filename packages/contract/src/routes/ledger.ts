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
  reportQuerySchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { accountRoutes, sourceTypeSchema } from './accounts.ts';

export interface LedgerErrors {
  financial_mode_off: object;
  unbalanced_entry: { debitMinor: number; creditMinor: number };
  account_restricted: { name: string };
  account_archived: { name: string };
  system_account: object;
  account_has_entries: object;
  entry_not_reversible: object;
  already_reversed: object;
}

const journalEntrySchema = v.object({
  id: v.string(),
  date: v.string(),
  memo: v.string(),
  branchId: v.nullable(v.string()),
  branchName: v.nullable(v.string()),
  sourceType: sourceTypeSchema,
  sourceId: v.string(),
  event: v.picklist(['post', 'void']),
  counterpartId: v.pipe(v.nullable(v.string()), v.description('The reversal of this entry, or the entry it reverses')),
  lines: v.array(
    v.object({
      id: v.number(),
      accountId: v.string(),
      accountCode: v.string(),
      accountName: v.string(),
      systemKey: v.nullable(v.string()),
      debitMinor: v.number(),
      creditMinor: v.number(),
    }),
  ),
});
export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;

const journalLineInputSchema = v.pipe(
  v.object({ accountId: idSchema, debitMinor: v.optional(amountSchema, 0), creditMinor: v.optional(amountSchema, 0) }),
  v.forward(
    v.check((line) => (line.debitMinor === 0) !== (line.creditMinor === 0), 'Enter either a debit or a credit'),
    ['debitMinor'],
  ),
);

export const journalEntryInputSchema = v.object({
  id: v.optional(idSchema),
  date: dateSchema,
  branchId: v.nullish(idSchema),
  memo: noteSchema,
  lines: v.pipe(createLinesSchema(journalLineInputSchema), v.minLength(2, 'Add at least two lines')),
});
export type JournalEntryInput = v.InferOutput<typeof journalEntryInputSchema>;

export const journalReversalSchema = v.object({ date: v.optional(dateSchema) });

const journalQuerySchema = v.object({
  ...listQuerySchema.entries,
  ...reportQuerySchema.entries,
  sourceType: v.optional(sourceTypeSchema),
  sourceId: v.optional(idSchema),
});
export type JournalQuery = v.InferOutput<typeof journalQuerySchema>;

export const ledgerRoutes = {
  ...accountRoutes,
  listJournalEntries: {
    method: 'GET',
    path: '/journal-entries',
    summary: 'List journal entries, newest first',
    query: journalQuerySchema,
    response: createPageSchema(journalEntrySchema),
  },
  getJournalEntry: {
    method: 'GET',
    path: '/journal-entries/:id',
    summary: 'Read a journal entry',
    params: idParamsSchema,
    response: journalEntrySchema,
  },
  createJournalEntry: {
    method: 'POST',
    path: '/journal-entries',
    summary: 'Post a manual journal entry',
    isIdempotent: true,
    body: journalEntryInputSchema,
    response: journalEntrySchema,
  },
  reverseJournalEntry: {
    method: 'POST',
    path: '/journal-entries/:id/reverse',
    summary: 'Post the opposite of a manual entry, by default dated today, and return the reversal',
    params: idParamsSchema,
    body: journalReversalSchema,
    response: journalEntrySchema,
  },
} satisfies RouteTable;
