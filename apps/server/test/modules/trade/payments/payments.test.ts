import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createBranch, createMember } from '../../../factories/companies.ts';
import { getClosingBalances, listEntryAmounts } from '../../../factories/ledger.ts';
import {
  buildCashSale,
  buildReturn,
  createContact,
  createPayment,
  createSeller,
  createTestShop,
  getContactBalance,
  postPurchase,
  voidStockDoc,
} from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

/** Sells for 30.00 to a customer who pays 10.00 of it. */
async function createShopWithDebtor() {
  const shop = await createTestShop(server, { settings: { financialMode: true }, basePriceMinor: 1000 });
  const { owner, pos, product } = shop;
  const { id: contactId } = await createContact(owner);
  const sale = await owner.callRoute('createSale', buildCashSale({ pos, product, contactId, qty: 3, paidMinor: 1000 }));
  return { ...shop, contactId, sale };
}

describe('a payment', () => {
  test('that is sent four times with one id counts once', async () => {
    const { owner, contactId } = await createShopWithDebtor();
    const fields = { id: randomUUID(), contactId, amountMinor: 500 };

    await Promise.all(Array.from({ length: 4 }, () => createPayment(owner, fields)));

    expect(await getContactBalance(owner, contactId)).toBe(1500);
  });

  test('posts the opposite lines when voided', async () => {
    const { owner, contactId } = await createShopWithDebtor();
    const { id } = await createPayment(owner, { contactId, method: 'bank', amountMinor: 500 });

    await owner.callRoute('voidPayment', { params: { id }, body: { reason: 'Bounced' } });

    expect(await listEntryAmounts(owner, id)).toEqual([
      { bank: 500, receivable: -500 },
      { bank: -500, receivable: 500 },
    ]);
  });

  test('cannot be voided twice', async () => {
    const { owner, sale } = await createShopWithDebtor();
    const input = { params: { id: sale.payments[0].id }, body: { reason: 'Bounced' } };
    await owner.callRoute('voidPayment', input);

    expect((await owner.sendRequest('voidPayment', input)).body).toEqual({ error: 'already_voided' });
  });

  test('of a sale without a customer cannot be voided alone', async () => {
    const { owner, pos, product } = await createTestShop(server);
    const { payments } = await owner.callRoute('createSale', buildCashSale({ pos, product }));

    const response = await owner.sendRequest('voidPayment', {
      params: { id: payments[0].id },
      body: { reason: 'Error' },
    });

    expect(response.body).toEqual({ error: 'payment_without_contact' });
  });

  test.each([
    { fields: { amountMinor: 2001 }, error: 'payment_exceeds_due' },
    { fields: { amountMinor: 1001, direction: 'out' }, error: 'refund_exceeds_paid' },
    { fields: { amountMinor: 1, date: '2026-03-16' }, error: 'date_in_future' },
  ])('linked to a sale with $fields is refused with $error', async ({ fields, error }) => {
    const { owner, contactId, sale } = await createShopWithDebtor();

    await expect(createPayment(owner, { contactId, docId: sale.id, ...fields })).rejects.toThrow(error);
  });

  test('linked to a return must be a refund', async () => {
    const { owner, contactId, sale } = await createShopWithDebtor();
    const { id: docId } = await owner.callRoute('createReturn', buildReturn(sale, [1]));

    await expect(createPayment(owner, { contactId, docId, amountMinor: 1 })).rejects.toThrow('"path":"direction"');
  });

  test("cannot be linked to another contact's document", async () => {
    const { owner, contactId, purchase } = await createShopWithDebtor();

    await expect(createPayment(owner, { contactId, docId: purchase.id, amountMinor: 1 })).rejects.toThrow(
      '"path":"docId"',
    );
  });

  test.each([{ direction: 'out' }, { date: '2026-03-14' }])('by a seller with %o is forbidden', async (fields) => {
    const { company, pos, contactId } = await createShopWithDebtor();
    const { client } = await createSeller(server, company, pos);

    await expect(createPayment(client, { contactId, amountMinor: 1, ...fields })).rejects.toThrow('forbidden');
  });
});

