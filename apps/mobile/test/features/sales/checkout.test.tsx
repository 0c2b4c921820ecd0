import { screen } from '@testing-library/react-native';
import { createMember } from '../../../../server/test/factories/companies.ts';
import { createContact, createPos, createSeller, createTestShop } from '../../../../server/test/factories/trade.ts';
import { fillFields, goBack, launchAppAs, pressControl, pressControls } from '../../support/app-driver';
import { backend } from '../../support/backend';

async function openCheckout({ customer, ...shopOptions } = {}) {
  const { owner, product } = await createTestShop(backend, { name: 'Bolt', basePriceMinor: 1000, ...shopOptions });
  await createContact(owner, { name: 'Luna', ...customer });
  const device = await launchAppAs(owner);
  await pressControls('Sell tab', new RegExp(product.sku), /^Charge/);
  return { owner, device, product };
}

async function confirmAndGetSale(owner, buttonLabel = /^Confirm/) {
  await pressControl(buttonLabel);
  await screen.findByText('Receipt S1-000001');
  const { items } = await owner.callRoute('listStockDocs', { query: { type: 'sale' } });
  return owner.callRoute('getStockDoc', { params: { id: items[0].id } });
}

test('shows the change for the cash received', async () => {
  await openCheckout({ basePriceMinor: 1250 });

  await fillFields({ 'Cash received': '20' });

  expect(await screen.findByText('Change due: €7.50')).toBeOnTheScreen();
});

test('shows the change for a suggested cash amount', async () => {
  await openCheckout({ basePriceMinor: 1250 });

  await pressControl('€20.00');

  expect(await screen.findByText('Change due: €7.50')).toBeOnTheScreen();
});

test('keeps the entered amounts when the selected payment method is pressed again', async () => {
  await openCheckout();
  await pressControl('Split');
  await fillFields({ 'Card amount': '6' });

  await pressControl('Split');

  expect(screen.getByLabelText('Card amount')).toHaveDisplayValue('6');
});

test('records a split payment without the change', async () => {
  const { owner } = await openCheckout({ basePriceMinor: 1000 });
  await pressControl('Split');
  await fillFields({ 'Cash amount': '5', 'Card amount': '6' });

  const { payments } = await confirmAndGetSale(owner);

  expect(Object.fromEntries(payments.map((payment) => [payment.method, payment.amountMinor]))).toEqual({
    cash: 400,
    card: 600,
  });
});

test.each([
  { currency: 'EUR', expectedLabel: 'Confirm €37.01' },
  { currency: 'JPY', expectedLabel: 'Confirm ¥3,701' },
  { currency: 'KWD', expectedLabel: /^Confirm KWD\s3\.701$/ },
])(
  'the app and the server agree on a discounted, taxed, fractional line in $currency',
  async ({ currency, expectedLabel }) => {
    const { owner } = await openCheckout({
      settings: { currency },
      unit: 'kg',
      basePriceMinor: 1581,
      taxRatePercent: 7,
    });
    await pressControl('Edit Bolt');
    await fillFields({ 'Quantity (kg)': '2,5002', 'Discount (%)': '12.5' });
    await pressControl('Apply');

    expect(await confirmAndGetSale(owner, expectedLabel)).toMatchObject({ totalMinor: 3701, taxMinor: 242 });
  },
);

test('a sale on account cannot be confirmed without a customer', async () => {
  await openCheckout();

  await pressControl('On account');

  expect(screen.getByLabelText(/^Confirm/)).toBeDisabled();
});

test('an Owner can override a credit limit after the refusal', async () => {
  const { owner } = await openCheckout({ customer: { creditLimitMinor: 0 } });
  await pressControls('Customer, No customer', 'Luna', 'On account', /^Confirm/);

  const sale = await confirmAndGetSale(owner, 'Override the limit and confirm');

  expect(sale).toMatchObject({ contactName: 'Luna', payments: [], needsReview: false });
});

test('a shared receipt keeps markup in a name as text', async () => {
  const { device } = await openCheckout({ name: '<b>Bolt</b>' });

  await pressControls(/^Confirm/, 'Share');

  expect(device.printer.sharePdf).toHaveBeenCalledWith(expect.stringContaining('&#60;b&#62;Bolt'), 'Receipt S1-000001');
});

