import { expect, test } from 'vitest';
import { createBranch } from '../../../factories/companies.ts';
import { createContact, createPos, createProduct, createSeller, createTestShop } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

const INSERT_PRODUCTS = `
  insert into products (company_id, sku, name, unit, base_price_minor)
  select $1, 'SKU-' || number, 'Product', 'piece', 100 from generate_series(1, $2) as number`;

function getChanges(client, cursor = undefined) {
  return client.callRoute('getSaleDataChanges', { query: { cursor } });
}

test('a later pass returns only what changed', async () => {
  const { owner } = await createTestShop(server);
  const { cursor } = await getChanges(owner);

  await createProduct(owner, { name: 'New' });

  expect(await getChanges(owner, cursor)).toMatchObject({
    isReset: false,
    products: [{ name: 'New' }],
    stockLevels: [],
  });
});

test('a row that commits after a pass began is in the next pass', async () => {
  const { owner, company } = await createTestShop(server);
  const connection = await server.pool.connect();
  await connection.query('begin');
  await connection.query(INSERT_PRODUCTS, [company.id, 1]);
  await createProduct(owner);
  const { cursor } = await getChanges(owner);

  await connection.query('commit');
  connection.release();

  expect((await getChanges(owner, cursor)).products).toContainEqual(expect.objectContaining({ sku: 'SKU-1' }));
});

test('two pages list each of 6,000 products once', async () => {
  const { owner, company } = await createTestShop(server);
  await server.pool.query(INSERT_PRODUCTS, [company.id, 5999]);

  const firstPage = await getChanges(owner);
  const secondPage = await getChanges(owner, firstPage.cursor);

  const ids = [...firstPage.products, ...secondPage.products].map((product) => product.id);
  expect({ rowCount: ids.length, distinctCount: new Set(ids).size, hasMore: secondPage.hasMore }).toEqual({
    rowCount: 6000,
    distinctCount: 6000,
    hasMore: false,
  });
});

test('a new warehouse in the scope starts a full pass', async () => {
  const { owner } = await createTestShop(server);
  const { cursor } = await getChanges(owner);

  await createPos(owner);

  expect((await getChanges(owner, cursor)).isReset).toBe(true);
});

test("a seller gets the shared customers and their POS's, and no others", async () => {
  const { owner, company, pos } = await createTestShop(server);
  await createContact(owner, { name: 'Local', branchId: pos.branchId });
  await createContact(owner, { name: 'Shared' });
  await createContact(owner, { name: 'Other', branchId: (await createBranch(owner)).id });
  const { client } = await createSeller(server, company, pos);

  const { customers } = await getChanges(client);

  expect(customers.map((customer) => customer.name).sort()).toEqual(['Local', 'Shared']);
});

test('omits cost and stock value', async () => {
  const { owner } = await createTestShop(server, { costMinor: 400 });

  expect(JSON.stringify(await getChanges(owner))).not.toMatch(/costMinor|valueMinor/);
});
