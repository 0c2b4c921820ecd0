import type { RowError } from '@company-manager/contract';
import type { Cell, SheetRow } from '../workbook/sheet.ts';
import { CellError } from './cell-error.ts';
import type { CellValue, Column, RowValues } from './column.ts';
import { createRowError, type Table } from './table.ts';
import { isTotalsRow, TOTALS_ROW_MESSAGE } from './totals.ts';

export interface ParsedRow {
  rowNumber: number;
  values: RowValues;
  errors: RowError[];
}

const BLANK_PLACEHOLDER = /^([-–—]+|n\/a|n\.a\.|null)$/i;
// These are not blank in other columns: a credit limit of "none" could mean no limit or no credit.
const BLANK_TEXT_PLACEHOLDER = /^(none|unknown|\?+)$/i;

function isPlaceholder({ text }: Cell, { isRequired, format }: Column): boolean {
  return !isRequired && (BLANK_PLACEHOLDER.test(text) || (format === 'text' && BLANK_TEXT_PLACEHOLDER.test(text)));
}

function createColumnReader(table: Table, key: string, column: Column, currency: string) {
  function getCell(row: SheetRow): Cell | undefined {
    const cell = row.cells.get(table.indexByKey.get(key) ?? -1);
    return cell && isPlaceholder(cell, column) ? undefined : cell;
  }
  const cells = table.dataRows.flatMap((row) => getCell(row) ?? []);
  const parseCell = column.createParser(cells, { currency, isDate1904: table.sheet.isDate1904 });

  return function readValue(row: SheetRow): CellValue | undefined {
    const cell = getCell(row);
    if (cell?.type === 'error') {
      throw new CellError(`This cell has no result (${cell.text}). Correct its formula, then save the file again`);
    }
    if (cell?.isMergeContinuation && key === 'name') {
      throw new CellError('This name is merged with the row above. Give each record one row');
    }
    return cell && parseCell(cell);
  };
}

/** Converts each data row's cells to values, and collects an error for each cell that cannot be read. */
export function parseRows(table: Table, currency: string): ParsedRow[] {
  const readers = Object.entries(table.columns).map(([key, column]) => ({
    key,
    readValue: createColumnReader(table, key, column, currency),
  }));

  return table.dataRows.map((row) => {
    const { rowNumber } = row;
    if (isTotalsRow(table, row)) {
      return {
        rowNumber,
        values: {},
        errors: [createRowError(table, rowNumber, '', TOTALS_ROW_MESSAGE)],
      };
    }
    const parsedRow: ParsedRow = { rowNumber, values: {}, errors: [] };
    for (const { key, readValue } of readers) {
      try {
        parsedRow.values[key] = readValue(row);
      } catch (error) {
        if (!(error instanceof CellError)) {
          throw error;
        }
        parsedRow.errors.push(createRowError(table, rowNumber, key, error.message));
      }
    }
    return parsedRow;
  });
}
