import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { createBranch } from '../../../../server/test/factories/companies.ts';
import {
  buildCashSale,
  createContact,
  createSeller,
  createTestShop,
  getContactBalance,
  getStockLevel,
} from '../../../../server/test/factories/trade.ts';
import { fillFields, launchAppAs, pressControl, pressControls } from '../../support/app-driver';
import { backend } from '../../support/backend';
import { fetchWithoutMock, setUpNetworkMock } from '../../support/network-mock';

const networkMock = setUpNetworkMock();

/** The server commits the next request to `path`, and the app gets a network error. */
function dropNextResponse(path) {
  networkMock.use(
    http.post(`*${path}`, async ({ request }) => {
      networkMock.resetHandlers();
      await fetchWithoutMock(request);
      return HttpResponse.error();
    }),
  );
}

test('a collection whose response is lost counts once', async () => {
  const { owner, pos, product } = await createTestShop(backend, { basePriceMinor: 5000 });
  const { id: contactId } = await createContact(owner);
  await owner.callRoute('createSale', buildCashSale({ pos, product, contactId, paidMinor: 0 }));
  await launchAppAs(owner);
  await pressControls('More tab', 'Points of sale', /^Till/, 'Collect payment');
  await screen.findByText(/^Owes you/);
  await fillFields({ Amount: '20' });
  dropNextResponse('/payments');

  await pressControl('Collect');
  await screen.findByText('Recorded');

  expect(await getContactBalance(owner, contactId)).toBe(3000);
});

test('a return whose response is lost restocks once', async () => {
  const shop = await createTestShop(backend, { qty: 3 });
  await shop.owner.callRoute('createSale', buildCashSale({ pos: shop.pos, product: shop.product, qty: 3 }));
  await launchAppAs(shop.owner);
  await pressControls('More tab', 'Sales and returns', /^Sale S1-000001/, 'Return items');
  await fillFields({ Bolt: '1' });
  dropNextResponse('/returns');

  await pressControl('Post return');
  await screen.findByLabelText('Total, €10.00');

  expect((await getStockLevel(shop.owner, shop)).qty).toBe(1);
});

/** Presses Save while the server commits each request to `path` and every response is lost, including the retries'. */
async function saveWithoutResponse(path) {
  networkMock.use(
    http.post(`*${path}`, async ({ request }) => {
      await fetchWithoutMock(request);
      return HttpResponse.error();
    }),
  );
  await pressControl('Save');
  await screen.findByText(/^The server cannot be reached/);
  networkMock.resetHandlers();
}

describe('a new customer', () => {
  let shop;

  beforeEach(async () => {
    shop = await createTestShop(backend);
  });

  async function enterCustomer(client, name) {
    await launchAppAs(client);
    await pressControls('Sell tab', 'No customer', 'Create new customer');
    await fillFields({ Name: name });
  }

  async function listCustomerNames() {
    const { items } = await shop.owner.callRoute('listContacts', { query: { type: 'customer' } });
    return items.map((customer) => customer.name);
  }

  test('that is saved again after a lost response is stored once', async () => {
    await enterCustomer(shop.owner, 'Luna');
    await saveWithoutResponse('/contacts');

    await pressControl('Save');
    await screen.findByLabelText('Luna');

    expect(await listCustomerNames()).toEqual(['Luna']);
  });

  test('that is edited after a lost response is stored once, with the edit', async () => {
    await enterCustomer(shop.owner, 'Lnua');
    await saveWithoutResponse('/contacts');

    await fillFields({ Name: 'Luna' });
    await pressControl('Save');
    await screen.findByLabelText('Luna');

    expect(await listCustomerNames()).toEqual(['Luna']);
  });

  test('is reported as already saved to an agent, who may not edit it', async () => {
    await enterCustomer((await createSeller(backend, shop.company, shop.pos)).client, 'Lnua');
    await saveWithoutResponse('/contacts');

    await fillFields({ Name: 'Luna' });
    await pressControl('Save');

    expect(await screen.findByText(/^This was already saved/)).toBeOnTheScreen();
  });
});

test('a change to an immutable field after a lost response is reported instead of dropped', async () => {
  const { owner } = await createTestShop(backend);
  await createBranch(owner, { name: 'East' });
  await createBranch(owner, { name: 'West' });
  await launchAppAs(owner);
  await pressControls('More tab', /^Warehouses/, 'New warehouse', /^Branch/, /^East/);
  await fillFields({ 'Warehouse name': 'Depot' });
  await saveWithoutResponse('/warehouses');

  await pressControls(/^Branch/, /^West/, 'Save');

  expect(await screen.findByText(/^This was already saved/)).toBeOnTheScreen();
});
