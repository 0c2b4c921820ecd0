import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { createBranch, createTestCompany } from '../../../server/test/factories/companies.ts';
import { createProduct } from '../../../server/test/factories/trade.ts';
import { fillFields, goBack, launchAppAs, pressControl, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';
import { setUpNetworkMock } from '../support/network-mock';

const networkMock = setUpNetworkMock();

async function openCatalogue() {
  const { owner } = await createTestCompany(backend);
  await createProduct(owner, { name: 'Bolt', sku: 'BOLT' });
  const device = await launchAppAs(owner);
  await pressControls('More tab', 'Catalogue');
  return { owner, device };
}

describe('list', () => {
  test('a failed list loads on Retry', async () => {
    networkMock.use(http.get('*/products', () => HttpResponse.json({ error: 'internal_error' }, { status: 500 })));
    await openCatalogue();
    await screen.findByLabelText('Retry');
    networkMock.resetHandlers();

    await pressControl('Retry');

    expect(await screen.findByText('Bolt')).toBeOnTheScreen();
  });

  test('the header stays mounted when the rows arrive', async () => {
    const { owner } = await createTestCompany(backend);
    await createBranch(owner, { name: 'North' });
    const { promise: responseGate, resolve: releaseResponse } = Promise.withResolvers();
    networkMock.use(http.get('*/branches', () => responseGate));
    await launchAppAs(owner);
    await pressControl('Organisation tab');
    const headerRow = await screen.findByLabelText('Invite a person');

    releaseResponse();

    await screen.findByLabelText('North');
    expect(headerRow).toBeOnTheScreen();
  });

  test('a search without results says so', async () => {
    await openCatalogue();

    await fillFields({ 'Search products': 'washer' });

    expect(await screen.findByText('No matching products')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('a failed section loads on Retry', async () => {
    networkMock.use(http.get('*/price-rules', () => HttpResponse.json({ error: 'internal_error' }, { status: 500 })));
    await openCatalogue();
    await pressControl(/^Bolt,/);
    await screen.findByText('Retry');
    networkMock.resetHandlers();

    await pressControl(/^Could not load this/);

    expect(await screen.findByText('None. The base price applies.')).toBeOnTheScreen();
  });
});

describe('form', () => {
  async function fillProductForm(fields = {}) {
    const catalogue = await openCatalogue();
    await pressControl('New product');
    await fillFields({ 'Product name': 'Nut', SKU: 'NUT', 'Base price': '1', ...fields });
    return catalogue;
  }

  test('reads a decimal comma', async () => {
    await fillProductForm({ 'Base price': '12,5' });

    await pressControl('Save');

    expect(await screen.findByText('€12.50')).toBeOnTheScreen();
  });

  test.each([
    { fields: { 'Base price': '1,234' }, expectedError: 'Enter a valid amount' },
    { fields: { SKU: 'BOLT' }, expectedError: 'Already in use' },
  ])('shows "$expectedError" beside the field', async ({ fields, expectedError }) => {
    await fillProductForm(fields);

    await pressControl('Save');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  test('keeps the input while offline', async () => {
    const { device } = await fillProductForm({ 'Product name': 'Washer' });

    device.network.setConnected(false);

    await screen.findByText(/^Saving needs a connection/);
    expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Washer');
  });

  test('warns on leaving that a save without a response may have succeeded', async () => {
    await fillProductForm();
    networkMock.use(http.post('*/products', () => HttpResponse.error()));
    await pressControl('Save');
    await screen.findByText(/^The server cannot be reached/);

    await goBack();

    expect(await screen.findByText(/may have been saved/)).toBeOnTheScreen();
  });

  test('asks before discarding changes', async () => {
    await fillProductForm();

    await goBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('picker', () => {
  test('preselects a single option', async () => {
    const { owner } = await createTestCompany(backend);
    await createBranch(owner, { name: 'North' });
    await launchAppAs(owner);

    await pressControls('More tab', 'Warehouses', 'Create first warehouse');

    expect(await screen.findByLabelText('Branch, North')).toBeOnTheScreen();
  });

  test('selects the record that "Create new" saved', async () => {
    const { owner } = await createTestCompany(backend);
    await createBranch(owner, { name: 'North' });
    await launchAppAs(owner);
    await pressControls('More tab', 'Warehouses', 'Create first warehouse', 'Branch, North', 'Create new branch');
    await fillFields({ 'Branch name': 'South' });

    await pressControl('Save');

    expect(await screen.findByLabelText('Branch, South')).toBeOnTheScreen();
  });
});
