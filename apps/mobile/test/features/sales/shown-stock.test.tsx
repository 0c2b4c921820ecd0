import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { buildCashSale, createTestShop } from '../../../../server/test/factories/trade.ts';
import { createFakeDevice } from '../../fakes/fake-device';
import { launchApp, pressControls } from '../../support/app-driver';
import { backend } from '../../support/backend';
import { fetchWithoutMock, setUpNetworkMock } from '../../support/network-mock';
import { startServicesAs } from '../../support/services';

const networkMock = setUpNetworkMock();
let shop, device, commandQueue, saleDataCache;

beforeEach(async () => {
  shop = await createTestShop(backend, { name: 'Bolt', basePriceMinor: 1000, qty: 10 });
  device = createFakeDevice();
  ({ commandQueue, saleDataCache } = await startServicesAs(shop.owner, device));
  await saleDataCache.synchroniseData();
});

function enqueueSale(qty) {
  const { pos, product } = shop;
  const input = buildCashSale({ pos, product, qty, isOffline: true });
  const localData = { posId: pos.id, warehouseId: pos.warehouseId, receipt: { lines: input.body.lines } };
  return commandQueue.enqueueCommand({ id: input.body.id, stream: 'sales', routeName: 'createSale', input, localData });
}

function sellOnAnotherPhone(qty) {
  return shop.owner.callRoute('createSale', buildCashSale({ pos: shop.pos, product: shop.product, qty }));
}

async function flushWithoutResponse() {
  networkMock.use(
    http.post('*/sales', async ({ request }) => {
      await fetchWithoutMock(request);
      return HttpResponse.error();
    }),
  );
  await expect(commandQueue.flushCommands()).rejects.toThrow();
  networkMock.resetHandlers();
}

/** Refreshes the cache with the response that `fetchResponse` returns for the request. */
async function refreshThrough(fetchResponse) {
  networkMock.use(http.get('*/sale-data/changes', ({ request }) => fetchResponse(request)));
  await saleDataCache.synchroniseData();
  networkMock.resetHandlers();
}

/** Starts the app as a new process without a connection, and returns the quantity that the Sale screen shows. */
async function readStockAfterOfflineRestart() {
  device.network.setConnected(false);
  networkMock.use(http.all('*', () => HttpResponse.error()));
  await launchApp(device);
  await pressControls('Sell tab');
  const subtitle = await screen.findByText(/ in stock/);
  return Number(/(\d+) in stock/.exec(subtitle.props.children)[1]);
}

test('the open Sale screen counts a confirmed sale while the refresh fails', async () => {
  networkMock.use(
    http.get('*/sale-data/changes', () => HttpResponse.json({ error: 'internal_error' }, { status: 500 })),
  );
  await launchApp(device);

  await pressControls('Sell tab', /^Bolt,/, /^Charge/, 'Confirm €10.00');
  await screen.findByText(/S1-000001/);
  await pressControls('New sale');

  expect(await screen.findByLabelText(/^Bolt,.* 9 in stock/)).toBeOnTheScreen();
});

describe('a sale of 3 out of 10 counts once', () => {
  beforeEach(() => enqueueSale(3));

  test('when the signal drops between the confirmation and the refresh', async () => {
    await commandQueue.flushCommands();

    expect(await readStockAfterOfflineRestart()).toBe(7);
  });

  test('after the confirmation and the refresh', async () => {
    await commandQueue.flushCommands();
    await saleDataCache.synchroniseData();

    expect(await readStockAfterOfflineRestart()).toBe(7);
  });

  test('when a refresh follows a lost response', async () => {
    await flushWithoutResponse();
    await saleDataCache.synchroniseData();

    expect(await readStockAfterOfflineRestart()).toBe(7);
  });

  test('when a full download follows a lost response', async () => {
    await flushWithoutResponse();
    await refreshThrough(({ url, headers }) => fetchWithoutMock(url.split('?')[0], { headers }));

    expect(await readStockAfterOfflineRestart()).toBe(7);
  });

  test('when it is confirmed after a lost response and a refresh', async () => {
    await flushWithoutResponse();
    await saleDataCache.synchroniseData();
    await commandQueue.flushCommands();

    expect(await readStockAfterOfflineRestart()).toBe(7);
  });
});

describe('after 1 of 10 is sold elsewhere, a refresh that was read before a sale of 3 and arrives after it', () => {
  beforeEach(async () => {
    await sellOnAnotherPhone(1);
    await refreshThrough(async (request) => {
      const response = await fetchWithoutMock(request);
      await enqueueSale(3);
      await commandQueue.flushCommands();
      return response;
    });
  });

  test('does not undo the sale', async () => {
    expect(await readStockAfterOfflineRestart()).toBe(7);
  });

  test('is corrected by the next refresh', async () => {
    await saleDataCache.synchroniseData();

    expect(await readStockAfterOfflineRestart()).toBe(6);
  });
});

test('a level that was skipped for a pending sale is fetched again after that sale is discarded', async () => {
  await sellOnAnotherPhone(1);
  await enqueueSale(3);
  await saleDataCache.synchroniseData();
  const [command] = await commandQueue.listCommands();
  await commandQueue.deleteCommand(command.id);

  await saleDataCache.synchroniseData();

  expect(await readStockAfterOfflineRestart()).toBe(9);
});

test("a sale that is held for short stock leaves the server's level", async () => {
  await enqueueSale(11);

  await commandQueue.flushCommands();

  expect(await readStockAfterOfflineRestart()).toBe(10);
});
