// The rows of a statement, shared by its own screen and by the table that has a column per branch.
import type { BalanceSheet, ProfitAndLoss, ReportFigure, StatementSection } from '@company-manager/contract';
import { getFiscalYearStart } from '@company-manager/domain';
import type { Period } from '../../../components/list/periods';
import { formatAccountName } from '../ledger-text';
import type { ReportAmount } from './amount-row';
import { createPeriodBefore, createPeriodThrough } from './periods';

/** The `lines` of its rows have no branch filter. The screen adds its own. */
export interface StatementGroup {
  title: string;
  accountRows: ReportAmount[];
  summaryRows: ReportAmount[];
}

function buildAccountRows({ accounts }: StatementSection, period: Period): ReportAmount[] {
  return accounts.map((account) => ({
    label: formatAccountName(account),
    amountMinor: account.amountMinor,
    lines: { accountId: account.id, period },
  }));
}

function buildTotalRow(label: string, amountMinor: number, figure: ReportFigure, period: Period): ReportAmount {
  return { label, amountMinor, lines: { figure, period }, isTotal: true };
}

function buildEarningsRow(label: string, amountMinor: number, period: Period): ReportAmount {
  return { label, amountMinor, lines: { figure: 'profit', period } };
}

export function buildProfitAndLossGroups(statement: ProfitAndLoss, period: Period): StatementGroup[] {
  const { income, expenses, profitMinor } = statement;
  return [
    {
      title: 'Income',
      accountRows: buildAccountRows(income, period),
      summaryRows: [buildTotalRow('Total income', income.totalMinor, 'income', period)],
    },
    {
      title: 'Expenses',
      accountRows: buildAccountRows(expenses, period),
      summaryRows: [
        buildTotalRow('Total expenses', expenses.totalMinor, 'expenses', period),
        buildTotalRow('Net profit', profitMinor, 'profit', period),
      ],
    },
  ];
}

export function buildBalanceSheetGroups(sheet: BalanceSheet, date: string, fiscalStart: string): StatementGroup[] {
  const { assets, liabilities, equity } = sheet;
  const period = createPeriodThrough(date);
  const yearStart = getFiscalYearStart(date, fiscalStart);
  return [
    {
      title: 'Assets',
      accountRows: buildAccountRows(assets, period),
      summaryRows: [buildTotalRow('Total assets', assets.totalMinor, 'assets', period)],
    },
    {
      title: 'Liabilities',
      accountRows: buildAccountRows(liabilities, period),
      summaryRows: [buildTotalRow('Total liabilities', liabilities.totalMinor, 'liabilities', period)],
    },
    {
      title: 'Equity',
      accountRows: buildAccountRows(equity, period),
      summaryRows: [
        buildEarningsRow('Retained earnings', sheet.retainedEarningsMinor, createPeriodBefore(yearStart)),
        buildEarningsRow('Current earnings', sheet.currentEarningsMinor, {
          label: 'Fiscal year',
          from: yearStart,
          to: date,
        }),
        buildTotalRow('Total equity', equity.totalMinor, 'equity', period),
        buildTotalRow(
          'Liabilities and equity',
          liabilities.totalMinor + equity.totalMinor,
          'liabilities_and_equity',
          period,
        ),
      ],
    },
  ];
}

/** Gives each column a row for every account that any column has. A label starts with its account's unique code. */
export function alignColumns<Column extends { groups: StatementGroup[] }>(columns: Column[]): Column[] {
  function alignGroup(group: StatementGroup, groupIndex: number): StatementGroup {
    const zeroRows = columns
      .flatMap(({ groups }) => groups[groupIndex]?.accountRows ?? [])
      .map((row) => ({ ...row, amountMinor: 0 }));
    const rowByLabel = new Map([...zeroRows, ...group.accountRows].map((row) => [row.label, row]));
    return {
      ...group,
      accountRows: [...rowByLabel.values()].sort((left, right) => (left.label < right.label ? -1 : 1)),
    };
  }
  return columns.map((column) => ({ ...column, groups: column.groups.map(alignGroup) }));
}
