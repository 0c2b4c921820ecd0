import { expect, test } from 'vitest';
import { getClosingBalances } from '../../../factories/ledger.ts';
import { buildCashSale, createTestShop, postPurchase, voidStockDoc } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

/** Sends a queued sale of 10 March to a shop that has 2 units. */
async function createQueuedSale(saleFields) {
  const shop = await createTestShop(server, { settings: { financialMode: true }, qty: 2, unitCostMinor: 0 });
  const { owner, pos, product } = shop;
  const sale = await owner.callRoute(
    'createSale',
    buildCashSale({ pos, product, isOffline: true, occurredAt: '2026-03-10T12:00:00Z', ...saleFields }),
  );
  return { ...shop, sale, params: { id: sale.id } };
}

test('accepting a posted sale ends its review and keeps the reasons', async () => {
  const { owner, params } = await createQueuedSale({ line: { taxRatePercent: 10 }, paidMinor: 1100 });

  expect(await owner.callRoute('acceptSale', { params })).toMatchObject({
    needsReview: false,
    reviewReasons: ['tax_differs'],
  });
});

test.each([
  ['acceptSale', 'not_posted'],
  ['updateStockDoc', 'sale_not_editable'],
  ['discardStockDoc', 'sale_not_editable'],
])('%s refuses a held sale with %s', async (routeName, error) => {
  const { owner, params } = await createQueuedSale({ qty: 3 });

  expect((await owner.sendRequest(routeName, { params })).body).toEqual({ error });
});

test('voiding a held sale reverses only its payment', async () => {
  const { owner, sale } = await createQueuedSale({ qty: 3 });

  await voidStockDoc(owner, sale);

  expect(await getClosingBalances(owner)).toEqual({});
});

test.each([
  { lockDate: null, expectedDate: '2026-03-10' },
  { lockDate: '2026-03-12', expectedDate: '2026-03-13' },
])('with lockDate $lockDate, a held sale posts on $expectedDate', async ({ lockDate, expectedDate }) => {
  const { owner, company, pos, product, params } = await createQueuedSale({ qty: 3 });
  await postPurchase(owner, { pos, product, qty: 1 });
  await server.pool.query('update companies set lock_date = $1 where id = $2', [lockDate, company.id]);

  expect(await owner.callRoute('postStockDoc', { params })).toMatchObject({ date: expectedDate, needsReview: false });
});
