import { getDashboard } from '#modules/reporting/dashboards';
import { runCompanyTransaction } from '#platform/database/transactions.ts';
import { describe, expect, test } from 'vitest';
import { createBranch, createMember, createTestCompany } from '../../../factories/companies.ts';
import { getDashboardValues, updateRollups } from '../../../factories/dashboards.ts';
import {
  buildCashSale,
  createContact,
  createPos,
  createProduct,
  createSeller,
  createTestShop,
  postPurchase,
} from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

describe('periods', () => {
  test("a sale near midnight belongs to the day and hour of the company's time zone", async () => {
    const { owner, pos, product } = await createTestShop(server, {
      basePriceMinor: 1000,
      settings: { timeZone: 'Pacific/Auckland' },
    });
    await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 1, occurredAt: '2026-03-14T10:59:00Z' }));
    await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 2, occurredAt: '2026-03-14T11:01:00Z' }));

    expect((await getDashboardValues(owner, 'sales')).charts.trend).toEqual({
      '2026-03-14': [1000],
      '2026-03-15': [2000],
    });
    expect((await getDashboardValues(owner, 'pos')).charts.hours).toEqual({ '23:00': [1000], '00:00': [2000] });
  });

  test('the previous period has the same number of days, and ends the day before', async () => {
    const { owner, pos, product } = await createTestShop(server);
    for (const day of ['01', '02', '08', '09']) {
      await owner.callRoute('createSale', buildCashSale({ pos, product, occurredAt: `2026-03-${day}T12:00:00Z` }));
    }

    const values = await getDashboardValues(owner, 'sales', { from: '2026-03-09', to: '2026-03-15' });

    expect(values).toMatchObject({ metrics: { saleCount: 1 }, previousMetrics: { saleCount: 2 } });
  });

  test.each([
    { from: '2026-03-15', interval: 'day', pointCount: 1, lastLabel: '2026-03-15' },
    { from: undefined, interval: 'day', pointCount: 30, lastLabel: '2026-03-15' },
    { from: '2026-01-01', interval: 'week', pointCount: 11, lastLabel: '2026-03-09' },
    { from: '2025-03-16', interval: 'month', pointCount: 13, lastLabel: '2026-03-01' },
  ])(
    'a trend from $from has $pointCount points, one per $interval',
    async ({ from, interval, pointCount, lastLabel }) => {
      const { owner } = await createTestCompany(server);

      const { charts } = await owner.callRoute('getDashboard', { params: { key: 'sales' }, query: { from } });

      expect(charts[0]).toMatchObject({ interval, series: [{ values: Array(pointCount).fill(0) }] });
      expect(charts[0].labels.at(-1)).toBe(lastLabel);
    },
  );

  test.each(['2026-03-16', '2020-01-01'])('rejects a period from %s to 2026-03-15', async (from) => {
    const { owner } = await createTestCompany(server);

    const response = await owner.sendRequest('listDashboards', { query: { from, to: '2026-03-15' } });

    expect(response.body).toMatchObject({ error: 'invalid_request', fields: [{ path: 'from' }] });
  });
});

describe('scope', () => {
  test("a manager's sales cover their branch and its descendants", async () => {
    const { owner, company, pos, product } = await createTestShop(server, { basePriceMinor: 1000 });
    const kiosk = await createPos(owner, { branchId: (await createBranch(owner, { parentId: pos.branchId })).id });
    for (const [index, sellingPos] of [pos, kiosk, await createPos(owner)].entries()) {
      await postPurchase(owner, { pos: sellingPos, product, qty: 10 });
      await owner.callRoute('createSale', buildCashSale({ pos: sellingPos, product, qty: 2 ** index }));
    }
    await updateRollups(server);
    const manager = await createMember(server, company, { role: 'manager', branchIds: [pos.branchId] });

    expect(await getDashboardValues(manager.client, 'sales')).toMatchObject({
      metrics: { netSalesMinor: 3000 },
      tables: { products: [{ qty: 3 }] },
    });
  });

  test("an agent's Sales has only their own sales, without margin", async () => {
    const { owner, company, pos, product } = await createTestShop(server, { basePriceMinor: 1000 });
    const agent = await createSeller(server, company, pos);
    await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 1 }));
    await agent.client.callRoute('createSale', buildCashSale({ pos, product, qty: 2 }));

    const { metrics, tables } = await getDashboardValues(agent.client, 'sales');

    expect(metrics).toEqual({ netSalesMinor: 2000, saleCount: 1, averageSaleMinor: 2000 });
    expect(tables).toEqual({ products: [{ name: 'Bolt', netSalesMinor: 2000, qty: 2 }] });
  });
});

test('customers are new after their first sale, and lapsed after 90 days without one', async () => {
  const { owner, pos, product } = await createTestShop(server);
  const saleDatesByName = {
    New: ['2026-03-01'],
    Regular: ['2025-06-01', '2026-03-01'],
    Recent: ['2025-12-16'],
    Lapsed: ['2025-12-15'],
  };
  for (const [name, dates] of Object.entries(saleDatesByName)) {
    const { id: contactId } = await createContact(owner, { name });
    for (const date of dates) {
      await owner.callRoute('createSale', buildCashSale({ pos, product, contactId, occurredAt: `${date}T12:00:00Z` }));
    }
  }
  await updateRollups(server);

  expect(await getDashboardValues(owner, 'customers')).toMatchObject({
    metrics: { activeCount: 2 },
    tables: { newCustomers: [{ name: 'New' }], lapsedCustomers: [{ name: 'Lapsed' }] },
  });
});

test('a product is out of stock in the warehouse that sold its last unit', async () => {
  const { owner, pos, product } = await createTestShop(server, { qty: 2 });
  await postPurchase(owner, { pos: await createPos(owner, { name: 'Van' }), product, qty: 5 });

  await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 2 }));

  expect((await getDashboardValues(owner, 'stock')).tables.outOfStock).toEqual([
    { name: 'Bolt', warehouseName: pos.warehouseName },
  ]);
});

test.each([
  { includesAllRows: false, expectedLength: 10 },
  { includesAllRows: true, expectedLength: 11 },
])(
  'a table of 11 has $expectedLength rows if includesAllRows is $includesAllRows',
  async ({ includesAllRows, expectedLength }) => {
    const { owner, company, pos, purchase } = await createTestShop(server);
    for (let index = 0; index < 10; index++) {
      await postPurchase(owner, { pos, product: await createProduct(owner), qty: 1 });
    }
    const actor = { memberId: purchase.createdBy, role: 'owner', branchIds: [], scopeBranchIds: null };

    const { tables } = await runCompanyTransaction(server, { companyId: company.id }, (context) =>
      getDashboard({ ...context, actor }, 'purchases', {}, { includesAllRows }),
    );

    expect(tables[0].rowCount).toBe(11);
    expect(tables[0].rows).toHaveLength(expectedLength);
  },
);

test('Finance is empty in operational mode', async () => {
  const { owner } = await createTestShop(server, { settings: { financialMode: false } });

  const dashboard = await owner.callRoute('getDashboard', { params: { key: 'finance' } });

  expect(dashboard).toMatchObject({ emptyReason: 'financial_mode_off', metrics: [], charts: [], tables: [] });
});
