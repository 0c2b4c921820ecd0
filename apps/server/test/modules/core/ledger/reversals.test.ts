import { expect, test } from 'vitest';
import { createTestCompany } from '../../../factories/companies.ts';
import { listEntryAmounts, postManualEntry } from '../../../factories/ledger.ts';
import { createTestShop } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

async function createEntry(fields) {
  const { owner } = await createTestCompany(server, { financialMode: true });
  return { owner, entry: await postManualEntry(owner, fields) };
}

async function reverseEntry(owner, entry, body = {}) {
  return (await owner.sendRequest('reverseJournalEntry', { params: entry, body })).body;
}

test('a reversal posts the opposite lines', async () => {
  const { owner, entry } = await createEntry({ debit: 'Cash', credit: 'Bank', amountMinor: 100 });

  await reverseEntry(owner, entry);

  expect(await listEntryAmounts(owner, entry.id)).toEqual([
    { cash: 100, bank: -100 },
    { cash: -100, bank: 100 },
  ]);
});

test('a reversal is dated today by default', async () => {
  const { owner, entry } = await createEntry({ date: '2026-03-01' });

  expect((await reverseEntry(owner, entry)).date).toBe('2026-03-15');
});

test('a reversal refers to its original', async () => {
  const { owner, entry } = await createEntry();

  expect((await reverseEntry(owner, entry)).counterpartId).toBe(entry.id);
});

test('one of two concurrent reversals is refused', async () => {
  const { owner, entry } = await createEntry();

  const results = await Promise.all([reverseEntry(owner, entry), reverseEntry(owner, entry)]);

  expect(results.filter((result) => result.error)).toEqual([{ error: 'already_reversed' }]);
});

test.each([
  ['2026-02-28', 'invalid_request'],
  ['2026-03-05', 'period_locked'],
  ['2026-03-16', 'date_in_future'],
])('a reversal dated %s responds %s', async (date, error) => {
  const { owner, entry } = await createEntry({ date: '2026-03-01' });
  await owner.callRoute('setLockDate', { body: { lockDate: '2026-03-05' } });

  expect(await reverseEntry(owner, entry, { date })).toMatchObject({ error });
});

test("a document's entry cannot be reversed", async () => {
  const { owner } = await createTestShop(server, { settings: { financialMode: true } });
  const { items } = await owner.callRoute('listJournalEntries');

  expect(await reverseEntry(owner, items[0])).toEqual({ error: 'entry_not_reversible' });
});
