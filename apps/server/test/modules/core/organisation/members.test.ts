import { beforeEach, describe, expect, test } from 'vitest';
import { createBranch, createMember, createTestCompany, inviteMember } from '../../../factories/companies.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();
let owner;
let company;
let north;
let south;
let manager;

beforeEach(async () => {
  ({ owner, company } = await createTestCompany(server));
  north = await createBranch(owner, { name: 'North' });
  south = await createBranch(owner, { name: 'South' });
  manager = await createMember(server, company, { name: 'Mia', role: 'manager', branchIds: [north.id] });
});

function updateMember(client, member, body) {
  return client.sendRequest('updateMember', { params: member, body });
}

async function getOwnMember(client) {
  return { id: (await client.callRoute('getCurrentUser')).memberships[0].memberId };
}

async function listNames(query) {
  return (await owner.callRoute('listMembers', { query })).items.map((member) => member.name);
}

test.each([
  [{ role: 'agent' }, ['Ana']],
  [{ status: 'active' }, ['Mia', 'Olivia']],
  [{ search: 'MÍA' }, ['Mia']],
  [{ excludeSelf: true }, ['Ana', 'Mia']],
])('the filter %j lists %j', async (query, expectedNames) => {
  await inviteMember(owner, { name: 'Ana', role: 'agent' });

  expect(await listNames(query)).toEqual(expectedNames);
});

test('the branch filter includes descendants', async () => {
  const kiosk = await createBranch(owner, { parentId: south.id });
  await inviteMember(owner, { name: 'Ana', branchIds: [kiosk.id] });

  expect(await listNames({ branch: south.id })).toEqual(['Ana']);
});

test("an accountant does not get another person's email address", async () => {
  const { client } = await createMember(server, company, { role: 'accountant' });

  expect(await client.callRoute('getMember', { params: manager.member })).not.toHaveProperty('email');
});

test('a role change applies to the next request', async () => {
  await updateMember(owner, manager.member, { role: 'employee' });

  expect((await manager.client.sendRequest('listDepartments')).status).toBe(403);
});

test('a change of branches applies to the next request', async () => {
  await updateMember(owner, manager.member, { branchIds: [south.id] });

  expect((await manager.client.callRoute('listBranches')).items).toEqual([south]);
});

test('a member changes their own name', async () => {
  expect((await updateMember(manager.client, manager.member, { name: 'Mia Berg' })).body.name).toBe('Mia Berg');
});

test('an empty update changes nothing', async () => {
  const member = await inviteMember(owner, { branchIds: [north.id], position: 'Driver' });

  expect((await updateMember(owner, member, {})).body).toEqual(member);
});

describe('a manager', () => {
  test.each(['owner', 'manager', 'accountant'])("cannot change an employee's role to %s", async (role) => {
    const employee = await inviteMember(manager.client);

    expect((await updateMember(manager.client, employee, { role })).status).toBe(403);
  });

  test('cannot change their own role', async () => {
    expect((await updateMember(manager.client, manager.member, { role: 'owner' })).status).toBe(403);
  });

  test('cannot change their own branches', async () => {
    expect((await updateMember(manager.client, manager.member, { branchIds: [north.id, south.id] })).status).toBe(403);
  });

  test("keeps an employee's branches that are outside their scope", async () => {
    const employee = await inviteMember(owner, { branchIds: [south.id, north.id] });
    const kiosk = await createBranch(owner, { parentId: north.id });

    await updateMember(manager.client, employee, { branchIds: [kiosk.id] });

    expect((await owner.callRoute('getMember', { params: employee })).branchIds).toEqual([south.id, kiosk.id]);
  });
});

describe('the last Owner', () => {
  test('cannot be demoted, even with an invited Owner and an Owner API key', async () => {
    await inviteMember(owner, { role: 'owner' });
    await owner.callRoute('createApiKey', { body: { name: 'Suite', role: 'owner' } });

    expect((await updateMember(owner, await getOwnMember(owner), { role: 'manager' })).body.error).toBe('last_owner');
  });

  test('cannot leave', async () => {
    expect((await owner.sendRequest('offboardMember', { params: await getOwnMember(owner) })).body.error).toBe(
      'last_owner',
    );
  });

  test('remains when two Owners demote each other concurrently', async () => {
    const firstMember = await getOwnMember(owner);
    const second = await createMember(server, company, { role: 'owner' });

    const responses = await Promise.all([
      updateMember(owner, second.member, { role: 'agent' }),
      updateMember(second.client, firstMember, { role: 'agent' }),
    ]);

    expect(responses.filter((response) => response.status === 200)).toHaveLength(1);
  });
});
