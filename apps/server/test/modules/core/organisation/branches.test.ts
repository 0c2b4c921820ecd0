import { expect, test } from 'vitest';
import { createBranch, createMember, createTestCompany } from '../../../factories/companies.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

test('a manager sees their branch and its descendants only', async () => {
  const { owner, company } = await createTestCompany(server);
  const north = await createBranch(owner, { name: 'North' });
  await createBranch(owner, { name: 'North kiosk', parentId: north.id });
  await createBranch(owner, { name: 'South' });
  const manager = await createMember(server, company, { role: 'manager', branchIds: [north.id] });

  const { items } = await manager.client.callRoute('listBranches');

  expect(items.map((branch) => branch.name)).toEqual(['North', 'North kiosk']);
});

test('a manager without branches sees none', async () => {
  const { owner, company } = await createTestCompany(server);
  await createBranch(owner);
  const manager = await createMember(server, company, { role: 'manager', branchIds: [] });

  expect((await manager.client.callRoute('listBranches')).items).toEqual([]);
});

test('refuses to move a branch under its own descendant', async () => {
  const { owner } = await createTestCompany(server);
  const parent = await createBranch(owner);
  const child = await createBranch(owner, { parentId: parent.id });

  const response = await owner.sendRequest('updateBranch', { params: { id: parent.id }, body: { parentId: child.id } });

  expect(response.body).toEqual({ error: 'branch_cycle' });
});