describe('a balance adjustment', () => {
  test.each([
    { type: 'customer', kind: 'opening', expectedLines: { receivable: 100, opening_equity: -100 } },
    { type: 'supplier', kind: 'opening', expectedLines: { opening_equity: 100, payable: -100 } },
    { type: 'customer', kind: 'write_off', expectedLines: { write_offs: 100, receivable: -100 } },
    { type: 'supplier', kind: 'write_off', expectedLines: { payable: 100, write_offs: -100 } },
  ])('of kind $kind for a $type posts $expectedLines', async ({ type, kind, expectedLines }) => {
    const { owner, sale, purchase } = await createShopWithDebtor();
    const { contactId } = type === 'customer' ? sale : purchase;

    const { id } = await owner.callRoute('createBalanceAdjustment', { body: { contactId, kind, amountMinor: 100 } });

    expect(await listEntryAmounts(owner, id)).toEqual([expectedLines]);
  });

  test('cannot write off more than the balance', async () => {
    const { owner, contactId } = await createShopWithDebtor();

    const response = await owner.sendRequest('createBalanceAdjustment', {
      body: { contactId, kind: 'write_off', amountMinor: 2001 },
    });

    expect(response.body).toEqual({ error: 'write_off_exceeds_balance', maxAmountMinor: 2000 });
  });

  test('by a manager cannot write off what another branch has collected', async () => {
    const { owner, company, pos, contactId } = await createShopWithDebtor();
    const { client } = await createMember(server, company, { role: 'manager', branchIds: [pos.branchId] });
    const otherBranch = await createBranch(owner, { name: 'South' });
    await createPayment(owner, { contactId, branchId: otherBranch.id, amountMinor: 1500 });

    const response = await client.sendRequest('createBalanceAdjustment', {
      body: { contactId, kind: 'write_off', amountMinor: 2000 },
    });

    expect(response.body).toEqual({ error: 'write_off_exceeds_balance', maxAmountMinor: 500 });
  });

  test('restores Receivable when voided', async () => {
    const { owner, contactId } = await createShopWithDebtor();
    const { id } = await owner.callRoute('createBalanceAdjustment', {
      body: { contactId, kind: 'write_off', amountMinor: 500 },
    });

    await owner.callRoute('voidBalanceAdjustment', { params: { id }, body: { reason: 'Paid after all' } });

    expect((await getClosingBalances(owner)).receivable).toBe(2000);
  });
});

describe('the daily summary', () => {
  const getSummary = (client, pos, date) =>
    client.callRoute('getDailySummary', { params: { id: pos.id }, query: { date } });

  test('separates sales, collections and refunds by method', async () => {
    const { owner, pos, contactId, sale } = await createShopWithDebtor();
    await createPayment(owner, { contactId, posId: pos.id, method: 'card', amountMinor: 700 });
    await owner.callRoute('createReturn', buildReturn(sale, [2.5], { refundMethod: 'cash' }));

    expect((await getSummary(owner, pos)).sellers).toMatchObject([
      {
        saleCount: 1,
        salesTotalMinor: 3000,
        onAccountMinor: 2000,
        methods: [
          { method: 'cash', salesMinor: 1000, refundsMinor: 500, netMinor: 500 },
          { method: 'card', collectionsMinor: 700, netMinor: 700 },
        ],
      },
    ]);
  });

  test('shows a seller only their own figures', async () => {
    const { company, pos, contactId } = await createShopWithDebtor();
    const { client, member } = await createSeller(server, company, pos);
    await createPayment(client, { contactId, posId: pos.id, amountMinor: 700 });

    expect(await getSummary(client, pos)).toMatchObject({ netMinor: 700, sellers: [{ memberId: member.id }] });
  });

  test("shows the day's sales that were voided on the same day", async () => {
    const { owner, pos, sale } = await createShopWithDebtor();

    await voidStockDoc(owner, sale);

    expect((await getSummary(owner, pos)).sellers).toMatchObject([{ salesTotalMinor: 3000, voidedSalesMinor: 3000 }]);
  });

  test.each(['2026-03-10', '2026-03-13'])(
    'has nothing on account on %s for a paid sale that the lock date moved from 10 to 13 March',
    async (date) => {
      const { owner, pos, product } = await createTestShop(server, { qty: 2 });
      const heldSale = await owner.callRoute(
        'createSale',
        buildCashSale({ pos, product, qty: 3, isOffline: true, occurredAt: '2026-03-10T12:00:00Z' }),
      );
      await postPurchase(owner, { pos, product, qty: 1 });
      await owner.callRoute('setLockDate', { body: { lockDate: '2026-03-12' } });

      await owner.callRoute('postStockDoc', { params: heldSale });

      expect((await getSummary(owner, pos, date)).sellers).toMatchObject([{ onAccountMinor: 0 }]);
    },
  );

  test('counts a void on its own day', async () => {
    const { owner, pos, sale } = await createShopWithDebtor();
    server.clock.setTime('2026-03-16T12:00:00Z');
    await voidStockDoc(owner, sale);

    const summaries = [await getSummary(owner, pos, '2026-03-15'), await getSummary(owner, pos, '2026-03-16')];

    expect(summaries.map((summary) => summary.netMinor)).toEqual([1000, -1000]);
  });
});
