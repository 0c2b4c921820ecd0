import { createHash } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { createTestCompany } from '../../../factories/companies.ts';
import { createDocument } from '../../../factories/documents.ts';
import { PDF_BYTES, requestSignedUrl, uploadFile } from '../../../factories/files.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();
let owner;
let company;

beforeAll(async () => {
  ({ owner, company } = await createTestCompany(server));
});

function createUpload(overrides = {}) {
  return owner.callRoute('createUpload', { body: { purpose: 'document', sizeBytes: PDF_BYTES.length, ...overrides } });
}

async function putBytes(uploadUrl, body, headers) {
  return (await requestSignedUrl(server, uploadUrl, { method: 'PUT', body, headers })).json();
}

function getStoredBytes(fileKey) {
  return server.fileStorage.bytesByKey.get(`${company.id}/${fileKey}`);
}

test.each(['image/png', 'application/json', 'text/plain'])('hashes and detects a PDF declared as %s', async (type) => {
  const { uploadUrl } = await createUpload();

  expect(await putBytes(uploadUrl, PDF_BYTES, { 'content-type': type })).toEqual({
    sha256: createHash('sha256').update(PDF_BYTES).digest('hex'),
    mimeType: 'application/pdf',
  });
});

test.each([
  ['document', 25],
  ['import', 10],
  ['signature', 1],
])('limits a file of purpose %s to %i MB', async (purpose, megabyteCount) => {
  const limitBytes = megabyteCount * 1024 * 1024;

  const response = await owner.sendRequest('createUpload', { body: { purpose, sizeBytes: limitBytes + 1 } });

  expect(response).toEqual({ status: 413, body: { error: 'payload_too_large', limitBytes } });
});

test.each([
  ['HTML as a document', { sizeBytes: 6 }, Buffer.from('<html>'), 'unsupported_file_type'],
  ['a PDF as a signature', { purpose: 'signature' }, PDF_BYTES, 'unsupported_file_type'],
  ['more bytes than declared', { sizeBytes: 10 }, PDF_BYTES, 'payload_too_large'],
  ['fewer bytes than declared', { sizeBytes: 1000 }, PDF_BYTES, 'file_incomplete'],
  ['an empty body', {}, undefined, 'file_incomplete'],
])('rejects %s and stores nothing', async (_name, input, bytes, error) => {
  const { fileKey, uploadUrl } = await createUpload(input);

  expect(await putBytes(uploadUrl, bytes)).toMatchObject({ error });
  expect(getStoredBytes(fileKey)).toBeUndefined();
});

test('accepts any content for an import', async () => {
  const fileKey = await uploadFile(server, owner, { purpose: 'import', bytes: Buffer.from('name,sku') });

  expect(getStoredBytes(fileKey).toString()).toBe('name,sku');
});

test('never replaces a stored file', async () => {
  const { fileKey, uploadUrl } = await createUpload();
  await putBytes(uploadUrl, PDF_BYTES);

  const response = await putBytes(uploadUrl, Buffer.from(PDF_BYTES).fill('x', 20));

  expect(response).toEqual({ error: 'file_already_uploaded' });
  expect(getStoredBytes(fileKey)).toEqual(PDF_BYTES);
});

test('rejects an upload URL after 15 minutes', async () => {
  const { uploadUrl } = await createUpload();
  server.clock.setTime('2026-03-15T12:15:01Z');

  expect(await putBytes(uploadUrl, PDF_BYTES)).toEqual({ error: 'link_expired' });
});

test.each([
  ['altered claims', (url) => url.replace('token=W', 'token=X')],
  ['a truncated signature', (url) => url.slice(0, -1)],
  ['no token', (url) => url.split('?')[0]],
])('rejects an upload URL with %s', async (_name, alterUrl) => {
  const { uploadUrl } = await createUpload();

  expect(await putBytes(alterUrl(uploadUrl), PDF_BYTES)).toEqual({ error: 'forbidden' });
});

test('rejects a download through an upload URL', async () => {
  const { uploadUrl } = await createUpload();
  await putBytes(uploadUrl, PDF_BYTES);

  expect((await requestSignedUrl(server, uploadUrl)).status).toBe(403);
});

test('deletes only the unconfirmed files that are over a day old', async () => {
  const oldFileKey = await uploadFile(server, owner);
  server.clock.setTime('2026-03-16T12:00:01Z');
  const newFileKey = await uploadFile(server, owner);

  await server.runScheduledJob('delete_unconfirmed_files');

  expect([oldFileKey, newFileKey].map(getStoredBytes)).toEqual([undefined, PDF_BYTES]);
});

test('responds 404 to the download URL of a file that has since been deleted', async () => {
  const document = await createDocument(server, owner);
  server.clock.setTime('2026-03-16T12:00:01Z');
  const { downloadUrl } = await owner.callRoute('getDocumentFile', { params: document });
  await owner.callRoute('deleteDocument', { params: document });

  await server.runScheduledJob('delete_unconfirmed_files');

  expect((await requestSignedUrl(server, downloadUrl)).status).toBe(404);
});
