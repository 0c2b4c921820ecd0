import XLSX from '@e965/xlsx';
import { requestSignedUrl, uploadFile } from './files.ts';

/** Each sheet has `rows` of values or SheetJS cells, and optionally `isHidden` and `merges` such as `A2:A3`. */
export function buildWorkbookFromSheets(sheets, { date1904 = false, bookType = 'xlsx' } = {}) {
  const workbook = XLSX.utils.book_new();
  for (const { rows, merges = [] } of sheets) {
    const worksheet = XLSX.utils.aoa_to_sheet(rows, { dense: true });
    XLSX.utils.book_append_sheet(workbook, { ...worksheet, '!merges': merges.map(XLSX.utils.decode_range) });
  }
  workbook.Workbook = { WBProps: { date1904 }, Sheets: sheets.map(({ isHidden }) => ({ Hidden: isHidden ? 1 : 0 })) };
  return XLSX.write(workbook, { type: 'buffer', bookType, bookSST: true, compression: true });
}

export function buildWorkbook(rows, options) {
  return buildWorkbookFromSheets([{ rows }], options);
}

export function buildNumberCell(value, numberFormat) {
  return { t: 'n', v: value, z: numberFormat };
}

/** Uploads `content`, which is rows or a file's bytes, and returns the input of `previewImport` and `createImport`. */
export async function uploadWorkbook(server, client, entity, content, fields = {}) {
  const bytes = Array.isArray(content) ? buildWorkbook(content) : content;
  return { body: { entity, fileKey: await uploadFile(server, client, { purpose: 'import', bytes }), ...fields } };
}

export async function previewWorkbook(server, client, ...upload) {
  return client.callRoute('previewImport', await uploadWorkbook(server, client, ...upload));
}

/** Runs an import to its end on the in-process server, and returns its result. */
export async function importWorkbook(server, client, ...upload) {
  const { id } = await client.callRoute('createImport', await uploadWorkbook(server, client, ...upload));
  await server.runPendingJobs();
  return client.callRoute('getImport', { params: { id } });
}

export async function downloadWorkbook(server, { downloadUrl }) {
  const response = await requestSignedUrl(server, downloadUrl);
  if (!response.ok) {
    throw new Error(`download responded with status ${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
}

export async function exportWorkbook(server, client, exportType, query = {}) {
  return downloadWorkbook(server, await client.callRoute('getExport', { params: { exportType }, query }));
}

export function parseWorkbook(bytes) {
  return XLSX.read(bytes, { type: 'buffer', cellNF: true });
}

/** Returns the rows of a sheet, by default the first, as objects keyed by header. */
export function readRecords(bytes, sheetName) {
  const workbook = parseWorkbook(bytes);
  return XLSX.utils.sheet_to_json(workbook.Sheets[sheetName ?? workbook.SheetNames[0]]);
}
