import { screen } from '@testing-library/react-native';
import { createContact, createTestShop } from '../../../server/test/factories/trade.ts';
import { fillFields, goBack, launchAppAs, pressControl, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';

test("4. Price override: a sale line shows the customer's price of 8.00 instead of the base price of 10.00", async () => {
  const { owner } = await createTestShop(backend, { name: 'Bolt', basePriceMinor: 1000 });
  await createContact(owner, { name: 'Luna' });
  await launchAppAs(owner);
  await pressControls('More tab', 'Catalogue', /^Bolt,/, 'Add price');
  await screen.findByLabelText('Customer, Luna');
  await fillFields({ Price: '8' });
  await pressControl('Save');
  await screen.findByLabelText(/^Luna, Customer price/);
  await goBack();
  await goBack();

  await pressControls('Sell tab', 'No customer', 'Luna', /^Bolt,.*€8.00/, /^Charge €8.00/);

  expect(await screen.findByText('1 × €8.00 per piece · Customer price')).toBeOnTheScreen();
});
