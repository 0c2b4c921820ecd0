import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { buildCashSale, createTestShop } from '../../../server/test/factories/trade.ts';
import { launchApp, launchAppAs, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';
import { setUpNetworkMock } from '../support/network-mock';
import { startServicesAs } from '../support/services';

const networkMock = setUpNetworkMock();

test('after a 401 at checkout, the sign-in screen says that the sale is saved', async () => {
  const { owner } = await createTestShop(backend, { name: 'Bolt' });
  networkMock.use(http.post('*/sales', () => HttpResponse.json({ error: 'unauthenticated' }, { status: 401 })));
  await launchAppAs(owner);

  await pressControls('Sell tab', /^Bolt,/, /^Charge/, /^Confirm/);

  expect(await screen.findByText(/^This phone has saved 1 unsent item\./)).toBeOnTheScreen();
});

test('an unsent sale opens its receipt from the queue screen', async () => {
  const { owner } = await createTestShop(backend, { name: 'Bolt' });
  networkMock.use(http.post('*/sales', () => HttpResponse.json({ error: 'service_unavailable' }, { status: 503 })));
  await launchAppAs(owner);
  await pressControls('Sell tab', /^Bolt,/, /^Charge/, /^Confirm/, 'New sale');

  await pressControls('1 unsent item', /^Sale of/);

  expect(await screen.findByText('Provisional receipt')).toBeOnTheScreen();
});

test('"Try all again" sends every rejected command', async () => {
  const { owner, pos, product } = await createTestShop(backend);
  const { commandQueue, adapters } = await startServicesAs(owner);
  for (const input of [buildCashSale({ pos, product }), buildCashSale({ pos, product })]) {
    await commandQueue.enqueueCommand({
      id: input.body.id,
      stream: 'sales',
      routeName: 'createSale',
      title: 'Sale',
      input,
    });
  }
  networkMock.use(http.post('*/sales', () => HttpResponse.json({ error: 'forbidden' }, { status: 403 })));
  await commandQueue.flushCommands();
  networkMock.resetHandlers();
  await launchApp(adapters);

  await pressControls('2 rejected items', 'Try all again');

  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});
