import { beforeEach, expect, test } from 'vitest';
import { generateEmail } from '../../../factories/companies.ts';
import { createDocument, createSentDocument, extractSigningLink, signDocument } from '../../../factories/documents.ts';
import { createContact } from '../../../factories/trade.ts';
import { createTestTeam } from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();
let owner, employee, member, contact, document;

beforeEach(async () => {
  ({ owner, employee, member } = await createTestTeam(server));
  contact = await createContact(owner, { email: generateEmail() });
  const signers = [{ memberId: member.id }, { contactId: contact.id }];
  document = await createSentDocument(server, owner, signers, { expiresAt: '2026-03-16' });
});

const withdrawDocument = () => owner.callRoute('withdrawDocument', { params: document });

test('a withdrawn document is declined', async () => {
  expect(await withdrawDocument()).toMatchObject({ status: 'declined', isWithdrawn: true });
});

test('a withdrawn document does not expire', async () => {
  await withdrawDocument();

  server.clock.setTime('2026-03-18T12:00:00Z');
  await server.runScheduledJob('expire_documents');

  expect((await owner.callRoute('getDocument', { params: document })).status).toBe('declined');
});

test('the timeline records a repeated withdrawal once', async () => {
  await withdrawDocument();

  const { timeline } = await withdrawDocument();

  expect(timeline.slice(-2)).toMatchObject([{ type: 'sent' }, { type: 'withdrawn', actorName: 'Olivia' }]);
});

test('the emailed link stops working', async () => {
  await server.runPendingJobs();
  const link = extractSigningLink(server.mailer.getLastMessage(contact.email));

  await withdrawDocument();

  expect((await server.fastify.inject(link)).body).toContain('The sender has withdrawn this document');
});

test('an email that is still queued is not sent', async () => {
  await withdrawDocument();

  await server.runPendingJobs();

  expect(server.mailer.messages.filter(({ to }) => to === contact.email)).toEqual([]);
});

test('a contact cannot sign in person', async () => {
  await withdrawDocument();

  const response = await signDocument(server, owner, document, { contactId: contact.id });

  expect(response.body).toEqual({ error: 'document_withdrawn' });
});

test("the document leaves a pending signer's list", async () => {
  await withdrawDocument();

  expect((await employee.callRoute('listDocuments')).items).toEqual([]);
});

test('a pending signer cannot open the file', async () => {
  await withdrawDocument();

  expect((await employee.sendRequest('getDocumentFile', { params: document })).status).toBe(404);
});

test('a member who signed before the withdrawal still sees their signature', async () => {
  await signDocument(server, employee, document);

  await withdrawDocument();

  const { signatures } = await employee.callRoute('getDocument', { params: document });
  expect(signatures).toMatchObject([{ status: 'signed' }, { status: 'pending' }]);
});

test('a signed document cannot be withdrawn', async () => {
  await signDocument(server, employee, document);
  await signDocument(server, owner, document, { contactId: contact.id });

  await expect(withdrawDocument()).rejects.toThrow('document_not_open');
});

test('a draft cannot be withdrawn', async () => {
  const draft = await createDocument(server, owner);

  await expect(owner.callRoute('withdrawDocument', { params: draft })).rejects.toThrow('document_not_open');
});
