import { expect, test } from 'vitest';
import { createBranch, createMember, createTestCompany, inviteMember } from '../../../factories/companies.ts';
import { buildCashSale, createPos, createSeller, createTestShop } from '../../../factories/trade.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

test("a removed seller's queued sale is still accepted for review", async () => {
  const { owner, company, pos, product } = await createTestShop(server);
  const { client } = await createSeller(server, company, pos);
  await owner.callRoute('updatePosUnit', { params: { id: pos.id }, body: { memberIds: [] } });

  const sale = await client.callRoute('createSale', buildCashSale({ pos, product, isOffline: true }));

  expect(sale.reviewReasons).toEqual(['pos_unassigned']);
});

test("a manager's edit keeps a seller who is outside the manager's scope", async () => {
  const { owner, company } = await createTestCompany(server);
  const agent = await inviteMember(owner, { role: 'agent', branchIds: [(await createBranch(owner)).id] });
  const pos = await createPos(owner, { memberIds: [agent.id] });
  const manager = await createMember(server, company, { role: 'manager', branchIds: [pos.branchId] });

  await manager.client.callRoute('updatePosUnit', { params: { id: pos.id }, body: { memberIds: [] } });

  expect((await owner.callRoute('getPosUnit', { params: { id: pos.id } })).sellers).toMatchObject([{ id: agent.id }]);
});

test('the history of a POS omits the sales of another POS with the same warehouse', async () => {
  const { owner, pos, product } = await createTestShop(server);
  const otherPos = await createPos(owner, { branchId: pos.branchId, warehouseId: pos.warehouseId });
  const sale = await owner.callRoute('createSale', buildCashSale({ pos, product }));
  await owner.callRoute('createSale', buildCashSale({ pos: otherPos, product }));

  expect((await owner.callRoute('listStockDocs', { query: { posId: pos.id } })).items).toMatchObject([{ id: sale.id }]);
});

test('a POS of a deleted branch cannot be reactivated', async () => {
  const { owner } = await createTestCompany(server);
  const { id, branchId } = await createPos(owner);
  await owner.callRoute('updatePosUnit', { params: { id }, body: { active: false } });
  await owner.callRoute('deleteBranch', { params: { id: branchId } });

  const response = await owner.sendRequest('updatePosUnit', { params: { id }, body: { active: true } });

  expect(response.status).toBe(404);
});
