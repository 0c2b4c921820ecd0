import { screen } from '@testing-library/react-native';
import {
  buildCashSale,
  buildReturn,
  createContact,
  createPayment,
  createTestShop,
} from '../../../../server/test/factories/trade.ts';
import { fillFields, launchAppAs, pressControls } from '../../support/app-driver';
import { backend } from '../../support/backend';

/** Sells 3 bolts for 3000 minor units to a customer who pays `paidMinor` at checkout. */
async function createSaleToCustomer({ paidMinor, currency }) {
  const { owner, pos, product } = await createTestShop(backend, { settings: { currency }, basePriceMinor: 1000 });
  const { id: contactId } = await createContact(owner);
  const sale = await owner.callRoute('createSale', buildCashSale({ pos, product, contactId, qty: 3, paidMinor }));
  return { owner, contactId, sale };
}

async function openSale(owner) {
  await launchAppAs(owner);
  await pressControls('More tab', 'Sales and returns', /^Sale S1-000001/);
}

test('a sale is due only for what an unlinked payment leaves of the balance', async () => {
  const { owner, contactId } = await createSaleToCustomer({ paidMinor: 0 });
  await createPayment(owner, { contactId, amountMinor: 2500 });

  await openSale(owner);

  expect(await screen.findByLabelText('Still due, €5.00')).toBeOnTheScreen();
});

test('a return that was refunded from the account offers no second refund', async () => {
  const { owner, contactId, sale } = await createSaleToCustomer({ paidMinor: 3000 });
  await owner.callRoute('createReturn', buildReturn(sale, [1]));
  await createPayment(owner, { contactId, direction: 'out', amountMinor: 1000 });

  await openSale(owner);
  await screen.findByLabelText('Settled on account, €10.00');

  expect(screen.queryByLabelText('Record refund')).toBeNull();
});

test.each([
  { currency: 'JPY', expectedLabel: /^To refund, (JP)?¥750$/ },
  { currency: 'KWD', expectedLabel: /^To refund, KWD\s0\.750$/ },
])('the return form deducts what is unpaid from the refund in $currency', async ({ currency, expectedLabel }) => {
  await openSale((await createSaleToCustomer({ paidMinor: 2750, currency })).owner);
  await pressControls('Return items', 'Refund what was overpaid');

  await fillFields({ Bolt: '1' });

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('"Return everything" enters the quantity that earlier returns left', async () => {
  const { owner, sale } = await createSaleToCustomer({ paidMinor: 3000 });
  await owner.callRoute('createReturn', buildReturn(sale, [1]));
  await openSale(owner);

  await pressControls('Return items', 'Return everything');

  expect(await screen.findByLabelText('Value of the return, €20.00')).toBeOnTheScreen();
});
