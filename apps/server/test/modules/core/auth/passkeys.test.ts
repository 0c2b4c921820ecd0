import { MINUTE_MS } from '@company-manager/domain';
import { beforeEach, expect, test } from 'vitest';
import { SoftwareAuthenticator } from '../../../../dev/software-authenticator.ts';
import { signInUser } from '../../../factories/companies.ts';
import { buildAuthenticationInput, buildRegistrationInput, registerPasskey } from '../../../factories/passkeys.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const FINGERPRINT = Array(32).fill('00').join(':');
const INVALID_PASSKEY = { error: 'invalid_passkey' };

const server = setUpTestServer({
  APPLICATION_ID: 'com.acme.manager',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
});
let client;
let authenticator;
let passkey;

beforeEach(async () => {
  client = await signInUser(server);
  ({ authenticator, passkey } = await registerPasskey(client));
});

async function signIn(input) {
  const anonymous = server.createClient();
  return anonymous.sendRequest(
    'createPasskeySession',
    input ?? (await buildAuthenticationInput(anonymous, authenticator)),
  );
}

test.each(['https://manager.example.com', `android:apk-key-hash:${'A'.repeat(43)}`])(
  'signs the user in from origin %s',
  async (origin) => {
    authenticator.origin = origin;

    const { body } = await signIn();

    expect(await client.withToken(body.token).callRoute('getCurrentUser')).toEqual(
      await client.callRoute('getCurrentUser'),
    );
  },
);

test.each([
  ['a wrong web origin', { origin: 'https://other.example.com' }],
  ['an unlisted Android certificate', { origin: `android:apk-key-hash:${'B'.repeat(43)}` }],
  ['no user verification', { flags: 0x01 }],
  ['a signature from another key', { keyPair: new SoftwareAuthenticator().keyPair }],
])('refuses a sign-in with %s', async (_description, overrides) => {
  Object.assign(authenticator, overrides);

  expect((await signIn()).body).toEqual(INVALID_PASSKEY);
});

test('accepts a sign-in challenge only once, also under concurrency', async () => {
  const input = await buildAuthenticationInput(client, authenticator);

  const responses = await Promise.all([signIn(input), signIn(input), signIn(input)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409]);
});

test('refuses a challenge that is more than 5 minutes old', async () => {
  const input = await buildAuthenticationInput(client, authenticator);
  server.clock.advanceTime(5 * MINUTE_MS + 1);

  expect((await signIn(input)).body).toEqual(INVALID_PASSKEY);
});

test('refuses a removed passkey', async () => {
  await client.callRoute('deletePasskey', { params: passkey });

  expect((await signIn()).body).toEqual(INVALID_PASSKEY);
});

test('refuses a registration from a wrong origin', async () => {
  const otherAuthenticator = Object.assign(new SoftwareAuthenticator(), { origin: 'https://other.example.com' });

  const response = await client.sendRequest(
    'registerPasskey',
    await buildRegistrationInput(client, otherAuthenticator),
  );

  expect(response.body).toEqual(INVALID_PASSKEY);
});

test("refuses to register another user's credential id", async () => {
  const otherClient = await signInUser(server);

  const response = await otherClient.sendRequest(
    'registerPasskey',
    await buildRegistrationInput(otherClient, authenticator),
  );

  expect(response.body).toEqual(INVALID_PASSKEY);
});

test('refuses a malformed credential', async () => {
  const credential = { id: 'AAAA', response: { clientDataJSON: 'AAAA', attestationObject: 'AAAA' } };

  const response = await client.sendRequest('registerPasskey', { body: { name: 'Phone', credential } });

  expect(response.body).toEqual(INVALID_PASSKEY);
});

test.each([
  ['apple-app-site-association', { webcredentials: { apps: ['ABCDE12345.com.acme.manager'] } }],
  ['assetlinks.json', [{ target: { package_name: 'com.acme.manager', sha256_cert_fingerprints: [FINGERPRINT] } }]],
])('serves %s', async (fileName, expectedContent) => {
  expect((await server.fastify.inject(`/.well-known/${fileName}`)).json()).toMatchObject(expectedContent);
});
