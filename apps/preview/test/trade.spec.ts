import { expect } from '@playwright/test';
import { backend } from '../../mobile/test/support/backend';
import { createBranch, inviteMember } from '../../server/test/factories/companies.ts';
import {
  buildCashSale,
  createContact,
  createPos,
  createProduct,
  createTestShop,
} from '../../server/test/factories/trade.ts';
import { test } from './support/preview-page';

async function createCoffeeShop() {
  const { owner, pos, product } = await createTestShop(backend, {
    name: 'Espresso beans',
    sku: 'BEANS',
    unit: 'kg',
    basePriceMinor: 2000,
    qty: 20,
    unitCostMinor: 900,
  });
  await createPos(owner, { name: 'Harbour van', branchId: (await createBranch(owner, { name: 'South' })).id });
  await inviteMember(owner, { name: 'Sam Rivera', role: 'agent', branchIds: [pos.branchId] });
  const gift = await createProduct(owner, { name: 'Gift tin', sku: 'GIFT' });
  const customer = await createContact(owner, {
    name: 'Café Luna',
    phone: '+49 30 123456',
    email: 'orders@luna.example',
    branchId: pos.branchId,
  });
  await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 5, contactId: customer.id, paidMinor: 2000 }));
  await owner.callRoute('createSale', buildCashSale({ pos, product: gift, isOffline: true }));
  return owner;
}

