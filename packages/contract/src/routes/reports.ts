import * as v from 'valibot';
import { createPageSchema, pageQuerySchema, reportQuerySchema } from '../fields.ts';
import type { RouteTable } from '../route.ts';
import { accountLedgerQuerySchema, accountSchema, periodAmountEntries, sourceTypeSchema } from './accounts.ts';
import { AGEING_BUCKETS, contactAgeingSchema } from './contact-activity.ts';
import { contactTypeSchema } from './contacts.ts';

const completenessEntries = {
  completeFrom: v.pipe(v.nullable(v.string()), v.description('First date from which the ledger has every event')),
};

const trialBalanceSchema = v.object({
  ...completenessEntries,
  totalDebitMinor: v.number(),
  totalCreditMinor: v.number(),
  accounts: v.array(v.object({ ...accountSchema.entries, ...periodAmountEntries })),
});
export type TrialBalance = v.InferOutput<typeof trialBalanceSchema>;

const accountAmountSchema = v.object({ ...accountSchema.entries, amountMinor: v.number() });
const sectionSchema = v.object({ totalMinor: v.number(), accounts: v.array(accountAmountSchema) });
export type StatementSection = v.InferOutput<typeof sectionSchema>;

const profitAndLossSchema = v.object({ income: sectionSchema, expenses: sectionSchema, profitMinor: v.number() });
export type ProfitAndLoss = v.InferOutput<typeof profitAndLossSchema>;

const balanceSheetSchema = v.object({
  assets: sectionSchema,
  liabilities: sectionSchema,
  equity: v.pipe(sectionSchema, v.description('Its total includes retained and current earnings')),
  retainedEarningsMinor: v.pipe(v.number(), v.description('The profit of earlier fiscal years')),
  currentEarningsMinor: v.number(),
});
export type BalanceSheet = v.InferOutput<typeof balanceSheetSchema>;

const statementsSchema = v.object({ profitAndLoss: profitAndLossSchema, balanceSheet: balanceSheetSchema });
export type Statements = v.InferOutput<typeof statementsSchema>;

export const branchColumnEntries = { branchId: v.nullable(v.string()), branchName: v.nullable(v.string()) };

const aggregatedStatementsSchema = v.object({
  ...completenessEntries,
  branches: v.array(v.object({ ...branchColumnEntries, ...statementsSchema.entries })),
  total: statementsSchema,
});
export type AggregatedStatements = v.InferOutput<typeof aggregatedStatementsSchema>;

const cashFlowSchema = v.object({
  ...completenessEntries,
  openingMinor: v.number(),
  netMinor: v.number(),
  closingMinor: v.number(),
  accounts: trialBalanceSchema.entries.accounts,
  flows: v.array(
    v.object({
      sourceType: sourceTypeSchema,
      inflowMinor: v.number(),
      outflowMinor: v.number(),
      netMinor: v.number(),
      accounts: v.array(accountAmountSchema),
    }),
  ),
});
export type CashFlow = v.InferOutput<typeof cashFlowSchema>;

const taxSummarySchema = v.object({
  ...completenessEntries,
  netTaxMinor: v.pipe(v.number(), v.description("Output tax less input tax on the period's documents")),
  owedMinor: v.pipe(v.number(), v.description('Output tax less input tax at the end of the period')),
  accounts: v.array(
    v.object({
      ...accountSchema.entries,
      openingMinor: v.number(),
      closingMinor: v.number(),
      movements: v.array(v.object({ sourceType: sourceTypeSchema, amountMinor: v.number() })),
    }),
  ),
});
export type TaxSummary = v.InferOutput<typeof taxSummarySchema>;

const asOfQuerySchema = v.omit(reportQuerySchema, ['from']);

