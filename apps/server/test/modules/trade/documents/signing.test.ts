import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { generateEmail } from '../../../factories/companies.ts';
import {
  buildSignaturePng,
  buildSignInput,
  createSentDocument,
  extractSigningLink,
  signDocument,
} from '../../../factories/documents.ts';
import { createTestTeam } from '../../../factories/workforce.ts';
import { setUpTestServer } from '../../../support/test-server.ts';

const server = setUpTestServer();
let owner, employee, member, agent;

beforeAll(async () => {
  const team = await createTestTeam(server);
  ({ owner, employee, member } = team);
  agent = await team.addMember({ role: 'agent' });
});

const getDocument = (document) => owner.callRoute('getDocument', { params: document });

describe('members', () => {
  let document;

  beforeEach(async () => {
    const signers = [{ memberId: member.id }, { memberId: agent.member.id }];
    document = await createSentDocument(server, owner, signers, { expiresAt: '2026-03-16' });
  });

  test('two concurrent signatures leave the document signed', async () => {
    const clients = [employee, agent.client];
    const inputs = await Promise.all(clients.map((client) => buildSignInput(server, client, document)));

    const results = await Promise.all(clients.map((client, index) => client.callRoute('signDocument', inputs[index])));

    expect(results.map(({ status }) => status).toSorted()).toEqual(['partially_signed', 'signed']);
    expect((await getDocument(document)).status).toBe('signed');
  });

  test('the timeline lists each step in order', async () => {
    await signDocument(server, employee, document);
    await signDocument(server, agent.client, document);

    const { timeline } = await getDocument(document);

    expect(timeline.map(({ type }) => type)).toEqual([
      'created',
      'file_attached',
      'sent',
      'signed',
      'signed',
      'completed',
    ]);
  });

  test.each([
    ['another hash', { sha256: 'a'.repeat(64) }, 'hash_mismatch'],
    ['a transparent image', { bytes: buildSignaturePng({ isBlank: true }) }, 'empty_signature'],
    ['a white image', { bytes: buildSignaturePng({ isBlank: true, fillByte: 255 }) }, 'empty_signature'],
    ['a truncated image', { bytes: buildSignaturePng().subarray(0, 60) }, 'unsupported_file_type'],
    ['an image over 4 megapixels', { bytes: buildSignaturePng({ size: 2001 }) }, 'unsupported_file_type'],
  ])('signing with %s changes nothing', async (_name, overrides, error) => {
    const response = await signDocument(server, employee, document, overrides);

    expect(response.body.error).toBe(error);
    expect(await getDocument(document)).toEqual(document);
  });

  test("a signer cannot use another member's image", async () => {
    const input = await buildSignInput(server, agent.client, document);

    expect((await employee.sendRequest('signDocument', input)).status).toBe(404);
  });

  test('the sender cannot sign without being a signer', async () => {
    expect((await signDocument(server, owner, document)).status).toBe(403);
  });

  test('a signer cannot decline after signing', async () => {
    await signDocument(server, employee, document);

    const response = await employee.sendRequest('declineDocument', { params: document, body: { reason: 'Mistake' } });

    expect(response.body.error).toBe('signature_not_pending');
  });

  test('one decline closes the document for the other signer', async () => {
    await employee.callRoute('declineDocument', { params: document, body: { reason: 'Wrong rent' } });

    expect((await signDocument(server, agent.client, document)).body).toEqual({
      error: 'document_not_open',
      status: 'declined',
    });
  });

  test('signing checks the expiry before the job has run', async () => {
    server.clock.setTime('2026-03-17T00:00:00Z');

    expect((await signDocument(server, employee, document)).body.error).toBe('document_expired');
  });
});

describe('contacts', () => {
  let contact, document, link;

  beforeEach(async () => {
    contact = await owner.callRoute('createContact', {
      body: { type: 'customer', name: '<i>Luna</i>', email: generateEmail() },
    });
    document = await createSentDocument(server, owner, [{ contactId: contact.id }], { title: '<b>Lease</b>' });
    await server.runPendingJobs();
    link = extractSigningLink(server.mailer.getLastMessage(contact.email));
  });

  async function signByLink({ sha256 = document.sha256, bytes = buildSignaturePng() } = {}) {
    const body = { sha256, pngBase64: bytes.toString('base64') };
    return (
      await server.fastify.inject({ method: 'POST', url: link.replace('/sign?', '/sign/confirm?'), body })
    ).json();
  }

  test('signing by link stores the image', async () => {
    const bytes = buildSignaturePng();

    await signByLink({ bytes });

    const { images } = await owner.callRoute('getSignatureImages', { params: document });
    expect(images).toEqual([{ signatureId: document.signatures[0].id, pngBase64: bytes.toString('base64') }]);
  });

  test.each([
    ['hash_mismatch', { sha256: 'a'.repeat(64) }],
    ['empty_signature', { bytes: buildSignaturePng({ isBlank: true }) }],
    ['unsupported_file_type', { bytes: Buffer.from('text') }],
    ['invalid_request', { sha256: null }],
  ])('%s by link changes nothing', async (error, overrides) => {
    expect(await signByLink(overrides)).toMatchObject({ error });
    expect(await getDocument(document)).toEqual(document);
  });

  test('a link signs only once', async () => {
    await signByLink();

    expect(await signByLink()).toEqual({ error: 'signature_not_pending' });
  });

  test('a link expires after 14 days', async () => {
    server.clock.setTime('2026-03-29T12:00:01Z');

    expect((await server.fastify.inject(link)).body).toContain('This link has expired');
  });

  test("changing the contact's address revokes the link", async () => {
    await owner.callRoute('updateContact', { params: contact, body: { email: generateEmail() } });

    expect(await signByLink()).toEqual({ error: 'link_expired' });
  });

  test('the page explains an altered link', async () => {
    expect((await server.fastify.inject(link.slice(0, -1))).body).toContain('This link is not valid');
  });

  test('the page escapes the title and the name', async () => {
    const { body } = await server.fastify.inject(link);

    expect(body).toContain('&lt;b&gt;Lease');
    expect(body).not.toMatch(/<[bi]>/);
  });

  test('the page does not upgrade its requests to HTTPS', async () => {
    const { headers } = await server.fastify.inject(link);

    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  test('signing in person records whose phone was used', async () => {
    const { body } = await signDocument(server, owner, document, { contactId: contact.id });

    expect(body.signatures).toMatchObject([{ status: 'signed', witnessName: 'Olivia' }]);
  });
});
