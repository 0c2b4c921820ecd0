import { http, HttpResponse } from 'msw';
import { createTestShop } from '../../../server/test/factories/trade.ts';
import { searchProducts } from '../../src/offline/sale-data-queries';
import { backend } from '../support/backend';
import { setUpNetworkMock } from '../support/network-mock';
import { startServicesAs } from '../support/services';

const networkMock = setUpNetworkMock();

async function listCachedNames({ database }, search = '') {
  const { items } = await searchProducts(database, { warehouseId: '', customerId: null, agentId: '' }, search);
  return items.map((product) => product.name);
}

async function createSynchronisedCache(productName) {
  const shop = await createTestShop(backend, { name: productName });
  const services = await startServicesAs(shop.owner);
  await services.saleDataCache.synchroniseData();
  return { ...shop, services };
}

/** Answers with a first page of a full pass that lists only "Nut", and fails every later request. */
function mockFullPass({ hasMore }) {
  const page = {
    products: [{ id: 'nut', sku: 'NUT', name: 'Nut', barcode: null }],
    priceRules: [],
    customers: [],
    removedCustomerIds: [],
    stockLevels: [],
    posUnits: [],
    isReset: true,
    hasMore,
    cursor: 'second-page',
  };
  networkMock.use(
    http.get('*/sale-data/changes', ({ request }) =>
      request.url.includes('second-page') ? HttpResponse.error() : HttpResponse.json(page),
    ),
  );
}

test('search ignores case, accents and word order', async () => {
  const { services } = await createSynchronisedCache('Café crème');

  expect(await listCachedNames(services, 'CREME caf')).toEqual(['Café crème']);
});

test('an interrupted full pass keeps the earlier products', async () => {
  const { services } = await createSynchronisedCache('Bolt');
  mockFullPass({ hasMore: true });

  await expect(services.saleDataCache.synchroniseData()).rejects.toThrow();

  expect(await listCachedNames(services)).toEqual(['Bolt', 'Nut']);
});

test('a completed full pass removes the products that it did not list', async () => {
  const { services } = await createSynchronisedCache('Bolt');
  mockFullPass({ hasMore: false });

  await services.saleDataCache.synchroniseData();

  expect(await listCachedNames(services)).toEqual(['Nut']);
});

test('sign-out deletes the cache', async () => {
  const { services } = await createSynchronisedCache('Bolt');

  await services.session.signOut();
  await services.saleDataCache.synchroniseData();

  expect(await listCachedNames(services)).toEqual([]);
});
