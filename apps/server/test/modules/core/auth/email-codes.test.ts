import { MINUTE_MS } from '@company-manager/domain';
import { expect, test, vi } from 'vitest';
import { generateEmail, signInUser } from '../../../factories/companies.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

function requestCode(email, client = server.createClient()) {
  return client.sendRequest('requestEmailCode', { body: { email } });
}

async function createCode() {
  const email = generateEmail();
  await requestCode(email);
  const code = server.mailer.getSignInCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function submitCode(email, code) {
  return server.createClient().sendRequest('createSession', { body: { email, code } });
}

function repeatConcurrently(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, sendRequest));
}

test('signs in with the emailed code, whatever the case of the address', async () => {
  const { email, code } = await createCode();

  const { body } = await submitCode(` ${email.toUpperCase()} `, code);

  expect(await server.createClient().withToken(body.token).callRoute('getCurrentUser')).toMatchObject({ email });
});

test('accepts a code only once, also under concurrency', async () => {
  const { email, code } = await createCode();

  const responses = await repeatConcurrently(4, () => submitCode(email, code));

  expect(responses.map((response) => response.status).sort()).toEqual([200, 401, 401, 401]);
});

test.each([
  { ageMs: 10 * MINUTE_MS, expectedStatus: 200 },
  { ageMs: 10 * MINUTE_MS + 1, expectedStatus: 401 },
])('responds $expectedStatus to a code that is $ageMs ms old', async ({ ageMs, expectedStatus }) => {
  const { email, code } = await createCode();
  server.clock.advanceTime(ageMs);

  expect((await submitCode(email, code)).status).toBe(expectedStatus);
});

test.each([
  { failureCount: 4, expectedStatus: 200 },
  { failureCount: 5, expectedStatus: 401 },
])(
  'responds $expectedStatus to the right code after $failureCount wrong ones',
  async ({ failureCount, expectedStatus }) => {
    const { email, code, wrongCode } = await createCode();
    await repeatConcurrently(failureCount, () => submitCode(email, wrongCode));

    expect((await submitCode(email, code)).status).toBe(expectedStatus);
  },
);

test('refuses a code after a newer one was requested', async () => {
  const { email, code } = await createCode();
  await requestCode(email);

  expect((await submitCode(email, code)).status).toBe(401);
});

test('does not store the code', async () => {
  const { email, code } = await createCode();

  const { codeHash } = await server.database
    .selectFrom('emailCodes')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

  expect(codeHash.includes(code)).toBe(false);
});

test('responds alike for known and unknown addresses', async () => {
  const knownEmail = generateEmail();
  await signInUser(server, knownEmail);

  expect(await requestCode(knownEmail)).toEqual(await requestCode(generateEmail()));
});

test('refuses a sixth code for one address within 15 minutes', async () => {
  const email = generateEmail();
  await repeatConcurrently(5, () => requestCode(email));

  expect(await requestCode(email)).toEqual({ status: 429, body: { error: 'rate_limited', retryAfterSeconds: 900 } });
});

test('serves 300 addresses from one client before limiting it', async () => {
  const client = server.createClient();
  const statuses = [];

  for (let index = 0; index < 301; index++) {
    statuses.push((await requestCode(generateEmail(), client)).status);
  }

  expect(statuses).toEqual([...Array(300).fill(200), 429]);
});

test('responds 503 when the email cannot be sent', async () => {
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('simulated SMTP failure'));

  expect((await requestCode(generateEmail())).status).toBe(503);
});
