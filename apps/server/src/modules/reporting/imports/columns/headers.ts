import { createFieldError, type ColumnMapping } from '@company-manager/contract';
import { HEADER_SEARCH_ROW_COUNT, type SheetRow } from '../workbook/sheet.ts';
import type { ColumnSet } from './column.ts';
import { buildCurrencyPattern } from './currency-signs.ts';

/** The sheet's column index for each column key that has one. */
export type IndexByKey = Map<string, number>;

export interface Header {
  row: SheetRow;
  indexByKey: IndexByKey;
}

/**
 * Keeps the sign or code of a foreign currency, so that `Price (USD)` does not match in a company that uses EUR. Expands
 * `#`, so that `Customer #` does not match `Customer`.
 */
function normalizeHeader(text: string, currencyPattern: RegExp): string {
  return text
    .replace(currencyPattern, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?<=\p{L}\s*)#/gu, 'number')
    .replace(/\((required|optional)\)|[^\p{L}\p{N}\p{Sc}]/gu, '');
}

/** A header that occurs twice matches nothing, so that the user chooses between its columns. */
function matchHeaders(row: SheetRow, columns: ColumnSet, currencyPattern: RegExp): Header & { score: number } {
  const cellsByHeader = Map.groupBy(row.cells, ([, cell]) => normalizeHeader(cell.text, currencyPattern));
  const indexByKey: IndexByKey = new Map();
  let score = 0;
  for (const [key, { label, format, synonyms = [] }] of Object.entries(columns)) {
    const matches = [label, ...synonyms].map((name) => cellsByHeader.get(normalizeHeader(name, currencyPattern)));
    // `VAT (€)` is an amount, not a rate.
    const [firstCell, secondCell] = (matches.find(Boolean) ?? []).filter(
      ([, cell]) => format !== 'percent' || !currencyPattern.test(cell.text),
    );
    if (firstCell) {
      score += matches[0] ? 2 : 1;
    }
    if (firstCell && !secondCell) {
      indexByKey.set(key, firstCell[0]);
    }
  }
  return { row, indexByKey, score };
}

/** Returns the row that names the most columns, or else the first of the widest rows. */
export function findHeader(rows: SheetRow[], columns: ColumnSet, currency: string): Header | undefined {
  const currencyPattern = buildCurrencyPattern(currency);
  const isInsideTable = (row: SheetRow, index: number) =>
    rows.slice(0, index).some(({ cells }) => cells.size >= Math.max(2, row.cells.size));
  return (
    rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map((row) => matchHeaders(row, columns, currencyPattern))
      // A data row can contain one word that is also a header, such as "Unit".
      .filter(({ row, indexByKey }, index) => indexByKey.size > 1 || !isInsideTable(row, index))
      .toSorted((left, right) => right.score - left.score || right.row.cells.size - left.row.cells.size)[0]
  );
}

/** A sheet column that the user assigns is taken from the column that its header matched. */
export function applyColumnMapping(matchedIndexes: IndexByKey, columns: ColumnSet, mapping: ColumnMapping): IndexByKey {
  const assignedIndexes = Object.values(mapping);
  const indexByKey = new Map([...matchedIndexes].filter(([, index]) => !assignedIndexes.includes(index)));
  for (const [key, index] of Object.entries(mapping)) {
    if (!Object.hasOwn(columns, key)) {
      throw createFieldError(`columnMapping.${key}`, `Use one of these keys: ${Object.keys(columns).join(', ')}`);
    }
    if (index === null) {
      indexByKey.delete(key);
    } else {
      indexByKey.set(key, index);
    }
  }
  return indexByKey;
}

/** Converts 0 to `A`, and 26 to `AA`. */
export function formatColumnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : formatColumnLetter(Math.floor(index / 26) - 1) + letter;
}
