import { once } from 'node:events';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryInstallation } from '../../../../dev/server-process.ts';
import { createBranch, createTestCompany } from '../../../factories/companies.ts';
import { uploadWorkbook } from '../../../factories/spreadsheets.ts';
import { createContact } from '../../../factories/trade.ts';

const POLL_OPTIONS = { timeout: 30_000 };

test('an import whose process is killed between its batches finishes later without duplicates', async () => {
  const installation = await createTemporaryInstallation();
  const connection = new pg.Client(installation.databaseUrl);
  await connection.connect();
  onTestFinished(async () => {
    await connection.end();
    await installation.dispose();
  });
  const { childProcess, client, url } = await installation.startProcess();
  const server = { mailer: installation.mailer, createClient: () => client };
  const { owner } = await createTestCompany(server);
  await createBranch(owner);
  await createContact(owner, { taxId: 'LOCKED' });
  // Of 200 rows with one name, row 120 updates a contact that this test locks, which blocks the third batch.
  const rows = Array.from({ length: 200 }, (_, index) => ['Ali', index === 120 ? 'LOCKED' : null, 1]);
  const input = await uploadWorkbook(server, owner, 'customers', [['Name', 'Tax ID', 'Opening balance'], ...rows]);
  await connection.query('begin; select from contacts for update');
  const { id } = await owner.callRoute('createImport', input);
  const getImport = () => owner.callRoute('getImport', { params: { id } });
  await expect.poll(getImport, POLL_OPTIONS).toMatchObject({ status: 'validating', createdCount: 100 });

  childProcess.kill('SIGKILL');
  await once(childProcess, 'exit');
  await connection.query('rollback');
  await installation.startProcess({ port: Number(new URL(url).port) });
  // Enqueues what the two-minute schedule would.
  await connection.query(
    `select graphile_worker.add_job('enqueue_for_each_company', '{"name": "resume_import_workbook"}')`,
  );

  await expect.poll(getImport, POLL_OPTIONS).toMatchObject({ status: 'done', createdCount: 199, updatedCount: 1 });
  const totals = await connection.query(`select (select count(*)::int from contacts) as "contactCount",
    (select sum(amount_minor)::int from balance_adjustments) as "balanceMinor"`);
  expect(totals.rows).toEqual([{ contactCount: 200, balanceMinor: 20_000 }]);
});
