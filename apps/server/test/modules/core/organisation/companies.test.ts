import { describe, expect, test } from 'vitest';
import { buildCompanyInput, createTestCompany, signInUser } from '../../../factories/companies.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

test('the creator of a company becomes its Owner', async () => {
  const client = await signInUser(server);

  await client.callRoute('createCompany', { body: buildCompanyInput({ name: 'Acme', ownerName: 'Olivia' }) });

  const { memberships } = await client.callRoute('getCurrentUser');
  expect(memberships).toMatchObject([{ name: 'Olivia', role: 'owner', company: { name: 'Acme' } }]);
});

test('a new company is in operational mode', async () => {
  const client = await signInUser(server);

  const company = await client.callRoute('createCompany', { body: buildCompanyInput() });

  expect(company.financialMode).toBe(false);
});

test.each([
  ['currency', 'EURO'],
  ['timeZone', 'Mars/Olympus'],
  ['timeZone', '+02:00'],
  ['fiscalStart', '2026-02-30'],
  ['name', '  '],
  ['name', 'A\0B'],
])('rejects %s %j', async (path, value) => {
  const client = await signInUser(server);

  const response = await client.sendRequest('createCompany', { body: buildCompanyInput({ [path]: value }) });

  expect(response).toMatchObject({ status: 400, body: { error: 'invalid_request', fields: [{ path }] } });
});

// Node's time zone data has this obsolete name, and PostgreSQL's does not.
test.each(['createCompany', 'updateCompany'])(
  '%s rejects a time zone that the database does not know',
  async (routeName) => {
    const { owner } = await createTestCompany(server);

    const response = await owner.sendRequest(routeName, { body: buildCompanyInput({ timeZone: 'US/Pacific-New' }) });

    expect(response).toMatchObject({ status: 400, body: { fields: [{ path: 'timeZone' }] } });
  },
);

test('X-Company-Id selects one of several companies', async () => {
  const { owner } = await createTestCompany(server);
  const secondCompany = await owner.callRoute('createCompany', { body: buildCompanyInput({ name: 'Second' }) });

  const company = await owner.withHeaders({ 'x-company-id': secondCompany.id }).callRoute('getCompany');

  expect(company.name).toBe('Second');
});

test('requires X-Company-Id from a user with several companies', async () => {
  const { owner } = await createTestCompany(server);
  await owner.callRoute('createCompany', { body: buildCompanyInput() });

  expect((await owner.sendRequest('getCompany')).body).toMatchObject({ fields: [{ path: 'X-Company-Id' }] });
});

test('refuses the X-Company-Id of a company that the user does not belong to', async () => {
  const { owner } = await createTestCompany(server);
  const { company: otherCompany } = await createTestCompany(server);

  const response = await owner.withHeaders({ 'x-company-id': otherCompany.id }).sendRequest('getCompany');

  expect(response.status).toBe(403);
});

describe('with a list in COMPANY_CREATOR_EMAILS', () => {
  const restrictedServer = setUpTestServer({ COMPANY_CREATOR_EMAILS: 'Listed@example.com, other@example.com' });

  test.each([
    ['listed@example.com', 200],
    ['unlisted@example.com', 403],
  ])('company creation by %s responds %i', async (email, expectedStatus) => {
    const client = await signInUser(restrictedServer, email);

    expect((await client.sendRequest('createCompany', { body: buildCompanyInput() })).status).toBe(expectedStatus);
  });
});
