import { getAggregatedStatements, getBalanceSheet, getProfitAndLoss } from '#modules/reporting/reports';
import type { BalanceSheet, ProfitAndLoss, StatementSection } from '@company-manager/contract';
import { defineColumn, type ExportSheet, type ExportSource, type ExportValue } from '../sheet.ts';
import { buildAboutSheet } from './about-sheet.ts';

/** `statements` has one element per amount column. An account gets a row if any of them has it. */
function buildAccountRows<Key extends string>(
  title: string,
  statements: Record<NoInfer<Key>, StatementSection>[],
  key: Key,
): ExportValue[][] {
  const sections = statements.map((statement) => statement[key]);
  const accountById = new Map(sections.flatMap((section) => section.accounts).map((account) => [account.id, account]));
  return [...accountById.values()]
    .toSorted((left, right) => left.code.localeCompare(right.code))
    .map(({ id, code, name }) => [
      title,
      code,
      name,
      ...sections.map((section) => section.accounts.find((account) => account.id === id)?.amountMinor ?? 0),
    ]);
}

function buildTotalRow<Statement>(
  label: string,
  statements: Statement[],
  getAmount: (statement: Statement) => number,
): ExportValue[] {
  return [null, null, label, ...statements.map(getAmount)];
}

function buildProfitAndLossRows(statements: ProfitAndLoss[]): ExportValue[][] {
  return [
    ...buildAccountRows('Income', statements, 'income'),
    buildTotalRow('Total income', statements, ({ income }) => income.totalMinor),
    ...buildAccountRows('Expenses', statements, 'expenses'),
    buildTotalRow('Total expenses', statements, ({ expenses }) => expenses.totalMinor),
    buildTotalRow('Net profit', statements, ({ profitMinor }) => profitMinor),
  ];
}

function buildBalanceSheetRows(statements: BalanceSheet[]): ExportValue[][] {
  return [
    ...buildAccountRows('Assets', statements, 'assets'),
    buildTotalRow('Total assets', statements, ({ assets }) => assets.totalMinor),
    ...buildAccountRows('Liabilities', statements, 'liabilities'),
    buildTotalRow('Total liabilities', statements, ({ liabilities }) => liabilities.totalMinor),
    ...buildAccountRows('Equity', statements, 'equity'),
    ['Equity', null, 'Retained earnings', ...statements.map((statement) => statement.retainedEarningsMinor)],
    ['Equity', null, 'Current earnings', ...statements.map((statement) => statement.currentEarningsMinor)],
    buildTotalRow('Total equity', statements, ({ equity }) => equity.totalMinor),
    buildTotalRow(
      'Liabilities and equity',
      statements,
      ({ liabilities, equity }) => liabilities.totalMinor + equity.totalMinor,
    ),
  ];
}

function createStatementSheet(name: string, rows: ExportValue[][], amountLabels = ['Amount']): ExportSheet {
  const amountColumns = amountLabels.map((label) => defineColumn(label, 'money'));
  return {
    name,
    columns: [defineColumn('Section'), defineColumn('Code'), defineColumn('Account'), ...amountColumns],
    rows,
  };
}

export const statementSources = {
  async balance_sheet(context, { to = context.today, branch }, title) {
    const { completeFrom, ...statement } = await getBalanceSheet(context, { to, branch });
    return [
      createStatementSheet(title, buildBalanceSheetRows([statement])),
      await buildAboutSheet(context, { to, branch, completeFrom }),
    ];
  },

  async profit_and_loss(context, filters, title) {
    const { completeFrom, ...statement } = await getProfitAndLoss(context, filters);
    return [
      createStatementSheet(title, buildProfitAndLossRows([statement])),
      await buildAboutSheet(context, { ...filters, completeFrom }),
    ];
  },

  async aggregated_statements(context, filters) {
    const { completeFrom, branches, total } = await getAggregatedStatements(context, filters);
    const labels = [...branches.map(({ branchName }) => branchName ?? 'Company'), 'Total'];
    const statements = [...branches, total];
    return [
      createStatementSheet(
        'Profit and Loss',
        buildProfitAndLossRows(statements.map(({ profitAndLoss }) => profitAndLoss)),
        labels,
      ),
      createStatementSheet(
        'Balance Sheet',
        buildBalanceSheetRows(statements.map(({ balanceSheet }) => balanceSheet)),
        labels,
      ),
      await buildAboutSheet(context, { ...filters, completeFrom }),
    ];
  },
} satisfies Record<string, ExportSource>;
