import XLSX from '@e965/xlsx';
import ExcelJS from 'exceljs';
import { beforeAll, describe, expect, test } from 'vitest';
import { readSheet } from '../../../../src/modules/reporting/imports/workbook/read-sheet.ts';
import { createTestCompany } from '../../../factories/companies.ts';
import {
  buildNumberCell,
  buildWorkbook,
  buildWorkbookFromSheets,
  previewWorkbook,
  uploadWorkbook,
} from '../../../factories/spreadsheets.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const HEADER = ['SKU', 'Name', 'Base price'];
const ROW = ['007', 'Té 緑茶', 2.5];

const server = setUpTestServer();
let owner;
beforeAll(async () => {
  ({ owner } = await createTestCompany(server));
});

function listParsedValues(preview) {
  return preview.firstRows.map((row) => row.cells.map((cell) => cell.value));
}

function buildNameRows(rowCount) {
  return [['Name'], ...Array.from({ length: rowCount }, (_, index) => [`Customer ${index}`])];
}

function buildEncryptedContainer() {
  const container = XLSX.CFB.utils.cfb_new();
  XLSX.CFB.utils.cfb_add(container, 'EncryptedPackage', Buffer.alloc(64));
  return XLSX.CFB.write(container, { type: 'buffer' });
}

async function buildExcelJsWorkbook(rows, options) {
  const workbook = new ExcelJS.Workbook();
  workbook.addWorksheet('Data').addRows(rows);
  return workbook.xlsx.writeBuffer(options);
}

describe('an ordinary file reads like a clean one', () => {
  test.each([
    ['a title and empty rows', [['Price list'], ['Product', 'All'], [], HEADER, [], ROW]],
    [
      'extra and reordered columns',
      [
        [null, 'Colour', ...HEADER.toReversed()],
        [null, 'Red', ...ROW.toReversed()],
      ],
    ],
    [
      'synonyms, letter case and spaces',
      [
        [' ITEM_CODE* ', 'description', 'Selling price (€)'],
        [' 007 ', 'Té  緑茶', '2,50 €'],
      ],
    ],
    ['a repeated header', [HEADER, ROW, HEADER]],
    [
      "another program's ID column",
      [
        ['ID', ...HEADER],
        [1, ...ROW],
      ],
    ],
    [
      'a hidden first sheet',
      buildWorkbookFromSheets([{ rows: [['Lookup']], isHidden: true }, { rows: [HEADER, ROW] }]),
    ],
    ['a long second sheet', buildWorkbookFromSheets([{ rows: [HEADER, ROW] }, { rows: buildNameRows(11_000) }])],
  ])('with %s', async (_name, content) => {
    expect(listParsedValues(await previewWorkbook(server, owner, 'products', content))).toEqual([
      ['007', 'Té 緑茶', 250],
    ]);
  });

  test('with a hyperlink, rich text and a formula', async () => {
    const bytes = await buildExcelJsWorkbook([
      HEADER,
      [
        { text: '007', hyperlink: 'https://example.com' },
        { richText: [{ text: 'Té ' }, { text: '緑茶', font: { bold: true } }] },
        { formula: '5/2', result: 2.5 },
      ],
    ]);

    expect(listParsedValues(await previewWorkbook(server, owner, 'products', bytes))).toEqual([
      ['007', 'Té 緑茶', 250],
    ]);
  });

  test.each([
    [false, 46023],
    [true, 44561],
  ])('with date1904 %s', async (date1904, serial) => {
    const rows = [
      ['Tag', 'Purchase date'],
      ['A1', buildNumberCell(serial, 'dd/mm/yyyy')],
    ];

    const preview = await previewWorkbook(server, owner, 'assets', buildWorkbook(rows, { date1904 }));

    expect(listParsedValues(preview)).toEqual([['A1', '2026-01-01']]);
  });

  test('with a value merged over two rows', async () => {
    const bytes = buildWorkbookFromSheets([{ rows: [HEADER, ROW, ['008', 'Nut']], merges: ['C2:C3'] }]);

    expect(listParsedValues(await previewWorkbook(server, owner, 'products', bytes))[1]).toEqual(['008', 'Nut', 250]);
  });
});

