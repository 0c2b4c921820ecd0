// Headers that have two meanings. Such a header matches only if the sheet proves the meaning, or the user chooses it.
import type { Cell } from '../workbook/sheet.ts';
import { hasPercentSign } from './numbers.ts';

export interface ColumnEvidence {
  headerText: string;
  /** The column's cells that have a value. */
  cells: Cell[];
  /** Returns whether the sheet has one of `headers`. */
  hasHeader: (headers: string[]) => boolean;
}

export interface AmbiguousSynonyms {
  headers: string[];
  /** Completes the sentence "This column could hold …" in the user's words. */
  meanings: string;
  /** The key of the entity's column that has the second meaning, if there is one. */
  alternativeKey?: string;
  /** If omitted, the user always chooses. */
  isProven?: (evidence: ColumnEvidence) => boolean;
}

const IDENTIFIER = /^[^\s\d]*\d\S*$/;
const BARCODE = /^(\d{8}|\d{12,14})$/;
const DECIMAL_AMOUNT = /[.,]\d{1,2}$/;
const MIN_TAX_ID_DIGIT_COUNT = 7;

/** Zero is the same as a rate and as an amount. */
export function hasOnlyRates({ headerText, cells }: ColumnEvidence): boolean {
  return headerText.includes('%') || cells.every((cell) => hasPercentSign(cell) || Number(cell.text) === 0);
}

export function hasTaxIds({ cells }: ColumnEvidence): boolean {
  const isTaxId = ({ text }: Cell) =>
    text.replace(/\D/g, '').length >= MIN_TAX_ID_DIGIT_COUNT && !DECIMAL_AMOUNT.test(text);
  return cells.filter(isTaxId).length > cells.length / 2;
}

export function hasOnlyBarcodes({ cells }: ColumnEvidence): boolean {
  return cells.every((cell) => BARCODE.test(cell.text));
}

/** For a header that is only the record's noun, such as `Customer`. */
export function buildNameOrCodeSynonyms(headers: string[]): AmbiguousSynonyms {
  return {
    headers,
    meanings: 'names or codes',
    isProven: ({ cells }) => cells.filter((cell) => IDENTIFIER.test(cell.text)).length <= cells.length / 2,
  };
}
