import { beforeEach, expect, test, vi } from 'vitest';
import { createDocument, createSentDocument, signDocument } from '../../../factories/documents.ts';
import { PDF_BYTES, requestSignedUrl, uploadFile } from '../../../factories/files.ts';
import { createTestTeam } from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();
let owner, employee, member, addMember, signers;

beforeEach(async () => {
  ({ owner, employee, member, addMember } = await createTestTeam(server));
  signers = [{ memberId: member.id }];
});

function listSigningSubjects(email) {
  return server.mailer.messages
    .filter(({ to, subject }) => to === email && subject.includes('sign:'))
    .map(({ subject }) => subject);
}

async function isStoredAfterCleanUp(fileKey) {
  server.clock.setTime('2026-03-17T12:00:00Z');
  await server.runScheduledJob('delete_unconfirmed_files');
  return server.fileStorage.bytesByKey.keys().some((key) => key.endsWith(fileKey));
}

async function downloadDocument(document) {
  const { downloadUrl } = await owner.callRoute('getDocumentFile', { params: document });
  return requestSignedUrl(server, downloadUrl);
}

test('downloads the uploaded bytes', async () => {
  const response = await downloadDocument(await createDocument(server, owner));

  expect(Buffer.from(await response.arrayBuffer())).toEqual(PDF_BYTES);
});

test('names a download after the title, without unsafe characters', async () => {
  const response = await downloadDocument(await createDocument(server, owner, { title: 'Café "A"\r\n/ lease' }));

  expect(response.headers.get('content-disposition')).toBe("attachment; filename*=UTF-8''Caf%C3%A9%20A%20lease.pdf");
});

test('rejects a file key whose bytes never arrived', async () => {
  const { fileKey } = await owner.callRoute('createUpload', { body: { purpose: 'document', sizeBytes: 10 } });

  const response = await owner.sendRequest('createDocument', { body: { title: 'Lease', kind: 'other', fileKey } });

  expect(response.body.error).toBe('file_incomplete');
});

test.each([
  [undefined, 'North'],
  [null, null],
])("an Owner's branchId of %s in a company with one branch gives %s", async (branchId, branchName) => {
  expect(await createDocument(server, owner, { branchId })).toMatchObject({ branchName });
});

test('removes the file of a deleted draft', async () => {
  const document = await createDocument(server, owner);

  await owner.callRoute('deleteDocument', { params: document });

  expect(await isStoredAfterCleanUp(document.fileKey)).toBe(false);
});

test("keeps a deleted draft's file if another document uses it", async () => {
  const document = await createDocument(server, owner);
  await createDocument(server, owner, { fileKey: document.fileKey });

  await owner.callRoute('deleteDocument', { params: document });

  expect(await isStoredAfterCleanUp(document.fileKey)).toBe(true);
});

test.each([
  [{ fileKey: undefined }, 'document_file_missing'],
  [{ expiresAt: '2026-03-14' }, 'document_expired'],
])('rejects sending a draft with %o', async (fields, error) => {
  const document = await createDocument(server, owner, fields);

  expect((await owner.sendRequest('sendDocument', { params: document, body: { signers } })).body).toEqual({ error });
});

test('rejects a repeated signer', async () => {
  const document = await createDocument(server, owner);

  const response = await owner.sendRequest('sendDocument', {
    params: document,
    body: { signers: [...signers, ...signers] },
  });

  expect(response.body.fields).toEqual([{ path: 'signers', message: 'Add each signer only once' }]);
});

test.each(['updateDocument', 'sendDocument', 'deleteDocument'])('rejects %s after sending', async (routeName) => {
  const document = await createSentDocument(server, owner, signers);

  const response = await owner.sendRequest(routeName, {
    params: document,
    body: { signers, fileKey: await uploadFile(server, owner) },
  });

  expect(response.body.error).toBe('document_already_sent');
});

test("removes a title's line breaks from the email's subject", async () => {
  await createSentDocument(server, owner, signers, { title: 'Lease\r\n2026' });

  await server.runPendingJobs();

  expect(listSigningSubjects(member.email)).toEqual(['Please sign: Lease 2026']);
});

