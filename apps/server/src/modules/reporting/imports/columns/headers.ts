import { HEADER_SEARCH_ROW_COUNT, type SheetRow } from '../workbook/sheet.ts';
import type { AmbiguousSynonyms } from './ambiguous-synonyms.ts';
import type { Column, ColumnSet } from './column.ts';
import { createCurrencyRemover } from './currency-signs.ts';

/** A row that is read as the sheet's header. */
export interface Header {
  row: SheetRow;
  /** Returns the indexes of the cells that equal `name`, apart from spelling and the company's currency. */
  listIndexes: (name: string) => number[];
  hasCurrencySign: (index: number) => boolean;
}

/** The sheet columns that have one of a column's names. */
export interface HeaderMatch {
  name: string;
  indexes: number[];
  /** Set if `name` has two meanings. */
  ambiguity?: AmbiguousSynonyms;
}

/**
 * Keeps the sign or code of a foreign currency, so that `Price (USD)` does not match in a company that uses EUR. Expands
 * `#`, so that `Customer #` does not match `Customer`.
 */
function normalizeHeader(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?<=\p{L}\s*)#/gu, 'number')
    .replace(/\((required|optional)\)|[^\p{L}\p{N}\p{Sc}]/gu, '');
}

function buildHeader(row: SheetRow, removeCurrency: (text: string) => string): Header {
  const getText = (index: number) => row.cells.get(index)?.text.normalize('NFKC') ?? '';
  const indexesByName = Map.groupBy(row.cells.keys(), (index) => normalizeHeader(removeCurrency(getText(index))));
  return {
    row,
    listIndexes: (name) => indexesByName.get(normalizeHeader(removeCurrency(name))) ?? [],
    hasCurrencySign: (index) => removeCurrency(getText(index)) !== getText(index),
  };
}

/** Lists the names of `column` that `header` has, the most certain first. */
export function listHeaderMatches(header: Header, { label, format, synonyms = [] }: Column): HeaderMatch[] {
  const entries = synonyms.includes(label) ? synonyms : [label, ...synonyms];
  // `VAT (€)` is an amount, not a rate.
  const listIndexes = (name: string) =>
    header.listIndexes(name).filter((index) => format !== 'percent' || !header.hasCurrencySign(index));
  return entries
    .flatMap((entry): HeaderMatch[] =>
      typeof entry === 'string'
        ? [{ name: entry, indexes: listIndexes(entry) }]
        : entry.headers.map((name) => ({ name, indexes: listIndexes(name), ambiguity: entry })),
    )
    .filter((match) => match.indexes.length > 0);
}

/** A column's label counts twice as much as a synonym. */
function scoreHeader(header: Header, columns: ColumnSet) {
  let matchCount = 0;
  let score = 0;
  for (const column of Object.values(columns)) {
    const names = listHeaderMatches(header, column).map((match) => match.name);
    if (names.length > 0) {
      matchCount += 1;
      score += names.includes(column.label) ? 2 : 1;
    }
  }
  return { header, matchCount, score, cellCount: header.row.cells.size };
}

/** Returns the row that names the most columns, or else the first of the widest rows. */
export function findHeader(rows: SheetRow[], columns: ColumnSet, currency: string): Header | undefined {
  const removeCurrency = createCurrencyRemover(currency);
  const isInsideTable = (cellCount: number, rowIndex: number) =>
    rows.slice(0, rowIndex).some(({ cells }) => cells.size >= Math.max(2, cellCount));
  const [bestCandidate] = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => scoreHeader(buildHeader(row, removeCurrency), columns))
    // A data row can contain one word that is also a header, such as "Unit".
    .filter(({ matchCount, cellCount }, rowIndex) => matchCount > 1 || !isInsideTable(cellCount, rowIndex))
    .toSorted((left, right) => right.score - left.score || right.cellCount - left.cellCount);
  return bestCandidate?.header;
}

/** Converts 0 to `A`, and 26 to `AA`. */
export function formatColumnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : formatColumnLetter(Math.floor(index / 26) - 1) + letter;
}
