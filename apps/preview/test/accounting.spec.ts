import { DAY_MS } from '@company-manager/domain';
import { expect } from '@playwright/test';
import { backend } from '../../mobile/test/support/backend';
import { createBranch } from '../../server/test/factories/companies.ts';
import {
  buildCashSale,
  createContact,
  createPayment,
  createPos,
  createTestShop,
  postStockDoc,
} from '../../server/test/factories/trade.ts';
import { test } from './support/preview-page';

/** Trades in two branches, in operational mode. One sale is more than a year old. */
async function createTradingCompany() {
  const { owner, pos, product, purchase } = await createTestShop(backend, {
    qty: 500,
    unitCostMinor: 1200,
    basePriceMinor: 3000,
    taxRatePercent: 10,
  });
  const south = await createPos(owner, { branchId: (await createBranch(owner, { name: 'South Harbour' })).id });
  const lines = [{ productId: product.id, qty: 100 }];
  await postStockDoc(owner, {
    type: 'transfer',
    fromWarehouseId: pos.warehouseId,
    toWarehouseId: south.warehouseId,
    lines,
  });
  const { id: contactId } = await createContact(owner, { name: 'Café Luna' });
  const occurredAt = new Date(Date.now() - 400 * DAY_MS).toISOString();
  await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 10, paidMinor: 3000, contactId, occurredAt }));
  await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 120, paidMinor: 300_000, contactId }));
  await owner.callRoute('createSale', buildCashSale({ pos: south, product, qty: 50, paidMinor: 165_000 }));
  await createPayment(owner, { contactId, branchId: pos.branchId, amountMinor: 10_000 });
  await createPayment(owner, {
    contactId: purchase.contactId,
    docId: purchase.id,
    direction: 'out',
    amountMinor: 200_000,
  });
  return owner;
}

test('an Owner gets complete books for past trading, and reads each report', async ({ app }) => {
  await app.signInAs(await createTradingCompany());

  await test.step('turn financial mode on and backfill', async () => {
    await app.pressControls(
      'More tab',
      'Settings',
      /^Financial mode/,
      'Turn financial mode on',
      /^Opening entry for South/,
    );
    await app.getControl('Inventory, €600.00 Dr').waitFor();
    await app.captureScreen('opening-preview');
    await app.pressControls('Turn on', 'Post past activity');
    await app.captureScreen('backfill-form');
    await app.pressControls('Start posting');
    await expect(app.getText(/has been posted/)).toBeVisible();
    await app.captureScreen('financial-mode');
    await app.goBack();
    await app.goBack();
    await app.pressControls('Accounting tab');
    await app.captureScreen('accounting');
  });

  for (const [title, expectedRow] of [
    ['Balance Sheet', 'Retained earnings, €180.00'],
    ['Profit and Loss', 'Net profit, €3,060.00'],
    ['Trial Balance', /^1000 Cash, Opening €30.00 Dr/],
    ['Cash Flow', 'Closing cash, €2,780.00'],
    ['Aggregated Statements', 'Net profit, South Harbour, €900.00'],
    ['Receivable Ageing', 'Over 90 days, €200.00'],
    ['Payable Ageing', '0–30 days, €4,600.00'],
    ['Tax Summary', 'Tax to reclaim, €60.00'],
    ['Reconciliation', /^Stock,[^]*Agrees$/],
  ]) {
    await test.step(`read ${title}`, async () => {
      await app.pressControls(title);
      await expect(app.getControl(expectedRow)).toBeVisible();
      await app.captureScreen(`report-${title.toLowerCase().replaceAll(' ', '-')}`);
      await app.goBack();
    });
  }

  await test.step('follow a total to its lines, an entry and its document', async () => {
    await app.pressControls('Aggregated Statements', 'Net profit, South Harbour, €900.00');
    await app.getControl(/^Sale [^]*, €1,500.00$/).waitFor();
    await app.captureScreen('figure-lines');
    await app.pressControls(/^Sale [^]*, €1,500.00$/, 'Source, Sale');
    await expect(app.getControl('Total, €1,650.00')).toBeVisible();
    for (let screenCount = 4; screenCount > 0; screenCount--) {
      await app.goBack();
    }
  });

  await test.step('open the customers behind an ageing bucket', async () => {
    await app.pressControls('Receivable Ageing', 'Over 90 days, €200.00');
    await expect(app.getControl(/^Café Luna,[^]*, €200.00$/)).toBeVisible();
    await app.captureScreen('report-ageing-bucket');
    await app.goBack();
    await app.goBack();
  });

  await test.step('post an entry to a new account, and reverse it', async () => {
    await app.pressControls('New manual entry', /^Account 1/, 'Create new account');
    await app.fillFields({ 'Account name': 'Fuel', Code: '6500' });
    await app.pressControls('Expense');
    await app.captureScreen('account-form');
    await app.pressControls('Save', /^Account 2/, /^Cash, 1000/);
    await app.fillFields({ Memo: 'Diesel for the van', 'Debit 1': '100', 'Credit 2': '90' });
    await expect(app.getControl('Save')).toBeDisabled();
    await app.captureScreen('manual-entry-form');
    await app.fillFields({ 'Credit 2': '100' });
    await app.pressControls('Save', 'Reverse entry');
    await app.captureScreen('reversal-form');
    await app.pressControls('Post reversal');
    await expect(app.getControl('Related entry, Reversal')).toBeVisible();
    await app.captureScreen('reversed-entry');
    await app.goBack();
    await app.pressControls('Journal');
    await app.getControl(/^Reversal: Diesel/).waitFor();
    await app.captureScreen('journal');
    await app.goBack();
    await app.pressControls(/^Lock date/);
    await app.captureScreen('lock-date');
    await app.goBack();
  });

  await test.step('follow an account to its lines, an entry and its document', async () => {
    await app.pressControls('Chart of accounts');
    await app.captureScreen('chart-of-accounts');
    await app.pressControls(/^1100 Receivable/);
    await app.captureScreen('account');
    await app.pressControls('Full ledger');
    await app.getControl('Closing balance, €1,160.00 Dr').waitFor();
    await app.captureScreen('account-ledger');
    await app.pressControls(/^Sale S1-000001/, 'Source, Sale');
    await expect(app.getControl('Total, €330.00')).toBeVisible();
  });
});
