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

async function sumRows(source, keyColumns) {
  const { rows } = await server.pool.query({
    text: `select series, record_id, category, ${keyColumns}, sum(item_count), sum(qty), sum(amount_minor), sum(cost_minor)
      from ${source} group by 1, 2, 3, 4, 5 order by 1, 2, 3, 4, 5`,
    rowMode: 'array',
  });
  return rows;
}

test('the rollups equal their source rows', async () => {
  const { owner, docs } = await runWorkedExample(server);
  await updateRollups(server);
  const saleReturn = await owner.callRoute('createReturn', buildReturn(docs.splitSale, [1]));
  await updateRollups(server);
  await voidStockDoc(owner, saleReturn);
  await updateRollups(server);

  expect(await sumRows('trade_daily_totals', 'branch_id, date')).toEqual(
    await sumRows('trade_facts', 'branch_id, date'),
  );
  for (const granularity of ['month', 'quarter', 'year']) {
    expect(await sumRows(`trade_period_totals where granularity = '${granularity}'`, 'granularity, date')).toEqual(
      await sumRows('trade_facts', `'${granularity}', date_trunc('${granularity}', date)::date`),
    );
  }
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

test('a range sums exactly its own days, whichever months, quarters and years it crosses', async () => {
  const { owner, pos, product } = await createTestShop(server, { qty: 1000 });
  const dates = ['2024-02-29', '2024-12-31', '2025-01-01', '2025-05-20', '2025-08-10', '2025-11-30', '2026-03-02'];
  // Each subset of the sales has a different total quantity.
  for (const [index, date] of dates.entries()) {
    await owner.callRoute(
      'createSale',
      buildCashSale({ pos, product, qty: 2 ** index, occurredAt: `${date}T12:00:00Z` }),
    );
  }
  await updateRollups(server);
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
