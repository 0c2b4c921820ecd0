import type { LedgerErrors } from '@company-manager/contract';
import type { ErrorMessages } from './types';

export const accountingErrorMessages: ErrorMessages<LedgerErrors> = {
  financial_mode_off: 'Financial mode is off. The Owner can turn it on in Settings.',
};
