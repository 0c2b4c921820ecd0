import { getBusinessDate, ROLES } from '@company-manager/domain';
import { beforeAll, expect, test } from 'vitest';
import { seedDemoCompany } from '../dev/demo/seed-demo-company.ts';
import { signInUser } from './factories/companies.ts';
import { setUpTestServer } from './support/test-server.ts';

const server = setUpTestServer();

beforeAll(() => seedDemoCompany(server.services), 180_000);

test.each(ROLES)('%s@demo.example signs in with that role', async (role) => {
  const client = await signInUser(server, `${role}@demo.example`);

  expect((await client.callRoute('getCurrentUser')).memberships).toMatchObject([{ role }]);
});

test('the demo ledger reconciles', async () => {
  const owner = await signInUser(server, 'owner@demo.example');

  expect((await owner.callRoute('getReconciliation')).isReconciled).toBe(true);
});

test('the demo has new and lapsed customers', async () => {
  const accountant = await signInUser(server, 'accountant@demo.example');

  const { tables } = await accountant.callRoute('getDashboard', { params: { key: 'customers' } });

  expect(tables.filter((table) => table.rowCount === 0)).toEqual([]);
});

test('the history of a past purchase has the date of the purchase', async () => {
  const owner = await signInUser(server, 'owner@demo.example');
  const { timeZone } = await owner.callRoute('getCompany');
  const purchase = (await owner.callRoute('listStockDocs', { query: { type: 'purchase' } })).items.at(-1);

  const { items } = await owner.callRoute('listRecordHistory', { params: { entity: 'stock_docs', id: purchase.id } });

  expect(getBusinessDate(new Date(items[0].at), timeZone)).toBe(purchase.date);
});

test('seeding again creates no second company', async () => {
  await seedDemoCompany(server.services);

  expect(await server.database.selectFrom('companies').select('id').execute()).toHaveLength(1);
});
