import { once } from 'node:events';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signInByEmail } from '../dev/recording-mailer.ts';
import { createTemporaryInstallation } from '../dev/server-process.ts';
import { createTestCompany } from './factories/companies.ts';
import { buildCashSale, createTestShop } from './factories/trade.ts';

let installation;
beforeAll(async () => {
  installation = await createTemporaryInstallation();
});
afterAll(() => installation.dispose());

async function startProductionServer(options = {}) {
  const serverProcess = await installation.startProcess(options);
  return { ...serverProcess, mailer: installation.mailer, createClient: () => serverProcess.client };
}

test('serves the path from sign-in by SMTP to a Trial Balance with equal totals', async () => {
  const server = await startProductionServer();
  const { owner, pos, product } = await createTestShop(server, {
    settings: { financialMode: true },
    qty: 1,
    unitCostMinor: 2000,
    basePriceMinor: 5000,
  });

  await owner.callRoute('createSale', buildCashSale({ pos, product }));

  expect(await owner.callRoute('getTrialBalance')).toMatchObject({ totalDebitMinor: 9000, totalCreditMinor: 9000 });
});

test('logs neither tokens nor email addresses', async () => {
  let log = '';
  const server = await startProductionServer({ onLogLine: (line) => (log += line) });

  const client = await signInByEmail(server.client, server.mailer, 'private@example.com');
  await client.callRoute('getCurrentUser');

  await expect.poll(() => log).toContain('"route":"/me"');
  expect(log).not.toMatch(/private@example\.com|Bearer|eyJ/);
});

test('keeps an idle connection for longer than the 10 minutes of a proxy', async () => {
  const server = await startProductionServer();

  const { headers } = await fetch(`${server.url}/health`);

  expect(headers.get('keep-alive')).toBe('timeout=620');
});

test('finishes a request in progress before exiting on SIGTERM', async () => {
  let log = '';
  const server = await startProductionServer({ onLogLine: (line) => (log += line) });
  const { owner } = await createTestCompany(server);
  const connection = new pg.Client(installation.databaseUrl);
  await connection.connect();
  await connection.query('begin; lock table branches');
  const response = owner.sendRequest('listBranches');
  const selectWaiters = 'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  await expect.poll(async () => (await connection.query(selectWaiters)).rowCount, { timeout: 4000 }).toBe(1);

  const exit = once(server.childProcess, 'exit');
  server.childProcess.kill('SIGTERM');
  await expect.poll(() => log, { timeout: 4000 }).toContain('shutting down');
  await connection.end();

  expect({ status: (await response).status, exitCode: (await exit)[0] }).toEqual({ status: 200, exitCode: 0 });
});
