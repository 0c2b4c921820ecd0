// Entry of the worker thread that parses one workbook. No other thread loads SheetJS.
import XLSX, { type WorkBook, type WorkSheet } from '@e965/xlsx';
import { parentPort, workerData } from 'node:worker_threads';
import { exceedsRowCount, readXmlParts, type ArchivePart } from './archive.ts';
import { convertCell } from './convert-cell.ts';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_ROW_COUNT,
  WorkbookError,
  type Cell,
  type Sheet,
  type SheetRow,
  type WorkerResult,
} from './sheet.ts';

// The scan also counts rows of blank text, so its limit has a margin. The exact limit applies after parsing.
const MAX_SCANNED_ROW_COUNT = 2 * MAX_ROW_COUNT;
// The main thread is blocked while it deserialises the cells.
const MAX_CELL_COUNT = 100 * MAX_ROW_COUNT;

// SheetJS declares its container library as `any`.
const containers = XLSX.CFB as {
  utils: { cfb_new(): object; cfb_add(container: object, path: string, content: Buffer): void };
  write(container: object, options: { fileType: 'zip'; type: 'buffer' }): Buffer;
};

/** SheetJS inflates outside the heap and its limit, so it gets an uncompressed archive of the checked parts. */
function buildArchive(parts: ArchivePart[]): Buffer {
  const container = containers.utils.cfb_new();
  for (const { path, content } of parts) {
    containers.utils.cfb_add(container, path, content);
  }
  return containers.write(container, { fileType: 'zip', type: 'buffer' });
}

function parseWorkbook(archive: Buffer, sheetIndex: number): WorkBook {
  return XLSX.read(archive, {
    sheets: sheetIndex,
    dense: true,
    cellNF: true,
    cellHTML: false,
    // Without stubs, a formula that has no stored result would read as an empty cell.
    sheetStubs: true,
  });
}

function convertRows(worksheet: WorkSheet, isDate1904: boolean): SheetRow[] {
  const rows: SheetRow[] = [];
  // Both arrays are sparse, and forEach skips their holes.
  worksheet['!data']?.forEach((sourceCells, rowIndex) => {
    const cells = new Map<number, Cell>();
    sourceCells.forEach((sourceCell, columnIndex) => {
      const cell = convertCell(sourceCell, isDate1904);
      if (cell) {
        cells.set(columnIndex, cell);
      }
    });
    if (cells.size > 0) {
      rows.push({ rowNumber: rowIndex + 1, cells });
    }
  });
  return rows;
}

/** A value that is merged over several rows applies to each of them. */
function fillMergedCells(worksheet: WorkSheet, rows: SheetRow[]): void {
  const cellsByRowIndex = new Map(rows.map((row) => [row.rowNumber - 1, row.cells]));
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const cell = cellsByRowIndex.get(start.r)?.get(start.c);
    for (let rowIndex = start.r + 1; cell && rowIndex <= end.r; rowIndex++) {
      cellsByRowIndex.get(rowIndex)?.set(start.c, { ...cell, isMergeContinuation: true });
    }
  }
}

async function parseFirstVisibleSheet(bytes: Buffer): Promise<Sheet> {
  const parts = await readXmlParts(bytes);
  const parsableParts = parts.filter((part) => !exceedsRowCount(part, MAX_SCANNED_ROW_COUNT));
  const archive = buildArchive(parsableParts);

  let workbook = parseWorkbook(archive, 0);
  const sheetIndex = workbook.Workbook?.Sheets?.findIndex((sheet) => !sheet.Hidden) ?? 0;
  if (sheetIndex > 0) {
    workbook = parseWorkbook(archive, sheetIndex);
  }
  const name = workbook.SheetNames[sheetIndex] ?? '';
  const worksheet = workbook.Sheets[name];
  if (!worksheet) {
    throw new WorkbookError(parsableParts.length < parts.length ? 'too_many_rows' : 'not_xlsx');
  }

  const isDate1904 = Boolean(workbook.Workbook?.WBProps?.date1904);
  const rows = convertRows(worksheet, isDate1904);
  if (rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
    throw new WorkbookError('too_many_rows');
  }
  fillMergedCells(worksheet, rows);
  if (rows.reduce((cellCount, row) => cellCount + row.cells.size, 0) > MAX_CELL_COUNT) {
    throw new WorkbookError('workbook_too_large');
  }
  return { name, isDate1904, rows };
}

const result: WorkerResult = await parseFirstVisibleSheet(Buffer.from(workerData as Uint8Array)).then(
  (sheet) => ({ sheet }),
  // yauzl and SheetJS throw plain errors for a malformed file.
  (error: unknown) => ({ errorCode: error instanceof WorkbookError ? error.code : 'not_xlsx' }),
);
parentPort?.postMessage(result);
