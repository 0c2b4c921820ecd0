import { addDays } from '@company-manager/domain';
import { expect, test } from 'vitest';
import { getDashboardValues, updateRollups } from '../../../factories/dashboards.ts';
import {
  buildCashSale,
  buildReturn,
  createContact,
  createPayment,
  createTestShop,
  voidStockDoc,
} from '../../../factories/trade.ts';
import { createTestTeam } from '../../../factories/workforce.ts';
import { runWorkedExample } from '../../../fixtures/worked-example.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

const FACTS_BY_SCOPE = `trade_facts join branches on branches.id = branch_id,
  lateral (values (branch_id), (null)) as scopes (scope_id)`;

async function selectRows(query) {
  return (await server.pool.query({ text: `${query} order by 1, 2, 3, 4, 5, 6`, rowMode: 'array' })).rows;
}

/** Runs the rollup job several times, so that it both inserts and updates rows. */
async function rollUpWorkedExample() {
  const { owner, docs } = await runWorkedExample(server);
  await updateRollups(server);
  const saleReturn = await owner.callRoute('createReturn', buildReturn(docs.splitSale, [1]));
  await updateRollups(server);
  await voidStockDoc(owner, saleReturn);
  await updateRollups(server);
}

test('the daily totals equal the sums of their source rows', async () => {
  await rollUpWorkedExample();

  expect(
    await selectRows(
      `select company_id, branch_id, series, date, category, item_count, amount_minor, cost_minor
      from trade_daily_totals`,
    ),
  ).toEqual(
    await selectRows(`select company_id, scope_id, series, date, category,
        sum(item_count), sum(amount_minor), sum(cost_minor)
      from ${FACTS_BY_SCOPE} group by 1, 2, 3, 4, 5`),
  );
});

test('the running totals equal the cumulative sums of their source rows', async () => {
  await rollUpWorkedExample();

  expect(
    await selectRows(`select company_id, branch_id, series, record_id, category, totals.*
      from trade_running_totals, unnest(dates, item_count, qty, amount_minor, cost_minor) as totals`),
  ).toEqual(
    await selectRows(`select distinct company_id, scope_id, series, record_id, category, date,
        sum(item_count) over through_date, sum(qty) over through_date,
        sum(amount_minor) over through_date, sum(cost_minor) over through_date
      from ${FACTS_BY_SCOPE} where record_id is not null
      window through_date as (partition by company_id, scope_id, series, record_id, category order by date)`),
  );
});

test('a dashboard adds pending events to the rollups', async () => {
  const { owner, pos, product } = await createTestShop(server, { basePriceMinor: 1000 });
  const sale = await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 1 }));
  await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 2 }));
  await updateRollups(server);

  await voidStockDoc(owner, sale);
  await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 4 }));

  expect((await getDashboardValues(owner, 'sales')).tables.products).toMatchObject([{ netSalesMinor: 6000, qty: 6 }]);
});

test('a held draft that is voided never counts', async () => {
  const { owner, pos, product } = await createTestShop(server, { qty: 1 });
  const draft = await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 2, isOffline: true }));
  await updateRollups(server);

  await voidStockDoc(owner, draft);

  expect((await getDashboardValues(owner, 'pos')).metrics).toMatchObject({ saleCount: 0, voidsMinor: 0 });
});

test.each([
  ['in one batch', [[0, 1, 2, 3, 4, 5, 6]]],
  ['in date order', [[0, 1], [2], [3, 4, 5], [6]]],
  ['out of date order', [[3], [6, 1], [0], [5, 2, 4]]],
])('a range sums exactly its own days when sales are rolled up %s', async (_order, indexBatches) => {
  const { owner, pos, product } = await createTestShop(server, { qty: 1000 });
  const dates = ['2024-02-29', '2024-12-31', '2025-01-01', '2025-05-20', '2025-08-10', '2025-11-30', '2026-03-02'];
  // Each subset of the sales has a different total quantity.
  for (const indexes of indexBatches) {
    for (const index of indexes) {
      const occurredAt = `${dates[index]}T12:00:00Z`;
      await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 2 ** index, occurredAt }));
    }
    await updateRollups(server);
  }
  const ranges = dates.flatMap((from, index) =>
    dates.slice(index + 2).flatMap((to) => [
      { from, to },
      { from: addDays(from, 1), to: addDays(to, -1) },
    ]),
  );

  for (const range of ranges) {
    const expectedQty = dates.reduce(
      (sum, date, index) => sum + (date >= range.from && date <= range.to ? 2 ** index : 0),
      0,
    );
    const { tables } = await getDashboardValues(owner, 'sales', range);
    expect(tables.products, `${range.from} to ${range.to}`).toMatchObject([{ qty: expectedQty }]);
  }
});

test('receivables follow a payment, a write-off and their voids, before and after each refresh', async () => {
  const { owner, pos, product } = await createTestShop(server, { basePriceMinor: 1000 });
  const party = { contactId: (await createContact(owner)).id, branchId: pos.branchId };
  async function expectReceivables(expectedMinor) {
    expect((await getDashboardValues(owner, 'customers')).metrics.balanceMinor).toBe(expectedMinor);
    await updateRollups(server);
    expect((await getDashboardValues(owner, 'customers')).metrics.balanceMinor).toBe(expectedMinor);
  }

  await owner.callRoute('createSale', buildCashSale({ pos, product, paidMinor: 100, contactId: party.contactId }));
  await expectReceivables(900);
  const payment = await createPayment(owner, { ...party, amountMinor: 200 });
  await expectReceivables(700);
  const writeOff = await owner.callRoute('createBalanceAdjustment', {
    body: { ...party, kind: 'write_off', amountMinor: 50 },
  });
  await expectReceivables(650);
  await owner.callRoute('voidPayment', { params: payment, body: { reason: 'Bounced' } });
  await expectReceivables(850);
  await owner.callRoute('voidBalanceAdjustment', { params: writeOff, body: { reason: 'Entered in error' } });
  await expectReceivables(900);
});

test('correcting a shift moves its hours to the corrected day', async () => {
  const { owner, member } = await createTestTeam(server);
  const shift = await owner.callRoute('createShift', {
    body: { memberId: member.id, clockIn: '2026-03-10T09:00:00Z', clockOut: '2026-03-10T17:00:00Z', reason: 'Forgot' },
  });
  await updateRollups(server);

  await owner.callRoute('correctShift', {
    params: shift,
    body: { clockIn: '2026-03-11T09:00:00Z', clockOut: '2026-03-11T12:00:00Z', reason: 'Wrong day' },
  });
  await updateRollups(server);

  expect((await getDashboardValues(owner, 'attendance')).charts.trend).toEqual({ '2026-03-11': [3] });
});
