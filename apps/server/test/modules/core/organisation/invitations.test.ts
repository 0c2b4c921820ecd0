import { beforeEach, expect, test } from 'vitest';
import {
  createBranch,
  createMember,
  createTestCompany,
  generateEmail,
  inviteMember,
  signInUser,
} from '../../../factories/companies.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();
let owner;
let company;
let member;
let invitee;
let invitationInput;

beforeEach(async () => {
  ({ owner, company } = await createTestCompany(server, { name: 'Acme' }));
  member = await inviteMember(owner, { role: 'agent' });
  invitee = await signInUser(server, member.email);
  invitationInput = { params: { memberId: member.id } };
});

async function listInvitationEmails() {
  await server.runPendingJobs();
  return server.mailer.messages.filter(({ to, subject }) => to === member.email && subject.startsWith('Join Acme'));
}

test('the email names the server and the address to sign in with', async () => {
  const [{ text }] = await listInvitationEmails();

  expect(text).toContain('server address: https://manager.example.com');
  expect(text).toContain(`Sign in with ${member.email}`);
});

test('resending sends another email', async () => {
  await server.runPendingJobs();

  await owner.callRoute('resendInvitation', invitationInput);

  expect(await listInvitationEmails()).toHaveLength(2);
});

test('a pending invitation grants no access', async () => {
  expect((await invitee.sendRequest('getCompany')).status).toBe(403);
});

test('accepting replaces the invitation with a membership', async () => {
  await invitee.callRoute('acceptInvitation', invitationInput);

  expect(await invitee.callRoute('getCurrentUser')).toMatchObject({
    invitations: [],
    memberships: [{ companyId: company.id, role: 'agent' }],
  });
});

test('accepting again returns the same membership', async () => {
  const membership = await invitee.callRoute('acceptInvitation', invitationInput);

  expect(await invitee.callRoute('acceptInvitation', invitationInput)).toEqual(membership);
});

test('declining shows the Owner that the person did not join', async () => {
  await invitee.callRoute('declineInvitation', invitationInput);

  expect(await owner.callRoute('getMember', { params: member })).toMatchObject({ status: 'left', hasJoined: false });
});

test('a revoked invitation cannot be accepted', async () => {
  await owner.callRoute('revokeInvitation', invitationInput);

  expect((await invitee.sendRequest('acceptInvitation', invitationInput)).body.error).toBe('invitation_not_pending');
});

test('refuses a second invitation to one address, whatever its case', async () => {
  const response = await owner.sendRequest('inviteMember', {
    body: { name: 'Sam', role: 'agent', email: member.email.toUpperCase() },
  });

  expect(response.body).toEqual({ error: 'duplicate_value', field: 'email' });
});

test('inviting the address of a revoked invitation reuses its record', async () => {
  await owner.callRoute('revokeInvitation', invitationInput);

  const reinvitedMember = await inviteMember(owner, { email: member.email, role: 'manager' });

  expect(reinvitedMember).toMatchObject({ id: member.id, role: 'manager', status: 'invited' });
});

test("an invitation defaults to the company's only branch", async () => {
  const branch = await createBranch(owner);

  expect((await inviteMember(owner)).branchIds).toEqual([branch.id]);
});

test.each([
  ['owner', 403],
  ['manager', 403],
  ['accountant', 403],
  ['employee', 200],
  ['agent', 200],
])("a manager's invitation with role %s responds %i", async (role, expectedStatus) => {
  const branch = await createBranch(owner);
  const { client } = await createMember(server, company, { role: 'manager', branchIds: [branch.id] });

  const response = await client.sendRequest('inviteMember', { body: { name: 'Kim', email: generateEmail(), role } });

  expect(response.status).toBe(expectedStatus);
});
