import type { AssetErrors, DocumentErrors, FileErrors } from '@company-manager/contract';
import type { ErrorMessages } from './types';

export const documentErrorMessages: ErrorMessages<AssetErrors & DocumentErrors & FileErrors> = {};
