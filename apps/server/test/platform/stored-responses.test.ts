import { DAY_MS } from '@company-manager/domain';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildCompanyInput,
  createBranch,
  createTestCompany,
  generateEmail,
  inviteMember,
} from '../factories/companies.ts';
import { createTestTeam } from '../factories/workforce.ts';
import { setUpTestServer } from '../support/test-server.ts';

const CONFLICT = { status: 409, body: { error: 'idempotency_conflict' } };

const server = setUpTestServer();
let owner, company, branch, member, addMember;

beforeEach(async () => {
  ({ owner, company, branch, member, addMember } = await createTestTeam(server));
});

function sendCustomer(client, fields) {
  return client.sendRequest('createContact', { body: { type: 'customer', name: 'Luna', ...fields } });
}

describe('a repeated client id', () => {
  test('conflicts if the values differ', async () => {
    const id = randomUUID();
    await sendCustomer(owner, { id, name: 'Luna' });

    expect(await sendCustomer(owner, { id, name: 'Sol' })).toEqual(CONFLICT);
  });

  test('conflicts if another member sends it', async () => {
    const { client: secondOwner } = await addMember({ role: 'owner' });
    const id = randomUUID();
    await sendCustomer(owner, { id });

    expect(await sendCustomer(secondOwner, { id })).toEqual(CONFLICT);
  });

  test.each([{ role: 'employee' }, { branchIds: [] }])('conflicts after its sender was given %j', async (body) => {
    const manager = await addMember({ role: 'manager' });
    const id = randomUUID();
    await sendCustomer(manager.client, { id });

    await owner.callRoute('updateMember', { params: manager.member, body });

    expect(await sendCustomer(manager.client, { id })).toEqual(CONFLICT);
  });

  test('is accepted if the first request was refused', async () => {
    const id = randomUUID();
    const refusedResponse = await sendCustomer(owner, { id, branchId: randomUUID() });

    const response = await sendCustomer(owner, { id });

    expect([refusedResponse.status, response.status]).toEqual([404, 200]);
  });

  test('returns the first response to the invitation of a person who had left', async () => {
    const email = generateEmail();
    const { id: memberId } = await inviteMember(owner, { email });
    await owner.callRoute('revokeInvitation', { params: { memberId } });
    const id = randomUUID();
    await inviteMember(owner, { id, email });

    expect(await inviteMember(owner, { id, email })).toMatchObject({ id: memberId, status: 'invited' });
  });

  test.each([
    { ageMs: 7 * DAY_MS, expectedStatus: 200 },
    { ageMs: 7 * DAY_MS + 1, expectedStatus: 409 },
  ])('responds $expectedStatus after $ageMs ms', async ({ ageMs, expectedStatus }) => {
    const id = randomUUID();
    await sendCustomer(owner, { id });
    server.clock.advanceTime(ageMs);

    await server.runScheduledJob('delete_expired_responses');

    expect((await sendCustomer(owner, { id })).status).toBe(expectedStatus);
  });
});

describe('a new client id', () => {
  test('conflicts with an id that the server generated', async () => {
    const { body: customer } = await sendCustomer(owner, { id: undefined });

    expect(await sendCustomer(owner, { id: customer.id })).toEqual(CONFLICT);
  });

  test.each(['company', 'branch', 'member'])('of a contact conflicts with the id of a %s', async (recordType) => {
    const { id } = { company, branch, member }[recordType];

    expect(await sendCustomer(owner, { id })).toEqual(CONFLICT);
  });

  test('conflicts with the id of a deleted record', async () => {
    const body = { memberId: member.id, score: 3 };
    const { id } = await owner.callRoute('createPerformanceReview', { body });
    await owner.callRoute('deletePerformanceReview', { params: { id } });

    expect(await owner.sendRequest('createPerformanceReview', { body: { ...body, id } })).toEqual(CONFLICT);
  });

  test("of a branch conflicts with the id of another company's branch", async () => {
    const { id } = await createBranch((await createTestCompany(server)).owner);

    expect(await owner.sendRequest('createBranch', { body: { id, name: 'North' } })).toEqual(CONFLICT);
  });

  test("of a company conflicts with another company's id", async () => {
    const { company: otherCompany } = await createTestCompany(server);

    expect(await owner.sendRequest('createCompany', { body: buildCompanyInput({ id: otherCompany.id }) })).toEqual(
      CONFLICT,
    );
  });

  test("of a contact may equal the id of another company's contact", async () => {
    const { owner: otherOwner } = await createTestCompany(server);
    const id = randomUUID();
    await sendCustomer(otherOwner, { id, name: 'Sol' });

    expect((await sendCustomer(owner, { id, name: 'Luna' })).body).toMatchObject({ id, name: 'Luna' });
  });
});

test('the response that created a company expires too', async () => {
  const { id } = await owner.callRoute('createCompany', { body: buildCompanyInput({ id: randomUUID() }) });
  server.clock.advanceTime(8 * DAY_MS);

  await server.runScheduledJob('delete_expired_responses');

  expect((await server.pool.query('select from stored_responses where id = $1', [id])).rowCount).toBe(0);
});
