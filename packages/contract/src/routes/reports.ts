import * as v from 'valibot';
import { reportQuerySchema } from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { accountSchema } from './ledger.ts';

const trialBalanceSchema = v.object({
  completeFrom: v.pipe(v.nullable(v.string()), v.description('First date from which the ledger has every event')),
  totalDebitMinor: v.number(),
  totalCreditMinor: v.number(),
  accounts: v.array(
    v.object({
      ...accountSchema.entries,
      openingMinor: v.number(),
      debitMinor: v.number(),
      creditMinor: v.number(),
      closingMinor: v.number(),
    }),
  ),
});
export type TrialBalance = v.InferOutput<typeof trialBalanceSchema>;

export const reportRoutes = {
  getTrialBalance: {
    method: 'GET',
    path: '/reports/trial-balance',
    summary: 'Read opening, debits, credits and closing per account. Debit balances are positive',
    query: reportQuerySchema,
    response: trialBalanceSchema,
  },
} satisfies RouteTable;
