import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { listEntryAmounts } from '../../../factories/ledger.ts';
import {
  buildCashSale,
  buildReturn,
  createContact,
  createTestShop,
  getContactBalance,
  getStockLevel,
  postPurchase,
  voidStockDoc,
} from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

/** Sells 3 units at 10.00 that cost 4.00 each, from a stock of 10. */
async function createShopWithSale({ paidMinor = 3000, hasCustomer = true, line } = {}) {
  const shop = await createTestShop(server, {
    settings: { financialMode: true },
    qty: 10,
    basePriceMinor: 1000,
    unitCostMinor: 400,
  });
  const { owner, pos, product } = shop;
  const contactId = hasCustomer ? (await createContact(owner)).id : null;
  const sale = await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 3, paidMinor, contactId, line }));
  return { ...shop, sale };
}

async function sendVoid(client, doc) {
  return (await client.sendRequest('voidStockDoc', { params: { id: doc.id }, body: { reason: 'Error' } })).body;
}

describe('a return', () => {
  test('prorates what remains, so that the returns of a line sum to its total', async () => {
    const { owner, sale } = await createShopWithSale({ paidMinor: 0, line: { discountPercent: 66.6667 } });

    const totalsMinor = [];
    for (const qty of [1, 1, 1]) {
      totalsMinor.push((await owner.callRoute('createReturn', buildReturn(sale, [qty]))).totalMinor);
    }

    expect(totalsMinor).toEqual([333, 334, 333]);
  });

  test("restocks at the sale's cost after the average has changed", async () => {
    const { owner, pos, product, sale } = await createShopWithSale();
    await postPurchase(owner, { pos, product, qty: 5, unitPriceMinor: 900 });

    expect((await owner.callRoute('createReturn', buildReturn(sale, [2]))).costMinor).toBe(800);
  });

  test.each([
    { paidMinor: 3000, expectedRefundsMinor: [1000] },
    { paidMinor: 2400, expectedRefundsMinor: [400] },
    { paidMinor: 2000, expectedRefundsMinor: [] },
  ])(
    'of 10.00 refunds $expectedRefundsMinor when $paidMinor of 3000 was paid',
    async ({ paidMinor, expectedRefundsMinor }) => {
      const { owner, sale } = await createShopWithSale({ paidMinor });

      const { payments } = await owner.callRoute('createReturn', buildReturn(sale, [1], { refundMethod: 'card' }));

      expect(payments.map((payment) => payment.amountMinor)).toEqual(expectedRefundsMinor);
    },
  );

  test('without a customer is refunded by the method that was paid', async () => {
    const { owner, sale } = await createShopWithSale({ hasCustomer: false });

    const { payments } = await owner.callRoute('createReturn', buildReturn(sale, [1]));

    expect(payments).toMatchObject([{ direction: 'out', method: 'cash', amountMinor: 1000 }]);
  });

  test('cannot exceed the remaining quantity together with a concurrent return', async () => {
    const { owner, sale } = await createShopWithSale();

    const responses = await Promise.all(
      [2, 2].map((qty) => owner.sendRequest('createReturn', buildReturn(sale, [qty]))),
    );

    expect(responses.map(({ body }) => body.error ?? body.status).toSorted()).toEqual([
      'posted',
      'return_exceeds_remaining',
    ]);
  });

  test('that is sent twice with one id restocks once', async () => {
    const shop = await createShopWithSale();
    const input = buildReturn(shop.sale, [1], { id: randomUUID() });

    await Promise.all([input, input].map((copy) => shop.owner.callRoute('createReturn', copy)));

    expect((await getStockLevel(shop.owner, shop)).qty).toBe(8);
  });

  test('that is voided can be made again', async () => {
    const { owner, sale } = await createShopWithSale();
    await voidStockDoc(owner, await owner.callRoute('createReturn', buildReturn(sale, [3])));

    expect(await owner.callRoute('createReturn', buildReturn(sale, [3]))).toMatchObject({
      totalMinor: 3000,
      costMinor: 1200,
    });
  });

  test('of a voided sale is refused', async () => {
    const { owner, sale } = await createShopWithSale();
    await voidStockDoc(owner, sale);

    expect((await owner.sendRequest('createReturn', buildReturn(sale, [1]))).body).toEqual({ error: 'not_returnable' });
  });
});

describe('a void', () => {
  test('of a paid sale credits Receivable with the whole total', async () => {
    const { owner, sale } = await createShopWithSale({ paidMinor: 3000 });

    await voidStockDoc(owner, sale);

    expect((await listEntryAmounts(owner, sale.id))[1]).toEqual({
      sales: 3000,
      receivable: -3000,
      inventory: 1200,
      cogs: -1200,
    });
  });

  test.each([
    { keepPayments: true, expectedBalanceMinor: -3000 },
    { keepPayments: false, expectedBalanceMinor: 0 },
  ])(
    'with keepPayments $keepPayments leaves a balance of $expectedBalanceMinor',
    async ({ keepPayments, expectedBalanceMinor }) => {
      const { owner, sale } = await createShopWithSale({ paidMinor: 3000 });

      await voidStockDoc(owner, sale, { keepPayments });

      expect(await getContactBalance(owner, sale.contactId)).toBe(expectedBalanceMinor);
    },
  );

  test('of a sale without a customer voids its payments despite keepPayments', async () => {
    const { owner, sale } = await createShopWithSale({ hasCustomer: false });

    expect((await voidStockDoc(owner, sale, { keepPayments: true })).payments).toMatchObject([{ status: 'voided' }]);
  });

  test('succeeds for only one of two concurrent requests', async () => {
    const { owner, sale } = await createShopWithSale();

    const results = await Promise.all([sendVoid(owner, sale), sendVoid(owner, sale)]);

    expect(results.map((body) => body.error ?? body.status).toSorted()).toEqual(['already_voided', 'voided']);
  });

  test('is refused while the document has a posted return', async () => {
    const { owner, sale } = await createShopWithSale();
    await owner.callRoute('createReturn', buildReturn(sale, [1]));

    expect(await sendVoid(owner, sale)).toEqual({ error: 'has_returns' });
  });

  test('of a purchase whose stock was partly sold is refused', async () => {
    const { owner, purchase } = await createShopWithSale();

    expect(await sendVoid(owner, purchase)).toMatchObject({ error: 'insufficient_stock', lines: [{ short: 3 }] });
  });

  test("issues at average cost if the original value would use up the level's value", async () => {
    const { owner, pos, product, purchase } = await createTestShop(server, { qty: 1, unitCostMinor: 1000 });
    await postPurchase(owner, { pos, product, qty: 9, unitPriceMinor: 0 });
    await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 5 }));

    await voidStockDoc(owner, purchase);

    expect(await getStockLevel(owner, { pos, product })).toEqual({ qty: 4, valueMinor: 400 });
  });
});
