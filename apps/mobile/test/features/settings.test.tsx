import { act, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { buildCompanyInput, createTestCompany, signInUser } from '../../../server/test/factories/companies.ts';
import { fillFields, goBack, launchApp, launchAppAs, pressControl, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';
import { setUpNetworkMock } from '../support/network-mock';

const networkMock = setUpNetworkMock();

async function openSetting(client, title) {
  const device = await launchAppAs(client);
  await pressControls('More tab', 'Settings', title);
  return device;
}

test('a passkey that was added in Settings signs the user in', async () => {
  await openSetting((await createTestCompany(backend)).owner, 'Passkeys');
  await pressControl('Add a passkey');
  await screen.findByLabelText(/^Test phone, Added/);
  await goBack();
  await pressControls('Sign out', 'Sign out now');

  await pressControl('Use a passkey');

  expect(await screen.findByLabelText('Organisation tab')).toBeOnTheScreen();
});

test("the app does not sign a challenge for a domain other than the server's", async () => {
  networkMock.use(
    http.post('*/authentication-options', () => HttpResponse.json({ challenge: 'AAAA', rpId: 'other.example.com' })),
  );
  const device = await launchApp();
  const getCredential = jest.spyOn(device.passkeys, 'getCredential');

  await pressControl('Use a passkey');

  await screen.findByText(/^This phone has no passkey for this server/);
  expect(getCredential).not.toHaveBeenCalled();
});

test('signs out another device', async () => {
  const { owner } = await createTestCompany(backend);
  const otherDevice = await signInUser(backend, (await owner.callRoute('getCurrentUser')).email);
  await openSetting(owner, 'Signed-in devices');

  await pressControls(/^Unnamed device(?!.*This phone)/, 'Sign out');

  await waitFor(async () => expect((await otherDevice.sendRequest('getCurrentUser')).status).toBe(401));
});

test('switches to another company', async () => {
  const { owner } = await createTestCompany(backend);
  await owner.callRoute('createCompany', { body: buildCompanyInput({ name: 'Second Ltd' }) });
  await openSetting(owner, 'Switch company');

  await pressControls('Second Ltd, Owner', 'More tab', 'Settings');

  expect(await screen.findByRole('heading', { name: 'Second Ltd' })).toBeOnTheScreen();
});

test('cannot switch company without a connection', async () => {
  const { owner } = await createTestCompany(backend);
  await owner.callRoute('createCompany', { body: buildCompanyInput({ name: 'Second Ltd' }) });
  const device = await openSetting(owner, 'Switch company');

  await act(() => device.network.setConnected(false));

  await screen.findByText('Owner · Switching needs a connection');
  expect(screen.queryByRole('button', { name: /^Second Ltd/ })).not.toBeOnTheScreen();
});

test('a new API key shows a secret that works', async () => {
  const { owner, company } = await createTestCompany(backend);
  await openSetting(owner, 'API keys');
  await pressControl('Create first API key');
  await fillFields({ Name: 'Web shop' });

  await pressControls('Accountant', 'Create key');

  const secret = (await screen.findByText(/^cmk_/)).props.children;
  expect(await backend.createClient().withToken(secret).callRoute('getCompany')).toEqual(company);
});
