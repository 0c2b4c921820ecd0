import { routes } from '@company-manager/contract';
import { expect, test } from 'vitest';
import { createTestCompany } from '../../factories/companies.ts';
import { setUpTestServer } from '../../support/test-server.ts';

const server = setUpTestServer();

test('/openapi.json describes exactly the routes of the route table', async () => {
  const { paths } = (await server.fastify.inject('/openapi.json')).json();

  const operationIds = Object.values(paths).flatMap((path) =>
    Object.values(path).flatMap((operation) => operation.operationId ?? []),
  );

  expect(operationIds.sort()).toEqual(Object.keys(routes).sort());
});

test.each([
  { description: 'malformed JSON', body: '{', expectedStatus: 400, error: 'invalid_request' },
  {
    description: 'a body over 1 MB',
    body: `"${'a'.repeat(1024 * 1024)}"`,
    expectedStatus: 413,
    error: 'payload_too_large',
  },
])('responds $expectedStatus to $description', async ({ body, expectedStatus, error }) => {
  const response = await server.fastify.inject({
    method: 'POST',
    url: '/auth/email-codes',
    headers: { 'content-type': 'application/json' },
    body,
  });

  expect([response.statusCode, response.json().error]).toEqual([expectedStatus, error]);
});

test('responds 503 when the connection is lost during a request', async () => {
  const { owner } = await createTestCompany(server);
  const connection = await server.pool.connect();
  await connection.query('begin; lock table branches');

  const response = owner.sendRequest('listBranches');
  const terminateWaiters = `select pg_terminate_backend(pid) from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  await expect.poll(async () => (await connection.query(terminateWaiters)).rowCount, { timeout: 4000 }).toBe(1);
  await connection.query('rollback');
  connection.release();

  expect(await response).toEqual({ status: 503, body: { error: 'service_unavailable' } });
});

test('responds 503 when a request exceeds the lock timeout', async () => {
  const { owner } = await createTestCompany(server);
  const connection = await server.pool.connect();
  await connection.query('begin; lock table branches');

  const response = await owner.sendRequest('listBranches');
  await connection.query('rollback');
  connection.release();

  expect(response).toEqual({ status: 503, body: { error: 'service_unavailable' } });
});