describe('row errors', () => {
  test.each([
    ['a formula error', { formula: '1/0', result: { error: '#DIV/0!' } }],
    ['a formula without a stored result', { formula: '5/2' }],
  ])('include %s in an optional column', async (_name, cell) => {
    const bytes = await buildExcelJsWorkbook([
      [...HEADER, 'Cost price'],
      [...ROW, cell],
    ]);

    const { rowErrors } = await previewWorkbook(server, owner, 'products', bytes);

    expect(rowErrors).toEqual([
      { rowNumber: 2, columnName: 'Cost price', message: expect.stringContaining('no result') },
    ]);
  });

  test('include an empty row of a one-column sheet', async () => {
    const { rowErrors } = await previewWorkbook(server, owner, 'customers', [['Name'], ['Luna'], [], ['Sol']]);

    expect(rowErrors).toEqual([{ rowNumber: 3, columnName: 'Name', message: 'Fill this in' }]);
  });

  test('include an amount whose row names another currency', async () => {
    const { rowErrors } = await previewWorkbook(server, owner, 'customers', [
      ['Name', 'Credit limit', 'Currency'],
      ['Luna', 100, 'EUR'],
      ['Sol', 100, 'USD'],
    ]);

    expect(rowErrors).toMatchObject([{ rowNumber: 3, message: expect.stringContaining('currency is “USD”') }]);
  });

  test('are reported instead of a column that a price update does not need', async () => {
    const { rowErrors } = await previewWorkbook(server, owner, 'products', [
      ['SKU', 'Base price'],
      ['007', buildNumberCell(2.5, '"$"0.00')],
    ]);

    expect(rowErrors).toMatchObject([{ message: expect.stringContaining('marked “$” instead of EUR') }]);
  });

  test('include a word that stands for an unknown amount', async () => {
    const { rowErrors } = await previewWorkbook(server, owner, 'customers', [
      ['Name', 'Credit limit'],
      ['Luna', 'none'],
    ]);

    expect(rowErrors).toMatchObject([{ columnName: 'Credit limit', message: '“none” is not an amount in EUR' }]);
  });

  test.each([
    ['a plain label', ['Total', 5]],
    ['a longer label', ['Total outstanding', 5]],
    ['a sum of its column', ['Итого', { t: 'n', v: 5, f: 'SUM(B2:B2)' }]],
    ["a table's total", ['All', { t: 'n', v: 5, f: 'SUBTOTAL(109,Table1[Credit limit])' }]],
  ])('include a row of totals with %s', async (_name, totalsRow) => {
    const { rowErrors } = await previewWorkbook(server, owner, 'customers', [
      ['Name', 'Credit limit'],
      ['Luna', 5],
      totalsRow,
    ]);

    expect(rowErrors).toMatchObject([{ rowNumber: 3, message: expect.stringContaining('totals') }]);
  });

  test.each([
    ['a name that starts with Total', ['Total Energies', 5]],
    ['a sum of another column', ['Luna', { t: 'n', v: 5, f: 'SUM(D2:D9)' }]],
  ])('exclude %s', async (_name, row) => {
    const { rowErrors } = await previewWorkbook(server, owner, 'customers', [['Name', 'Credit limit'], row]);

    expect(rowErrors).toEqual([]);
  });

  test('include text that the database cannot store', async () => {
    const { rowErrors } = await previewWorkbook(server, owner, 'products', [HEADER, ['A\0', 'Bolt', 1]]);

    expect(rowErrors).toMatchObject([{ columnName: 'SKU', message: 'Remove the unreadable character' }]);
  });
});

describe('column mapping', () => {
  test('assigns a column whose header is unknown', async () => {
    const rows = [
      ['Stadt', 'Firma'],
      ['Bonn', 'Company'],
    ];

    const preview = await previewWorkbook(server, owner, 'customers', rows, { columnMapping: { name: 1 } });

    expect(listParsedValues(preview)).toEqual([['Company']]);
  });

  test('does not take a customer number for the name', async () => {
    const preview = await previewWorkbook(server, owner, 'customers', [
      ['Customer #', 'Company', 'Phone #'],
      [1, 'Luna', '555'],
    ]);

    expect(listParsedValues(preview)).toEqual([['Luna', '555']]);
  });

  test('does not take a tax amount for the rate', async () => {
    const preview = await previewWorkbook(server, owner, 'products', [
      [...HEADER, 'VAT (€)'],
      [...ROW, 1.9],
    ]);

    expect(listParsedValues(preview)).toEqual([['007', 'Té 緑茶', 250]]);
  });

  test.each([
    ['occurs twice', ['Base price', 'Base price']],
    ['names another currency', ['Base price (USD)']],
  ])('is left to the user for a header that %s', async (_name, priceHeaders) => {
    const preview = await previewWorkbook(server, owner, 'products', [['SKU', 'Name', ...priceHeaders], ROW]);

    expect(preview).toMatchObject({ status: 'missing_columns', missingColumnNames: ['Base price'] });
  });
});

describe('workbook validation', () => {
  test.each([
    ['CSV text', () => Buffer.from('Name\nLuna\n'), { error: 'not_xlsx' }],
    ['an Excel 97 workbook', () => buildWorkbook(buildNameRows(1), { bookType: 'biff8' }), { error: 'not_xlsx' }],
    ['an OpenDocument workbook', () => buildWorkbook(buildNameRows(1), { bookType: 'ods' }), { error: 'not_xlsx' }],
    ['a truncated workbook', () => buildWorkbook(buildNameRows(1)).subarray(0, 2000), { error: 'not_xlsx' }],
    ['an encrypted workbook', buildEncryptedContainer, { error: 'workbook_password_protected' }],
    ['a header without rows', () => buildNameRows(0), { error: 'sheet_empty' }],
    [
      'a sheet without a required column',
      () => [['Phone'], ['555']],
      { error: 'missing_columns', columnNames: ['Name'] },
    ],
    ['5,001 rows', () => buildNameRows(5001), { error: 'too_many_rows', maxRowCount: 5000 }],
    ['11,000 rows', () => buildNameRows(11_000), { error: 'too_many_rows' }],
    [
      'more than 50 MB inflated',
      () => buildExcelJsWorkbook([['x'.repeat(51 * 1024 * 1024)]]),
      { error: 'workbook_too_large' },
    ],
  ])('names the cause for %s', async (_name, buildContent, expectedBody) => {
    const input = await uploadWorkbook(server, owner, 'customers', await buildContent());

    expect(await owner.sendRequest('createImport', input)).toMatchObject({ status: 409, body: expectedBody });
  });

  test('does not count a title and a header towards the row limit', async () => {
    const preview = await previewWorkbook(server, owner, 'customers', [['Customers'], ...buildNameRows(5000)]);

    expect(preview.createdCount).toBe(5000);
  });

  test.each([
    { timeoutMs: 1, maxHeapMb: 256 },
    { timeoutMs: 60_000, maxHeapMb: 16 },
  ])('stops a worker at the limits %j', async (limits) => {
    const bytes = buildWorkbook(Array.from({ length: 5000 }, () => Array(30).fill(1.5)));

    await expect(readSheet(bytes, limits)).rejects.toMatchObject({ code: 'workbook_too_large' });
  });
});
