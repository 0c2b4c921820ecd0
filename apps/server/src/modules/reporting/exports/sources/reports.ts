import { getReconciliation } from '#modules/reporting/financial-mode';
import { formatEnumValue } from '#modules/reporting/imports';
import { getAgeingReport, getCashFlow, getTaxSummary, getTrialBalance, sumField } from '#modules/reporting/reports';
import type { RequestContext } from '#platform/context.ts';
import type { AgeingQuery, ContactType } from '@company-manager/contract';
import { createSheet, defineColumn, type ExportSource } from '../sheet.ts';
import { buildAboutSheet } from './about-sheet.ts';

// Each page of the ageing report computes all of it, so its pages are large.
const AGEING_PAGE_SIZE = 25_000;

const TRIAL_BALANCE_COLUMNS = {
  code: defineColumn('Code'),
  name: defineColumn('Account'),
  type: defineColumn('Type', 'enum'),
  openingMinor: defineColumn('Opening (debit positive)', 'money'),
  debitMinor: defineColumn('Debit', 'money'),
  creditMinor: defineColumn('Credit', 'money'),
  closingMinor: defineColumn('Closing (debit positive)', 'money'),
};

const AGEING_COLUMNS = {
  contactName: defineColumn('Name'),
  days0To30Minor: defineColumn('0–30 days', 'money'),
  days31To60Minor: defineColumn('31–60 days', 'money'),
  days61To90Minor: defineColumn('61–90 days', 'money'),
  over90DaysMinor: defineColumn('Over 90 days', 'money'),
  creditMinor: defineColumn('In credit', 'money'),
  balanceMinor: defineColumn('Balance', 'money'),
};

const RECONCILIATION_COLUMNS = {
  name: defineColumn('Account'),
  branchName: defineColumn('Branch'),
  operationalMinor: defineColumn('Records (debit positive)', 'money'),
  ledgerMinor: defineColumn('Ledger (debit positive)', 'money'),
  differenceMinor: defineColumn('Difference', 'money'),
};

async function* readAgeingRows(context: RequestContext, query: AgeingQuery) {
  let page = await getAgeingReport(context, query);
  yield* page.items;
  while (page.nextCursor) {
    page = await getAgeingReport(context, { ...query, cursor: page.nextCursor });
    yield* page.items;
  }
  yield { contactName: 'Total', ...page.totals };
}

function createAgeingSource(contactType: ContactType): ExportSource {
  return async (context, { to = context.today, branch }, title) => [
    createSheet(title, AGEING_COLUMNS, readAgeingRows(context, { contactType, to, branch, limit: AGEING_PAGE_SIZE })),
    await buildAboutSheet(context, { to, branch }),
  ];
}

export const reportSources = {
  customer_ageing: createAgeingSource('customer'),
  supplier_ageing: createAgeingSource('supplier'),

  async trial_balance(context, filters, title) {
    const { accounts, totalDebitMinor, totalCreditMinor, completeFrom } = await getTrialBalance(context, filters);
    const totals = {
      code: null,
      name: 'Total',
      type: null,
      openingMinor: sumField(accounts, 'openingMinor'),
      debitMinor: totalDebitMinor,
      creditMinor: totalCreditMinor,
      closingMinor: sumField(accounts, 'closingMinor'),
    };
    return [
      createSheet(title, TRIAL_BALANCE_COLUMNS, [...accounts, totals]),
      await buildAboutSheet(context, { ...filters, completeFrom }),
    ];
  },

  async cash_flow(context, filters, title) {
    const { openingMinor, flows, netMinor, closingMinor, completeFrom } = await getCashFlow(context, filters);
    const columns = [
      defineColumn('Source'),
      ...['Money in', 'Money out', 'Amount'].map((label) => defineColumn(label, 'money')),
    ];
    const rows = [
      ['Opening cash', null, null, openingMinor],
      ...flows.map((flow) => [formatEnumValue(flow.sourceType), flow.inflowMinor, flow.outflowMinor, flow.netMinor]),
      ['Net cash flow', sumField(flows, 'inflowMinor'), sumField(flows, 'outflowMinor'), netMinor],
      ['Closing cash', null, null, closingMinor],
    ];
    return [{ name: title, columns, rows }, await buildAboutSheet(context, { ...filters, completeFrom })];
  },

  async tax_summary(context, filters, title) {
    const { accounts, netTaxMinor, owedMinor, completeFrom } = await getTaxSummary(context, filters);
    const columns = [defineColumn('Account'), defineColumn('Item'), defineColumn('Amount', 'money')];
    const rows = [
      ...accounts.flatMap(({ name, openingMinor, movements, closingMinor }) => [
        [name, 'Brought forward', openingMinor],
        ...movements.map(({ sourceType, amountMinor }) => [name, formatEnumValue(sourceType), amountMinor]),
        [name, 'Closing balance', closingMinor],
      ]),
      [null, 'Tax on sales less tax on purchases', netTaxMinor],
      [null, 'Tax owed', owedMinor],
    ];
    return [{ name: title, columns, rows }, await buildAboutSheet(context, { ...filters, completeFrom })];
  },

  async reconciliation(context, _filters, title) {
    const { accounts } = await getReconciliation(context);
    const rows = accounts.flatMap((account) => [
      ...account.branches.map((branch) => ({
        ...branch,
        name: account.name,
        branchName: branch.branchName ?? 'Company',
      })),
      { ...account, branchName: 'Total' },
    ]);
    return [createSheet(title, RECONCILIATION_COLUMNS, rows), await buildAboutSheet(context, {})];
  },
} satisfies Record<string, ExportSource>;
