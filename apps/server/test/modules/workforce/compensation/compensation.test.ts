import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBranch } from '../../../factories/companies.ts';
import { getClosingBalances, listEntryAmounts } from '../../../factories/ledger.ts';
import { buildCompEntryInput, createCompEntry, createTestTeam } from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

function getCompensation(client, member, query = {}) {
  return client.callRoute('getCompensation', { params: { id: member.id }, query });
}

function voidEntry(client, { id }) {
  return client.sendRequest('voidCompEntry', { params: { id }, body: { reason: 'Entered in error' } });
}

test.each([
  [{ kind: 'salary' }, { wages: 500, staff_payable: -500 }],
  [{ kind: 'commission' }, { wages: 500, staff_payable: -500 }],
  [{ kind: 'bonus' }, { wages: 500, staff_payable: -500 }],
  [{ kind: 'deduction' }, { wages: -500, staff_payable: 500 }],
  [{ kind: 'advance' }, { cash: -500, staff_payable: 500 }],
  [
    { kind: 'payout', method: 'bank' },
    { bank: -500, staff_payable: 500 },
  ],
])('%o posts %o', async (input, expectedAmounts) => {
  const { owner, member } = await createTestTeam(server, { financialMode: true });

  const entry = await createCompEntry(owner, member, { ...input, amountMinor: 500 });

  expect(await listEntryAmounts(owner, entry.id)).toEqual([expectedAmounts]);
});

test('the running balance follows the dates and continues on the next page', async () => {
  const { owner, employee, member } = await createTestTeam(server);
  await createCompEntry(owner, member, { kind: 'bonus', amountMinor: 50, date: '2026-03-03' });
  await createCompEntry(owner, member, { kind: 'salary', amountMinor: 1000, date: '2026-03-01' });
  await createCompEntry(owner, member, { kind: 'advance', amountMinor: 300, date: '2026-03-01' });

  const firstPage = await getCompensation(employee, member, { limit: 1 });
  const secondPage = await getCompensation(employee, member, { cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map((item) => item.runningBalanceMinor)).toEqual([750, 700, 1000]);
});

test('concurrent requests with one id store one entry', async () => {
  const { owner, member } = await createTestTeam(server);
  const input = { id: randomUUID(), amountMinor: 500 };

  await Promise.all([createCompEntry(owner, member, input), createCompEntry(owner, member, input)]);

  expect((await getCompensation(owner, member)).balanceMinor).toBe(500);
});

test('a repeated id with another amount is refused', async () => {
  const { owner, member } = await createTestTeam(server);
  const { id } = await createCompEntry(owner, member, { amountMinor: 500 });

  await expect(createCompEntry(owner, member, { id, amountMinor: 600 })).rejects.toThrow('idempotency_conflict');
});

test('a future date is refused', async () => {
  const { owner, member } = await createTestTeam(server);

  await expect(createCompEntry(owner, member, { date: '2026-03-16' })).rejects.toThrow('date_in_future');
});

test('a voided entry stays listed but is excluded from the balance', async () => {
  const { owner, member } = await createTestTeam(server);

  await voidEntry(owner, await createCompEntry(owner, member));

  expect(await getCompensation(owner, member)).toMatchObject({
    balanceMinor: 0,
    items: [{ status: 'voided', runningBalanceMinor: 0 }],
  });
});

test('a void posts the opposite lines', async () => {
  const { owner, member } = await createTestTeam(server, { financialMode: true });
  const entry = await createCompEntry(owner, member, { kind: 'advance', amountMinor: 500 });

  await voidEntry(owner, entry);

  expect((await listEntryAmounts(owner, entry.id)).at(-1)).toEqual({ cash: 500, staff_payable: -500 });
});

test('a second void is refused', async () => {
  const { owner, member } = await createTestTeam(server);
  const entry = await createCompEntry(owner, member);
  await voidEntry(owner, entry);

  expect((await voidEntry(owner, entry)).body).toEqual({ error: 'already_voided' });
});

test('activation of financial mode opens with the staff balance and the cash paid', async () => {
  const { owner, member } = await createTestTeam(server);
  await createCompEntry(owner, member, { kind: 'salary', amountMinor: 1000 });
  await createCompEntry(owner, member, { kind: 'advance', amountMinor: 300 });
  await voidEntry(owner, await createCompEntry(owner, member, { kind: 'payout', amountMinor: 50 }));

  await owner.callRoute('setFinancialMode', { body: { financialMode: true } });

  expect(await getClosingBalances(owner)).toEqual({ cash: -300, staff_payable: -700, opening_equity: 1000 });
});

test.each(['manager', 'accountant'])('the %s cannot record their own compensation', async (role) => {
  const { addMember } = await createTestTeam(server);
  const { client, member } = await addMember({ role });

  expect((await client.sendRequest('createCompEntry', { body: buildCompEntryInput(member) })).status).toBe(403);
});

test.each(['manager', 'accountant'])('the %s cannot void their own deduction', async (role) => {
  const { owner, addMember } = await createTestTeam(server);
  const { client, member } = await addMember({ role });
  const entry = await createCompEntry(owner, member, { kind: 'deduction' });

  expect((await voidEntry(client, entry)).status).toBe(403);
});

test("a manager cannot read another manager's entry", async () => {
  const { owner, addMember } = await createTestTeam(server);
  const { client: manager } = await addMember({ role: 'manager' });
  const { member: otherManager } = await addMember({ role: 'manager' });
  const { id } = await createCompEntry(owner, otherManager);

  expect((await manager.sendRequest('getCompEntry', { params: { id } })).status).toBe(404);
});

test("a manager's balances omit the entries of other branches", async () => {
  const { owner, member, addMember } = await createTestTeam(server);
  const { client: manager } = await addMember({ role: 'manager', name: 'Mia' });
  const south = await createBranch(owner, { name: 'South' });
  await createCompEntry(owner, member, { amountMinor: 500 });
  await createCompEntry(owner, member, { amountMinor: 70, branchId: south.id });

  expect((await manager.callRoute('listCompBalances')).items).toMatchObject([
    { memberName: 'Mia', balanceMinor: 0 },
    { memberName: 'Sam', balanceMinor: 500 },
  ]);
});
