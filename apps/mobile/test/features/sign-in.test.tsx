import { DAY_MS } from '@company-manager/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { createTestCompany, generateEmail } from '../../../server/test/factories/companies.ts';
import { createFakeDevice } from '../fakes/fake-device';
import {
  fillFields,
  launchApp,
  launchAppAs,
  pressControl,
  pressControls,
  signInThroughScreens,
} from '../support/app-driver';
import { backend } from '../support/backend';
import { setUpNetworkMock } from '../support/network-mock';
import { startServices, startServicesAs } from '../support/services';

const networkMock = setUpNetworkMock();

test('an unreachable server shows "Sign-in unavailable, retry"', async () => {
  networkMock.use(http.post('*/auth/email-codes', () => HttpResponse.error()));
  await launchApp();
  await fillFields({ Email: generateEmail() });

  await pressControl('Email me a code');

  expect(await screen.findByText(/^Sign-in unavailable, retry/)).toBeOnTheScreen();
});

test('signs in at a server address that the user typed', async () => {
  await launchApp(createFakeDevice({ defaultServerUrl: '' }));
  await fillFields({ 'Server address': ` ${process.env.TEST_SERVER_URL}/ ` });

  await signInThroughScreens(generateEmail());

  expect(await screen.findByLabelText('Create company')).toBeOnTheScreen();
});

test('a cached session is kept while the server is unreachable', async () => {
  const { adapters } = await startServicesAs((await createTestCompany(backend, { name: 'Cached Ltd' })).owner);
  networkMock.use(http.all('*', () => new HttpResponse('Bad gateway', { status: 502 })));

  await launchApp(adapters);

  await screen.findByText('Offline');
  expect(screen.getByText('Cached Ltd')).toBeOnTheScreen();
});

test('a 401 leads to sign-in', async () => {
  const { owner } = await createTestCompany(backend);
  const { adapters } = await startServicesAs(owner);
  await owner.callRoute('signOut');

  await launchApp(adapters);

  expect(await screen.findByLabelText('Email me a code')).toBeOnTheScreen();
});

test.each([true, false])(
  'sign-out revokes the token once the server is reachable (connected at sign-out: %s)',
  async (isConnected) => {
    const { owner } = await createTestCompany(backend);
    const device = await launchAppAs(owner);
    device.network.setConnected(isConnected);

    await pressControls('More tab', 'Settings', 'Sign out', 'Sign out now');
    await screen.findByLabelText('Email me a code');
    device.network.setConnected(true);

    await waitFor(async () => expect((await owner.sendRequest('getCurrentUser')).status).toBe(401));
  },
);

test('renews a token that is more than a day old', async () => {
  const { session, adapters } = await startServicesAs((await createTestCompany(backend)).owner);
  networkMock.use(http.post('*/auth/sessions/current/renew', () => HttpResponse.json({ token: 'renewed-token' })));
  session.store.setState({ tokenIssuedAtMs: Date.now() - 2 * DAY_MS });

  await session.refreshSession();

  expect((await startServices(adapters)).session.store.getState().token).toBe('renewed-token');
});

test('keeps the token out of SQLite', async () => {
  const { session, database } = await startServicesAs((await createTestCompany(backend)).owner);

  expect(JSON.stringify(await database.executeQuery('SELECT * FROM settings'))).not.toContain(
    session.store.getState().token,
  );
});

test('a reinstalled app ignores the token that the keychain kept', async () => {
  const { adapters } = await startServicesAs((await createTestCompany(backend)).owner);

  const { session } = await startServices(createFakeDevice({ secureStorage: adapters.secureStorage }));

  expect(session.store.getState().token).toBeNull();
});
