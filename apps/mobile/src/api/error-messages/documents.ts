import { DOCUMENT_STATUS_LABELS, type DocumentErrors, type FileErrors } from '@company-manager/contract';
import type { ErrorMessages } from './types';

const UNSUPPORTED_TYPE_MESSAGES = {
  document: 'This file is not a PDF or a photo. Choose another file.',
  signature: 'The signature could not be read. Clear it and sign again.',
  import: 'This file is not an Excel workbook. Choose another file.',
};

export const documentErrorMessages: ErrorMessages<DocumentErrors & FileErrors> = {
  link_expired: 'This took too long. Try again.',
  file_already_uploaded: 'This file was already uploaded. Try again.',
  file_incomplete: 'The file did not arrive in full. Try again.',
  unsupported_file_type: ({ purpose }) => UNSUPPORTED_TYPE_MESSAGES[purpose],
  document_already_sent: 'This document has been sent, so it can no longer be changed.',
  document_file_missing: 'This document has no file yet. Add one first.',
  document_expired: 'The expiry date of this document has passed.',
  document_withdrawn: 'This document has been withdrawn, so it can no longer be signed.',
  document_not_open: ({ status }) =>
    `This document is not open for signing. Its status is ${DOCUMENT_STATUS_LABELS[status]}.`,
  signature_not_pending: 'This signer has already signed or declined.',
  hash_mismatch: 'The file that you saw differs from the one that was sent. Open the document again, then confirm.',
  empty_signature: 'Draw your signature in the box.',
};
