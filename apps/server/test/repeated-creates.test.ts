// Takes each create route's valid input from the access tests, and sends it again with the same client id.
import { routes } from '@company-manager/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createScenario } from './access/scenario.ts';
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
