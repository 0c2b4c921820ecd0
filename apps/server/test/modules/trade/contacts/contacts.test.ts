import { describe, expect, test } from 'vitest';
import { createBranch, createMember, createTestCompany } from '../../../factories/companies.ts';
import {
  buildCashSale,
  buildReturn,
  createContact,
  createPayment,
  createTestShop,
  voidStockDoc,
} from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

/** Sells on account for 10.00 on 1 December and for 20.00 on 1 March. Today is 15 March. */
async function createCustomerWithSales() {
  const shop = await createTestShop(server, { basePriceMinor: 1000 });
  const { owner, pos, product } = shop;
  const { id: contactId } = await createContact(owner);
  const sellOnAccount = (date, qty) =>
    owner.callRoute(
      'createSale',
      buildCashSale({ pos, product, contactId, qty, paidMinor: 0, occurredAt: `${date}T12:00:00Z` }),
    );
  const oldSale = await sellOnAccount('2025-12-01', 1);
  const recentSale = await sellOnAccount('2026-03-01', 2);
  return { ...shop, contactId, oldSale, recentSale, params: { id: contactId } };
}

describe('ageing', () => {
  test('settles the oldest amount first with an unlinked payment', async () => {
    const { owner, contactId, params } = await createCustomerWithSales();
    await createPayment(owner, { contactId, amountMinor: 1200 });

    expect(await owner.callRoute('getContactAgeing', { params })).toMatchObject({
      over90DaysMinor: 0,
      days0To30Minor: 1800,
    });
  });

  test('settles its own document with a linked payment', async () => {
    const { owner, contactId, recentSale, params } = await createCustomerWithSales();
    await createPayment(owner, { contactId, docId: recentSale.id, amountMinor: 1200 });

    expect(await owner.callRoute('getContactAgeing', { params })).toMatchObject({
      over90DaysMinor: 1000,
      days0To30Minor: 800,
    });
  });

  test('nets a return and its refund against the original', async () => {
    const { owner, contactId, recentSale, params } = await createCustomerWithSales();
    await createPayment(owner, { contactId, docId: recentSale.id, amountMinor: 2000 });
    await owner.callRoute('createReturn', buildReturn(recentSale, [1], { refundMethod: 'cash' }));

    expect(await owner.callRoute('getContactAgeing', { params })).toMatchObject({
      over90DaysMinor: 1000,
      days0To30Minor: 0,
    });
  });

  test('reports an overpayment as credit', async () => {
    const { owner, contactId, params } = await createCustomerWithSales();
    await createPayment(owner, { contactId, amountMinor: 3500 });

    expect(await owner.callRoute('getContactAgeing', { params })).toMatchObject({
      days0To30Minor: 0,
      creditMinor: -500,
    });
  });
});

describe('a statement', () => {
  test('brings earlier activity forward', async () => {
    const { owner, params } = await createCustomerWithSales();

    expect(await owner.callRoute('getContactStatement', { params, query: { from: '2026-03-01' } })).toMatchObject({
      openingMinor: 1000,
      rows: [{ date: '2026-03-01', amountMinor: 2000, balanceMinor: 3000 }],
      closingMinor: 3000,
    });
  });

  test('shows a void on its own day', async () => {
    const { owner, oldSale, params } = await createCustomerWithSales();
    await voidStockDoc(owner, oldSale);

    expect((await owner.callRoute('getContactStatement', { params })).rows).toMatchObject([
      { date: '2025-12-01', event: 'post', amountMinor: 1000 },
      { date: '2026-03-01', event: 'post', amountMinor: 2000 },
      { date: '2026-03-15', event: 'void', amountMinor: -1000 },
    ]);
  });
});

test('the timeline pages through sales, payments and notes, newest first', async () => {
  const { owner, contactId, params } = await createCustomerWithSales();
  await createPayment(owner, { contactId, amountMinor: 100 });
  await owner.callRoute('createContactNote', { params, body: { date: '2026-02-01', note: 'Called' } });

  const firstPage = await owner.callRoute('listContactActivity', { params, query: { limit: 2 } });
  const secondPage = await owner.callRoute('listContactActivity', { params, query: { cursor: firstPage.nextCursor } });

  expect([...firstPage.items, ...secondPage.items].map((item) => item.kind)).toEqual([
    'payment',
    'sale',
    'note',
    'sale',
  ]);
});

describe("for a shared contact, another branch's manager", () => {
  async function createOtherManager() {
    const { owner, company, contactId, params } = await createCustomerWithSales();
    await owner.callRoute('createContactNote', { params, body: { note: 'Called' } });
    const { id: branchId } = await createBranch(owner);
    const { client } = await createMember(server, company, { role: 'manager', branchIds: [branchId] });
    await client.callRoute('createBalanceAdjustment', { body: { contactId, kind: 'opening', amountMinor: 50 } });
    return { client, branchId, params };
  }

  test.each([
    ['getContact', { balanceMinor: 50 }],
    ['getContactAgeing', { balanceMinor: 50 }],
    ['getContactStatement', { closingMinor: 50, rows: [{ kind: 'opening' }] }],
    ['listContactActivity', { items: [{ kind: 'opening' }] }],
  ])("gets only their branch's share from %s", async (routeName, expectedBody) => {
    const { client, params } = await createOtherManager();

    expect(await client.callRoute(routeName, { params })).toMatchObject(expectedBody);
  });

  test('cannot move the contact into their own branch', async () => {
    const { client, branchId, params } = await createOtherManager();

    expect((await client.sendRequest('updateContact', { params, body: { branchId } })).status).toBe(403);
  });
});

test('an archived contact leaves the default list', async () => {
  const { owner } = await createTestCompany(server);
  const { id } = await createContact(owner);

  await owner.callRoute('updateContact', { params: { id }, body: { archived: true } });

  expect((await owner.callRoute('listContacts')).items).toEqual([]);
});
