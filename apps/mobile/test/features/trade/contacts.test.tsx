import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  buildCashSale,
  createContact,
  createPayment,
  createSeller,
  createTestShop,
  getContactBalance,
} from '../../../../server/test/factories/trade.ts';
import { fillFields, launchAppAs, pressControl, pressControls } from '../../support/app-driver';
import { backend } from '../../support/backend';

/** The customer owes 5000 minor units. */
async function createShopWithDebtor({ currency, ...customerFields } = {}) {
  const shop = await createTestShop(backend, { settings: { currency }, basePriceMinor: 5000 });
  const { owner, pos, product } = shop;
  const { id: contactId } = await createContact(owner, { name: 'Luna', branchId: pos.branchId, ...customerFields });
  await owner.callRoute('createSale', buildCashSale({ pos, product, contactId, paidMinor: 0 }));
  return { ...shop, contactId };
}

async function openCustomer(owner) {
  const device = await launchAppAs(owner);
  await pressControls('More tab', 'Contacts', /^Luna/);
  return device;
}

test.each([
  { currency: 'JPY', amountText: '1250' },
  { currency: 'KWD', amountText: '1,25' },
])('an agent collects $amountText $currency as 1250 minor units', async ({ currency, amountText }) => {
  const { owner, company, pos, contactId } = await createShopWithDebtor({ currency });
  await launchAppAs((await createSeller(backend, company, pos)).client);
  await pressControls('More tab', 'Points of sale', /^Till/, 'Collect payment');
  await screen.findByText(/^Owes you/);

  await fillFields({ Amount: amountText });
  await pressControl('Collect');
  await screen.findByText('Recorded');

  expect(await getContactBalance(owner, contactId)).toBe(3750);
});

test('pressing the phone number starts a call', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openCustomer((await createShopWithDebtor({ phone: '+49 (30) 123-456' })).owner);

  await pressControl(/^Call,/);

  expect(openUrl).toHaveBeenCalledWith('tel:+4930123456');
});

test('a shared statement keeps markup in a name as text', async () => {
  const device = await openCustomer((await createShopWithDebtor({ name: 'Luna <b>' })).owner);

  await pressControls('Statement', 'Share as PDF');

  expect(device.printer.sharePdf).toHaveBeenCalledWith(expect.not.stringContaining('<b>'), 'Statement for Luna <b>');
});

test('pulling a statement down shows a payment that was recorded since', async () => {
  const { owner, pos, contactId } = await createShopWithDebtor();
  await openCustomer(owner);
  await pressControl(/^Statement/);
  await screen.findByLabelText('Closing balance, €50.00');
  await createPayment(owner, { contactId, branchId: pos.branchId, amountMinor: 2000 });

  await fireEvent(screen.getByLabelText('Closing balance, €50.00'), 'refresh');

  expect(await screen.findByLabelText('Closing balance, €30.00')).toBeOnTheScreen();
});

test('a note cannot be deleted without a connection', async () => {
  const { owner } = await createShopWithDebtor();
  const device = await openCustomer(owner);
  await pressControl('Add note');
  await fillFields({ Note: 'Call on Monday' });
  await pressControls('Save', /^Note.*Call on Monday/);

  await act(() => device.network.setConnected(false));

  expect(screen.getByLabelText('Delete note (needs a connection)')).toBeDisabled();
});
