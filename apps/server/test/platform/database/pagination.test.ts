import { encodeCursor } from '#platform/database/pagination.ts';
import { expect, test } from 'vitest';
import { createTestCompany } from '../../factories/companies.ts';
import { createProduct } from '../../factories/trade.ts';
import { setUpTestServer } from '../../support/test-server.ts';

const server = setUpTestServer();

async function createCatalogue(names) {
  const { owner } = await createTestCompany(server);
  await Promise.all(names.map((name, index) => createProduct(owner, { name, sku: String(index) })));
  return owner;
}

test('pages continue in order and end with a null cursor', async () => {
  const owner = await createCatalogue(['d', 'B', 'a', 'C']);

  const firstPage = await owner.callRoute('listProducts', { query: { limit: 2 } });
  const secondPage = await owner.callRoute('listProducts', { query: { limit: 2, cursor: firstPage.nextCursor } });

  expect([firstPage, secondPage]).toMatchObject([
    { items: [{ name: 'a' }, { name: 'B' }] },
    { items: [{ name: 'C' }, { name: 'd' }], nextCursor: null },
  ]);
});

test.each(['not-a-cursor', encodeCursor(['a']), encodeCursor(['a', 'not-a-uuid']), encodeCursor(['\0', ''])])(
  'rejects the cursor %s',
  async (cursor) => {
    const owner = await createCatalogue([]);

    expect(await owner.sendRequest('listProducts', { query: { cursor } })).toMatchObject({
      status: 400,
      body: { fields: [{ path: 'cursor' }] },
    });
  },
);

test.each([
  { search: 'CREME cafe', expectedNames: ['Café crème'] },
  { search: 'ЧАЙ', expectedNames: ['Чай'] },
  { search: '%', expectedNames: ['100% cocoa'] },
])('search for $search finds $expectedNames', async ({ search, expectedNames }) => {
  const owner = await createCatalogue(['Café crème', 'Чай', '100% cocoa']);

  const { items } = await owner.callRoute('listProducts', { query: { search } });

  expect(items.map((product) => product.name)).toEqual(expectedNames);
});
