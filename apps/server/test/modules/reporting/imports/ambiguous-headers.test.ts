import { beforeAll, describe, expect, test } from 'vitest';
import { createTestCompany } from '../../../factories/companies.ts';
import { buildNumberCell, importWorkbook, previewWorkbook, uploadWorkbook } from '../../../factories/spreadsheets.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();
let owner;
beforeAll(async () => {
  ({ owner } = await createTestCompany(server, { financialMode: true }));
});

/** Converts values by header to a header row and one data row. */
function buildRows(valueByHeader) {
  return [Object.keys(valueByHeader), Object.values(valueByHeader)];
}

test.each([
  ['products', { VAT: 1.9 }, 'taxRatePercent'],
  ['products', { Tax: 19 }, 'taxRatePercent'],
  ['products', { Code: '4006381333931' }, 'sku'],
  ['customers', { Balance: 30 }, 'openingBalanceMinor'],
  ['customers', { VAT: 20 }, 'taxId'],
  ['suppliers', { Vendor: 'V-001' }, 'name'],
  ['opening_stock', { Cost: 25 }, 'unitPriceMinor'],
  ['people', { Employee: 1042 }, 'name'],
  ['assets', { Date: '2026-01-31' }, 'purchaseDate'],
  ['accounts', { Account: 4000 }, 'name'],
])('the preview of %s with %j asks whether the column is %s', async (entity, values, columnKey) => {
  expect(await previewWorkbook(server, owner, entity, buildRows(values))).toMatchObject({
    status: 'ambiguous_columns',
    ambiguousColumns: [{ sheetColumnIndex: 0, columnKey }],
  });
});

test.each([
  ['products', { VAT: buildNumberCell(0.19, '0%') }, 'Tax rate', 19],
  ['products', { VAT: '19%' }, 'Tax rate', 19],
  ['products', { 'VAT rate': 19 }, 'Tax rate', 19],
  ['products', { VAT: 1.9, 'VAT %': 19 }, 'Tax rate', 19],
  ['products', { Price: 5 }, 'Base price', 500],
  ['products', { 'Sale price': 4, Price: 5 }, 'Base price', 500],
  ['products', { Cost: 30, 'Unit cost': 3 }, 'Cost', 300],
  ['products', { Code: 'A1' }, 'SKU', 'A1'],
  ['customers', { VAT: 'DE123456789' }, 'Tax ID', 'DE123456789'],
  ['customers', { Customer: 'C-001', 'Company name': 'Luna' }, 'Name', 'Luna'],
  ['opening_stock', { Cost: 2.5, Total: 25 }, 'Unit cost', 250],
  ['price_rules', { Price: 10, 'Special price': 8 }, 'Price', 800],
])('a sheet of %s with %j proves which column is %s', async (entity, values, label, value) => {
  const { firstRows } = await previewWorkbook(server, owner, entity, buildRows(values));

  expect(firstRows[0].cells).toContainEqual(expect.objectContaining({ label, value }));
});

test('an empty column is not ambiguous', async () => {
  const { status } = await previewWorkbook(server, owner, 'customers', buildRows({ Name: 'Luna', Balance: null }));

  expect(status).toBe('ready');
});

describe('plain numbers under VAT', () => {
  const rows = buildRows({ SKU: 'A1', Name: 'Bolt', 'Base price': 10, VAT: 7 });

  test('are not imported until the user chooses', async () => {
    const input = await uploadWorkbook(server, owner, 'products', rows);

    expect((await owner.sendRequest('createImport', input)).body).toMatchObject({
      error: 'ambiguous_columns',
      ambiguousColumns: [{ message: 'The column “VAT” could hold tax rates or amounts of tax.' }],
    });
  });

  test.each([
    [{ taxRatePercent: 3 }, 7],
    [{ taxRatePercent: null }, 0],
  ])('with the mapping %j give a rate of %i', async (columnMapping, taxRatePercent) => {
    const { owner: client } = await createTestCompany(server);

    await importWorkbook(server, client, 'products', rows, { columnMapping });

    expect((await client.callRoute('listProducts')).items).toMatchObject([{ taxRatePercent }]);
  });
});
