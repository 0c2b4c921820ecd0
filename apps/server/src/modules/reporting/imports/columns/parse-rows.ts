import type { RowError } from '@company-manager/contract';
import type { SheetRow } from '../workbook/sheet.ts';
import { CellError, quoteText } from './cell-error.ts';
import { getValueCell, type CellValue, type Column, type RowValues } from './column.ts';
import { createCurrencyRemover, hasUnit } from './currency-signs.ts';
import { createRowError, CURRENCY_COLUMN, type Table } from './table.ts';
import { isTotalsRow, TOTALS_ROW_MESSAGE } from './totals.ts';

export interface ParsedRow {
  rowNumber: number;
  values: RowValues;
  errors: RowError[];
}

/** Returns a function that throws for a row whose Currency cell does not name `currency`. */
function createRowCurrencyCheck({ currencyIndex }: Table, currency: string): (row: SheetRow) => void {
  const removeCurrency = createCurrencyRemover(currency);
  return (row) => {
    const text = getValueCell(row, currencyIndex, CURRENCY_COLUMN)?.text ?? '';
    if (hasUnit(removeCurrency(text))) {
      throw new CellError(
        `This row’s currency is ${quoteText(text)}, but the company uses ${currency}. Enter the amount in ${currency} and correct the currency`,
      );
    }
  };
}

function createColumnReader(table: Table, key: string, column: Column, currency: string) {
  const getCell = (row: SheetRow) => getValueCell(row, table.indexByKey.get(key), column);
  const cells = table.dataRows.flatMap((row) => getCell(row) ?? []);
  const parseCell = column.createParser(cells, { currency, isDate1904: table.sheet.isDate1904 });
  const rejectForeignRow = column.format === 'money' ? createRowCurrencyCheck(table, currency) : undefined;

  return function readValue(row: SheetRow): CellValue | undefined {
    const cell = getCell(row);
    if (!cell) {
      return undefined;
    }
    if (cell.type === 'error') {
      throw new CellError(`This cell has no result (${cell.text}). Correct its formula, then save the file again`);
    }
    if (cell.isMergeContinuation && key === 'name') {
      throw new CellError('This name is merged with the row above. Give each record one row');
    }
    rejectForeignRow?.(row);
    return parseCell(cell);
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