const ageingQuerySchema = v.object({
  ...pageQuerySchema.entries,
  ...asOfQuerySchema.entries,
  contactType: v.optional(contactTypeSchema, 'customer'),
  bucket: v.optional(
    v.pipe(v.picklist(AGEING_BUCKETS), v.description('Lists only the contacts with such an amount, sorted by it')),
  ),
});
export type AgeingQuery = v.InferOutput<typeof ageingQuerySchema>;

const ageingRowSchema = v.object({ contactId: v.string(), contactName: v.string(), ...contactAgeingSchema.entries });
const ageingReportSchema = v.object({ totals: contactAgeingSchema, ...createPageSchema(ageingRowSchema).entries });
export type AgeingReport = v.InferOutput<typeof ageingReportSchema>;

const reportFigureSchema = v.picklist([
  'debits',
  'credits',
  'income',
  'expenses',
  'profit',
  'assets',
  'liabilities',
  'equity',
  'liabilities_and_equity',
  'cash',
  'cash_in',
  'cash_out',
  'net_tax',
  'tax_owed',
  'tax_to_reclaim',
]);
export type ReportFigure = v.InferOutput<typeof reportFigureSchema>;

const figureLinesQuerySchema = v.object({ ...accountLedgerQuerySchema.entries, figure: reportFigureSchema });
export type FigureLinesQuery = v.InferOutput<typeof figureLinesQuerySchema>;

const figureLineSchema = v.object({
  id: v.number(),
  entryId: v.string(),
  date: v.string(),
  memo: v.string(),
  accountName: v.string(),
  branchName: v.nullable(v.string()),
  amountMinor: v.pipe(v.number(), v.description('What the line adds to the figure')),
});
export type FigureLine = v.InferOutput<typeof figureLineSchema>;

const figureLinesSchema = v.object({
  totalMinor: v.pipe(v.number(), v.description('The sum of the lines on all pages')),
  ...createPageSchema(figureLineSchema).entries,
});
export type FigureLines = v.InferOutput<typeof figureLinesSchema>;

export const reportRoutes = {
  getTrialBalance: {
    method: 'GET',
    path: '/reports/trial-balance',
    summary: 'Read opening, debits, credits and closing per account. Debit balances are positive',
    query: reportQuerySchema,
    response: trialBalanceSchema,
  },
  getBalanceSheet: {
    method: 'GET',
    path: '/reports/balance-sheet',
    summary: 'Read assets, liabilities and equity at the end of a date, each positive on its normal side',
    query: asOfQuerySchema,
    response: v.object({ ...completenessEntries, ...balanceSheetSchema.entries }),
  },
  getProfitAndLoss: {
    method: 'GET',
    path: '/reports/profit-and-loss',
    summary: 'Read income and expenses, each positive on its normal side',
    query: reportQuerySchema,
    response: v.object({ ...completenessEntries, ...profitAndLossSchema.entries }),
  },
  getAggregatedStatements: {
    method: 'GET',
    path: '/reports/aggregated-statements',
    summary: "Read profit and loss and the balance sheet for each branch's own entries, and in total",
    query: reportQuerySchema,
    response: aggregatedStatementsSchema,
  },
  getCashFlow: {
    method: 'GET',
    path: '/reports/cash-flow',
    summary: 'Read opening cash, movements by source type and closing cash',
    query: reportQuerySchema,
    response: cashFlowSchema,
  },
  getTaxSummary: {
    method: 'GET',
    path: '/reports/tax-summary',
    summary: 'Read the tax accounts by source type, each positive on its normal side',
    query: reportQuerySchema,
    response: taxSummarySchema,
  },
  getAgeingReport: {
    method: 'GET',
    path: '/reports/ageing',
    summary: 'List customer or supplier balances by age, largest first',
    query: ageingQuerySchema,
    response: ageingReportSchema,
  },
  listFigureLines: {
    method: 'GET',
    path: '/reports/lines',
    summary: "List the journal lines that add up to a report's total, newest first",
    query: figureLinesQuerySchema,
    response: figureLinesSchema,
  },
} satisfies RouteTable;
