import type { ImportErrors } from '@company-manager/contract';
import type { ErrorMessages } from './types';

export const spreadsheetErrorMessages: ErrorMessages<ImportErrors> = {
  not_xlsx:
    'This file is not an Excel workbook (.xlsx), or it is damaged. Open it, save it as .xlsx and choose it again.',
  workbook_password_protected: 'This workbook is protected with a password. Save a copy without one, and choose that.',
  workbook_too_large: ({ maxRowCount, maxInflatedBytes }) =>
    `This workbook is too large. The limits are ${maxRowCount.toLocaleString('en')} rows and ${maxInflatedBytes / 1024 / 1024} MB unpacked. Copy the rows that you need into a new workbook.`,
  too_many_rows: ({ maxRowCount }) =>
    `This sheet has more than ${maxRowCount.toLocaleString('en')} rows. Split it into several files.`,
  sheet_empty: ({ sheetName }) =>
    `The first sheet, “${sheetName}”, has no rows below its headers. Only the first sheet is read.`,
  ambiguous_columns: ({ ambiguousColumns }) =>
    `${ambiguousColumns.map((column) => column.message).join(' ')} Choose how to read it.`,
  missing_columns: ({ columnNames }) =>
    `No column was found for: ${columnNames.join(', ')}. Choose it under Columns, or add it to the file.`,
};
