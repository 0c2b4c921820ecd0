import { isApiError, type ApiError, type ErrorCode, type ErrorDataByCode } from '@company-manager/contract';
import { ConnectionError } from '../connection-error';
import { accountingErrorMessages } from './accounting';
import { commonErrorMessages, UNEXPECTED_ERROR_MESSAGE } from './common';
import { documentErrorMessages } from './documents';
import { organisationErrorMessages } from './organisation';
import { saleErrorMessages } from './sales';
import { spreadsheetErrorMessages } from './spreadsheets';
import { tradeErrorMessages } from './trade';
import type { ErrorMessages } from './types';
import { workforceErrorMessages } from './workforce';

const errorMessages: ErrorMessages<ErrorDataByCode> = {
  ...accountingErrorMessages,
  ...commonErrorMessages,
  ...organisationErrorMessages,
  ...saleErrorMessages,
  ...tradeErrorMessages,
  ...spreadsheetErrorMessages,
  ...documentErrorMessages,
  ...workforceErrorMessages,
};

function getApiErrorMessage<Code extends ErrorCode>({ code, data }: ApiError<Code>): string {
  // A newer server can send a code that this version of the app does not know.
  const message: string | ((data: ErrorDataByCode[Code]) => string) = errorMessages[code] ?? UNEXPECTED_ERROR_MESSAGE;
  return typeof message === 'string' ? message : message(data);
}

export function getErrorMessage(error: unknown): string {
  if (isApiError(error)) {
    return getApiErrorMessage(error);
  }
  return error instanceof ConnectionError
    ? 'The server cannot be reached. Check your connection and try again.'
    : UNEXPECTED_ERROR_MESSAGE;
}
