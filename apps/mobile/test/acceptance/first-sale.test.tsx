import { screen } from '@testing-library/react-native';
import { createTestCompany, generateEmail } from '../../../server/test/factories/companies.ts';
import { createTestShop } from '../../../server/test/factories/trade.ts';
import {
  fillFields,
  launchApp,
  launchAppAs,
  listTabNames,
  pressControl,
  pressControls,
  signInThroughScreens,
} from '../support/app-driver';
import { backend } from '../support/backend';

async function sellOneBolt({ financialMode }) {
  const { owner } = await createTestShop(backend, {
    settings: { financialMode },
    name: 'Bolt',
    basePriceMinor: 5000,
    qty: 1,
    unitCostMinor: 2000,
  });
  await launchAppAs(owner);
  await pressControls('Sell tab', /^Bolt,/, /^Charge €50.00/, 'Confirm €50.00');
  await screen.findByText('Receipt S1-000001');
  await pressControl('New sale');
  return owner;
}

describe('1. New company', () => {
  test('Organisation shows only the branch that was added', async () => {
    await launchApp();
    await signInThroughScreens(generateEmail());
    await fillFields({ 'Company name': 'Acme', 'Your name': 'Olivia' });
    await pressControls('Create company', 'Organisation tab', 'Create first branch');
    await fillFields({ 'Branch name': 'Branch A' });

    await pressControl('Save');

    await screen.findByText('Branch A');
    expect(screen.getAllByText(/^Branch \w$/)).toHaveLength(1);
  });

  test.each([
    ['Contacts', 'Create first customer'],
    ['Catalogue', 'Create first product'],
    ['Points of sale', 'Create first point of sale'],
    ['Warehouses', 'Create first warehouse'],
    ['Stock operations', 'Create first purchase'],
    ['People', 'Create first person'],
    ['Attendance', 'Create first shift'],
    ['Payments', 'Create first payment'],
    ['Assets', 'Create first asset'],
    ['Documents', 'Create first document'],
  ])('%s is empty', async (listTitle, expectedAction) => {
    await launchAppAs((await createTestCompany(backend)).owner);

    await pressControls('More tab', listTitle);

    expect(await screen.findByLabelText(expectedAction)).toBeOnTheScreen();
  });
});

test('5. Negative stock: a sale of 3 from a stock of 2 is refused, and names the short product', async () => {
  const { owner } = await createTestShop(backend, { name: 'Bolt', qty: 2 });
  await launchAppAs(owner);

  await pressControls('Sell tab', /^Bolt,/, /^Bolt,/, /^Bolt,/, /^Charge .* 3 items/, /^Confirm/);

  expect(await screen.findByText('Not enough stock: Bolt (1 short).')).toBeOnTheScreen();
});

describe('6. Automatic ledger, after a cash sale of 50.00 that cost 20.00', () => {
  test('the journal has a balanced entry', async () => {
    await sellOneBolt({ financialMode: true });

    await pressControls('Accounting tab', /^Journal/, /^Sale S1-000001/);

    expect(await screen.findByLabelText('Total debits, €70.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total credits, €70.00')).toBeOnTheScreen();
  });

  test('the Trial Balance totals are equal', async () => {
    await sellOneBolt({ financialMode: true });

    await pressControls('Accounting tab', /^Trial Balance/);

    expect(await screen.findByLabelText('Total debits, €90.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total credits, €90.00')).toBeOnTheScreen();
  });
});

describe('7. Operational mode, after a sale', () => {
  test('the Accounting tab is hidden', async () => {
    await sellOneBolt({ financialMode: false });

    expect(listTabNames()).toEqual(['Home', 'Sell', 'Organisation', 'More']);
  });

  test('the sale has no journal entry', async () => {
    const owner = await sellOneBolt({ financialMode: false });

    // The journal can only be read in financial mode.
    await owner.callRoute('setFinancialMode', { body: { financialMode: true } });

    expect((await owner.callRoute('listJournalEntries', { query: { sourceType: 'sale' } })).items).toEqual([]);
  });
});
