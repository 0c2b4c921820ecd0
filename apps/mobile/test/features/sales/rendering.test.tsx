import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { createProduct, createTestShop } from '../../../../server/test/factories/trade.ts';
import { ListRow } from '../../../src/components/rows';
import { launchAppAs, pressControl, pressControls, restartApp } from '../../support/app-driver';
import { backend } from '../../support/backend';
import { setUpNetworkMock } from '../../support/network-mock';

jest.mock('../../../src/components/rows', () => ({
  ...jest.requireActual('../../../src/components/rows'),
  ListRow: jest.fn(),
}));
const ActualListRow = jest.requireActual('../../../src/components/rows').ListRow;
const networkMock = setUpNetworkMock();

beforeEach(() => ListRow.mockImplementation(ActualListRow));

// Without a connection, no synchronisation causes renders of its own.
async function openSaleScreenOffline() {
  const { owner } = await createTestShop(backend, { name: 'Bolt' });
  await createProduct(owner, { name: 'Nut' });
  const device = await launchAppAs(owner);
  await pressControl('Sell tab');
  await screen.findByText('Nut');
  device.network.setConnected(false);
  networkMock.use(http.all('*', () => HttpResponse.error()));
  await restartApp(device);
  await pressControl('Sell tab');
  await screen.findByText('Nut');
}

test("adding a cart line renders only that product's row", async () => {
  await openSaleScreenOffline();
  ListRow.mockClear();

  await pressControl(/^Bolt,/);

  await screen.findByLabelText(/^Charge/);
  expect(ListRow.mock.calls.map(([props]) => props.title).filter((title) => ['Bolt', 'Nut'].includes(title))).toEqual([
    'Bolt',
  ]);
});

test('a render error shows a recovery screen and keeps the queue', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openSaleScreenOffline();
  await pressControls(/^Bolt,/, /^Charge/, /^Confirm/, 'New sale');
  ListRow.mockImplementation(() => {
    throw new Error('simulated render failure');
  });
  await pressControl('More tab');
  await screen.findByText('Something went wrong');
  ListRow.mockImplementation(ActualListRow);
  errorLog.mockRestore();

  await pressControl('Reopen the app');

  expect(await screen.findByText('Offline · 1 unsent item')).toBeOnTheScreen();
});
