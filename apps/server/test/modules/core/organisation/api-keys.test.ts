import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createBranch, createTestCompany, generateEmail } from '../../../factories/companies.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  ({ owner } = await createTestCompany(server));
});

async function createApiKey(overrides = {}) {
  const apiKey = await owner.callRoute('createApiKey', { body: { name: 'Web shop', role: 'owner', ...overrides } });
  return { apiKey, client: server.createClient().withToken(apiKey.secret) };
}

test('a key has the scope of its role and branches', async () => {
  const north = await createBranch(owner, { name: 'North' });
  await createBranch(owner, { name: 'South' });
  const { client } = await createApiKey({ role: 'manager', branchIds: [north.id] });

  expect((await client.callRoute('listBranches')).items).toEqual([north]);
});

test('the secret is not stored', async () => {
  const { apiKey } = await createApiKey({ id: randomUUID() });

  const { rows } = await server.pool.query(`
    select members::text from members
    union all select audit_events::text from audit_events
    union all select stored_responses::text from stored_responses`);

  expect(JSON.stringify(rows)).not.toContain(apiKey.secret.slice(4));
});

test('the list shows only the end of the secret', async () => {
  const { secret, ...listedFields } = (await createApiKey()).apiKey;

  expect((await owner.callRoute('listApiKeys')).items).toEqual([{ ...listedFields, secretSuffix: secret.slice(-4) }]);
});

test('a revoked key is refused on its next request', async () => {
  const { apiKey, client } = await createApiKey();

  await owner.callRoute('revokeApiKey', { params: apiKey });

  expect((await client.sendRequest('getCompany')).status).toBe(401);
});

test('a repeated creation replaces the secret', async () => {
  const id = randomUUID();
  const first = await createApiKey({ id });

  const second = await createApiKey({ id });

  const responses = await Promise.all([first, second].map(({ client }) => client.sendRequest('getCompany')));
  expect(responses).toMatchObject([{ status: 401 }, { status: 200 }]);
});

test('a repeated creation does not restore a revoked key', async () => {
  const id = randomUUID();
  const { apiKey } = await createApiKey({ id });
  await owner.callRoute('revokeApiKey', { params: apiKey });

  await expect(createApiKey({ id })).rejects.toThrow('not_found');
});

test('a key cannot select another company', async () => {
  const { client } = await createApiKey();
  const { company } = await createTestCompany(server);

  expect((await client.withHeaders({ 'x-company-id': company.id }).sendRequest('getCompany')).status).toBe(403);
});

test.each(['createApiKey', 'inviteMember'])(
  'an Owner key cannot grant the Owner role through %s',
  async (routeName) => {
    const { client } = await createApiKey();

    const response = await client.sendRequest(routeName, {
      body: { name: 'Other', email: generateEmail(), role: 'owner' },
    });

    expect(response.status).toBe(403);
  },
);

test.each(['listMembers', 'listMemberNames'])('%s omits keys', async (routeName) => {
  await createApiKey();

  expect((await owner.callRoute(routeName)).items).toMatchObject([{ name: 'Olivia' }]);
});

test("history attributes a key's change to the key", async () => {
  const { client } = await createApiKey({ name: 'Web shop' });
  const { id } = await createBranch(client);

  const { items } = await owner.callRoute('listRecordHistory', { params: { entity: 'branches', id } });

  expect(items).toMatchObject([{ actorName: 'Web shop', actorKind: 'api_key' }]);
});
