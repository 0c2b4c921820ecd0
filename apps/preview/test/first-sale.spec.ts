import { expect } from '@playwright/test';
import { test } from './support/preview-page';

test('a new user goes from sign-in to a first sale with balanced books', async ({ app }) => {
  await test.step('sign in with an emailed code', () => app.signIn(`olivia.${Date.now()}@example.com`));

  await test.step('create a company', async () => {
    await app.fillFields({ 'Company name': 'Harbour Coffee', 'Your name': 'Olivia Hart' });
    await app.pressControls(/^Currency/);
    await app.fillFields({ Search: 'euro' });
    await app.pressControls(/^EUR/);
    await app.captureScreen('create-company');
    await app.pressControls('Create company');
    await app.getControl(/^Add a branch/).waitFor();
    await app.captureScreen('home-checklist');
  });

  await test.step('add a branch, a warehouse, a point of sale, a supplier and a product', async () => {
    await app.pressControls(/^Add a branch/);
    await app.fillFields({ 'Branch name': 'North' });
    await app.pressControls('Save', 'More tab');
    await app.captureScreen('more');

    await app.pressControls('Warehouses');
    await app.captureScreen('empty-list');
    await app.pressControls('Create first warehouse');
    await app.fillFields({ 'Warehouse name': 'Store room' });
    await app.getControl('Branch, North').waitFor();
    await app.pressControls('Save');
    await app.getControl(/^Store room, North/).waitFor();
    await app.goBack();

    await app.pressControls('Points of sale', 'Create first point of sale');
    await app.fillFields({ Name: 'Front till' });
    await app.pressControls(/^Sells from/);
    await app.captureScreen('picker');
    await app.pressControls(/^Store room/);
    await app.getControl('Branch, North').waitFor();
    await app.pressControls('Save');
    await app.getControl(/^Front till, North/).waitFor();
    await app.goBack();

    await app.pressControls('Contacts', 'Suppliers', 'Create first supplier');
    await app.fillFields({ Name: 'Andes Importers' });
    await app.pressControls('Save');
    await app.getControl(/^Andes Importers/).waitFor();
    await app.captureScreen('contacts');
    await app.goBack();

    await app.pressControls('Catalogue', 'Create first product', 'Save');
    await app.captureScreen('form-errors');
    await app.fillFields({ 'Product name': 'Gift box', SKU: 'GIFT', 'Base price': '50,00' });
    await app.pressControls('Save');
    await app.getControl(/^Gift box, GIFT/).waitFor();
    await app.goBack();
  });

  await test.step('turn financial mode on and post a purchase', async () => {
    await app.pressControls('Settings', /^Financial mode/, 'Turn financial mode on');
    await app.captureScreen('confirmation');
    await app.pressControls('Turn on');
    await app.getText('Financial mode is on').waitFor();
    await app.goBack();
    await app.goBack();

    await app.pressControls('Stock operations', 'Create first purchase', 'Add product', /^Gift box/);
    await app.fillFields({ Quantity: '10', 'Unit cost': '20' });
    await app.getControl('Supplier, Andes Importers').waitFor();
    await expect(app.getControl('Total with tax, €200.00')).toBeVisible();
    await app.captureScreen('purchase-form');
    await app.pressControls('Post');
    await app.getControl('Total, €200.00').waitFor();
    await app.captureScreen('purchase');
    await app.goBack();
    await app.goBack();
  });

  await test.step('sell the product for cash in three taps', async () => {
    await app.pressControls('Sell tab', /^Gift box/);
    await app.captureScreen('sale');
    await app.pressControls(/^Charge €50.00/);
    await app.captureScreen('checkout');
    await app.pressControls('Confirm €50.00');
    await expect(app.getText('Receipt S1-000001')).toBeVisible();
    await app.captureScreen('receipt');
  });

  await test.step('see the sale, the lower stock, the journal entry and the Trial Balance', async () => {
    await app.pressControls('New sale', 'More actions', 'Sales history');
    await expect(app.getControl(/^Sale S1-000001.*€50.00/)).toBeVisible();
    await app.captureScreen('pos-history');
    await app.pressControls('Warehouse, Store room');
    await expect(app.getControl(/^Gift box.*, 9$/)).toBeVisible();
    await app.goBack();
    await app.goBack();

    await app.pressControls('Accounting tab', /^Journal/, /^Sale S1-000001/);
    await expect(app.getControl(/Cash, €50.00/)).toBeVisible();
    await app.captureScreen('journal-entry');
    await app.goBack();
    await app.goBack();
    await app.pressControls(/^Trial Balance/);
    await expect(app.getControl('Total debits, €270.00')).toBeVisible();
    await expect(app.getControl('Total credits, €270.00')).toBeVisible();
    await app.captureScreen('trial-balance');
  });
});
