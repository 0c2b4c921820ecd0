// An entity's columns are defined once, for its import, its export and its template.
import type { Cell, SheetRow } from '../workbook/sheet.ts';
import type { AmbiguousSynonyms } from './ambiguous-synonyms.ts';

export type CellValue = string | number | boolean;
/** `money` is in minor units. An `enum` is a boolean, or an identifier such as `sale_return`. */
export type CellFormat = 'text' | 'enum' | 'money' | 'number' | 'percent' | 'date';

interface ParserSettings {
  currency: string;
  isDate1904: boolean;
}

export interface ColumnType<Value> {
  format: CellFormat;
  /** Tells the user what to enter. */
  hint?: string;
  /** `cells` is the whole column, which decides ambiguous text. The parser throws `CellError`. */
  createParser: (cells: Cell[], settings: ParserSettings) => (cell: Cell) => Value | undefined;
}

export interface Column<Value = CellValue> extends ColumnType<Value> {
  label: string;
  /** Other headers that mean this column, the most certain first. `label` precedes them, unless it is listed. */
  synonyms?: (string | AmbiguousSynonyms)[];
  /** A new record needs a value. */
  isRequired?: boolean;
  /** The API field that the value resolves to, if it differs from the column's key. */
  field?: string;
}

export type ColumnSet = Record<string, Column>;

/** One parsed row. A blank cell and an absent column are undefined. */
export type RowValues<Columns extends ColumnSet = ColumnSet> = {
  [Key in keyof Columns]: ReturnType<ReturnType<Columns[Key]['createParser']>>;
};

const BLANK_PLACEHOLDER = /^([-–—]+|n\/a|n\.a\.|null)$/i;
// These are not blank in other columns: a credit limit of "none" could mean no limit or no credit.
const BLANK_TEXT_PLACEHOLDER = /^(none|unknown|\?+)$/i;

function isPlaceholder({ text }: Cell, { isRequired, format }: Column): boolean {
  return !isRequired && (BLANK_PLACEHOLDER.test(text) || (format === 'text' && BLANK_TEXT_PLACEHOLDER.test(text)));
}

/** Returns undefined for a cell that is empty or has a placeholder such as `n/a`. */
export function getValueCell(row: SheetRow, index: number | undefined, column: Column): Cell | undefined {
  const cell = index === undefined ? undefined : row.cells.get(index);
  return cell && isPlaceholder(cell, column) ? undefined : cell;
}
