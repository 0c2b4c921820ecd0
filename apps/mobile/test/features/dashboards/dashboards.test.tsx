import { DAY_MS } from '@company-manager/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestCompany } from '../../../../server/test/factories/companies.ts';
import { buildCashSale, createSeller, createTestShop } from '../../../../server/test/factories/trade.ts';
import { createTestTeam, startShift } from '../../../../server/test/factories/workforce.ts';
import { launchAppAs, pressControls } from '../../support/app-driver';
import { backend } from '../../support/backend';

/** Sells for 30.00 today and for 20.00 yesterday. */
async function launchAppWithSales() {
  const { owner, pos, product } = await createTestShop(backend, { sku: 'BOLT-10', basePriceMinor: 1000 });
  const occurredAt = new Date(Date.now() - DAY_MS).toISOString();
  await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 2, occurredAt }));
  await owner.callRoute('createSale', buildCashSale({ pos, product, qty: 3 }));
  await launchAppAs(owner);
}

test('a tile shows its figure for the chosen period, and the change', async () => {
  await launchAppWithSales();

  await pressControls('Last 30 days', 'Today');

  expect(await screen.findByLabelText('Sales, Net sales, €30.00, Up 50%')).toBeOnTheScreen();
});

test('touching a line chart shows the value of that day', async () => {
  await launchAppWithSales();
  await pressControls(/^Sales, Net sales/);
  const chart = await screen.findByLabelText('Net sales chart');
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  await fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 285 } });

  expect(await screen.findByText('Net sales €20.00')).toBeOnTheScreen();
});

test('a report row opens its record', async () => {
  await launchAppWithSales();

  await pressControls(/^Sales, Net sales/, 'Bolt, Quantity 5 · Margin €30.00, €50.00');

  expect(await screen.findByText(/BOLT-10/)).toBeOnTheScreen();
});

test('a product row is not a button for an agent, who cannot read the catalogue', async () => {
  const { company, pos, product } = await createTestShop(backend);
  const { client: agent } = await createSeller(backend, company, pos);
  await agent.callRoute('createSale', buildCashSale({ pos, product }));
  await launchAppAs(agent);

  await pressControls(/^Sales, Net sales/);

  expect(await screen.findByLabelText(/^Bolt, Quantity 1/)).not.toHaveProp('role', 'button');
});

test('Finance explains why it is empty in operational mode', async () => {
  await launchAppAs((await createTestCompany(backend)).owner);

  await pressControls(/^Finance, Profit/);

  expect(await screen.findByText('Financial mode is off')).toBeOnTheScreen();
});

test('flagged shifts on Home open a list of only those shifts', async () => {
  const { owner, employee, addMember } = await createTestTeam(backend);
  await startShift(employee);
  await startShift((await addMember({ role: 'agent', name: 'Kim' })).client);
  await launchAppAs(owner);

  await pressControls('1 flagged shift in the last 7 days');

  expect(await screen.findByText('Kim')).toBeOnTheScreen();
  expect(screen.queryByText('Sam')).toBeNull();
});

test('a bar of a ranking chart opens its record', async () => {
  await launchAppWithSales();

  await pressControls(/^Sales, Net sales/, 'Bolt: €50.00');

  expect(await screen.findByText(/BOLT-10/)).toBeOnTheScreen();
});
