import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBranch, createMember, createTestCompany, generateEmail } from '../../../factories/companies.ts';
import {
  buildNumberCell,
  downloadWorkbook,
  importWorkbook,
  previewWorkbook,
  readRecords,
  uploadWorkbook,
} from '../../../factories/spreadsheets.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const CUSTOMER_ROWS = [
  ['Name', 'Phone'],
  ['Luna', '1'],
  [null, buildNumberCell(2, '0000')],
  ['Sol', '3'],
];

const server = setUpTestServer();

async function downloadSkippedRows(client) {
  const { id } = await importWorkbook(server, client, 'customers', CUSTOMER_ROWS);
  return downloadWorkbook(server, await client.callRoute('getSkippedRows', { params: { id } }));
}

test('a preview writes nothing', async () => {
  const { owner } = await createTestCompany(server);

  await previewWorkbook(server, owner, 'customers', CUSTOMER_ROWS);

  expect((await owner.callRoute('listContacts')).items).toEqual([]);
});

test('a repeated request queues one import', async () => {
  const { owner } = await createTestCompany(server);
  const input = await uploadWorkbook(server, owner, 'customers', CUSTOMER_ROWS, { id: randomUUID() });

  await owner.callRoute('createImport', input);
  await owner.callRoute('createImport', input);

  expect((await owner.callRoute('listImports')).items).toHaveLength(1);
});

test('a queued import sees the records of the import before it', async () => {
  const { owner } = await createTestCompany(server);
  await owner.callRoute('createImport', await uploadWorkbook(server, owner, 'branches', [['Name'], ['East']]));

  const result = await importWorkbook(server, owner, 'customers', [
    ['Name', 'Branch'],
    ['Luna', 'East'],
  ]);

  expect(result).toMatchObject({ status: 'done', createdCount: 1 });
});

test('imported records are audited as changes by the member', async () => {
  const { owner } = await createTestCompany(server);

  await importWorkbook(server, owner, 'customers', CUSTOMER_ROWS);

  const { items } = await owner.callRoute('listAuditEvents', { query: { entity: 'contacts' } });
  expect(items.map((event) => event.actorName)).toEqual(['Olivia', 'Olivia']);
});

test('a row that only its use case rejects is skipped without its batch', async () => {
  const { owner } = await createTestCompany(server);
  await createBranch(owner, { name: 'South' });
  await owner.callRoute('createDepartment', {
    body: { name: 'Sales', branchId: (await createBranch(owner, { name: 'North' })).id },
  });
  const rows = ['North', 'South', 'North'].map((branchName) => ['Sam', generateEmail(), branchName, 'Sales']);

  const result = await importWorkbook(server, owner, 'people', [['Name', 'Email', 'Branch', 'Department'], ...rows]);

  expect(result).toMatchObject({ createdCount: 2, rowErrors: [{ rowNumber: 3, columnName: 'Department' }] });
});

test('an import fails if its member loses the permission while it is queued', async () => {
  const { owner, company } = await createTestCompany(server);
  const { client, member } = await createMember(server, company, {
    role: 'manager',
    branchIds: [(await createBranch(owner)).id],
  });
  const { id } = await client.callRoute(
    'createImport',
    await uploadWorkbook(server, client, 'customers', CUSTOMER_ROWS),
  );

  await owner.callRoute('updateMember', { params: { id: member.id }, body: { role: 'employee' } });
  await server.runPendingJobs();

  expect(await owner.callRoute('getImport', { params: { id } })).toMatchObject({ status: 'failed', rowsOk: 0 });
});

test('the workbook of skipped rows has the reason beside each', async () => {
  const { owner } = await createTestCompany(server);

  expect(readRecords(await downloadSkippedRows(owner))).toEqual([
    { Phone: 2, 'Original row': 3, 'Reason skipped': 'Name: Fill this in.' },
  ]);
});

test('a skipped row reads the same when its workbook is imported', async () => {
  const { owner } = await createTestCompany(server);

  const { firstRows } = await previewWorkbook(server, owner, 'customers', await downloadSkippedRows(owner));

  expect(firstRows).toMatchObject([{ cells: [{ label: 'Phone', value: '0002' }] }]);
});
