import { describe, expect, test } from 'vitest';
import { createBranch, createMember, createTestCompany } from '../../../factories/companies.ts';
import { getClosingBalances } from '../../../factories/ledger.ts';
import { downloadWorkbook, importWorkbook } from '../../../factories/spreadsheets.ts';
import { createContact, createPos, createPriceRule, createProduct, getStockLevel } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

async function listItems(client, routeName) {
  return (await client.callRoute(routeName)).items;
}

async function createCatalogue(settings) {
  const { owner, company } = await createTestCompany(server, settings);
  const pos = await createPos(owner);
  return { owner, company, pos, product: await createProduct(owner, { sku: 'BOLT', costMinor: 400, barcode: '111' }) };
}

async function createManager({ company, pos }) {
  return (await createMember(server, company, { role: 'manager', branchIds: [pos.branchId] })).client;
}

describe('products', () => {
  test('a row with an existing SKU changes only the values that it has', async () => {
    const { owner, product } = await createCatalogue();

    await importWorkbook(server, owner, 'products', [
      ['SKU', 'Price', 'Cost'],
      ['BOLT', 12, null],
    ]);

    expect(await listItems(owner, 'listProducts')).toEqual([{ ...product, basePriceMinor: 1200 }]);
  });

  test.each([
    ['a SKU of an earlier row', ['NUT', 'Other nut', 1], { columnName: 'SKU', message: 'This repeats row 2' }],
    ["another product's barcode", ['PIN', 'Pin', 1, '111'], { columnName: 'Barcode' }],
    [
      'a value that the schema rejects',
      ['PIN', 'Pin', -1],
      { columnName: 'Base price', message: 'Enter zero or more' },
    ],
  ])('a row with %s is skipped', async (_name, row, expectedError) => {
    const { owner } = await createCatalogue();

    const result = await importWorkbook(server, owner, 'products', [
      ['SKU', 'Name', 'Base price', 'Barcode'],
      ['NUT', 'Nut', 1],
      row,
    ]);

    expect(result).toMatchObject({ createdCount: 1, rowErrors: [{ rowNumber: 3, ...expectedError }] });
  });

  test.each(['bolt', 'ＢＯＬＴ'])('the SKU %s matches BOLT', async (sku) => {
    const { owner } = await createCatalogue();

    expect((await importWorkbook(server, owner, 'products', [['SKU'], [sku]])).unchangedCount).toBe(1);
  });

  test('a manager adds a product', async () => {
    const manager = await createManager(await createCatalogue());

    const result = await importWorkbook(server, manager, 'products', [
      ['SKU', 'Name', 'Base price'],
      ['NUT', 'Nut', 1],
    ]);

    expect(result.createdCount).toBe(1);
  });

  test('a manager cannot change a product', async () => {
    const manager = await createManager(await createCatalogue());

    const { rowErrors } = await importWorkbook(server, manager, 'products', [
      ['SKU', 'Base price'],
      ['BOLT', 1],
    ]);

    expect(rowErrors).toMatchObject([{ message: expect.stringContaining('only an Owner can change it') }]);
  });
});

describe('contacts', () => {
  const BALANCE_ROWS = [
    ['Name', 'Tax ID', 'Opening balance'],
    ['Luna', 'T1', 120.5],
    ['Sol', null, 30],
  ];

  test('a tax ID matches only a contact of the same type', async () => {
    const { owner } = await createTestCompany(server);
    await createContact(owner, { name: 'Customer', taxId: 'T1' });
    await createContact(owner, { name: 'Supplier', taxId: 'T1', type: 'supplier' });

    await importWorkbook(server, owner, 'suppliers', [
      ['Name', 'Tax ID'],
      ['Renamed', 'T1'],
    ]);

    expect(await listItems(owner, 'listContacts')).toMatchObject([{ name: 'Customer' }, { name: 'Renamed' }]);
  });

  test('rows that share a name or a placeholder tax ID are separate contacts', async () => {
    const { owner } = await createTestCompany(server);

    const result = await importWorkbook(server, owner, 'customers', [
      ['Name', 'Tax ID'],
      ['Ali', 'n/a'],
      ['Ali', 'n/a'],
    ]);

    expect(result.createdCount).toBe(2);
  });

  test('opening balances are posted once for a file that is imported twice', async () => {
    const { owner } = await createCatalogue({ financialMode: true });

    await importWorkbook(server, owner, 'customers', BALANCE_ROWS);
    await importWorkbook(server, owner, 'customers', BALANCE_ROWS);

    expect(await getClosingBalances(owner)).toMatchObject({ receivable: 15050, opening_equity: -15050 });
  });

  test('a row of totals is skipped again in the download of skipped rows', async () => {
    const { owner } = await createCatalogue();
    const { id } = await importWorkbook(server, owner, 'customers', [...BALANCE_ROWS, ['Total', null, 150.5]]);
    const bytes = await downloadWorkbook(server, await owner.callRoute('getSkippedRows', { params: { id } }));

    expect(await importWorkbook(server, owner, 'customers', bytes)).toMatchObject({ createdCount: 0, skippedCount: 1 });
  });

  test("a manager does not repeat a shared contact's opening balance in their own branch", async () => {
    const { owner, company } = await createCatalogue();
    await createContact(owner, { name: 'Luna', taxId: 'T1' });
    const rows = BALANCE_ROWS.slice(0, 2);
    await importWorkbook(server, owner, 'customers', rows);
    const south = await createBranch(owner, { name: 'South' });
    const { client } = await createMember(server, company, { role: 'manager', branchIds: [south.id] });

    const result = await importWorkbook(server, client, 'customers', rows);

    expect(result).toMatchObject({ rowsOk: 0, rowErrors: [{ columnName: 'Opening balance' }] });
  });

  test('a different opening balance is a row error', async () => {
    const { owner } = await createCatalogue();
    await importWorkbook(server, owner, 'customers', BALANCE_ROWS);

    const { rowErrors } = await importWorkbook(server, owner, 'customers', [BALANCE_ROWS[0], ['Luna', 'T1', 99]]);

    expect(rowErrors).toMatchObject([
      { columnName: 'Opening balance', message: expect.stringContaining('already 120.50') },
    ]);
  });

  test.each([
    ['ID', (contact) => contact.id],
    ['Tax ID', () => 'T1'],
    ['Branch', () => 'South'],
  ])('a manager cannot reach another branch through the %s column', async (columnName, getValue) => {
    const catalogue = await createCatalogue();
    const south = await createBranch(catalogue.owner, { name: 'South' });
    const contact = await createContact(catalogue.owner, { taxId: 'T1', branchId: south.id });

    const result = await importWorkbook(server, await createManager(catalogue), 'customers', [
      ['Name', columnName],
      ['Changed', getValue(contact)],
    ]);

    expect(result).toMatchObject({ rowsOk: 0, rowErrors: [{ columnName }] });
  });
});

