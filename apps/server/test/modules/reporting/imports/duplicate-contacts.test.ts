import { expect, test } from 'vitest';
import { createBranch, createTestCompany } from '../../../factories/companies.ts';
import { importWorkbook } from '../../../factories/spreadsheets.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const HEADER = ['Name', 'Tax ID', 'Phone', 'Email', 'Credit limit', 'Branch', 'Opening balance'];

const server = setUpTestServer();

/** Imports two sheets of customers, whose records are keyed by header, and returns the second result. */
async function importTwice(firstRecords, secondRecords) {
  const { owner } = await createTestCompany(server);
  await createBranch(owner, { name: 'North' });
  const buildRows = (records) => [HEADER, ...records.map((record) => HEADER.map((header) => record[header]))];
  await importWorkbook(server, owner, 'customers', buildRows(firstRecords));
  return importWorkbook(server, owner, 'customers', buildRows(secondRecords));
}

test.each([
  [{ Name: 'Sol', Phone: '555' }, { Phone: '556' }, 'name'],
  [{ Name: 'Sol' }, { Email: 'sol@example.com' }, 'name'],
  [{ Name: 'Sol', 'Credit limit': 100 }, { 'Credit limit': 200 }, 'name'],
  [{ Name: 'Sol', 'Opening balance': 30 }, { 'Opening balance': 35 }, 'name'],
  [{ Name: 'Sol' }, { 'Tax ID': 'T1' }, 'name'],
  [{ Name: 'Sol', 'Tax ID': 'T1', 'Opening balance': 30 }, { 'Tax ID': 'T2' }, 'name'],
  [{ Name: 'Sol' }, { Name: 'Sól' }, 'name'],
  [{ Name: 'Sol', Phone: '555-01' }, { Name: 'Sol Ltd', Phone: '55501' }, 'phone number'],
  [{ Name: 'Sol', Email: 'sol@example.com' }, { Name: 'Sol Ltd' }, 'email address'],
])('the row %j, imported again with %j, is skipped because of its %s', async (record, changes, fieldLabel) => {
  const { rowErrors } = await importTwice([record], [{ ...record, ...changes }]);

  expect(rowErrors).toMatchObject([{ message: expect.stringContaining(`The contact “Sol” has this ${fieldLabel}`) }]);
});

test.each([{ Name: 'ALI' }, { Branch: 'north' }, { Phone: null }])('a row with %j is unchanged', async (changes) => {
  const record = { Name: 'Ali', Phone: '555', Branch: 'North' };

  expect((await importTwice([record], [{ ...record, ...changes }])).unchangedCount).toBe(1);
});

test('rows that share a name match their contacts in any order', async () => {
  const records = [{ Name: 'Ali', Phone: '555' }, { Name: 'Ali' }];

  expect((await importTwice(records, records.toReversed())).unchangedCount).toBe(2);
});

test('a second person of one name is added if another row accounts for the first', async () => {
  const storedRecord = { Name: 'Ali', Phone: '555' };

  const result = await importTwice([storedRecord], [{ Name: 'Ali', Phone: '777' }, storedRecord]);

  expect(result).toMatchObject({ createdCount: 1, unchangedCount: 1 });
});

test('a second person of one name is added if their tax IDs differ', async () => {
  const result = await importTwice([{ Name: 'Ali', 'Tax ID': 'T1' }], [{ Name: 'Ali', 'Tax ID': 'T2' }]);

  expect(result.createdCount).toBe(1);
});
