import type { FinancialModeErrors, LedgerErrors } from '@company-manager/contract';
import type { ErrorMessages } from './types';

export const accountingErrorMessages: ErrorMessages<FinancialModeErrors & LedgerErrors> = {
  financial_mode_off: 'Financial mode is off. The Owner can turn it on in Settings.',
};
