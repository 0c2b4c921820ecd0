import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestCompany } from '../../../factories/companies.ts';
import { getClosingBalances } from '../../../factories/ledger.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

/** Builds an entry that debits 100 to `debitKey` and credits Bank. */
async function createEntryInput({ debitKey = 'cash', creditLine = { creditMinor: 100 } } = {}) {
  const { owner } = await createTestCompany(server, { financialMode: true });
  const { items: accounts } = await owner.callRoute('listAccounts');
  const findAccountId = (systemKey) => accounts.find((account) => account.systemKey === systemKey).id;
  const lines = [
    { accountId: findAccountId(debitKey), debitMinor: 100 },
    { accountId: findAccountId('bank'), ...creditLine },
  ];
  return { owner, input: { body: { id: randomUUID(), date: '2026-03-01', memo: 'Float', lines } } };
}

test('a manual entry that is sent twice posts once', async () => {
  const { owner, input } = await createEntryInput();

  await Promise.all([input, input].map((copy) => owner.callRoute('createJournalEntry', copy)));

  expect(await getClosingBalances(owner)).toEqual({ cash: 100, bank: -100 });
});

test.each([
  { options: { creditLine: { creditMinor: 90 } }, error: 'unbalanced_entry' },
  { options: { creditLine: { debitMinor: 10, creditMinor: 110 } }, error: 'invalid_request' },
  { options: { debitKey: 'inventory' }, error: 'account_restricted' },
])('responds $error to $options', async ({ options, error }) => {
  const { owner, input } = await createEntryInput(options);

  expect((await owner.sendRequest('createJournalEntry', input)).body).toMatchObject({ error });
});
