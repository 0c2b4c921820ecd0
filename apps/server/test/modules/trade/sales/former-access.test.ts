import { describe, expect, test } from 'vitest';
import { createBranch, createMember, inviteMember } from '../../../factories/companies.ts';
import { buildCashSale, createContact, createTestShop } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

/** Prepares a manager's sale that names a customer and an agent of the manager's branch. */
async function prepareSale() {
  const { owner, company, pos, product } = await createTestShop(server);
  const branchIds = [pos.branchId];
  const { client, member: manager } = await createMember(server, company, { role: 'manager', branchIds });
  const agent = await inviteMember(owner, { branchIds });
  const customer = await createContact(owner, { branchId: pos.branchId });
  const { id: otherBranchId } = await createBranch(owner);

  async function sendSale(fields) {
    const input = buildCashSale({ pos, product, agentId: agent.id, contactId: customer.id, ...fields });
    return (await client.sendRequest('createSale', input)).body;
  }
  return { owner, records: { manager, agent, customer }, otherBranchId, sendSale };
}

describe.each([
  { recordName: 'customer', routeName: 'updateContact', reviewReason: 'branch_changed' },
  { recordName: 'agent', routeName: 'updateMember', reviewReason: 'branch_changed' },
  { recordName: 'manager', routeName: 'updateMember', reviewReason: 'pos_unassigned' },
])('after the $recordName has moved to another branch', ({ recordName, routeName, reviewReason }) => {
  async function sendSaleAfterMove(fields) {
    const { owner, records, otherBranchId, sendSale } = await prepareSale();
    await owner.callRoute(routeName, {
      params: records[recordName],
      body: { branchId: otherBranchId, branchIds: [otherBranchId] },
    });
    return sendSale(fields);
  }

  test('a queued sale posts for review', async () => {
    expect(await sendSaleAfterMove({ isOffline: true })).toMatchObject({
      status: 'posted',
      reviewReasons: expect.arrayContaining([reviewReason]),
    });
  });

  test('an online sale is refused', async () => {
    expect(await sendSaleAfterMove({ isOffline: false })).toEqual({ error: 'not_found' });
  });
});

test("a demoted manager's queued sale posts for review", async () => {
  const { owner, records, sendSale } = await prepareSale();
  await owner.callRoute('updateMember', { params: records.manager, body: { role: 'employee' } });

  expect(await sendSale({ isOffline: true })).toMatchObject({ status: 'posted', needsReview: true });
});

test('a queued sale cannot name a customer who was never in scope', async () => {
  const { owner, otherBranchId, sendSale } = await prepareSale();
  const { id: contactId } = await createContact(owner, { branchId: otherBranchId });

  expect(await sendSale({ contactId, isOffline: true })).toEqual({ error: 'not_found' });
});

test('a queued sale cannot name an agent who was never in scope', async () => {
  const { owner, otherBranchId, sendSale } = await prepareSale();
  const { id: agentId } = await inviteMember(owner, { branchIds: [otherBranchId] });

  expect(await sendSale({ agentId, isOffline: true })).toEqual({ error: 'not_found' });
});

test("an employee who became another branch's manager cannot queue a sale in their former branch", async () => {
  const { owner, company, pos, product } = await createTestShop(server);
  const { client, member } = await createMember(server, company, { role: 'employee', branchIds: [pos.branchId] });
  const otherBranch = await createBranch(owner);
  await owner.callRoute('updateMember', { params: member, body: { role: 'manager', branchIds: [otherBranch.id] } });

  const response = await client.sendRequest('createSale', buildCashSale({ pos, product, isOffline: true }));

  expect(response.body).toEqual({ error: 'not_found' });
});
