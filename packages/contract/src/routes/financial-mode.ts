import * as v from 'valibot';
import { dateSchema, idParamsSchema, idSchema } from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { accountSchema, CONTROL_ACCOUNT_KEYS } from './accounts.ts';
import { companySchema } from './company.ts';
import { branchColumnEntries } from './reports.ts';

export interface FinancialModeErrors {
  backfill_in_progress: object;
}

const openingPreviewSchema = v.object({
  date: v.string(),
  entries: v.array(
    v.object({
      ...branchColumnEntries,
      lines: v.array(
        v.object({ systemKey: v.string(), accountName: v.string(), debitMinor: v.number(), creditMinor: v.number() }),
      ),
    }),
  ),
});
export type OpeningPreview = v.InferOutput<typeof openingPreviewSchema>;

const backfillSchema = v.object({
  id: v.string(),
  startDate: v.string(),
  status: v.picklist(['queued', 'running', 'done', 'failed']),
  eventCount: v.number(),
  processedCount: v.number(),
  createdAt: v.string(),
});
export type Backfill = v.InferOutput<typeof backfillSchema>;

export const backfillInputSchema = v.object({ id: v.optional(idSchema), startDate: dateSchema });
export type BackfillInput = v.InferOutput<typeof backfillInputSchema>;

export const lockDateInputSchema = v.object({ lockDate: v.nullable(dateSchema) });

const ledgerStatusSchema = v.object({
  ...v.pick(companySchema, ['financialMode', 'ledgerCompleteFrom', 'lockDate']).entries,
  firstEventDate: v.pipe(v.nullable(v.string()), v.description('A backfill from this date covers everything')),
  latestBackfill: v.nullable(backfillSchema),
});
export type LedgerStatus = v.InferOutput<typeof ledgerStatusSchema>;

const comparisonEntries = {
  operationalMinor: v.number(),
  ledgerMinor: v.number(),
  differenceMinor: v.pipe(v.number(), v.description('ledgerMinor less operationalMinor')),
};

const reconciliationSchema = v.object({
  isReconciled: v.boolean(),
  accounts: v.array(
    v.object({
      ...accountSchema.entries,
      systemKey: v.picklist(CONTROL_ACCOUNT_KEYS),
      isReconciled: v.boolean(),
      ...comparisonEntries,
      branches: v.array(v.object({ ...branchColumnEntries, ...comparisonEntries })),
    }),
  ),
});
export type Reconciliation = v.InferOutput<typeof reconciliationSchema>;

export const financialModeRoutes = {
  getLedgerStatus: {
    method: 'GET',
    path: '/company/financial-mode',
    summary: 'Read the mode, the date from which the ledger is complete and the latest backfill',
    response: ledgerStatusSchema,
  },
  previewOpeningEntries: {
    method: 'GET',
    path: '/company/financial-mode/preview',
    summary: 'Read the opening entries that turning financial mode on would post now',
    response: openingPreviewSchema,
  },
  setFinancialMode: {
    method: 'PUT',
    path: '/company/financial-mode',
    summary: 'Turn financial mode on or off. Turning it on posts opening entries for existing balances',
    isIdempotent: true,
    body: v.object({ financialMode: v.boolean() }),
    response: companySchema,
  },
  setLockDate: {
    method: 'PUT',
    path: '/company/lock-date',
    summary: 'Refuse postings dated on or before lockDate. Null removes the lock',
    isIdempotent: true,
    body: lockDateInputSchema,
    response: companySchema,
  },
  createBackfill: {
    method: 'POST',
    path: '/backfills',
    summary: 'Queue a job that posts each event dated startDate or later that has no journal entry',
    isIdempotent: true,
    body: backfillInputSchema,
    response: backfillSchema,
  },
  getBackfill: {
    method: 'GET',
    path: '/backfills/:id',
    summary: "Read a backfill's status and progress",
    params: idParamsSchema,
    response: backfillSchema,
  },
  getReconciliation: {
    method: 'GET',
    path: '/reports/reconciliation',
    summary: 'Compare each control account with its operational records, as of now. Debit balances are positive',
    response: reconciliationSchema,
  },
} satisfies RouteTable;
