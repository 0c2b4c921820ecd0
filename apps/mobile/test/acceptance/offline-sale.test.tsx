import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { createTestShop } from '../../../server/test/factories/trade.ts';
import { launchAppAs, pressControl, pressControls, restartApp } from '../support/app-driver';
import { backend } from '../support/backend';
import { setUpNetworkMock } from '../support/network-mock';

const networkMock = setUpNetworkMock();

/** Sells one of 10 bolts for 50.00 in an app that was started without a connection. */
async function sellOffline() {
  const { owner } = await createTestShop(backend, { name: 'Bolt', basePriceMinor: 5000, qty: 10 });
  const device = await launchAppAs(owner);
  await pressControl('Sell tab');
  await screen.findByText('Bolt');
  device.network.setConnected(false);
  networkMock.use(http.all('*', () => HttpResponse.error()));
  await restartApp(device);
  await pressControls('Sell tab', /^Bolt,/, /^Charge/, 'Confirm €50.00', 'New sale');
  return device;
}

describe('12. Offline sale', () => {
  test('appears once in the POS history after a restart and a reconnection', async () => {
    const device = await sellOffline();
    await restartApp(device);
    await pressControls('Sell tab', 'More actions', 'Sales history');
    await screen.findByLabelText(/^Sale,.*€50.00, Not sent yet/);

    networkMock.resetHandlers();
    device.network.setConnected(true);

    await screen.findByLabelText(/^Sale S1-000001/);
    await waitFor(() => expect(screen.getAllByLabelText(/^Sale.*€50.00/)).toHaveLength(1));
  });

  test('lowers the stock that the Sale screen shows', async () => {
    await sellOffline();

    expect(await screen.findByLabelText(/^Bolt,.* 9 in stock/)).toBeOnTheScreen();
  });

  test('is listed on the queue screen that the banner opens', async () => {
    await sellOffline();

    await pressControl('Offline · 1 unsent item');

    expect(await screen.findByText('Sale of €50.00 at Till')).toBeOnTheScreen();
  });
});
