import type { ErrorCode } from '@company-manager/contract';

/** The signer's words for each error. The page's script receives them too. */
export const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  forbidden: 'This link is not valid. Open the whole link from your email.',
  link_expired: 'This link has expired. Ask the sender for a new one.',
  signature_not_pending: 'This link has already been used. Your response is recorded.',
  document_expired: 'This document has expired, so it can no longer be signed.',
  document_withdrawn: 'The sender has withdrawn this document, so it can no longer be signed.',
  document_not_open: 'Another signer has declined this document, so it can no longer be signed.',
  hash_mismatch: 'The file that you saw differs from the one that was sent. Reload this page and read it again.',
  empty_signature: 'Draw your signature in the box.',
  unsupported_file_type: 'The signature could not be read. Clear it and sign again.',
  invalid_request: 'Check what you entered, and try again.',
};
