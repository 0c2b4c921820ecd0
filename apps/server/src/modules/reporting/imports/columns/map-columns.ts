import { createFieldError, type AmbiguousColumn, type ColumnMapping } from '@company-manager/contract';
import type { SheetRow } from '../workbook/sheet.ts';
import type { AmbiguousSynonyms } from './ambiguous-synonyms.ts';
import { quoteText } from './cell-error.ts';
import { getValueCell, type Column, type ColumnSet } from './column.ts';
import { listHeaderMatches, type Header, type HeaderMatch } from './headers.ts';

export interface MappedColumns {
  /** The sheet's column index for each column key that has one. */
  indexByKey: Map<string, number>;
  /** The sheet columns that stay unmapped until the user chooses their meaning. */
  ambiguousColumns: AmbiguousColumn[];
}

interface SheetContent {
  header: Header;
  dataRows: SheetRow[];
}

interface Candidate {
  index: number;
  /** Set if the header has two meanings and the sheet proves neither. */
  ambiguity?: AmbiguousSynonyms;
}

function getHeaderText({ row }: Header, index: number): string {
  return row.cells.get(index)?.text ?? '';
}

/** Lists the sheet columns of `match`. One that is empty and has an ambiguous header is omitted. */
function listCandidates({ header, dataRows }: SheetContent, column: Column, match: HeaderMatch): Candidate[] {
  const { indexes, ambiguity } = match;
  if (!ambiguity) {
    return indexes.map((index) => ({ index }));
  }
  const hasHeader = (names: string[]) => names.some((name) => header.listIndexes(name).length > 0);
  return indexes.flatMap((index) => {
    const cells = dataRows.flatMap((row) => getValueCell(row, index, column) ?? []);
    if (cells.length === 0) {
      return [];
    }
    const isProven = ambiguity.isProven?.({ headerText: getHeaderText(header, index), cells, hasHeader });
    return isProven ? { index } : { index, ambiguity };
  });
}

/** Prefers a certain header. One that occurs twice matches nothing, so that the user chooses between its columns. */
function findCandidate(content: SheetContent, column: Column): Candidate | undefined {
  const groups = listHeaderMatches(content.header, column).map((match) => listCandidates(content, column, match));
  const certainGroups = groups.map((group) => group.filter((candidate) => !candidate.ambiguity));
  const [candidate, otherCandidate] = [...certainGroups, ...groups].find((group) => group.length > 0) ?? [];
  return otherCandidate ? undefined : candidate;
}

/** Applies the user's `mapping`, and matches the other columns with the headers that it leaves unassigned. */
export function mapColumns(content: SheetContent, columns: ColumnSet, mapping: ColumnMapping): MappedColumns {
  const indexByKey = new Map<string, number>();
  for (const [key, index] of Object.entries(mapping)) {
    if (!Object.hasOwn(columns, key)) {
      throw createFieldError(`columnMapping.${key}`, `Use one of these keys: ${Object.keys(columns).join(', ')}`);
    }
    if (index !== null) {
      indexByKey.set(key, index);
    }
  }

  const assignedIndexes = new Set(indexByKey.values());
  const ambiguousColumns: AmbiguousColumn[] = [];
  for (const [key, column] of Object.entries(columns)) {
    const candidate = key in mapping ? undefined : findCandidate(content, column);
    if (!candidate || assignedIndexes.has(candidate.index)) {
      continue;
    }
    const { index, ambiguity } = candidate;
    if (ambiguity) {
      ambiguousColumns.push({
        sheetColumnIndex: index,
        columnKey: key,
        alternativeColumnKey: ambiguity.alternativeKey ?? null,
        message: `The column ${quoteText(getHeaderText(content.header, index))} could hold ${ambiguity.meanings}.`,
      });
    } else {
      indexByKey.set(key, index);
    }
  }
  return { indexByKey, ambiguousColumns };
}
