import { idSchema } from '@company-manager/contract';
import * as v from 'valibot';
import type { Cell } from '../workbook/sheet.ts';
import { CellError, quoteText } from './cell-error.ts';
import type { CellValue, Column, ColumnType } from './column.ts';
import { createDateParser } from './dates.ts';
import { createMoneyParser, createPercentParser, createQtyParser } from './numbers.ts';

// Spreadsheets keep 15 significant digits of a number.
const MAX_EXACT_NUMBER = 999_999_999_999_999;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;

function parseText(cell: Cell): string {
  if (cell.type === 'date') {
    throw new CellError('The spreadsheet turned this into a date. Format the cell as text and type it again');
  }
  if (cell.type === 'number' ? Math.abs(cell.value) > MAX_EXACT_NUMBER : SCIENTIFIC_NOTATION.test(cell.text)) {
    throw new CellError(
      'The spreadsheet dropped the last digits of this number. Format the cell as text and type it again',
    );
  }
  // Some programs store the apostrophe that marks digits as text.
  return cell.text.replace(/^'(?=\+?[\d ]+$)/, '');
}

/** Converts `sale_return` to `Sale return`, and a boolean to `Yes` or `No`. */
export function formatEnumValue(value: CellValue): string {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return String(value)
    .replaceAll('_', ' ')
    .replace(/^./, (letter) => letter.toUpperCase());
}

/** `valueBySynonym` has lowercase keys. */
export function createEnumType<const Value extends string | boolean>(
  values: readonly Value[],
  valueBySynonym: Record<string, NoInfer<Value>> = {},
): ColumnType<Value> {
  const valueByText = new Map([
    ...values.map((value) => [formatEnumValue(value).toLowerCase(), value] as const),
    ...Object.entries(valueBySynonym),
  ]);
  const hint = new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(values.map(formatEnumValue));

  function parseEnumValue({ text }: Cell): Value {
    const value = valueByText.get(text.toLowerCase());
    if (value === undefined) {
      throw new CellError(`Write ${hint} instead of ${quoteText(text)}`);
    }
    return value;
  }
  return { format: 'enum', hint, createParser: () => parseEnumValue };
}

export const TEXT: ColumnType<string> = { format: 'text', createParser: () => parseText };
export const MONEY: ColumnType<number> = { format: 'money', createParser: createMoneyParser };
export const QTY: ColumnType<number> = { format: 'number', createParser: createQtyParser };
export const PERCENT: ColumnType<number> = { format: 'percent', createParser: createPercentParser };
export const DATE: ColumnType<string> = { format: 'date', createParser: createDateParser };
export const BOOLEAN = createEnumType<boolean>([true, false], {
  true: true,
  y: true,
  x: true,
  1: true,
  false: false,
  n: false,
  0: false,
});

/** A value that is not a UUID, such as the row counter of another program, is ignored. */
export const ID_COLUMN: Column<string> = {
  label: 'ID',
  format: 'text',
  createParser: () => (cell) => (v.is(idSchema, cell.text) ? cell.text.toLowerCase() : undefined),
};
