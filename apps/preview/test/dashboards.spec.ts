import { DASHBOARD_TITLES } from '@company-manager/contract';
import { DAY_MS } from '@company-manager/domain';
import { expect } from '@playwright/test';
import { backend } from '../../mobile/test/support/backend';
import { buildCashSale, buildReturn, createTestShop } from '../../server/test/factories/trade.ts';
import { test } from './support/preview-page';

test('an Owner opens every dashboard, and reads a day of negative sales', async ({ app }) => {
  const { owner, pos, product } = await createTestShop(backend, { settings: { financialMode: true } });
  const occurredAt = new Date(Date.now() - 29 * DAY_MS).toISOString();
  const sale = await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 5, occurredAt }));
  await owner.callRoute('createReturn', buildReturn(sale, [2]));
  await app.signInAs(owner);
  await expect(app.getControl(/^Sales, Net sales, €30\.00/)).toBeVisible();
  await app.captureScreen('home');

  for (const [key, title] of Object.entries(DASHBOARD_TITLES)) {
    await app.pressControls(new RegExp(`^${title}, `));
    await expect(app.getText(/^Changes compare with/)).toBeVisible();
    await app.captureScreen(`dashboard-${key}`);
    await app.goBack();
  }

  await app.pressControls(/^Sales, Net sales/);
  await app.getControl('Net sales chart').click({ position: { x: 2, y: 80 } });
  await expect(app.getText('Net sales €50.00')).toBeVisible();
  await app.pressControls('Last 30 days', 'Today');
  await expect(app.getText('Net sales -€20.00')).toBeVisible();
  await app.captureScreen('dashboard-one-point');
});
