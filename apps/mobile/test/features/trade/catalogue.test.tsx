import { screen } from '@testing-library/react-native';
import { createTestCompany } from '../../../../server/test/factories/companies.ts';
import { createProduct } from '../../../../server/test/factories/trade.ts';
import { fillFields, launchAppAs, pressControls } from '../../support/app-driver';
import { backend } from '../../support/backend';

async function openProduct(productFields) {
  const { owner } = await createTestCompany(backend);
  await createProduct(owner, { name: 'Bolt', ...productFields });
  await launchAppAs(owner);
  await pressControls('More tab', 'Catalogue', /^Bolt,/);
}

test('saves a scanned barcode with the product', async () => {
  await openProduct();
  await pressControls('Edit product', 'Scan barcode');

  await fillFields({ Camera: '4006381333931' });
  await pressControls('Save');

  expect(await screen.findByLabelText('Barcode, 4006381333931')).toBeOnTheScreen();
});

test("the price rule form shows the product's base price", async () => {
  await openProduct({ basePriceMinor: 1250 });

  await pressControls('Add price');

  expect(await screen.findByText('Base price €12.50')).toBeOnTheScreen();
});
