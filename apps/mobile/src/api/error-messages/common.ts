import type { CommonErrors } from '@company-manager/contract';
import type { ErrorMessages } from './types';

export const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

export const commonErrorMessages: ErrorMessages<CommonErrors> = {
  invalid_request: ({ fields }) => `Check your input. ${fields[0]?.message ?? ''}`,
  unauthenticated: 'Your session has ended. Sign in again.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  forbidden: 'You do not have access to do this.',
  not_found: 'This record does not exist, or you no longer have access to it.',
  payload_too_large: ({ limitBytes }) => `This is too large. The limit is ${Math.round(limitBytes / 1024 / 1024)} MB.`,
  rate_limited: ({ retryAfterSeconds }) => `Too many attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`,
  internal_error: UNEXPECTED_ERROR_MESSAGE,
  service_unavailable: 'The server is busy. Try again in a moment.',
  duplicate_value: 'Another record already uses this value.',
  idempotency_conflict: 'This was already saved with different details. Check the list before you enter it again.',
  already_voided: 'This has already been voided.',
  amount_too_large: 'The amount or quantity is too large.',
};
