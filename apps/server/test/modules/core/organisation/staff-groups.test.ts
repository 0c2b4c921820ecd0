import { beforeEach, expect, test } from 'vitest';
import { createBranch, createTestCompany, inviteMember } from '../../../factories/companies.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();
let owner;
let north;
let south;
let groups;
let member;

beforeEach(async () => {
  ({ owner } = await createTestCompany(server));
  north = await createBranch(owner, { name: 'North' });
  south = await createBranch(owner, { name: 'South' });
  groups = {
    Department: await owner.callRoute('createDepartment', { body: { branchId: north.id, name: 'Delivery' } }),
    Position: await owner.callRoute('createPosition', { body: { branchId: north.id, name: 'Driver' } }),
  };
  member = await inviteMember(owner, { branchIds: [north.id], departmentId: groups.Department.id, position: 'Driver' });
});

test.each(['Department', 'Position'])('a %s name is unique within its branch', async (kind) => {
  const response = await owner.sendRequest(`create${kind}`, { body: { branchId: north.id, name: groups[kind].name } });

  expect(response.body).toEqual({ error: 'duplicate_value', field: 'name' });
});

test.each(['Department', 'Position'])('a %s that has a member cannot be deleted', async (kind) => {
  const response = await owner.sendRequest(`delete${kind}`, { params: groups[kind] });

  expect(response.body).toEqual({ error: 'staff_group_in_use', memberCount: 1 });
});

test("renaming a position renames it only for that branch's holders", async () => {
  await inviteMember(owner, { name: 'Zoe', branchIds: [south.id], position: 'Driver' });

  await owner.callRoute('updatePosition', { params: groups.Position, body: { name: 'Courier' } });

  const { items } = await owner.callRoute('listMembers', { query: { excludeSelf: true } });
  expect(items.map(({ position }) => position)).toEqual(['Courier', 'Driver']);
});

test("refuses a department outside the member's branches", async () => {
  const response = await owner.sendRequest('updateMember', {
    params: member,
    body: { branchIds: [south.id], departmentId: groups.Department.id },
  });

  expect(response.body.fields).toMatchObject([{ path: 'departmentId' }]);
});

test('moving a member to another branch clears their department', async () => {
  const movedMember = await owner.callRoute('updateMember', { params: member, body: { branchIds: [south.id] } });

  expect(movedMember.departmentId).toBeNull();
});