test('retries the email after an SMTP failure', async () => {
  await server.runPendingJobs();
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('simulated SMTP failure'));
  vi.spyOn(server.logger, 'error').mockImplementationOnce(() => {});
  await createSentDocument(server, owner, signers, { title: 'Lease' });
  await server.runPendingJobs();
  expect(listSigningSubjects(member.email)).toEqual([]);

  await server.pool.query('select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())');
  await server.runPendingJobs();

  expect(listSigningSubjects(member.email)).toEqual(['Please sign: Lease']);
});

test('reminds only the pending signers', async () => {
  const { member: pendingMember } = await addMember({ role: 'agent' });
  const document = await createSentDocument(server, owner, [...signers, { memberId: pendingMember.id }]);
  await server.runPendingJobs();
  await signDocument(server, employee, document);

  await owner.callRoute('remindSigners', { params: document });
  await server.runPendingJobs();

  expect([member.email, pendingMember.email].map(listSigningSubjects)).toEqual([
    ['Please sign: Lease'],
    ['Please sign: Lease', 'Reminder to sign: Lease'],
  ]);
});

test('lists what awaits the caller', async () => {
  await createSentDocument(server, owner, signers, { title: 'Pending' });
  await signDocument(server, employee, await createSentDocument(server, owner, signers, { title: 'Signed' }));

  const { items } = await employee.callRoute('listDocuments', { query: { awaitingMySignature: true } });

  expect(items).toMatchObject([{ title: 'Pending' }]);
});

test('lists what expires within 30 days, earliest first', async () => {
  for (const expiresAt of ['2026-03-14', '2026-03-15', '2026-04-14', '2026-04-15', null]) {
    await createDocument(server, owner, { expiresAt });
  }

  const { items } = await owner.callRoute('listDocuments', { query: { expiresSoon: true } });

  expect(items.map(({ expiresAt }) => expiresAt)).toEqual(['2026-03-15', '2026-04-14']);
});

test.each([{ kind: 'licence' }, { status: 'draft' }, { search: 'permit' }])('filters the list by %o', async (query) => {
  await createSentDocument(server, owner, signers);
  await createDocument(server, owner, { title: 'Permit', kind: 'licence' });

  expect((await owner.callRoute('listDocuments', { query })).items).toMatchObject([{ title: 'Permit' }]);
});

async function getDocumentAfterExpiryJob(document, time = '2026-03-17T00:00:00Z') {
  server.clock.setTime(time);
  await server.runScheduledJob('expire_documents');
  return owner.callRoute('getDocument', { params: document });
}

test.each([
  ['2026-03-16T14:59:00Z', 'draft', 'file_attached'],
  ['2026-03-16T15:00:00Z', 'expired', 'expired'],
])('at %s a stored licence in Tokyo that expires on 16 March is %s', async (time, expectedStatus, lastEventType) => {
  await owner.callRoute('updateCompany', { body: { timeZone: 'Asia/Tokyo' } });
  const licence = await createDocument(server, owner, { kind: 'licence', expiresAt: '2026-03-16' });

  const { status, timeline } = await getDocumentAfterExpiryJob(licence, time);

  expect([status, timeline.at(-1).type]).toEqual([expectedStatus, lastEventType]);
});

test('renews an expired licence with a later expiry', async () => {
  const licence = await getDocumentAfterExpiryJob(await createDocument(server, owner, { expiresAt: '2026-03-16' }));

  const { status } = await owner.callRoute('updateDocument', { params: licence, body: { expiresAt: '2027-03-16' } });

  expect(status).toBe('draft');
});

test('keeps the signatures of an expired document', async () => {
  const document = await createSentDocument(server, owner, signers, { expiresAt: '2026-03-16' });
  await signDocument(server, employee, document);

  expect(await getDocumentAfterExpiryJob(document)).toMatchObject({
    status: 'expired',
    signatures: [{ status: 'signed' }],
  });
});

test('keeps a declined document declined after its expiry', async () => {
  const document = await createSentDocument(server, owner, signers, { expiresAt: '2026-03-16' });
  await employee.callRoute('declineDocument', { params: document, body: { reason: 'Wrong rent' } });

  expect((await getDocumentAfterExpiryJob(document)).status).toBe('declined');
});
