import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { listEntryAmounts } from '../../../factories/ledger.ts';
import { createTestShop, getStockLevel } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

function buildPurchase({ pos, product, purchase }, { line = {}, ...fields } = {}) {
  const lines = [{ productId: product.id, qty: 1, ...line }];
  return {
    body: {
      id: randomUUID(),
      type: 'purchase',
      toWarehouseId: pos.warehouseId,
      contactId: purchase.contactId,
      lines,
      ...fields,
    },
  };
}

test('a posted purchase adds stock at its net amount', async () => {
  const shop = await createTestShop(server, { qty: 2.5, unitCostMinor: 400, taxRatePercent: 19 });

  expect(await getStockLevel(shop.owner, shop)).toEqual({ qty: 2.5, valueMinor: 1000 });
});

test('a posted purchase debits Inventory and Input tax, and credits Payable', async () => {
  const { owner, purchase } = await createTestShop(server, {
    settings: { financialMode: true },
    qty: 10,
    unitCostMinor: 400,
    taxRatePercent: 19,
  });

  expect(await listEntryAmounts(owner, purchase.id)).toEqual([{ inventory: 4000, input_tax: 760, payable: -4760 }]);
});

test('a posted purchase raises what the supplier is owed', async () => {
  const { owner, purchase } = await createTestShop(server, { qty: 10, unitCostMinor: 400 });

  expect((await owner.callRoute('getContact', { params: { id: purchase.contactId } })).balanceMinor).toBe(4000);
});

test('a draft leaves stock unchanged', async () => {
  const shop = await createTestShop(server, { qty: 10 });

  await shop.owner.callRoute('createStockDoc', buildPurchase(shop));

  expect((await getStockLevel(shop.owner, shop)).qty).toBe(10);
});

test('posting a document again adds no stock', async () => {
  const shop = await createTestShop(server, { qty: 10 });

  await shop.owner.callRoute('postStockDoc', { params: { id: shop.purchase.id } });

  expect((await getStockLevel(shop.owner, shop)).qty).toBe(10);
});

test.each([
  { fields: { date: '2026-03-16' }, error: 'date_in_future' },
  { fields: { lines: [] }, error: 'invalid_request' },
  { fields: { line: { qty: 0 } }, error: 'invalid_request' },
  { fields: { line: { qty: 0.00001 } }, error: 'invalid_request' },
  { fields: { line: { qty: 1e9, unitPriceMinor: 1e12 } }, error: 'amount_too_large' },
  { fields: { line: { productId: '00000000-0000-4000-8000-000000000000' } }, error: 'not_found' },
])('responds $error to $fields', async ({ fields, error }) => {
  const shop = await createTestShop(server);

  expect((await shop.owner.sendRequest('createStockDoc', buildPurchase(shop, fields))).body).toMatchObject({ error });
});
