// Shared by the worker thread and the main thread. It imports only types, so that the worker starts quickly.
import type { ImportErrors } from '@company-manager/contract';

export const MAX_ROW_COUNT = 5000;
export const MAX_INFLATED_BYTES = 50 * 1024 * 1024;
/** The header is among this many of the first non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export interface NumberCell {
  type: 'number';
  /** The number as an identifier: with the zeros and literal text that `numberFormat` adds, and no digit lost. */
  text: string;
  value: number;
  numberFormat: string;
  isPercent: boolean;
  /** The words and currency signs that `numberFormat` shows beside a positive number. */
  unitText: string;
  formula: string | undefined;
  /** The decimals that `numberFormat` rounds to, if it is a fixed count. */
  displayedDecimalCount: number | null;
}

/** A non-empty cell. The `text` of a date is `YYYY-MM-DD`. */
export type Cell = (NumberCell | { type: 'text' | 'date' | 'error'; text: string }) & {
  /** The cell is merged with the one above it, whose value it has. */
  isMergeContinuation?: true;
};

export interface SheetRow {
  rowNumber: number;
  /** By column index, from 0. */
  cells: Map<number, Cell>;
}

export interface Sheet {
  name: string;
  isDate1904: boolean;
  /** The non-empty rows, in order. */
  rows: SheetRow[];
}

export type WorkbookErrorCode = Exclude<keyof ImportErrors, 'sheet_empty' | 'missing_columns' | 'ambiguous_columns'>;
export type WorkerResult = { sheet: Sheet } | { errorCode: WorkbookErrorCode };

export class WorkbookError extends Error {
  readonly code: WorkbookErrorCode;

  constructor(code: WorkbookErrorCode) {
    super(code);
    this.code = code;
  }
}

export const INVISIBLE_CHARACTERS = '\r\u00ad\u200b\u200e\u200f\u202a\u202b\u202c\u202d\u202e\u2060\ufeff';
const INVISIBLE_CHARACTER_PATTERN = new RegExp(`[${INVISIBLE_CHARACTERS}]`, 'g');

/** Removes the spaces and invisible marks that copying and pasting leaves in a cell. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

/** Returns the `YYYY-MM-DD` date of a spreadsheet's day number. */
export function convertSerialToDate(serial: number, isDate1904: boolean): string {
  // The 1900 system counts a 29 February 1900 that did not exist.
  const epochMs = isDate1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, serial < 60 ? 31 : 30);
  return new Date(epochMs + Math.round(serial * 86_400) * 1000).toISOString().slice(0, 10);
}
