import { COMP_ENTRY_KINDS, ROLES, type CompEntryKind } from '@company-manager/domain';
import * as v from 'valibot';
import {
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  noteSchema,
  pageQuerySchema,
  positiveAmountSchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { paymentMethodSchema, paymentStatusSchema } from './payments.ts';

export const COMP_ENTRY_KIND_LABELS: Record<CompEntryKind, string> = {
  salary: 'Salary',
  commission: 'Commission',
  bonus: 'Bonus',
  advance: 'Advance',
  payout: 'Payout',
  deduction: 'Deduction',
};

const compEntryKindSchema = v.picklist(COMP_ENTRY_KINDS, 'Choose one');

const compEntrySummarySchema = v.object({
  id: v.string(),
  memberId: v.string(),
  branchId: v.nullable(v.string()),
  kind: compEntryKindSchema,
  amountMinor: v.number(),
  signedAmountMinor: v.pipe(v.number(), v.description('Negative for a kind that reduces the balance')),
  method: v.nullable(paymentMethodSchema),
  date: v.string(),
  note: v.nullable(v.string()),
  status: paymentStatusSchema,
});

const compEntrySchema = v.object({
  ...compEntrySummarySchema.entries,
  memberName: v.string(),
  memberRole: v.picklist(ROLES),
  branchName: v.nullable(v.string()),
  voidDate: v.nullable(v.string()),
  voidReason: v.nullable(v.string()),
});
export type CompEntry = v.InferOutput<typeof compEntrySchema>;

const compLedgerItemSchema = v.object({ ...compEntrySummarySchema.entries, runningBalanceMinor: v.number() });
export type CompLedgerItem = v.InferOutput<typeof compLedgerItemSchema>;

const compensationSchema = v.object({
  balanceMinor: v.pipe(v.number(), v.description('Positive if the company owes the person')),
  ...createPageSchema(compLedgerItemSchema).entries,
});
export type Compensation = v.InferOutput<typeof compensationSchema>;

const compBalanceSchema = v.object({
  memberId: v.string(),
  memberName: v.string(),
  memberRole: v.picklist(ROLES),
  hasLeft: v.boolean(),
  balanceMinor: v.number(),
});
export type CompBalance = v.InferOutput<typeof compBalanceSchema>;

export const compEntryInputSchema = v.object({
  id: v.optional(idSchema),
  memberId: idSchema,
  kind: compEntryKindSchema,
  amountMinor: positiveAmountSchema,
  date: dateSchema,
  branchId: v.nullish(idSchema),
  method: v.optional(paymentMethodSchema, 'cash'),
  note: v.nullish(noteSchema),
});
export type CompEntryInput = v.InferOutput<typeof compEntryInputSchema>;

export const compensationRoutes = {
  createCompEntry: {
    method: 'POST',
    path: '/comp-entries',
    summary: 'Record a compensation entry',
    isIdempotent: true,
    body: compEntryInputSchema,
    response: compEntrySchema,
  },
  getCompEntry: {
    method: 'GET',
    path: '/comp-entries/:id',
    summary: 'Read a compensation entry',
    params: idParamsSchema,
    response: compEntrySchema,
  },
  voidCompEntry: {
    method: 'POST',
    path: '/comp-entries/:id/void',
    summary: 'Void a compensation entry as of today',
    params: idParamsSchema,
    body: v.object({ reason: noteSchema }),
    response: compEntrySchema,
  },
  getCompensation: {
    method: 'GET',
    path: '/members/:id/compensation',
    summary: "Read a person's balance and entries, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: compensationSchema,
  },
  listCompBalances: {
    method: 'GET',
    path: '/comp-balances',
    summary: 'List people with their compensation balances',
    query: listQuerySchema,
    response: createPageSchema(compBalanceSchema),
  },
} satisfies RouteTable;
