import type { AssetErrors } from './routes/assets.ts';
import type { AttendanceErrors } from './routes/attendance.ts';
import type { BranchErrors } from './routes/branches.ts';
import type { CatalogueErrors } from './routes/catalogue.ts';
import type { CompanyErrors } from './routes/company.ts';
import type { ContactErrors } from './routes/contacts.ts';
import type { DepartmentErrors } from './routes/departments.ts';
import type { DocumentErrors } from './routes/documents.ts';
import type { FileErrors } from './routes/files.ts';
import type { FinancialModeErrors } from './routes/financial-mode.ts';
import type { ImportErrors } from './routes/imports.ts';
import type { InventoryErrors } from './routes/inventory.ts';
import type { LedgerErrors } from './routes/ledger.ts';
import type { MemberErrors } from './routes/members.ts';
import type { PasskeyErrors } from './routes/passkeys.ts';
import type { PaymentErrors } from './routes/payments.ts';
import type { SaleErrors } from './routes/sales.ts';
import type { StockDocErrors } from './routes/stock-docs.ts';

/** Each area maps its error codes to their data. `object` means that the code has none. */
export interface CommonErrors {
  invalid_request: { fields: { path: string; message: string }[] };
  unauthenticated: object;
  invalid_code: object;
  forbidden: object;
  not_found: object;
  payload_too_large: { limitBytes: number };
  rate_limited: { retryAfterSeconds: number };
  internal_error: object;
  service_unavailable: object;
  duplicate_value: { field: string };
  idempotency_conflict: object;
  amount_too_large: object;
  already_voided: object;
}

export type ErrorDataByCode = CommonErrors &
  AssetErrors &
  AttendanceErrors &
  BranchErrors &
  CatalogueErrors &
  CompanyErrors &
  ContactErrors &
  DepartmentErrors &
  DocumentErrors &
  FileErrors &
  FinancialModeErrors &
  ImportErrors &
  InventoryErrors &
  LedgerErrors &
  MemberErrors &
  PasskeyErrors &
  PaymentErrors &
  SaleErrors &
  StockDocErrors;

export type ErrorCode = keyof ErrorDataByCode;

// Every other code is a business rule, with status 409.
const statusByCode: Partial<Record<ErrorCode, number>> = {
  invalid_request: 400,
  unauthenticated: 401,
  invalid_code: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

type DataArguments<Code extends ErrorCode> = object extends ErrorDataByCode[Code]
  ? [data?: ErrorDataByCode[Code]]
  : [data: ErrorDataByCode[Code]];

/** An expected failure. The server throws it, and the app's client rebuilds it from the response. */
export class ApiError<Code extends ErrorCode = ErrorCode> extends Error {
  readonly code: Code;
  readonly data: ErrorDataByCode[Code];
  readonly status: number;

  constructor(code: Code, ...[data]: DataArguments<Code>) {
    super(code);
    this.code = code;
    this.data = (data ?? {}) as ErrorDataByCode[Code];
    this.status = statusByCode[code] ?? 409;
  }
}

export function isApiError<Code extends ErrorCode>(error: unknown, code?: Code): error is ApiError<Code> {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

/** Creates an `invalid_request` error for one field. A form shows `message` beside the field at `path`. */
export function createFieldError(path: string, message: string): ApiError<'invalid_request'> {
  return new ApiError('invalid_request', { fields: [{ path, message }] });
}
