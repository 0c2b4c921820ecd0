import { expect, test } from 'vitest';
import { createBranch } from '../../../factories/companies.ts';
import { createTestTeam, reloadShift, startShift } from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

test('a member who has left is refused on their next request', async () => {
  const { employee, member, addMember } = await createTestTeam(server);
  const manager = await addMember({ role: 'manager' });

  await manager.client.callRoute('offboardMember', { params: member });

  expect((await employee.sendRequest('getCompany')).status).toBe(403);
});

test('closes and flags the open shift', async () => {
  const { owner, employee, member } = await createTestTeam(server);
  const shift = await startShift(employee);
  server.clock.setTime('2026-03-15T14:00:00.000Z');

  await owner.callRoute('offboardMember', { params: member });

  expect(await reloadShift(owner, shift)).toMatchObject({
    clockOut: '2026-03-15T14:00:00.000Z',
    flagReasons: ['member_left'],
  });
});

test('a manager cannot offboard an employee who also works outside their scope', async () => {
  const { owner, branch, addMember } = await createTestTeam(server);
  const south = await createBranch(owner, { name: 'South' });
  const manager = await addMember({ role: 'manager' });
  const { member } = await addMember({ role: 'employee', branchIds: [branch.id, south.id] });

  expect((await manager.client.sendRequest('offboardMember', { params: member })).status).toBe(403);
});

test.each([
  ['resendInvitation', 'forbidden'],
  ['inviteMember', 'duplicate_value'],
])("a manager cannot restore a former member's access through %s", async (routeName, expectedError) => {
  const { owner, member, addMember } = await createTestTeam(server);
  const manager = await addMember({ role: 'manager' });
  await owner.callRoute('offboardMember', { params: member });

  const response = await manager.client.sendRequest(routeName, {
    params: { memberId: member.id },
    body: { name: member.name, email: member.email, role: member.role },
  });

  expect(response.body.error).toBe(expectedError);
});

test('a former member cannot rejoin with their old invitation', async () => {
  const { owner, employee, member } = await createTestTeam(server);
  await owner.callRoute('offboardMember', { params: member });

  const response = await employee.sendRequest('acceptInvitation', { params: { memberId: member.id } });

  expect(response.body.error).toBe('invitation_not_pending');
});