test('a barcode that stays in view adds its product once', async () => {
  const { owner } = await createTestShop(backend, { barcode: '036000291452', basePriceMinor: 1000 });
  await launchAppAs(owner);
  await pressControls('Sell tab', 'Scan barcode');

  await fillFields({ Camera: '0036000291452' });
  await fillFields({ Camera: '0036000291452' });
  await pressControl('Done');

  expect(await screen.findByLabelText('Charge €10.00 · 1 item')).toBeOnTheScreen();
});

test('removes a stock rejection once the quantity is corrected', async () => {
  await openCheckout({ qty: 1 });
  await pressControls('Add one Bolt', /^Confirm/);
  await screen.findByText(/^Not enough stock/);

  await pressControl('Remove one Bolt');

  expect(screen.queryByText(/^Not enough stock/)).not.toBeOnTheScreen();
});

test('stops offering to override a credit limit once the payment changes', async () => {
  await openCheckout({ customer: { creditLimitMinor: 0 } });
  await pressControls('Customer, No customer', 'Luna', 'On account', /^Confirm/);
  await screen.findByLabelText('Override the limit and confirm');

  await pressControl('Cash');

  expect(screen.queryByLabelText('Override the limit and confirm')).not.toBeOnTheScreen();
});

test('keeps a price rejection beside the updated total', async () => {
  const { owner, product } = await openCheckout({ basePriceMinor: 1000 });
  await owner.callRoute('updateProduct', { params: { id: product.id }, body: { basePriceMinor: 1200 } });

  await pressControl('Confirm €10.00');

  await screen.findByLabelText('Confirm €12.00');
  expect(screen.getByText(/^The price of Bolt has changed/)).toBeOnTheScreen();
});

test('keeps the cart if clearing it is cancelled', async () => {
  await openCheckout({ basePriceMinor: 1000 });
  await goBack();

  await pressControls('Clear cart', 'Keep cart');

  expect(screen.getByLabelText('Charge €10.00 · 1 item')).toBeOnTheScreen();
});

test('clears the cart after a confirmation', async () => {
  await openCheckout();
  await goBack();

  await pressControls('Clear cart', 'Clear');

  expect(screen.queryByLabelText(/^Charge/)).not.toBeOnTheScreen();
});

test('the customer on a receipt opens their record', async () => {
  await openCheckout({ customer: { phone: '030 1234' } });
  await pressControls('Customer, No customer', /^Luna/, /^Confirm/);
  await screen.findByText('Receipt S1-000001');

  await pressControl('Customer, Luna');

  expect(await screen.findByText('030 1234')).toBeOnTheScreen();
});

test('a product on a receipt opens its record', async () => {
  await openCheckout({ barcode: '036000291452' });
  await pressControl(/^Confirm/);
  await screen.findByText('Receipt S1-000001');

  await pressControl(/^Bolt, 1 ×/);

  expect(await screen.findByText('036000291452')).toBeOnTheScreen();
});

test('a product on a receipt is not a link for an agent', async () => {
  const { company, pos } = await createTestShop(backend, { name: 'Bolt' });
  await launchAppAs((await createSeller(backend, company, pos)).client);

  await pressControls('Sell tab', /^Bolt,/, /^Charge/, /^Confirm/);
  await screen.findByText('Receipt S1-000001');

  expect(screen.getByLabelText(/^Bolt, 1 ×/)).not.toHaveProp('role', 'button');
});

test('a manager’s first sale is at the POS that they are assigned to', async () => {
  const { owner, company, pos } = await createTestShop(backend);
  const { client, member } = await createMember(backend, company, { role: 'manager', branchIds: [pos.branchId] });
  await createPos(owner, { name: 'Van', branchId: pos.branchId, memberIds: [member.id] });
  await launchAppAs(client);

  await pressControl('Sell tab');

  expect(await screen.findByLabelText('Van')).toBeOnTheScreen();
});

test('the search field limits its font scale, so that its placeholder fits', async () => {
  await openCheckout();

  await goBack();

  expect(screen.getByLabelText('Search products')).toHaveProp('maxFontSizeMultiplier', 1.5);
});
