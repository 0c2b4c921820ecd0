import { DAY_MS } from '@company-manager/domain';
import { decodeJwt, SignJWT } from 'jose';
import { expect, test } from 'vitest';
import { createTestCompany, signInUser } from '../../../factories/companies.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();

test.each(['getCurrentUser', 'getCompany'])('%s refuses a token after sign-out', async (routeName) => {
  const { owner } = await createTestCompany(server);

  await owner.callRoute('signOut');

  expect((await owner.sendRequest(routeName)).status).toBe(401);
});

test('refuses a token after 30 days', async () => {
  const client = await signInUser(server);

  server.clock.advanceTime(30 * DAY_MS);

  expect((await client.sendRequest('getCurrentUser')).status).toBe(401);
});

test('a renewed token outlives the original', async () => {
  const client = await signInUser(server);
  server.clock.advanceTime(20 * DAY_MS);
  const { token } = await client.callRoute('renewSession');

  server.clock.advanceTime(20 * DAY_MS);

  expect((await client.withToken(token).sendRequest('getCurrentUser')).status).toBe(200);
});

test('refuses a token that was signed with another key', async () => {
  const client = await signInUser(server);
  const { token } = await client.callRoute('renewSession');

  const forgedToken = await new SignJWT(decodeJwt(token)).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32));

  expect((await client.withToken(forgedToken).sendRequest('getCurrentUser')).status).toBe(401);
});
