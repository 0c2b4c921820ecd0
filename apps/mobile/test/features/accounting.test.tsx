import { screen } from '@testing-library/react-native';
import { createMember, createTestCompany } from '../../../server/test/factories/companies.ts';
import { setFinancialMode } from '../../../server/test/factories/ledger.ts';
import { createTestShop } from '../../../server/test/factories/trade.ts';
import { fillFields, launchAppAs, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';

test('the confirmation of financial mode previews the opening entry', async () => {
  const { owner } = await createTestShop(backend, { qty: 10, unitCostMinor: 400 });
  await launchAppAs(owner);

  await pressControls('More tab', 'Settings', /^Financial mode/, 'Turn financial mode on');

  expect(await screen.findByLabelText('Inventory, €40.00 Dr')).toBeOnTheScreen();
});

test('the Owner starts a backfill and sees it finish', async () => {
  const { owner } = await createTestShop(backend);
  await setFinancialMode(owner, true);
  await launchAppAs(owner);

  await pressControls('Accounting tab', 'Financial mode', 'Post past activity', 'Start posting');

  expect(await screen.findByText(/^Activity from .* has been posted\.$/)).toBeOnTheScreen();
});

test('an accountant is not offered the financial mode toggle', async () => {
  const { company } = await createTestCompany(backend, { financialMode: true });
  await launchAppAs((await createMember(backend, company, { role: 'accountant' })).client);

  await pressControls('Accounting tab');

  await screen.findByLabelText('Reconciliation');
  expect(screen.queryByLabelText('Financial mode')).toBeNull();
});

test('an amount that is not a number is marked while typing', async () => {
  await launchAppAs((await createTestCompany(backend, { financialMode: true })).owner);
  await pressControls('Accounting tab', 'New manual entry');

  await fillFields({ 'Debit 1': '1.2.3' });

  expect(await screen.findByText('Enter a valid amount')).toBeOnTheScreen();
});

test.each([
  { currency: 'JPY', debitText: '1250', expectedText: /^Debits exceed credits by (JP)?¥1,250\.$/ },
  { currency: 'KWD', debitText: '0.005', expectedText: /^Debits exceed credits by KWD\s0\.005\.$/ },
])('a manual entry shows its difference in $currency', async ({ currency, debitText, expectedText }) => {
  await launchAppAs((await createTestCompany(backend, { financialMode: true, currency })).owner);
  await pressControls('Accounting tab', 'New manual entry');

  await fillFields({ 'Debit 1': debitText });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
