import { DAY_MS } from '@company-manager/domain';
import { expect } from '@playwright/test';
import { backend } from '../../mobile/test/support/backend';
import { createAsset } from '../../server/test/factories/assets.ts';
import { createDocument } from '../../server/test/factories/documents.ts';
import { PDF_BYTES } from '../../server/test/factories/files.ts';
import { createTestTeam } from '../../server/test/factories/workforce.ts';
import { drawSignature } from './support/draw-signature';
import { PreviewPage, test } from './support/preview-page';

async function openPopup(app, label) {
  const [popup] = await Promise.all([app.page.waitForEvent('popup'), app.pressControls(label)]);
  return popup;
}

async function signOnScreen(app) {
  await app.getControl('Decline to sign').waitFor();
  await (await openPopup(app, 'Open document')).close();
  await drawSignature(app.page);
  await app.captureScreen('document-sign');
  await app.pressControls('Confirm signature');
}

test('an Owner uploads a contract, and signs it with a customer in person', async ({ app, page }) => {
  const { owner } = await createTestTeam(backend);
  const expiresAt = new Date(Date.now() + 10 * DAY_MS).toISOString().slice(0, 10);
  await createDocument(backend, owner, { title: 'Food trading licence', kind: 'licence', expiresAt });
  await owner.callRoute('createContact', { body: { type: 'customer', name: 'Café Luna' } });
  await app.signInAs(owner);

  await test.step('upload, with one failure', async () => {
    await app.pressControls('More tab', 'Documents', 'New document');
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressControls('PDF')]);
    await fileChooser.setFiles({ name: 'Supply agreement.pdf', mimeType: 'application/pdf', buffer: PDF_BYTES });
    await app.captureScreen('document-form');
    await page.route(/\/files\?/, (route) => route.abort(), { times: 1 });
    await app.pressControls('Save');
    await app.getControl('Retry').waitFor();
    await app.captureScreen('document-failed-upload');
    await app.pressControls('Retry');
  });

  await test.step('send and sign', async () => {
    await app.pressControls('Send for signing', 'Add person', /^Olivia, Owner/, 'Add customer', /^Café Luna/);
    await app.captureScreen('document-send');
    await app.pressControls('Send', 'Review and sign');
    await signOnScreen(app);
    await app.getControl(/^Signed by Olivia/).waitFor();
    await app.captureScreen('document-partially-signed');
    await app.pressControls('Let Café Luna sign in person');
    await signOnScreen(app);
    await expect(app.getControl(/^Signed by Café Luna.*In person, on the phone of Olivia/)).toBeVisible();
    await app.captureScreen('document-signed');
  });

  await test.step('share the certificate', async () => {
    const certificate = await openPopup(app, 'Share certificate');
    await expect(certificate.getByAltText('Signature')).toHaveCount(2);
    await new PreviewPage(certificate).captureScreen('document-certificate');
    await certificate.close();
  });

  await test.step('find what expires soon', async () => {
    await app.goBack();
    await app.captureScreen('document-list');
    await app.pressControls('Expires soon');
    await expect(app.getControl(/^Supply agreement,/)).toBeHidden();
    await expect(app.getControl(/^Food trading licence,/)).toBeVisible();
  });
});

test('an Owner registers, allocates, uses and retires an asset', async ({ app }) => {
  const { owner } = await createTestTeam(backend);
  await createAsset(owner, { name: 'Cargo bike', tag: 'BIKE-01', category: 'Vehicles' });
  await app.signInAs(owner);

  await app.pressControls('More tab', 'Assets', 'New asset', 'Vehicles');
  await app.fillFields({ Name: 'Delivery van', Tag: 'VAN-01', 'Purchase cost': '18500' });
  await app.captureScreen('asset-form');
  await app.pressControls('Save', /^Delivery van,/, 'Allocate', /^Person,/, /^Sam,/);
  await app.captureScreen('asset-allocation');
  await app.pressControls('Allocate');
  await app.getControl('Allocated to, Sam').waitFor();

  await app.pressControls('Log usage');
  await app.fillFields({ 'Used for': 'Market deliveries', 'Hours (optional)': '6.5' });
  await app.captureScreen('asset-usage-form');
  await app.pressControls('Save');
  await app.getText('6.5 h').waitFor();
  await app.captureScreen('asset-detail');
  await app.pressControls(/^Market deliveries,/);
  await app.captureScreen('asset-usage');
  await app.pressControls('Delete entry', 'Delete');
  await app.getText('No usage logged yet.').waitFor();

  await app.pressControls('Maintenance', 'Start maintenance', 'End maintenance', 'Retire', 'Retire asset');
  await app.goBack();
  await expect(app.getControl('Delivery van, VAN-01 · Vehicles, Retired')).toBeVisible();
  await app.captureScreen('asset-list');
});
