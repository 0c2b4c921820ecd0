import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { getClosingBalances, runBackfill, setFinancialMode } from '../../../factories/ledger.ts';
import { buildCashSale, createTestShop } from '../../../factories/trade.ts';
import { CLOSING_BALANCES } from '../../../fixtures/worked-example-balances.ts';
import { postCapitalEntry, runWorkedExample } from '../../../fixtures/worked-example.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

/** Records a cash sale of 10.00 on 5 March and on 10 March, then turns financial mode on. */
async function createActivatedShop() {
  const shop = await createTestShop(server, { qty: 100, basePriceMinor: 1000 });
  const { owner, pos, product } = shop;
  for (const occurredAt of ['2026-03-05T12:00:00Z', '2026-03-10T12:00:00Z']) {
    await owner.callRoute('createSale', buildCashSale({ pos, product, occurredAt }));
  }
  await setFinancialMode(owner, true);
  return shop;
}

function queueBackfill(owner, fields = {}) {
  return owner.callRoute('createBackfill', { body: { startDate: '2026-03-01', ...fields } });
}

async function getLatestBackfillStatus(owner) {
  return (await owner.callRoute('getLedgerStatus')).latestBackfill.status;
}

test("a backfill from the first day gives the worked example's balances", async () => {
  const { owner, north, south } = await runWorkedExample(server, { financialMode: false });
  await setFinancialMode(owner, true);
  await postCapitalEntry(owner, north);

  await runBackfill(server, owner, '2026-03-01');

  expect({
    north: await getClosingBalances(owner, { branch: north.branchId }),
    south: await getClosingBalances(owner, { branch: south.branchId }),
  }).toEqual(CLOSING_BALANCES);
});

test('events before the start date become an opening entry on the day before', async () => {
  const { owner } = await createActivatedShop();

  await runBackfill(server, owner, '2026-03-10');

  const { items } = await owner.callRoute('listJournalEntries', { query: { to: '2026-03-10' } });
  expect(items).toMatchObject([
    { date: '2026-03-10', sourceType: 'sale' },
    { date: '2026-03-09', sourceType: 'opening' },
  ]);
});

test('the ledger is complete from the earliest start date', async () => {
  const { owner } = await createActivatedShop();

  await runBackfill(server, owner, '2026-03-02');
  await runBackfill(server, owner, '2026-03-12');

  expect(await owner.callRoute('getTrialBalance')).toMatchObject({ completeFrom: '2026-03-02' });
});

test('progress counts the purchase and both sales', async () => {
  const { owner } = await createActivatedShop();

  expect(await runBackfill(server, owner, '2026-03-01')).toMatchObject({ eventCount: 3, processedCount: 3 });
});

test('a repeated request returns the queued backfill', async () => {
  const { owner } = await createActivatedShop();
  const id = randomUUID();
  await queueBackfill(owner, { id });

  expect(await queueBackfill(owner, { id })).toMatchObject({ id, status: 'queued' });
});

test.each([
  ['setFinancialMode', { financialMode: false }, 'financial_mode_off'],
  ['setLockDate', { lockDate: '2026-03-01' }, 'period_locked'],
])('after %s %j a backfill responds %s', async (routeName, body, error) => {
  const { owner } = await createActivatedShop();
  await owner.callRoute(routeName, { body });

  await expect(queueBackfill(owner, { startDate: '2026-03-01' })).rejects.toThrow(error);
});

test.each([
  ['setFinancialMode', { financialMode: false }],
  ['setLockDate', { lockDate: '2026-03-01' }],
  ['createBackfill', { startDate: '2026-03-01' }],
])('%s is refused while a backfill is queued', async (routeName, body) => {
  const { owner } = await createActivatedShop();
  await queueBackfill(owner);

  expect((await owner.sendRequest(routeName, { body })).body).toEqual({ error: 'backfill_in_progress' });
});

describe('the job', () => {
  /** Runs `callback` while the job waits inside its transaction, on a lock of an account that no sale uses. */
  async function runDuringBackfill({ owner, company }, callback) {
    await server.runPendingJobs();
    await queueBackfill(owner);
    let jobRun;
    await server.database.transaction().execute(async (transaction) => {
      await transaction
        .selectFrom('accounts')
        .select('id')
        .where('companyId', '=', company.id)
        .where('systemKey', '=', 'opening_equity')
        .forUpdate()
        .execute();
      jobRun = server.runPendingJobs();
      await expect.poll(() => getLatestBackfillStatus(owner), { timeout: 20_000 }).toBe('running');
      await callback();
    });
    await jobRun;
  }

  test('counts a backdated sale that commits during it once', async () => {
    const shop = await createActivatedShop();
    const { owner, pos, product } = shop;

    await runDuringBackfill(shop, () =>
      owner.callRoute('createSale', buildCashSale({ pos, product, occurredAt: '2026-02-01T12:00:00Z' })),
    );

    expect(await getClosingBalances(owner)).toMatchObject({ cash: 3000, sales: -3000 });
  });

  test("completes although the company's settings change during it", async () => {
    const shop = await createActivatedShop();

    await runDuringBackfill(shop, () => shop.owner.callRoute('updateCompany', { body: { name: 'Renamed' } }));

    expect(await getLatestBackfillStatus(shop.owner)).toBe('done');
  });

  test('is not started again while it runs', async () => {
    const shop = await createActivatedShop();

    await runDuringBackfill(shop, () => server.runScheduledJob('resume_backfill_ledger'));

    const { rows } = await server.pool.query('select status, failure_count from backfills where company_id = $1', [
      shop.company.id,
    ]);
    expect(rows).toEqual([{ status: 'done', failure_count: 0 }]);
  });

  test('resumes although a killed worker still has it locked', async () => {
    const { owner } = await createActivatedShop();
    const { id } = await queueBackfill(owner);
    await server.pool.query(`update backfills set status = 'running' where id = $1`, [id]);
    await server.pool.query(
      `update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed' where payload ->> 'recordId' = $1`,
      [id],
    );

    await server.runScheduledJob('resume_backfill_ledger');

    expect(await getLatestBackfillStatus(owner)).toBe('done');
  });

  test('is marked as failed after three errors', async () => {
    const { owner, company } = await createActivatedShop();
    await server.pool.query(`delete from accounts where company_id = $1 and system_key = 'sales'`, [company.id]);
    await queueBackfill(owner);
    vi.spyOn(server.logger, 'error').mockReturnValue();

    for (let attempt = 1; attempt <= 3; attempt++) {
      await server.runScheduledJob('resume_backfill_ledger');
    }

    expect(await getLatestBackfillStatus(owner)).toBe('failed');
  });
});
