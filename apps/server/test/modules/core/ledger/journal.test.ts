import { creditAccount, debitAccount, postJournalEntries } from '#modules/core/ledger';
import { runCompanyTransaction } from '#platform/database/transactions.ts';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestCompany } from '../../../factories/companies.ts';
import { postManualEntry } from '../../../factories/ledger.ts';
import { buildCashSale, createContact, createPayment, createTestShop, voidStockDoc } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

function buildEntryHeader() {
  return {
    id: randomUUID(),
    date: '2026-03-01',
    branchId: null,
    sourceType: 'manual',
    sourceId: randomUUID(),
    event: 'post',
    memo: 'Test',
  };
}

test('the database rejects an unbalanced entry', async () => {
  const { company } = await createTestCompany(server, { financialMode: true });
  const entry = { ...buildEntryHeader(), lines: [debitAccount('cash', 100), creditAccount('sales', 90)] };

  const posting = runCompanyTransaction(server, { companyId: company.id }, (context) =>
    postJournalEntries(context, [entry]),
  );

  await expect(posting).rejects.toThrow(/debits and credits .* differ/);
});

test('the database rejects an entry without lines', async () => {
  const { company } = await createTestCompany(server, { financialMode: true });

  const insertion = server.database
    .insertInto('journalEntries')
    .values({ ...buildEntryHeader(), companyId: company.id })
    .execute();

  await expect(insertion).rejects.toThrow('has no lines');
});

test.each([
  'listAccounts',
  'listJournalEntries',
  'getTrialBalance',
  'getBalanceSheet',
  'getProfitAndLoss',
  'getAggregatedStatements',
  'getCashFlow',
  'getTaxSummary',
  'getAgeingReport',
  'getReconciliation',
])('%s is refused in operational mode', async (routeName) => {
  const { owner } = await createTestCompany(server, { financialMode: false });

  expect((await owner.sendRequest(routeName)).body).toEqual({ error: 'financial_mode_off' });
});

test('the merge job replaces the rollup rows of one key with their sum', async () => {
  const { owner, company, pos, product } = await createTestShop(server, {
    settings: { financialMode: true },
    basePriceMinor: 1000,
    unitCostMinor: 400,
  });
  await owner.callRoute('createSale', buildCashSale({ pos, product }));
  await owner.callRoute('createSale', buildCashSale({ pos, product }));

  await server.runScheduledJob('merge_account_totals');

  const { rows } = await server.pool.query(
    `select debit_minor from account_daily_totals where company_id = $1 and source_type = 'sale' and debit_minor > 0 order by 1`,
    [company.id],
  );
  expect(rows).toEqual([{ debit_minor: 800 }, { debit_minor: 2000 }]);
});

test.each([
  ['s1-000001', ['Void: Sale S1-000001', 'Sale S1-000001', 'Card fee for S1-000001']],
  ['S1-1', ['Void: Sale S1-000001', 'Sale S1-000001']],
  ['sale 001', ['Void: Sale S1-000001', 'Sale S1-000001']],
  ['sale 2', []],
  ['void sale', ['Void: Sale S1-000001']],
  ['refund', ['Customer refund']],
  ['fee', ['Card fee for S1-000001']],
  ['purchase', ['Purchase PUR-000001']],
])('a search for %s finds %j', async (search, expectedMemos) => {
  const { owner, pos, product } = await createTestShop(server, { settings: { financialMode: true } });
  await voidStockDoc(owner, await owner.callRoute('createSale', buildCashSale({ pos, product })));
  const { id: contactId } = await createContact(owner);
  await createPayment(owner, { contactId, branchId: pos.branchId, direction: 'out', amountMinor: 100 });
  await postManualEntry(owner, { memo: 'Card fee for S1-000001' });

  const { items } = await owner.callRoute('listJournalEntries', { query: { search } });

  expect(items.map((entry) => entry.memo)).toEqual(expectedMemos);
});
