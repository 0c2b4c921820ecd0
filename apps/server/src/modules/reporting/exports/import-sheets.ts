// The workbooks that accompany an import: its template, and its skipped rows.
import { getFile } from '#modules/core/files';
import { getImport, getImporter, readTable, type Cell } from '#modules/reporting/imports';
import type { RequestContext } from '#platform/context.ts';
import { IMPORT_ENTITIES, type ImportEntity, type RowError } from '@company-manager/contract';
import { defineColumn, type ExportSheet, type ExportValue } from './sheet.ts';

const ERROR_COLUMNS = [defineColumn('Original row', 'number'), defineColumn('Reason skipped')];

export function buildTemplateSheets(entity: ImportEntity): ExportSheet[] {
  const columns = Object.entries(getImporter(entity).columns).flatMap(([key, column]) => (key === 'id' ? [] : column));
  return [
    { name: IMPORT_ENTITIES[entity].label, columns, rows: [] },
    {
      name: 'Instructions',
      columns: [defineColumn('Column'), defineColumn('Required', 'enum'), defineColumn('What to enter')],
      rows: columns.map(({ label, isRequired = false, hint }) => [label, isRequired, hint]),
    },
  ];
}

/** Keeps the cell's type and number format, so that it reads the same when the workbook is imported. */
function copyCell(cell: Cell | undefined): ExportValue {
  if (cell?.type === 'number') {
    return { value: cell.value, format: 'number', numberFormat: cell.numberFormat };
  }
  return cell?.type === 'date' ? { value: cell.text, format: 'date' } : cell?.text;
}

function joinMessages(errors: RowError[]): string {
  return errors.map(({ columnName, message }) => (columnName ? `${columnName}: ${message}.` : `${message}.`)).join(' ');
}

export async function buildSkippedRowSheets(context: RequestContext, importId: string): Promise<ExportSheet[]> {
  const record = await getImport(context, importId);
  const { headerRow, dataRows, usedIndexes } = await readTable(context, await getFile(context, record.fileKey), record);
  const errorsByRowNumber = Map.groupBy(record.rowErrors, (error) => error.rowNumber);
  const getHeader = (index: number) => headerRow.cells.get(index)?.text ?? '';
  // The imported workbook may itself be a download of skipped rows.
  const indexes = usedIndexes.filter((index) => !ERROR_COLUMNS.some(({ label }) => label === getHeader(index)));

  const rows = dataRows.flatMap(({ rowNumber, cells }) => {
    const errors = errorsByRowNumber.get(rowNumber);
    return errors ? [[...indexes.map((index) => copyCell(cells.get(index))), rowNumber, joinMessages(errors)]] : [];
  });
  const columns = [...indexes.map((index) => defineColumn(getHeader(index))), ...ERROR_COLUMNS];
  return [{ name: IMPORT_ENTITIES[record.entity].label, columns, rows }];
}
