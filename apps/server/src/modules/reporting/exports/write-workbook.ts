import type { Company } from '@company-manager/contract';
import type { Workbook, Worksheet } from 'exceljs';
import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { createCellEncoder, type CellEncoder } from './cell-encoder.ts';
import type { ExportColumn, ExportFormat, ExportSheet, ExportValue, FormattedValue } from './sheet.ts';

const EXCEL_MAX_ROW_COUNT = 1_048_576;
const MAX_SHEET_NAME_LENGTH = 31;
const ROWS_PER_EVENT_LOOP_TURN = 20;
const COLUMN_WIDTHS: Record<ExportFormat, number> = {
  text: 24,
  enum: 14,
  money: 16,
  number: 12,
  percent: 10,
  date: 12,
  instant: 17,
};

interface WorkbookOptions {
  company: Pick<Company, 'currency' | 'timeZone'>;
  signal?: AbortSignal;
  /** Rows per worksheet, with its header. A longer sheet continues on another worksheet. */
  maxRowCount?: number;
}

function addWorksheet(workbook: Workbook, sheet: ExportSheet, partNumber: number, encoder: CellEncoder): Worksheet {
  const suffix = partNumber > 1 ? ` (${partNumber})` : '';
  const name = sheet.name
    .replace(/[*?:/\\[\]']/g, ' ')
    .slice(0, MAX_SHEET_NAME_LENGTH - suffix.length)
    .trim();
  const worksheet = workbook.addWorksheet(name + suffix, {
    views: [{ state: 'frozen', ySplit: 1 }],
  });
  worksheet.columns = sheet.columns.map(({ label, format }) => ({
    width: Math.max(COLUMN_WIDTHS[format], label.length + 2),
    style: encoder.styles[format],
  }));
  const headerRow = worksheet.addRow(sheet.columns.map(({ label }) => encoder.encodeValue(label, 'text')));
  sheet.columns.forEach(({ format }, index) => {
    const horizontal = format === 'text' || format === 'enum' ? 'left' : 'right';
    headerRow.getCell(index + 1).style = { font: { name: 'Calibri', size: 11, bold: true }, alignment: { horizontal } };
  });
  headerRow.commit();
  return worksheet;
}

function writeRow(worksheet: Worksheet, columns: ExportColumn[], values: ExportValue[], encoder: CellEncoder): void {
  const row = worksheet.addRow([]);
  columns.forEach((column, index) => {
    const content = values[index] ?? null;
    const { value, format, numberFormat }: FormattedValue =
      content !== null && typeof content === 'object' ? content : { value: content, format: column.format };
    if (value !== null && value !== '') {
      const cell = row.getCell(index + 1);
      cell.value = encoder.encodeValue(value, format);
      cell.style = numberFormat ? { numFmt: numberFormat } : encoder.styles[format];
    }
  });
  row.commit();
}

/** Streams `sheets` to `output`. After an error the archive has no central directory, so no program can open it. */
export async function writeWorkbook(
  output: Writable,
  sheets: ExportSheet[],
  { company, signal, maxRowCount = EXCEL_MAX_ROW_COUNT }: WorkbookOptions,
): Promise<void> {
  // Loaded on demand, because it adds tens of megabytes to a process that may never export.
  const { default: ExcelJS } = await import('exceljs');
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream: output, useStyles: true, useSharedStrings: false });
  const encoder = createCellEncoder(company);

  for (const sheet of sheets) {
    const dataRowsPerWorksheet = maxRowCount - 1;
    let worksheet = addWorksheet(workbook, sheet, 1, encoder);
    let rowCount = 0;
    for await (const values of sheet.rows) {
      if (rowCount > 0 && rowCount % dataRowsPerWorksheet === 0) {
        worksheet.commit();
        worksheet = addWorksheet(workbook, sheet, rowCount / dataRowsPerWorksheet + 1, encoder);
      }
      writeRow(worksheet, sheet.columns, values, encoder);
      // exceljs has no backpressure. Yielding lets compression keep up with it, and lets other requests run.
      if (++rowCount % ROWS_PER_EVENT_LOOP_TURN === 0) {
        await setImmediate();
        signal?.throwIfAborted();
      }
    }
    worksheet.commit();
  }
  // commit() never settles if `output` is destroyed, which `finished` reports.
  await Promise.all([workbook.commit(), finished(output)]);
}
