import { beforeEach, describe, expect, test } from 'vitest';
import { createBranch, createTestCompany } from '../../../factories/companies.ts';
import { findAccount, postManualEntry } from '../../../factories/ledger.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  ({ owner } = await createTestCompany(server, { financialMode: true }));
});

async function updateAccount(name, body) {
  return (await owner.sendRequest('updateAccount', { params: await findAccount(owner, name), body })).body;
}

async function getRentLedger(query) {
  return owner.callRoute('getAccountLedger', { params: await findAccount(owner, 'Rent'), query });
}

describe('the chart of accounts', () => {
  test('shows the balance of an added account', async () => {
    await owner.callRoute('createAccount', { body: { code: '6500', name: 'Fuel', type: 'expense' } });

    await postManualEntry(owner, { debit: 'Fuel', amountMinor: 250 });

    expect(await findAccount(owner, 'Fuel')).toMatchObject({ balanceMinor: 250 });
  });

  test('adds the entries before and after each merge job to a balance', async () => {
    await postManualEntry(owner, { debit: 'Rent', amountMinor: 1 });
    await server.runScheduledJob('merge_account_totals');
    await postManualEntry(owner, { debit: 'Rent', amountMinor: 10 });
    await server.runScheduledJob('merge_account_totals');
    await postManualEntry(owner, { debit: 'Rent', amountMinor: 100 });

    expect(await findAccount(owner, 'Rent')).toMatchObject({ balanceMinor: 111 });
  });

  test('refuses a code that is in use', async () => {
    expect(await updateAccount('Rent', { code: '1000' })).toEqual({ error: 'duplicate_value', field: 'code' });
  });

  test('renames a system account', async () => {
    expect(await updateAccount('Cash', { name: 'Till' })).toMatchObject({ name: 'Till', systemKey: 'cash' });
  });

  test.each([{ archived: true }, { type: 'expense' }])('refuses %j for a system account', async (changes) => {
    expect(await updateAccount('Cash', changes)).toEqual({ error: 'system_account' });
  });

  test('refuses a new type for an account with entries', async () => {
    await postManualEntry(owner, { debit: 'Rent' });

    expect(await updateAccount('Rent', { type: 'asset' })).toEqual({ error: 'account_has_entries' });
  });

  test('refuses an entry on an archived account', async () => {
    await updateAccount('Rent', { archived: true });

    await expect(postManualEntry(owner, { debit: 'Rent' })).rejects.toThrow('account_archived');
  });
});

describe("an account's ledger", () => {
  test('continues its running balance across pages, in date order', async () => {
    await postManualEntry(owner, { date: '2026-03-02', amountMinor: 10 });
    await postManualEntry(owner, { date: '2026-03-02', amountMinor: 100 });
    await postManualEntry(owner, { date: '2026-03-01', amountMinor: 1 });

    const firstPage = await getRentLedger({ limit: 1 });
    const secondPage = await getRentLedger({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map((line) => line.runningBalanceMinor)).toEqual([111, 11, 1]);
  });

  test('starts a period from the balance before it', async () => {
    await postManualEntry(owner, { date: '2026-03-01', amountMinor: 1 });
    await postManualEntry(owner, { date: '2026-03-02', amountMinor: 10 });
    await postManualEntry(owner, { date: '2026-03-03', amountMinor: 100 });

    expect(await getRentLedger({ from: '2026-03-02', to: '2026-03-02' })).toMatchObject({
      openingMinor: 1,
      closingMinor: 11,
      items: [{ debitMinor: 10, runningBalanceMinor: 11 }],
    });
  });

  test.each([
    ['a branch with its descendants', (parent) => ({ branch: parent.id }), 110],
    ['exactly one branch', (parent) => ({ exactBranch: parent.id }), 10],
    ['no branch', () => ({ exactBranch: 'none' }), 1],
  ])('filters by %s', async (_description, buildQuery, expectedMinor) => {
    await postManualEntry(owner, { amountMinor: 1 });
    const parent = await createBranch(owner);
    const child = await createBranch(owner, { parentId: parent.id });
    await postManualEntry(owner, { branchId: parent.id, amountMinor: 10 });
    await postManualEntry(owner, { branchId: child.id, amountMinor: 100 });

    const { items } = await getRentLedger(buildQuery(parent));

    expect(items[0].runningBalanceMinor).toBe(expectedMinor);
  });
});
