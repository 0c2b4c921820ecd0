// The rows of a statement, shared by its own screen and by the table that has a column per branch.
import type { BalanceSheet, ProfitAndLoss, StatementSection } from '@company-manager/contract';
import { addDays, getFiscalYearStart } from '@company-manager/domain';
import type { Period } from '../../../components/list/date-range-filter';
import { formatDate } from '../../../formatting/dates';
import { formatAccountName } from '../ledger-text';

export interface StatementRow {
  label: string;
  amountMinor: number;
  /** The dates of the lines behind the amount. A total has none. */
  period?: Period;
  /** Unset for earnings, which are the profit of `period`. */
  accountId?: string;
}

export interface StatementGroup {
  title: string;
  accountRows: StatementRow[];
  summaryRows: StatementRow[];
}

function buildGroup(title: string, section: StatementSection, period: Period): StatementGroup {
  return {
    title,
    accountRows: section.accounts.map((account) => ({
      label: formatAccountName(account),
      amountMinor: account.amountMinor,
      accountId: account.id,
      period,
    })),
    summaryRows: [{ label: `Total ${title.toLowerCase()}`, amountMinor: section.totalMinor }],
  };
}

function createPeriodThrough(to: string): Period {
  return { label: `Through ${formatDate(to)}`, to };
}

/** Returns the dates of the lines behind an opening balance on `from`. */
export function createPeriodBefore(from: string): Period {
  return createPeriodThrough(addDays(from, -1));
}

export function buildProfitAndLossGroups(statement: ProfitAndLoss, period: Period): StatementGroup[] {
  const expenses = buildGroup('Expenses', statement.expenses, period);
  return [
    buildGroup('Income', statement.income, period),
    {
      ...expenses,
      summaryRows: [...expenses.summaryRows, { label: 'Net profit', amountMinor: statement.profitMinor }],
    },
  ];
}

export function buildBalanceSheetGroups(sheet: BalanceSheet, date: string, fiscalStart: string): StatementGroup[] {
  const period = createPeriodThrough(date);
  const yearStart = getFiscalYearStart(date, fiscalStart);
  const currentYear = { label: `${formatDate(yearStart)} – ${formatDate(date)}`, from: yearStart, to: date };
  const earlierYears = createPeriodBefore(yearStart);
  const equity = buildGroup('Equity', sheet.equity, period);
  const summaryRows = [
    { label: 'Retained earnings', amountMinor: sheet.retainedEarningsMinor, period: earlierYears },
    { label: 'Current earnings', amountMinor: sheet.currentEarningsMinor, period: currentYear },
    ...equity.summaryRows,
    { label: 'Liabilities and equity', amountMinor: sheet.liabilities.totalMinor + sheet.equity.totalMinor },
  ];
  return [
    buildGroup('Assets', sheet.assets, period),
    buildGroup('Liabilities', sheet.liabilities, period),
    { ...equity, summaryRows },
  ];
}

/** Gives each column a row for every account that any column has, in the order of the account codes. */
export function alignColumns<Column extends { groups: StatementGroup[] }>(columns: Column[]): Column[] {
  function alignGroup(group: StatementGroup, groupIndex: number): StatementGroup {
    const zeroRows = columns
      .flatMap(({ groups }) => groups[groupIndex]?.accountRows ?? [])
      .map((row) => ({ ...row, amountMinor: 0 }));
    const rowByAccountId = new Map([...zeroRows, ...group.accountRows].map((row) => [row.accountId, row]));
    return {
      ...group,
      accountRows: [...rowByAccountId.values()].sort((left, right) => (left.label < right.label ? -1 : 1)),
    };
  }
  return columns.map((column) => ({ ...column, groups: column.groups.map(alignGroup) }));
}
