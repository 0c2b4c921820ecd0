import { screen } from '@testing-library/react-native';
import { createBranch, createTestCompany } from '../../../server/test/factories/companies.ts';
import { postManualEntry } from '../../../server/test/factories/ledger.ts';
import { launchAppAs, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';

/** North paid 7.00 of rent in an earlier fiscal year. Today North pays 1.00 and South pays 2.00. */
async function launchWithRentPayments() {
  const { owner } = await createTestCompany(backend, { financialMode: true });
  const north = await createBranch(owner, { name: 'North' });
  const south = await createBranch(owner, { name: 'South' });
  const today = new Date().toISOString().slice(0, 10);
  const payment = { debit: 'Rent', credit: 'Bank', memo: 'Landlord' };
  await postManualEntry(owner, { ...payment, branchId: north.id, date: '2020-01-01', amountMinor: 700 });
  await postManualEntry(owner, { ...payment, branchId: north.id, date: today, amountMinor: 100 });
  await postManualEntry(owner, { ...payment, branchId: south.id, date: today, amountMinor: 200 });
  await launchAppAs(owner);
}

async function findLineAmounts() {
  const lines = await screen.findAllByLabelText(/^Landlord/);
  return lines.map((line) => line.props.accessibilityLabel.split(', ').at(-1));
}

test.each([
  ['Profit and Loss', 'Total expenses, €3.00', ['€2.00', '€1.00']],
  ['Balance Sheet', 'Retained earnings, -€7.00', ['-€7.00']],
  ['Balance Sheet', 'Current earnings, -€3.00', ['-€2.00', '-€1.00']],
  ['Balance Sheet', 'Total equity, -€10.00', ['-€2.00', '-€1.00', '-€7.00']],
  ['Trial Balance', 'Total credits, €3.00', ['€2.00', '€1.00']],
  ['Cash Flow', 'Opening cash, -€7.00', ['-€7.00']],
  ['Cash Flow', 'Closing cash, -€10.00', ['-€2.00', '-€1.00', '-€7.00']],
  ['Aggregated Statements', 'Net profit, South, -€2.00', ['-€2.00']],
])('in the %s, “%s” opens the lines that add up to it', async (reportTitle, figureLabel, expectedAmounts) => {
  await launchWithRentPayments();

  await pressControls('Accounting tab', reportTitle, figureLabel);

  expect(await findLineAmounts()).toEqual(expectedAmounts);
});

test("a parent branch's figure in the Aggregated Statements opens only its own lines", async () => {
  const { owner } = await createTestCompany(backend, { financialMode: true });
  const north = await createBranch(owner, { name: 'North' });
  const kiosk = await createBranch(owner, { name: 'Kiosk', parentId: north.id });
  await postManualEntry(owner, { debit: 'Cash', branchId: north.id, amountMinor: 1000 });
  await postManualEntry(owner, { debit: 'Cash', branchId: kiosk.id, amountMinor: 500 });
  await launchAppAs(owner);

  await pressControls('Accounting tab', 'Aggregated Statements', 'Balance sheet', '1000 Cash, North, €10.00');

  expect(await screen.findByLabelText('Closing balance, €10.00 Dr')).toBeOnTheScreen();
});

test("an account's opening cash opens the lines before the period", async () => {
  const { owner } = await createTestCompany(backend, { financialMode: true });
  await postManualEntry(owner, { debit: 'Cash', credit: 'Rent', date: '2020-01-01', amountMinor: 700 });
  const date = new Date().toISOString().slice(0, 10);
  await postManualEntry(owner, { debit: 'Cash', credit: 'Rent', date, amountMinor: 100 });
  await launchAppAs(owner);

  await pressControls('Accounting tab', 'Cash Flow', 'Cash, €7.00');

  expect(await screen.findByLabelText('Closing balance, €7.00 Dr')).toBeOnTheScreen();
});
