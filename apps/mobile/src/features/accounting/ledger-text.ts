import { STOCK_DOC_TYPE_LABELS, type AccountType, type SourceType } from '@company-manager/contract';
import type { Formatters } from '../../formatting/use-formatters';

export const ACCOUNT_TYPE_LABELS: Record<AccountType, string> = {
  asset: 'Asset',
  liability: 'Liability',
  equity: 'Equity',
  income: 'Income',
  expense: 'Expense',
};

export const SOURCE_TYPE_LABELS: Record<SourceType, string> = {
  manual: 'Manual entry',
  ...STOCK_DOC_TYPE_LABELS,
  payment: 'Payment',
  balance_adjustment: 'Balance adjustment',
  compensation: 'Compensation',
  opening: 'Opening entry',
};

export function formatAccountName({ code, name }: { code: string; name: string }): string {
  return `${code} ${name}`;
}

export function formatBranchName({ branchName }: { branchName: string | null }): string {
  return branchName ?? 'Company';
}

/** Formats a debit-positive amount as `€5.00 Dr` or `€5.00 Cr`. */
export function formatSidedAmount(debitMinor: number, { formatMoney }: Formatters): string {
  return debitMinor === 0 ? formatMoney(0) : `${formatMoney(Math.abs(debitMinor))} ${debitMinor < 0 ? 'Cr' : 'Dr'}`;
}
