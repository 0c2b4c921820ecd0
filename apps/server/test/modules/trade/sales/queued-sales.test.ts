import { describe, expect, test } from 'vitest';
import { getClosingBalances } from '../../../factories/ledger.ts';
import { buildCashSale, createContact, createSeller, createTestShop, postPurchase } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

/** Sends an agent's sale of 10.00 to a customer without credit, after running `update` on the company's rows. */
async function sendSale({ update, sale, isOffline }) {
  const { owner, company, pos, product } = await createTestShop(server, { basePriceMinor: 1000 });
  const { id: contactId } = await createContact(owner, { creditLimitMinor: 0, branchId: pos.branchId });
  const { client } = await createSeller(server, company, pos);
  if (update) {
    await server.pool.query(update, [company.id]);
  }
  const response = await client.sendRequest(
    'createSale',
    buildCashSale({ pos, product, contactId, isOffline, ...sale }),
  );
  return response.body;
}

describe.each([
  { reviewReason: 'price_differs', error: 'price_changed', sale: { line: { unitPriceMinor: 900 }, paidMinor: 900 } },
  { reviewReason: 'tax_differs', error: 'price_changed', sale: { line: { taxRatePercent: 10 }, paidMinor: 1100 } },
  {
    reviewReason: 'discount_exceeded',
    error: 'discount_exceeded',
    sale: { line: { discountPercent: 10 }, paidMinor: 900 },
  },
  {
    reviewReason: 'credit_limit_exceeded',
    error: 'credit_limit_exceeded',
    sale: { paidMinor: 0, overrideCreditLimit: true },
  },
  { reviewReason: 'wrong_clock', error: 'date_in_future', sale: { occurredAt: '2026-03-20T12:00:00Z' } },
  {
    reviewReason: 'period_locked',
    error: 'period_locked',
    update: `update companies set lock_date = '2026-03-12' where id = $1`,
    sale: { occurredAt: '2026-03-10T12:00:00Z' },
  },
  {
    reviewReason: 'pos_inactive',
    error: 'pos_inactive',
    update: 'update pos_units set active = false where company_id = $1',
  },
  {
    reviewReason: 'pos_unassigned',
    error: 'not_found',
    update: 'update pos_assignments set active = false where company_id = $1',
  },
  {
    reviewReason: 'product_archived',
    error: 'product_archived',
    update: 'update products set archived = true where company_id = $1',
  },
  {
    reviewReason: 'customer_archived',
    error: 'customer_archived',
    update: 'update contacts set archived = true where company_id = $1',
  },
])('$reviewReason', ({ reviewReason, error, ...scenario }) => {
  test('refuses an online sale', async () => {
    expect(await sendSale({ ...scenario, isOffline: false })).toMatchObject({ error });
  });

  test('posts a queued sale for review', async () => {
    expect(await sendSale({ ...scenario, isOffline: true })).toMatchObject({
      status: 'posted',
      needsReview: true,
      reviewReasons: [reviewReason],
    });
  });
});

test('a queued sale keeps its original time', async () => {
  const sale = await sendSale({ sale: { occurredAt: '2026-03-10T08:30:00.000Z' }, isOffline: true });

  expect(sale).toMatchObject({ occurredAt: '2026-03-10T08:30:00.000Z', date: '2026-03-10', reviewReasons: [] });
});

test('a queued sale in a locked period gets the first open date', async () => {
  const update = `update companies set lock_date = '2026-03-12' where id = $1`;

  const sale = await sendSale({ update, sale: { occurredAt: '2026-03-10T08:30:00Z' }, isOffline: true });

  expect(sale.date).toBe('2026-03-13');
});

describe('a queued sale of 3 units at 10.00 with 2 in stock', () => {
  async function createShortSale() {
    const shop = await createTestShop(server, {
      settings: { financialMode: true },
      qty: 2,
      basePriceMinor: 1000,
      unitCostMinor: 0,
    });
    const { owner, pos, product } = shop;
    return {
      ...shop,
      sale: await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 3, isOffline: true })),
    };
  }

  test('is stored as a draft that needs review', async () => {
    const { sale } = await createShortSale();

    expect(sale).toMatchObject({
      status: 'draft',
      number: null,
      needsReview: true,
      reviewReasons: ['insufficient_stock'],
    });
  });

  test('has its payment in the ledger', async () => {
    const { owner } = await createShortSale();

    expect(await getClosingBalances(owner)).toEqual({ cash: 3000, receivable: -3000 });
  });

  test('settles against its payment when posted after restocking', async () => {
    const { owner, pos, product, sale } = await createShortSale();
    await postPurchase(owner, { pos, product, qty: 1, unitPriceMinor: 0 });

    await owner.callRoute('postStockDoc', { params: { id: sale.id } });

    expect(await getClosingBalances(owner)).toEqual({ cash: 3000, sales: -3000 });
  });
});
