// Takes each create route's valid input from the access tests, and sends it again with the same client id.
import { routes } from '@company-manager/contract';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { createScenario } from './access/scenario.ts';
import { createBranch, createMember, createTestCompany, generateEmail, inviteMember } from './factories/companies.ts';
import { setUpTestServer } from './support/test-server.ts';

/** The POST routes that need not be idempotent, by reason. */
const EXEMPT_ROUTES = {
  'It changes the status of an existing record, which a repeat cannot change again': [
    'allocateAsset',
    'declineDocument',
    'declineInvitation',
    'offboardMember',
    'retireAsset',
    'returnAsset',
    'reverseJournalEntry',
    'revokeInvitation',
    'sendDocument',
    'signDocument',
    'startAssetMaintenance',
    'voidBalanceAdjustment',
    'voidCompEntry',
    'voidPayment',
    'voidStockDoc',
  ],
  'Each call is meant to send another email': ['remindSigners', 'requestEmailCode', 'resendInvitation'],
  'It consumes a single-use code or challenge': ['createPasskeySession', 'createSession', 'registerPasskey'],
  'Its result is listed nowhere, and expires if unused': [
    'createUpload',
    'startPasskeyRegistration',
    'startPasskeySignIn',
  ],
};
const ROUTES_WITH_SERVER_IDS = ['createApiKey', 'inviteMember'];

const server = setUpTestServer();
const areas = Object.values(import.meta.glob('./access/expectations/*.ts', { eager: true }));

function hasClientId({ body }) {
  const bodySchemas = body?.type === 'variant' ? body.options : [body];
  return bodySchemas.every((schema) => schema?.entries?.id);
}

test('every POST route is idempotent or exempt', () => {
  const unsafeRouteNames = Object.keys(routes).filter(
    (name) => routes[name].method === 'POST' && !routes[name].isIdempotent,
  );

  expect(unsafeRouteNames.toSorted()).toEqual(Object.values(EXEMPT_ROUTES).flat().toSorted());
});

const createCases = areas.flatMap(({ createFixtures, expectations }) =>
  Object.entries(expectations)
    .filter(([name]) => routes[name].isIdempotent && (name.startsWith('create') || hasClientId(routes[name])))
    .map(([routeName, { buildInput }]) => ({ routeName, buildInput, createFixtures })),
);

test.each(createCases)('$routeName creates one record for two copies of a request', async (createCase) => {
  const { routeName, buildInput, createFixtures } = createCase;
  const scenario = await createScenario(server);
  const records = await createFixtures(scenario);
  const { params, body } = await buildInput({ ...scenario, ...records, ...records.shared });
  const id = randomUUID();
  const sendCopy = () => scenario.owner.callRoute(routeName, { params, body: { ...body, id } });

  const [first, second] = await Promise.all([sendCopy(), sendCopy()]);

  const expectedId = ROUTES_WITH_SERVER_IDS.includes(routeName) ? first.id : id;
  expect([first.id, second.id]).toEqual([expectedId, expectedId]);
});

describe('a client id', () => {
  const CONFLICT = { status: 409, body: { error: 'idempotency_conflict' } };
  let owner, company;

  beforeAll(async () => {
    ({ owner, company } = await createTestCompany(server));
  });

  function sendCustomer(client, fields) {
    return client.sendRequest('createContact', { body: { type: 'customer', name: 'Luna', ...fields } });
  }

  test('conflicts when it is repeated with other values', async () => {
    const id = randomUUID();
    await sendCustomer(owner, { id, name: 'Luna' });

    expect(await sendCustomer(owner, { id, name: 'Sol' })).toEqual(CONFLICT);
  });

  test('conflicts when another member repeats it', async () => {
    const { client: secondOwner } = await createMember(server, company, { role: 'owner' });
    const id = randomUUID();
    await sendCustomer(owner, { id });

    expect(await sendCustomer(secondOwner, { id })).toEqual(CONFLICT);
  });

  test('conflicts with an id that the server generated', async () => {
    const { body: customer } = await sendCustomer(owner, { id: undefined });

    expect(await sendCustomer(owner, { id: customer.id })).toEqual(CONFLICT);
  });

  test("conflicts with the id of another company's branch", async () => {
    const { id } = await createBranch((await createTestCompany(server)).owner);

    expect(await owner.sendRequest('createBranch', { body: { id, name: 'North' } })).toEqual(CONFLICT);
  });

  test('stays usable after a refused request', async () => {
    const id = randomUUID();
    const refusedResponse = await sendCustomer(owner, { id, branchId: randomUUID() });

    const response = await sendCustomer(owner, { id });

    expect([refusedResponse.status, response.status]).toEqual([404, 200]);
  });

  test('makes the invitation of a person who has left safe to repeat', async () => {
    const email = generateEmail();
    const { id: memberId } = await inviteMember(owner, { email });
    await owner.callRoute('revokeInvitation', { params: { memberId } });
    const id = randomUUID();
    await inviteMember(owner, { id, email });

    expect(await inviteMember(owner, { id, email })).toMatchObject({ id: memberId, status: 'invited' });
  });

  test('replaces the secret of an API key when it is repeated', async () => {
    const body = { id: randomUUID(), name: 'Shop', role: 'owner' };
    const firstKey = await owner.callRoute('createApiKey', { body });

    const secondKey = await owner.callRoute('createApiKey', { body });

    const responses = await Promise.all(
      [firstKey, secondKey].map(({ secret }) => server.createClient().withToken(secret).sendRequest('getCompany')),
    );
    expect(responses).toMatchObject([{ status: 401 }, { status: 200 }]);
  });
});
