import { expect } from '@playwright/test';
import { backend } from '../../mobile/test/support/backend';
import { createTestCompany } from '../../server/test/factories/companies.ts';
import { buildWorkbook } from '../../server/test/factories/spreadsheets.ts';
import { test } from './support/preview-page';

const PRICE_LIST_ROWS = [
  ['Price list'],
  [],
  ['Item code', 'Description', 'Tarif', 'Shelf', 'VAT'],
  ['007', 'Espresso beans, 1 kg', '18,50', 'A1', 7],
  ['008', 'Green tea', 'on request', 'A2', 7],
  ['009', 'Paper cups', '4,20', 'B1', 19],
];

async function chooseFile(app, name, buffer) {
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressControls('Choose file')]);
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function downloadFileName(app, label) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressControls(label)]);
  return download.suggestedFilename();
}

test('an Owner imports a price list, and exports the products', async ({ app }) => {
  const { owner } = await createTestCompany(backend);
  await app.signInAs(owner);

  await test.step('choose a file', async () => {
    await app.pressControls('More tab', 'Import and export', 'Import from Excel', 'Products');
    await app.captureScreen('import-start');
    expect(await downloadFileName(app, 'Get the template')).toBe('Products template.xlsx');
    await chooseFile(app, 'Prices.csv', Buffer.from('SKU,Name'));
    await app.getControl('Choose another file').waitFor();
    await app.captureScreen('import-refused');
    await app.pressControls('Choose another file');
    await chooseFile(app, 'Price list.xlsx', buildWorkbook(PRICE_LIST_ROWS));
  });

  await test.step('map the columns and import', async () => {
    await app.getControl('Import it as Tax rate').waitFor();
    await app.captureScreen('import-ambiguous-column');
    await app.pressControls('Import it as Tax rate');
    await app.getControl('Tax rate, VAT (E)').waitFor();
    await app.captureScreen('import-missing-column');
    await app.pressControls('Base price, None', 'Tarif (C)');
    await app.getControl('Import 2 rows').waitFor();
    await app.captureScreen('import-preview');
    await app.getText('Row 6').scrollIntoViewIfNeeded();
    await app.captureScreen('import-preview-rows');
    await app.pressControls('Import 2 rows');
    expect(await downloadFileName(app, 'Get the skipped rows')).toBe('Products to correct.xlsx');
    await app.captureScreen('import-result');
    await app.goBack();
    await app.captureScreen('import-history');
  });

  await test.step('export', async () => {
    await app.pressControls('Export to Excel');
    await app.captureScreen('export');
    await app.pressControls('What to export, Sales', 'Products');
    expect(await downloadFileName(app, 'Export')).toMatch(/^Products [\d-]+\.xlsx$/);
    await app.goBack();
    await app.goBack();
    await app.pressControls('Catalogue');
    await expect(app.getText('Paper cups')).toBeVisible();
    await app.captureScreen('export-from-list');
  });
});
