// The expected values are calculated from the example's documents, independently of the server.
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { signInUser } from '../../../factories/companies.ts';
import { getDashboardValues, updateRollups } from '../../../factories/dashboards.ts';
import { runWorkedExample } from '../../../fixtures/worked-example.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

// By then, every open item is over 90 days old.
const READ_TIME = '2026-07-01T12:00:00Z';
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

const server = setUpTestServer();
let example;

beforeAll(async () => {
  example = await runWorkedExample(server);
  const { email } = await example.owner.callRoute('getCurrentUser');
  server.clock.setTime(READ_TIME);
  example.owner = await signInUser(server, email);
});
beforeEach(() => server.clock.setTime(READ_TIME));

function getValues(key, query = {}) {
  return getDashboardValues(example.owner, key, { ...MARCH, ...query });
}

describe.each(['pending events', 'rollups'])('from the %s', (source) => {
  beforeAll(async () => {
    if (source === 'rollups') {
      await updateRollups(server);
    }
  });

  test.each([
    ['sales', { netSalesMinor: 34173, saleCount: 3, averageSaleMinor: 11391, marginMinor: 20417, marginPercent: 59.7 }],
    ['purchases', { spendMinor: 47847, purchaseCount: 1, returnsMinor: 5555 }],
    ['stock', { valueMinor: 45771, inMinor: 116937, outMinor: 71166, outOfStockCount: 0, notMovingCount: 0 }],
    ['pos', { saleCount: 3, netSalesMinor: 34173, averageSaleMinor: 11391, returnsMinor: 5671, voidsMinor: 4437 }],
    ['customers', { customerSalesMinor: 13011, activeCount: 1, newCount: 1, lapsedCount: 0, balanceMinor: 1548 }],
    ['suppliers', { activeCount: 1, spendMinor: 47847, balanceMinor: 7726 }],
  ])('%s has its key figures', async (key, expectedMetrics) => {
    expect((await getValues(key)).metrics).toEqual(expectedMetrics);
  });

  test('returns and voids count on the day that they happen', async () => {
    expect((await getValues('sales')).charts.trend).toEqual({
      '2026-03-09': [18682],
      '2026-03-10': [5927 + 4437],
      '2026-03-13': [15235],
      '2026-03-18': [-5671],
      '2026-03-20': [-4437],
    });
  });

  test.each([MARCH, { from: '2026-03-01', to: '2026-03-19' }, { from: '2026-03-14', to: '2026-03-31' }])(
    "net sales from $from to $to equal the ledger's",
    async (query) => {
      const { accounts } = await example.owner.callRoute('getTrialBalance', { query });
      const ledgerNetSalesMinor = accounts
        .filter(({ systemKey }) => systemKey === 'sales' || systemKey === 'sales_returns')
        .reduce((sum, account) => sum + account.creditMinor - account.debitMinor, 0);

      expect((await getValues('sales', query)).metrics.netSalesMinor).toBe(ledgerNetSalesMinor);
    },
  );

  test('Sales ranks products and agents', async () => {
    expect((await getValues('sales')).tables).toEqual({
      products: [
        { name: 'Gift', netSalesMinor: 23941, qty: 22, marginMinor: 16508 },
        { name: 'Beans', netSalesMinor: 10232, qty: 6.375, marginMinor: 3909 },
      ],
      agents: [{ name: 'Olivia', netSalesMinor: 34173, saleCount: 3, marginMinor: 20417 }],
    });
  });

  test('a backdated purchase counts on its own date', async () => {
    expect((await getValues('purchases')).charts.trend).toEqual({
      '2026-03-02': [53402],
      '2026-03-08': [12044],
      '2026-03-19': [-5555],
      '2026-03-20': [-12044],
    });
  });

  test('Purchases ranks suppliers and products', async () => {
    expect((await getValues('purchases')).tables).toEqual({
      suppliers: [{ name: 'Andes', spendMinor: 47847, purchaseCount: 1 }],
      products: [
        { name: 'Beans', spendMinor: 35097, qty: 34.75 },
        { name: 'Tin', spendMinor: 12750, qty: 150 },
      ],
    });
  });

  test("a branch's stock value includes transfers into it", async () => {
    const { tables } = await getValues('stock', { branch: example.south.branchId });

    expect(tables.warehouses).toMatchObject([{ valueMinor: 14757 }]);
  });

  test('a component is not moving in a period without its manufacture', async () => {
    const { tables } = await getValues('stock', { from: '2026-03-05' });

    expect(tables.notMoving).toEqual([{ name: 'Tin', valueMinor: 10048, qty: 118 }]);
  });

  test.each([
    ['customers', 'customer'],
    ['suppliers', 'supplier'],
  ])("the ageing of %s equals the Ageing report's on any date", async (key, contactType) => {
    const { owner } = example;

    for (const day of ['03-01', '03-09', '03-12', '03-19', '03-20', '03-25', '04-01', '04-09', '05-09', '07-01']) {
      const to = `2026-${day}`;
      const { totals } = await owner.callRoute('getAgeingReport', { query: { contactType, to } });
      const { charts } = await owner.callRoute('getDashboard', { params: { key }, query: { to } });
      expect(charts[1].series[0].values, to).toEqual([
        totals.days0To30Minor,
        totals.days31To60Minor,
        totals.days61To90Minor,
        totals.over90DaysMinor,
        totals.creditMinor,
      ]);
    }
  });

  test('POS performance has a row per POS', async () => {
    expect((await getValues('pos')).tables.posUnits).toEqual([
      { name: 'South', netSalesMinor: 21162, saleCount: 2, returnsMinor: 0, voidsMinor: 4437 },
      { name: 'North', netSalesMinor: 13011, saleCount: 1, returnsMinor: 5671, voidsMinor: 0 },
    ]);
  });

  test('payment methods split the total of sales, less returns and voids', async () => {
    expect((await getValues('pos')).charts.methods).toEqual({ Cash: [20130], Card: [14733], 'On account': [4575] });
  });
});

test('Finance has the figures of the ledger', async () => {
  expect((await getValues('finance')).metrics).toEqual({
    profitMinor: -9427,
    incomeMinor: 34173,
    expensesMinor: 43600,
    cashMinor: 191363,
    receivableMinor: 1548,
    payableMinor: 7726,
  });
});

test('Suppliers ages the payables at the end of the period', async () => {
  expect((await getValues('suppliers', { to: '2026-03-05' })).charts.ageing).toEqual({ '0–30 days': [58670] });
});

test('Compensation nets deductions against earnings, and counts advances as paid', async () => {
  expect(await getValues('compensation')).toMatchObject({
    metrics: { earnedMinor: 29825, paidMinor: 6000, balanceMinor: 23825 },
    charts: { kinds: { Salary: [31050], Deduction: [1225], Advance: [6000] } },
    tables: { people: [{ name: 'Sam', balanceMinor: 23825 }] },
  });
});

test("each Home tile has its dashboard's first figure", async () => {
  const { items } = await example.owner.callRoute('listDashboards', { query: MARCH });

  expect(items).toHaveLength(11);
  for (const { key, primaryMetric } of items) {
    const { metrics } = await example.owner.callRoute('getDashboard', { params: { key }, query: MARCH });
    expect(primaryMetric).toEqual(metrics[0]);
  }
});
