import { ApiError, createFieldError, type ColumnMapping, type RowError } from '@company-manager/contract';
import { MAX_ROW_COUNT, type Sheet, type SheetRow } from '../workbook/sheet.ts';
import { removeUnstorableCharacters } from './cell-error.ts';
import { TEXT } from './column-types.ts';
import { type ColumnSet } from './column.ts';
import { findHeader, listHeaderMatches } from './headers.ts';
import { mapColumns, type MappedColumns } from './map-columns.ts';

const MAX_COLUMN_NAME_LENGTH = 100;

/** No entity stores it, but it applies to the amounts of its row. */
export const CURRENCY_COLUMN = {
  ...TEXT,
  label: 'Currency',
  synonyms: ['Currency code', 'CCY', 'Curr', 'Währung', 'Moneda', 'Moeda', 'Devise'],
};

/** A sheet whose header has been matched with an entity's columns. */
export interface Table extends MappedColumns {
  sheet: Sheet;
  columns: ColumnSet;
  headerRow: SheetRow;
  dataRows: SheetRow[];
  /** The sheet's columns that have a header or a value, in order. */
  usedIndexes: number[];
  /** The index of `CURRENCY_COLUMN` in the sheet. */
  currencyIndex: number | undefined;
}

function isRepeatedHeader(row: SheetRow, headerRow: SheetRow): boolean {
  return row.cells.size > 1 && [...row.cells].every(([index, cell]) => cell.text === headerRow.cells.get(index)?.text);
}

/** In a sheet of one column, a missing value and an empty row look the same. */
function insertEmptyRows(rows: SheetRow[]): SheetRow[] {
  return rows.flatMap((row, index) => {
    const firstRowNumber = (rows[index - 1] ?? row).rowNumber + 1;
    const emptyRowCount = Math.max(0, row.rowNumber - firstRowNumber);
    const emptyRows = Array.from({ length: emptyRowCount }, (_, offset): SheetRow => ({
      rowNumber: firstRowNumber + offset,
      cells: new Map(),
    }));
    return [...emptyRows, row];
  });
}

export function buildTable(sheet: Sheet, columns: ColumnSet, currency: string, mapping: ColumnMapping = {}): Table {
  const header = findHeader(sheet.rows, columns, currency);
  const rows = sheet.rows.filter(
    (row) => header && row.rowNumber > header.row.rowNumber && !isRepeatedHeader(row, header.row),
  );
  const [firstRow, lastRow] = [rows[0], rows.at(-1)];
  if (!header || !firstRow || !lastRow) {
    throw new ApiError('sheet_empty', { sheetName: sheet.name });
  }

  const usedIndexes = [...new Set([header.row, ...rows].flatMap((row) => [...row.cells.keys()]))];
  const hasOneColumn = usedIndexes.length === 1;
  if ((hasOneColumn ? lastRow.rowNumber - firstRow.rowNumber + 1 : rows.length) > MAX_ROW_COUNT) {
    throw new ApiError('too_many_rows', { maxRowCount: MAX_ROW_COUNT });
  }
  if (Object.values(mapping).some((index) => index !== null && !usedIndexes.includes(index))) {
    throw createFieldError('columnMapping', 'Choose a column that the sheet has');
  }
  return {
    sheet,
    columns,
    headerRow: header.row,
    dataRows: hasOneColumn ? insertEmptyRows(rows) : rows,
    usedIndexes: usedIndexes.toSorted((left, right) => left - right),
    currencyIndex: listHeaderMatches(header, CURRENCY_COLUMN)[0]?.indexes[0],
    ...mapColumns({ header, dataRows: rows }, columns, mapping),
  };
}

export function listUnmappedRequiredLabels({ columns, indexByKey }: Table): string[] {
  return Object.entries(columns).flatMap(([key, column]) =>
    column.isRequired && !indexByKey.has(key) ? column.label : [],
  );
}

/** `path` starts with a column's key or API field. The error names the column as the user's sheet does. */
export function createRowError(table: Table, rowNumber: number, path: string, message: string): RowError {
  const [field] = path.split('.');
  const [key = '', column] =
    Object.entries(table.columns).find(([key, column]) => key === field || column.field === field) ?? [];
  const columnName = table.headerRow.cells.get(table.indexByKey.get(key) ?? -1)?.text ?? column?.label;
  return {
    rowNumber,
    columnName: columnName ? removeUnstorableCharacters(columnName.slice(0, MAX_COLUMN_NAME_LENGTH)) : null,
    message,
  };
}
