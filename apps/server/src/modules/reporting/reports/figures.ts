// Defines each total of the reports as a sum of journal lines.
import { CASH_ACCOUNT_BY_METHOD, type SystemKey } from '#modules/core/ledger';
import type { AccountType, ReportFigure, SourceType } from '@company-manager/contract';

type Side = 'debit' | 'credit';

export interface FigureDefinition {
  /** If this and `systemKeys` are omitted, the figure covers every account. */
  accountTypes?: AccountType[];
  systemKeys?: SystemKey[];
  /** The side whose lines increase the figure. */
  positiveSide: Side;
  /** Excludes the lines of the other side. */
  onlySide?: Side;
  excludedSourceTypes?: SourceType[];
}

export const CASH_ACCOUNT_KEYS: SystemKey[] = Object.values(CASH_ACCOUNT_BY_METHOD);
export const TAX_ACCOUNT_KEYS: SystemKey[] = ['output_tax', 'input_tax'];
/** Opening entries bring forward the tax of earlier periods, and manual entries settle it. */
export const NON_TAXABLE_SOURCE_TYPES: SourceType[] = ['opening', 'manual'];

export const FIGURE_DEFINITIONS: Record<ReportFigure, FigureDefinition> = {
  debits: { positiveSide: 'debit', onlySide: 'debit' },
  credits: { positiveSide: 'credit', onlySide: 'credit' },
  income: { accountTypes: ['income'], positiveSide: 'credit' },
  expenses: { accountTypes: ['expense'], positiveSide: 'debit' },
  profit: { accountTypes: ['income', 'expense'], positiveSide: 'credit' },
  assets: { accountTypes: ['asset'], positiveSide: 'debit' },
  liabilities: { accountTypes: ['liability'], positiveSide: 'credit' },
  equity: { accountTypes: ['equity', 'income', 'expense'], positiveSide: 'credit' },
  liabilities_and_equity: { accountTypes: ['liability', 'equity', 'income', 'expense'], positiveSide: 'credit' },
  cash: { systemKeys: CASH_ACCOUNT_KEYS, positiveSide: 'debit' },
  cash_in: { systemKeys: CASH_ACCOUNT_KEYS, positiveSide: 'debit', onlySide: 'debit' },
  cash_out: { systemKeys: CASH_ACCOUNT_KEYS, positiveSide: 'debit', onlySide: 'credit' },
  net_tax: { systemKeys: TAX_ACCOUNT_KEYS, positiveSide: 'credit', excludedSourceTypes: NON_TAXABLE_SOURCE_TYPES },
  tax_owed: { systemKeys: TAX_ACCOUNT_KEYS, positiveSide: 'credit' },
  tax_to_reclaim: { systemKeys: TAX_ACCOUNT_KEYS, positiveSide: 'debit' },
};
