import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { randomUUID } from 'node:crypto';
import { createTestShop } from '../../../../server/test/factories/trade.ts';
import { findUnshownReceipt, saveUnshownReceipt } from '../../../src/features/sales/unshown-receipts';
import { launchAppAs, pressControl, pressControls, restartApp } from '../../support/app-driver';
import { backend } from '../../support/backend';
import { setUpNetworkMock } from '../../support/network-mock';
import { startServicesAs } from '../../support/services';

const networkMock = setUpNetworkMock();

async function openCheckout() {
  const { owner } = await createTestShop(backend, { name: 'Bolt', basePriceMinor: 5000 });
  const device = await launchAppAs(owner);
  await pressControls('Sell tab', /^Bolt,/, /^Charge/);
  return device;
}

/** Restarts the app while it waits for the response to a sale of 50.00. */
async function interruptCheckout() {
  const device = await openCheckout();
  const saleRequest = Promise.withResolvers();
  const withholdResponse = () => new Promise(() => saleRequest.resolve());
  networkMock.use(http.post('*/sales', withholdResponse, { once: true }));
  await pressControl('Confirm €50.00');
  await saleRequest.promise;
  await restartApp(device);
  return device;
}

async function expectNoSheetAfterRestart(device) {
  await restartApp(device);
  await pressControl('Sell tab');
  await screen.findByLabelText(/^Bolt,/);
  expect(screen.queryByText('Your last sale was recorded')).not.toBeOnTheScreen();
}

test('the next start tells the seller that the sale was recorded', async () => {
  await interruptCheckout();

  expect(await screen.findByText(/receipt for €50.00 .* Do not enter this sale again/)).toBeOnTheScreen();
});

test('the next start offers the receipt', async () => {
  await interruptCheckout();

  await pressControl('Show receipt');

  expect(await screen.findByText('Receipt S1-000001')).toBeOnTheScreen();
});

test('the message does not return once it was closed', async () => {
  const device = await interruptCheckout();

  await pressControl('Close');

  await expectNoSheetAfterRestart(device);
});

test('there is no message after a sale whose receipt was shown', async () => {
  const device = await openCheckout();

  await pressControls('Confirm €50.00', 'New sale');

  await expectNoSheetAfterRestart(device);
});

test('a sale that is neither queued nor on the server is not reported as recorded', async () => {
  const { owner } = await createTestShop(backend);
  const services = await startServicesAs(owner);
  const memberId = randomUUID();

  await saveUnshownReceipt(services, memberId, { id: randomUUID() });

  expect(await findUnshownReceipt(services, memberId)).toBeUndefined();
});

test('a sale that is not queued is unconfirmed while the server is unreachable', async () => {
  const { owner } = await createTestShop(backend);
  const services = await startServicesAs(owner);
  const memberId = randomUUID();
  await saveUnshownReceipt(services, memberId, { id: randomUUID() });

  networkMock.use(http.get('*/stock-docs/:id', () => HttpResponse.error()));

  expect(await findUnshownReceipt(services, memberId)).toMatchObject({ isConfirmed: false });
});