describe('price rules', () => {
  const HEADER = ['SKU', 'Customer', 'Agent', 'Price'];

  test('a new rule starts today', async () => {
    const { owner } = await createCatalogue();

    await importWorkbook(server, owner, 'price_rules', [HEADER, ['BOLT', null, 'olivia', 9]]);

    expect(await listItems(owner, 'listPriceRules')).toMatchObject([
      { scope: 'agent', priceMinor: 900, validFrom: '2026-03-15' },
    ]);
  });

  test('a row without a start updates the rule that applies today', async () => {
    const { owner, product } = await createCatalogue();
    const rule = await createPriceRule(owner, { productId: product.id, scopeId: (await createContact(owner)).id });

    await importWorkbook(server, owner, 'price_rules', [HEADER, ['BOLT', 'Luna', null, 7]]);

    expect(await listItems(owner, 'listPriceRules')).toEqual([{ ...rule, priceMinor: 700 }]);
  });

  test('a name that two customers share is a row error', async () => {
    const { owner } = await createCatalogue();
    await createContact(owner, { name: 'Luna' });
    await createContact(owner, { name: 'Luna' });

    const { rowErrors } = await importWorkbook(server, owner, 'price_rules', [HEADER, ['BOLT', 'Luna', null, 7]]);

    expect(rowErrors).toMatchObject([{ columnName: 'Customer', message: 'More than one customer matches “Luna”' }]);
  });
});

describe('BOM lines', () => {
  const HEADER = ['Product SKU', 'Component SKU', 'Quantity'];

  test('a row adds to the stored components', async () => {
    const { owner, product } = await createCatalogue();
    await createProduct(owner, { sku: 'NUT', name: 'Nut' });
    const params = { id: (await createProduct(owner, { sku: 'KIT' })).id };
    await owner.callRoute('setBom', { params, body: { lines: [{ componentId: product.id, qty: 1 }] } });

    await importWorkbook(server, owner, 'bom_lines', [HEADER, ['KIT', 'NUT', 2.5]]);

    expect((await owner.callRoute('getBom', { params })).lines).toMatchObject([
      { sku: 'BOLT', qty: 1 },
      { sku: 'NUT', qty: 2.5 },
    ]);
  });

  test('the row that closes a cycle is skipped', async () => {
    const { owner } = await createCatalogue();
    await createProduct(owner, { sku: 'KIT' });

    const result = await importWorkbook(server, owner, 'bom_lines', [HEADER, ['KIT', 'BOLT', 1], ['BOLT', 'KIT', 1]]);

    expect(result).toMatchObject({ createdCount: 1, rowErrors: [{ rowNumber: 3, columnName: 'Component SKU' }] });
  });
});

describe('opening stock', () => {
  const ROWS = [
    ['SKU', 'Qty', 'Unit cost'],
    ['BOLT', 10, 2.5],
  ];

  test('is posted once for a file that is imported twice', async () => {
    const { owner, pos, product } = await createCatalogue();

    await importWorkbook(server, owner, 'opening_stock', ROWS);
    await importWorkbook(server, owner, 'opening_stock', ROWS);

    expect(await getStockLevel(owner, { pos, product })).toEqual({ qty: 10, valueMinor: 2500 });
  });

  test('goes to the warehouse that each row names', async () => {
    const { owner, product } = await createCatalogue();
    const van = await createPos(owner, { name: 'Van' });

    await importWorkbook(server, owner, 'opening_stock', [
      ['SKU', 'Warehouse', 'Qty'],
      ['BOLT', 'Till', 10],
      ['BOLT', 'Van', 3],
    ]);

    expect(await getStockLevel(owner, { pos: van, product })).toEqual({ qty: 3, valueMinor: 1200 });
  });

  test('needs a quantity', async () => {
    const { owner } = await createCatalogue();

    const { rowErrors } = await importWorkbook(server, owner, 'opening_stock', [['SKU', 'Qty'], ['BOLT']]);

    expect(rowErrors).toMatchObject([{ columnName: 'Qty', message: 'Fill this in' }]);
  });

  test('needs a warehouse if there are several', async () => {
    const { owner } = await createCatalogue();
    await createPos(owner, { name: 'Van' });

    expect((await importWorkbook(server, owner, 'opening_stock', ROWS)).rowErrors).toMatchObject([
      { columnName: 'Warehouse' },
    ]);
  });
});
