import type { FinancialModeErrors, LedgerErrors } from '@company-manager/contract';
import type { ErrorMessages } from './types';

export const accountingErrorMessages: ErrorMessages<FinancialModeErrors & LedgerErrors> = {
  financial_mode_off: 'Financial mode is off. The Owner can turn it on in Settings.',
  unbalanced_entry: 'Debits and credits must be equal.',
  account_restricted: ({ name }) => `${name} follows its documents, so a manual entry cannot use it.`,
  account_archived: ({ name }) => `${name} has been archived. Choose another account.`,
  system_account: 'The app posts to this account automatically, so it cannot be archived or given another type.',
  account_has_entries: 'This account has entries, so its type cannot change. Add a new account instead.',
  entry_not_reversible: 'Only a manual entry can be reversed. For any other entry, void its document.',
  already_reversed: 'This entry has already been reversed.',
  backfill_in_progress: 'Past activity is still being posted. Try again when that has finished.',
};
