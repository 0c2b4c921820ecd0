import type { AssetErrors, DocumentErrors, FileErrors } from '@company-manager/contract';
import type { ErrorMessages } from './types';

const UNSUPPORTED_TYPE_MESSAGES = {
  document: 'This file is not a PDF or a photo. Choose another file.',
  signature: 'The signature could not be read. Clear it and sign again.',
  import: 'This file is not an Excel workbook. Choose another file.',
};

export const documentErrorMessages: ErrorMessages<AssetErrors & DocumentErrors & FileErrors> = {
  link_expired: 'This took too long. Try again.',
  file_already_uploaded: 'This file was already uploaded. Try again.',
  file_incomplete: 'The file did not arrive in full. Try again.',
  unsupported_file_type: ({ purpose }) => UNSUPPORTED_TYPE_MESSAGES[purpose],
};
