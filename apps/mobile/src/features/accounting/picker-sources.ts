import type { Account } from '@company-manager/contract';
import { bindListRoute, type PickerItem, type PickerSource } from '../../components/picker/picker-source';
import { joinDetails } from '../../formatting/text';
import { ACCOUNT_TYPE_LABELS, formatBranchName } from './ledger-text';

/** The accounts that a manual entry may use. */
export const manualAccountSource: PickerSource<Account> = {
  noun: 'account',
  ...bindListRoute('listAccounts', { query: { archived: false, isControl: false } }),
  fetchItem: ({ api }, id) => api.callRoute('getAccount', { params: { id } }),
  getSubtitle: (account) => joinDetails(account.code, ACCOUNT_TYPE_LABELS[account.type]),
  creation: {
    permission: 'ledger.manage',
    routeName: 'createAccount',
    openForm: (navigation) => navigation.push('AccountForm'),
  },
};

/** Converts a report's branch column to the `exactBranch` filter of an account's ledger. */
export function convertToExactBranch(column: { branchId: string | null; branchName: string | null }): PickerItem {
  return { id: column.branchId ?? 'none', name: formatBranchName(column) };
}
