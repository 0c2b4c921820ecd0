import { encodeCursor } from '#platform/database/pagination.ts';
import { describe, expect, test } from 'vitest';
import { buildCashSale, createContact, createTestShop } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

/** Sells once to each customer, in order. */
async function createShopWithSales(customerNames) {
  const { owner, company, pos, product } = await createTestShop(server);
  for (const name of customerNames) {
    server.clock.advanceTime(1000);
    const { id: contactId } = await createContact(owner, { name });
    await owner.callRoute('createSale', buildCashSale({ pos, product, contactId }));
  }
  return { owner, company };
}

async function listNumbers(client, query) {
  const { items } = await client.callRoute('listStockDocs', { query });
  return items.map((doc) => doc.number);
}

test.each([
  ['S1-000002', ['S1-000002']],
  ['s1-2', ['S1-000002']],
  ['1', ['S1-000001', 'PUR-000001']],
  ['S2-1', []],
  ['cafe LUN', ['S1-000001']],
  ['54', ['S1-000002']],
])('a search for %s finds %j', async (search, expectedNumbers) => {
  const { owner } = await createShopWithSales(['Café Luna', 'Studio 54']);

  expect(await listNumbers(owner, { search })).toEqual(expectedNumbers);
});

test("a search of payments finds a contact's name", async () => {
  const { owner } = await createShopWithSales(['Luna', 'Sol']);

  const { items } = await owner.callRoute('listPayments', { query: { search: 'luna' } });

  expect(items).toMatchObject([{ contactName: 'Luna' }]);
});

describe('a search that matches 600 contacts', () => {
  async function createShopWithManyMatches() {
    const shop = await createShopWithSales(['Ana Haddad', 'Luna', 'Omar Haddad']);
    await server.pool.query(
      `insert into contacts (company_id, type, name) select $1, 'customer', 'Haddad' from generate_series(1, 598)`,
      [shop.company.id],
    );
    return shop;
  }

  test('continues after the cursor', async () => {
    const { owner } = await createShopWithManyMatches();
    const { nextCursor } = await owner.callRoute('listStockDocs', { query: { search: 'haddad', limit: 1 } });

    expect(await listNumbers(owner, { search: 'haddad', cursor: nextCursor })).toEqual(['S1-000001']);
  });

  test('finds documents behind 6,000 newer ones of another contact', async () => {
    const { owner, company } = await createShopWithManyMatches();
    await server.pool.query(
      `insert into stock_docs (company_id, id, request_hash, type, date, occurred_at, branch_id, contact_id, created_by,
         net_minor, tax_minor, total_minor)
       select company_id, gen_random_uuid(), '', type, date + 1, occurred_at, branch_id, contact_id, created_by, 0, 0, 0
       from stock_docs, generate_series(1, 6000) where company_id = $1 and number = 'S1-000002'`,
      [company.id],
    );

    expect(await listNumbers(owner, { search: 'haddad' })).toEqual(['S1-000003', 'S1-000001']);
  });

  test('rejects a cursor with an invalid date', async () => {
    const { owner } = await createShopWithManyMatches();
    const cursor = encodeCursor(['2026-02-30', '2026-03-01T00:00:00Z', crypto.randomUUID()]);

    const response = await owner.sendRequest('listStockDocs', { query: { search: 'haddad', cursor } });

    expect(response.body).toMatchObject({ error: 'invalid_request', fields: [{ path: 'cursor' }] });
  });
});