test('an Owner makes and moves stock, reviews a sale, takes a return and settles an account', async ({ app }) => {
  async function captureWhenVisible(label, screenName) {
    await expect(app.getControl(label)).toBeVisible();
    await app.captureScreen(`trade-${screenName}`);
  }
  async function goBackTimes(screenCount) {
    for (let index = 0; index < screenCount; index++) {
      await app.goBack();
    }
  }
  await app.signInAs(await createCoffeeShop());

  await test.step('define a BOM', async () => {
    await app.pressControls(
      'More tab',
      'Catalogue',
      /^Gift tin/,
      'Make this from components',
      'Add component',
      /^Espresso/,
    );
    await app.fillFields({ Quantity: '0,25' });
    await captureWhenVisible('Remove Espresso beans', 'bom-form');
    await app.pressControls('Save');
    await captureWhenVisible('Espresso beans, BEANS · Unit: kg, 0.25', 'product');
    await goBackTimes(2);
  });

  await test.step('manufacture, and transfer through a draft', async () => {
    await app.pressControls('Stock operations');
    await captureWhenVisible(/^Purchase PUR/, 'operations');
    await app.pressControls(
      'Manufactures',
      'Create first manufacture',
      /^Components from/,
      /^Till/,
      /^Finished products to/,
      /^Till/,
      'Add product',
      /^Gift tin/,
    );
    await app.fillFields({ Quantity: '8' });
    await captureWhenVisible('Espresso beans, 15 in stock · Unit: kg, 2', 'manufacture-form');
    await app.pressControls('Post');
    await captureWhenVisible('Void', 'manufacture');
    await app.goBack();

    await app.pressControls(
      'Transfers',
      'Create first transfer',
      /^From,/,
      /^Till/,
      /^To,/,
      /^Harbour van/,
      'Add product',
      /^Espresso/,
    );
    await app.fillFields({ Quantity: '14' });
    await app.pressControls('Post');
    await expect(app.getText('1 short')).toBeVisible();
    await app.captureScreen('trade-transfer-refused');
    await app.pressControls('Save draft');
    await captureWhenVisible('Edit draft', 'draft');
    await app.pressControls('Edit draft');
    await app.fillFields({ Quantity: '4' });
    await app.pressControls('Post');
    await app.getControl('Void').waitFor();
    await app.pressControls('To, Harbour van');
    await captureWhenVisible(/^Espresso beans.*Worth €36.00, 4$/, 'warehouse');
    await app.pressControls('Rename warehouse');
    await captureWhenVisible('Warehouse name', 'warehouse-form');
    await app.goBack();
    await app.pressControls(/^Espresso/, 'Movements');
    await captureWhenVisible(/^Manufacture MFG-000001.*-2$/, 'movements');
    await goBackTimes(4);

    await app.pressControls(
      'Adjustments',
      'Create first adjustment',
      /^Warehouse,/,
      /^Till/,
      'Add product',
      /^Espresso/,
    );
    await app.fillFields({ Reason: 'Recount' });
    await captureWhenVisible('Remove Espresso beans', 'adjustment-form');
    await app.pressControls('Save draft', 'Discard draft', 'Discard');
    await app.getControl('Create first adjustment').waitFor();
    await app.goBack();
  });

  await test.step('post the sale that was held for stock', async () => {
    await app.pressControls('Sales to review');
    await captureWhenVisible('Post', 'review');
    await app.pressControls('Post');
    await expect(app.getText('Nothing to review')).toBeVisible();
    await app.goBack();
  });

  await test.step("take a return, and work on the customer's account", async () => {
    await app.pressControls('Contacts', /^Café Luna/);
    await captureWhenVisible('0–30 days, €80.00', 'contact');
    await app.pressControls('Edit customer');
    await captureWhenVisible('Name', 'contact-form');
    await app.goBack();
    await app.pressControls(/^Sale S1-000001/);
    await captureWhenVisible('Still due, €80.00', 'sale');
    await app.pressControls('Void');
    await captureWhenVisible('Keep payments', 'void');
    await app.pressControls('Cancel', 'Return items');
    await app.fillFields({ 'Espresso beans': '1' });
    await captureWhenVisible('Post return', 'return-form');
    await app.pressControls('Post return');
    await captureWhenVisible('Total, €20.00', 'return');
    await goBackTimes(2);

    await app.pressControls('Record payment or refund');
    await app.fillFields({ Amount: '30' });
    await captureWhenVisible('Branch, North', 'payment-form');
    await app.pressControls('Save', 'Opening balance or write-off', 'Write-off');
    await app.fillFields({ Amount: '5' });
    await captureWhenVisible('Branch, North', 'write-off-form');
    await app.pressControls('Save', 'Add note');
    await app.fillFields({ Note: 'Wants a tasting in May.' });
    await captureWhenVisible('Note', 'note-form');
    await app.pressControls('Save', 'Add price', /^Product,/, /^Espresso/);
    await app.fillFields({ Price: '18' });
    await captureWhenVisible('Price', 'price-form');
    await app.pressControls('Save', /^Espresso beans.*€18.00/);
    await captureWhenVisible('Edit price', 'price-rule');
    await app.goBack();
    await app.getControl('Archive').scrollIntoViewIfNeeded();
    await captureWhenVisible(/Wants a tasting/, 'timeline');
    await app.pressControls(/^Write-off,/);
    await captureWhenVisible('Void', 'write-off');
    await app.goBack();
    await app.pressControls('Statement');
    await captureWhenVisible('Closing balance, €25.00', 'statement');
    await goBackTimes(3);
  });

  await test.step('assign a seller, collect the rest and read the daily summary', async () => {
    await app.pressControls('Points of sale', /^Till/, 'Edit name and sellers', 'Add seller', /^Sam Rivera/);
    await captureWhenVisible('Remove Sam Rivera', 'pos-form');
    await app.pressControls('Save');
    await captureWhenVisible('Seller, Sam Rivera', 'pos');
    await app.pressControls('Collect payment');
    await app.getText('Owes you €25.00').waitFor();
    await app.fillFields({ Amount: '25' });
    await captureWhenVisible('Collect', 'collect');
    await app.pressControls('Collect');
    await captureWhenVisible('Method, Cash', 'payment');
    await app.goBack();
    await app.pressControls('Daily summary');
    await captureWhenVisible('Cash, Sales €30.00 · Collected €25.00, €55.00', 'daily-summary');
    await goBackTimes(3);
    await app.pressControls('Payments');
    await captureWhenVisible(/^Walk-in customer/, 'payments');
    await app.goBack();
    await app.pressControls('Sales and returns');
    await captureWhenVisible(/^Sale S1-000001/, 'sales');
    await app.pressControls(/^Sale S1-000001/, 'Receipt');
    await expect(app.getText('Receipt S1-000001')).toBeVisible();
  });
});
