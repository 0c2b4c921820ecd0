import * as v from 'valibot';
import { defineCreateRoute } from '../create-route.ts';
import {
  codeSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  listQuerySchema,
  nameSchema,
  pageQuerySchema,
  queryBooleanSchema,
  reportQuerySchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { STOCK_DOC_TYPES } from './stock-docs.ts';

export const sourceTypeSchema = v.picklist([
  ...STOCK_DOC_TYPES,
  'payment',
  'balance_adjustment',
  'compensation',
  'opening',
  'manual',
]);
export type SourceType = v.InferOutput<typeof sourceTypeSchema>;

export const accountTypeSchema = v.picklist(['asset', 'liability', 'equity', 'income', 'expense'], 'Choose a type');
export type AccountType = v.InferOutput<typeof accountTypeSchema>;

/** These accounts must equal their operational records, so only documents post to them. */
export const CONTROL_ACCOUNT_KEYS = ['inventory', 'receivable', 'payable', 'staff_payable', 'inter_branch'] as const;
export type ControlAccountKey = (typeof CONTROL_ACCOUNT_KEYS)[number];

export function isControlAccount({ systemKey }: { systemKey: string | null }): boolean {
  return CONTROL_ACCOUNT_KEYS.some((key) => key === systemKey);
}

/** Converts a debit-positive amount to the sign that statements show: credits are positive, except in assets and expenses. */
export function convertToNormalSign(type: AccountType, debitMinor: number): number {
  // Subtraction, unlike negation, never gives -0.
  return type === 'asset' || type === 'expense' ? debitMinor : 0 - debitMinor;
}

export const accountSchema = v.object({
  id: v.string(),
  code: v.string(),
  name: v.string(),
  type: accountTypeSchema,
  systemKey: v.nullable(v.string()),
  archived: v.boolean(),
});
export type Account = v.InferOutput<typeof accountSchema>;

const accountBalanceSchema = v.object({
  ...accountSchema.entries,
  balanceMinor: v.pipe(v.number(), v.description('Positive for a debit balance')),
});
export type AccountBalance = v.InferOutput<typeof accountBalanceSchema>;

export const accountInputSchema = v.object({ code: codeSchema, name: nameSchema, type: accountTypeSchema });
export type AccountInput = v.InferOutput<typeof accountInputSchema>;

const accountUpdateSchema = v.partial(v.object({ ...accountInputSchema.entries, archived: v.boolean() }));
export type AccountUpdate = v.InferOutput<typeof accountUpdateSchema>;

const accountQuerySchema = v.object({
  ...listQuerySchema.entries,
  type: v.optional(accountTypeSchema),
  archived: v.optional(queryBooleanSchema),
  isControl: v.optional(queryBooleanSchema),
});
export type AccountQuery = v.InferOutput<typeof accountQuerySchema>;

export const accountLedgerQuerySchema = v.object({
  ...pageQuerySchema.entries,
  ...reportQuerySchema.entries,
  exactBranch: v.optional(
    v.pipe(
      v.union([v.literal('none'), idSchema]),
      v.description('One branch without its descendants, or none for the entries that have no branch'),
    ),
  ),
  sourceType: v.optional(sourceTypeSchema),
});
export type AccountLedgerQuery = v.InferOutput<typeof accountLedgerQuerySchema>;

export const periodAmountEntries = {
  openingMinor: v.number(),
  debitMinor: v.number(),
  creditMinor: v.number(),
  closingMinor: v.number(),
};

const ledgerLineSchema = v.object({
  id: v.number(),
  entryId: v.string(),
  date: v.string(),
  memo: v.string(),
  branchName: v.nullable(v.string()),
  sourceType: sourceTypeSchema,
  sourceId: v.string(),
  debitMinor: v.number(),
  creditMinor: v.number(),
  runningBalanceMinor: v.number(),
});
export type LedgerLine = v.InferOutput<typeof ledgerLineSchema>;

const accountLedgerSchema = v.object({ ...periodAmountEntries, ...createPageSchema(ledgerLineSchema).entries });
export type AccountLedger = v.InferOutput<typeof accountLedgerSchema>;

export const accountRoutes = {
  listAccounts: {
    method: 'GET',
    path: '/accounts',
    summary: 'List the chart of accounts with balances',
    query: accountQuerySchema,
    response: createPageSchema(accountBalanceSchema),
  },
  getAccount: {
    method: 'GET',
    path: '/accounts/:id',
    summary: 'Read an account',
    params: idParamsSchema,
    response: accountSchema,
  },
  createAccount: {
    ...defineCreateRoute(accountInputSchema.entries),
    path: '/accounts',
    summary: 'Add an account',
    response: accountSchema,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/accounts/:id',
    summary: 'Rename, renumber, retype, archive or restore an account',
    isIdempotent: true,
    params: idParamsSchema,
    body: accountUpdateSchema,
    response: accountSchema,
  },
  getAccountLedger: {
    method: 'GET',
    path: '/accounts/:id/ledger',
    summary: "List an account's lines, newest first. Balances follow the filters, and debit balances are positive",
    params: idParamsSchema,
    query: accountLedgerQuerySchema,
    response: accountLedgerSchema,
  },
} satisfies RouteTable;
