import type { FinancialModeErrors, LedgerErrors } from '@company-manager/contract';
import type { ErrorMessages } from './types';

export const accountingErrorMessages: ErrorMessages<FinancialModeErrors & LedgerErrors> = {
  financial_mode_off: 'Financial mode is off. The Owner can turn it on in Settings.',
  unbalanced_entry: 'Debits and credits must be equal.',
  account_restricted: ({ name }) => `${name} follows its documents, so a manual entry cannot use it.`,
  account_archived: ({ name }) => `${name} has been archived. Choose another account.`,
};
