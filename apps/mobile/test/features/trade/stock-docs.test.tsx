import { screen } from '@testing-library/react-native';
import { createTestCompany } from '../../../../server/test/factories/companies.ts';
import {
  buildCashSale,
  createContact,
  createPos,
  createProduct,
  createTestShop,
  getStockLevel,
} from '../../../../server/test/factories/trade.ts';
import { fillFields, launchAppAs, pressControl, pressControls } from '../../support/app-driver';
import { backend } from '../../support/backend';

describe('after a loss of 5 from a stock of 2 is refused', () => {
  async function postExcessiveLoss() {
    const shop = await createTestShop(backend, { name: 'Bolt', qty: 2 });
    await launchAppAs(shop.owner);
    await pressControls(
      'More tab',
      'Stock operations',
      'Adjustments',
      'Create first adjustment',
      'Add product',
      /^Bolt,/,
      'Take out',
    );
    await screen.findByLabelText('Warehouse, Till');
    await fillFields({ Quantity: '5', Reason: 'Broken' });
    await pressControl('Post');
    await screen.findByText(/^Not enough stock/);
    return shop;
  }

  test('the line shows by how much it is short', async () => {
    await postExcessiveLoss();

    expect(await screen.findByText('3 short')).toBeOnTheScreen();
  });

  test('the form posts a corrected quantity', async () => {
    const shop = await postExcessiveLoss();

    await fillFields({ Quantity: '0,5' });
    await pressControl('Post');
    await screen.findByLabelText(/^Bolt, Quantity: -0.5 · Unit: piece/);

    expect((await getStockLevel(shop.owner, shop)).qty).toBe(1.5);
  });
});

test('"Receive stock" posts an opening adjustment whose reason is filled in', async () => {
  const { owner } = await createTestCompany(backend);
  await createPos(owner);
  await createProduct(owner, { name: 'Bolt' });
  await launchAppAs(owner);
  await pressControls(/^Receive stock/, 'Add product', /^Bolt,/);
  await screen.findByLabelText('Warehouse, Till');

  await pressControl('Post');
  await screen.findByText('Adjustment ADJ-000001');

  const { items } = await owner.callRoute('listStockDocs');
  expect(await owner.callRoute('getStockDoc', { params: { id: items[0].id } })).toMatchObject({
    isOpening: true,
    lines: [{ reason: 'Opening stock' }],
  });
});

test('accepting a sale removes it from the review list', async () => {
  const { owner, pos, product } = await createTestShop(backend, { basePriceMinor: 1000 });
  await owner.callRoute(
    'createSale',
    buildCashSale({ pos, product, isOffline: true, line: { taxRatePercent: 10 }, paidMinor: 1100 }),
  );
  await launchAppAs(owner);
  await pressControls('More tab', 'Sales to review');
  await screen.findByText('The tax differs from the catalogue.');

  await pressControl('Accept');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test.each([
  { currency: 'JPY', costText: '1001' },
  { currency: 'KWD', costText: '1.001' },
])('a purchase of 2.5 at $costText $currency is worth 2502 minor units', async ({ currency, costText }) => {
  const { owner } = await createTestCompany(backend, { currency });
  const pos = await createPos(owner);
  const product = await createProduct(owner, { name: 'Bolt' });
  await createContact(owner, { type: 'supplier', name: 'Andes' });
  await launchAppAs(owner);
  await pressControls('More tab', 'Stock operations', 'Create first purchase', 'Add product', /^Bolt,/);
  await screen.findByLabelText('Supplier, Andes');
  await screen.findByLabelText('Warehouse, Till');

  await fillFields({ Quantity: '2.5', 'Unit cost': costText });
  await pressControl('Post');
  await screen.findByLabelText('Return items');

  expect((await getStockLevel(owner, { pos, product })).valueMinor).toBe(2502);
});
