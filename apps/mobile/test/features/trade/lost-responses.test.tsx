import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import {
  buildCashSale,
  createContact,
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
