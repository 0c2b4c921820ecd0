import { expect, test } from '@playwright/test';
import { backend } from '../../mobile/test/support/backend';
import { createTestCompany, generateEmail } from '../../server/test/factories/companies.ts';
import { buildSignaturePng, createSentDocument, extractSigningLink } from '../../server/test/factories/documents.ts';
import { PDF_BYTES, uploadFile } from '../../server/test/factories/files.ts';
import { drawSignature } from './support/draw-signature';
import { PreviewPage } from './support/preview-page';

test.use({ isMobile: true, hasTouch: true, deviceScaleFactor: 2 });

/** Sends a document to a contact, opens the emailed link, and returns the function that reloads the document. */
async function openSigningLink(page, bytes = PDF_BYTES) {
  const { owner } = await createTestCompany(backend);
  const email = generateEmail();
  const contact = await owner.callRoute('createContact', { body: { type: 'customer', name: 'Luna', email } });
  const fileKey = await uploadFile(backend, owner, { bytes });
  const document = await createSentDocument(backend, owner, [{ contactId: contact.id }], { fileKey });
  await expect(() => backend.mailer.getLastMessage(email)).toPass();
  // Browsers provide crypto.subtle on the loopback address, but not on plain HTTP on a LAN.
  await page.addInitScript(() => delete Crypto.prototype.subtle);
  await page.goto(extractSigningLink(await backend.mailer.getLastMessage(email)));
  return () => owner.callRoute('getDocument', { params: document });
}

test('a contact opens a PDF and signs it, after which the link is used up', async ({ page }) => {
  const getDocument = await openSigningLink(page);

  await page.getByText('Open the document').click();
  await page.bringToFront();
  await drawSignature(page);
  await new PreviewPage(page).captureScreen('signing-page');
  await page.getByText('Confirm signature').click();

  await expect(page.getByRole('status')).toContainText('You have signed');
  expect((await getDocument()).status).toBe('signed');
  await page.reload();
  await expect(page.getByText('This link has already been used')).toBeVisible();
});

test('a contact must open a PDF before signing', async ({ page }) => {
  await openSigningLink(page);

  await page.getByText('Confirm signature').click();

  await expect(page.getByRole('alert')).toContainText('Open and read the document');
});

test('a photo counts as read once it is shown, and still needs a drawn signature', async ({ page }) => {
  await openSigningLink(page, buildSignaturePng());
  await page.getByAltText('The document').waitFor();

  await page.getByText('Confirm signature').click();

  await expect(page.getByRole('alert')).toHaveText('Draw your signature in the box.');
});

test('a contact declines with a reason', async ({ page }) => {
  const getDocument = await openSigningLink(page);

  await page.getByText('Decline to sign').click();
  await page.getByLabel('Reason').fill('Wrong rent');
  await page.getByText('Decline document').click();

  await expect(page.getByRole('status')).toContainText('You have declined');
  expect(await getDocument()).toMatchObject({ status: 'declined', signatures: [{ declineReason: 'Wrong rent' }] });
});
