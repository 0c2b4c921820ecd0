import { DASHBOARD_KEYS, EXPORT_TYPES, IMPORT_ENTITIES } from '@company-manager/contract';
import { beforeAll, expect, test } from 'vitest';
import { createBranch, createMember } from '../../../factories/companies.ts';
import { findAccount } from '../../../factories/ledger.ts';
import { downloadWorkbook, exportWorkbook, parseWorkbook, readRecords } from '../../../factories/spreadsheets.ts';
import { buildCashSale, createContact, createTestShop } from '../../../factories/trade.ts';
import { startShift } from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();
let shop;
let otherManager;

function exportAsOwner(exportType, filters) {
  return exportWorkbook(server, shop.owner, exportType, filters);
}

// Ten units are bought at 4.00. Two are sold for cash and one on account, at 10.00 each.
beforeAll(async () => {
  shop = await createTestShop(server, {
    settings: { financialMode: true, timeZone: 'Asia/Tokyo' },
    sku: '007',
    name: '=1+1',
  });
  const { owner, company, pos, product } = shop;
  const customer = await createContact(owner, { branchId: pos.branchId });
  await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 2 }));
  await owner.callRoute('createSale', buildCashSale({ pos, product, contactId: customer.id, payments: [] }));
  await startShift(owner);
  const south = await createBranch(owner, { name: 'South' });
  otherManager = await createMember(server, company, { role: 'manager', branchIds: [south.id] });
});

test.each(Object.keys(EXPORT_TYPES).filter((type) => !(type in IMPORT_ENTITIES)))('%s has rows', async (exportType) => {
  const filters = { dashboardKey: 'sales', accountId: (await findAccount(shop.owner, 'Cash')).id };

  expect(readRecords(await exportAsOwner(exportType, filters))).not.toEqual([]);
});

test.each(DASHBOARD_KEYS)('the %s dashboard has a sheet per table', async (key) => {
  const { tables } = await shop.owner.callRoute('getDashboard', { params: { key } });

  const { SheetNames } = parseWorkbook(await exportAsOwner('dashboard', { dashboardKey: key }));

  expect(SheetNames).toEqual([...tables.map((table) => table.title), 'Figures', 'About']);
});

test.each([
  ['trial_balance', { Account: 'Total', Debit: 82, Credit: 82 }],
  ['profit_and_loss', { Account: 'Net profit', Amount: 18 }],
  ['balance_sheet', { Account: 'Total assets', Amount: 58 }],
  ['aggregated_statements', { Account: 'Net profit', North: 18, Total: 18 }],
  ['cash_flow', { Source: 'Closing cash', Amount: 20 }],
  ['customer_ageing', { Name: 'Luna', Balance: 10 }],
  ['stock_levels', { SKU: '007', Quantity: 7, Value: 28 }],
  ['payments', { Kind: 'Customer payment', Method: 'Cash', 'Money in': 20 }],
])('%s has its figures in major units', async (exportType, expectedRecord) => {
  expect(readRecords(await exportAsOwner(exportType))).toContainEqual(expect.objectContaining(expectedRecord));
});

test('the lines of sales follow the filters', async () => {
  const lines = readRecords(await exportAsOwner('sales', { search: 'luna' }), 'Lines');

  expect(lines).toMatchObject([{ Number: 'S1-000002', SKU: '007', Quantity: 1, 'Unit price': 10, Total: 10 }]);
});

test.each([
  'customers',
  'sales',
  'stock_docs',
  'stock_levels',
  'stock_movements',
  'payments',
  'attendance',
  'pos_units',
])("%s omits the records outside a manager's branches", async (exportType) => {
  expect(readRecords(await exportWorkbook(server, otherManager.client, exportType))).toEqual([]);
});

test('text that looks like a formula stays text', async () => {
  const { t: type, v: value, f: formula } = parseWorkbook(await exportAsOwner('products')).Sheets.Products.B2;

  expect({ type, value, formula }).toEqual({ type: 's', value: '=1+1', formula: undefined });
});

test("an instant is a date cell in the company's time zone", async () => {
  expect(parseWorkbook(await exportAsOwner('attendance')).Sheets.Attendance.D2).toMatchObject({
    t: 'n',
    w: '2026-03-15 21:00',
  });
});

test('a download is forbidden once its member has lost the permission', async () => {
  const { client, member } = await createMember(server, shop.company, { role: 'accountant' });
  const download = await client.callRoute('getExport', { params: { exportType: 'journal' } });

  await shop.owner.callRoute('updateMember', { params: { id: member.id }, body: { role: 'employee' } });

  await expect(downloadWorkbook(server, download)).rejects.toThrow('status 403');
});
