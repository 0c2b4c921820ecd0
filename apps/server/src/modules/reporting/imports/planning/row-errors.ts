import { convertDatabaseError } from '#platform/http/error-handler.ts';
import { isApiError, type ErrorCode, type RowError } from '@company-manager/contract';
import { AmountRangeError } from '@company-manager/domain';
import pg from 'pg';
import { createRowError, type Table } from '../columns/table.ts';

interface FieldError {
  path: string;
  message: string;
}

const AMOUNT_ERROR = { path: '', message: 'The amount or quantity is too large' };

const FIELD_ERROR_BY_CODE: Partial<Record<ErrorCode, FieldError>> = {
  forbidden: { path: '', message: 'Your role cannot make this change' },
  not_found: { path: '', message: 'A record that this row names is no longer available' },
  amount_too_large: AMOUNT_ERROR,
  warehouse_unavailable: { path: 'warehouseName', message: 'The branch of this warehouse has been deleted' },
  branch_cycle: { path: 'parentId', message: 'A branch cannot be under itself or one of its own sub-branches' },
  bom_cycle: { path: 'componentSku', message: 'A product cannot be made from itself, directly or through a component' },
  system_account: {
    path: '',
    message: 'The app posts to this account, so it cannot be archived or given another type',
  },
  account_has_entries: { path: 'type', message: 'This account has entries, so its type cannot change' },
};

function listFieldErrors(error: unknown): FieldError[] | undefined {
  if (error instanceof pg.DatabaseError) {
    return listFieldErrors(convertDatabaseError(error));
  }
  if (error instanceof AmountRangeError) {
    return [AMOUNT_ERROR];
  }
  if (isApiError(error, 'invalid_request')) {
    return error.data.fields;
  }
  if (isApiError(error, 'duplicate_value')) {
    return [{ path: error.data.field, message: 'Another record already uses this value' }];
  }
  if (isApiError(error, 'date_in_future')) {
    return [{ path: 'date', message: 'The date cannot be after today' }];
  }
  if (isApiError(error, 'period_locked')) {
    return [{ path: 'date', message: `The books are locked through ${error.data.lockDate}. Use a later date` }];
  }
  const fieldError = isApiError(error) ? FIELD_ERROR_BY_CODE[error.code] : undefined;
  return fieldError && [fieldError];
}

/** Converts an `error` that a row's content caused. Rethrows any other, such as a lost connection. */
export function convertToRowErrors(error: unknown, table: Table, rowNumber: number): RowError[] {
  const fieldErrors = listFieldErrors(error);
  if (!fieldErrors) {
    throw error;
  }
  return fieldErrors.map(({ path, message }) => createRowError(table, rowNumber, path, message));
}
