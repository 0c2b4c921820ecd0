import type { ExportErrors, ImportErrors } from '@company-manager/contract';
import type { ErrorMessages } from './types';

export const spreadsheetErrorMessages: ErrorMessages<ExportErrors & ImportErrors> = {};
