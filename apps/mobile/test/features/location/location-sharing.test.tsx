import { screen, waitFor } from '@testing-library/react-native';
import { createTestTeam, startShift } from '../../../../server/test/factories/workforce.ts';
import { launchAppAs, pressControl, pressControls, restartApp } from '../../support/app-driver';
import { backend } from '../../support/backend';

async function launchAppOnShift() {
  const { employee } = await createTestTeam(backend);
  const device = await launchAppAs(employee);
  await pressControls('Clock tab', 'Clock in');
  await screen.findByLabelText('Clock out');
  await screen.findByLabelText('Sharing your location');
  return device;
}

test('declining consent clocks in without the permission prompt', async () => {
  const { employee } = await createTestTeam(backend, { locationConsent: false });
  const { location } = await launchAppAs(employee);

  await pressControls('Clock tab', 'Clock in', 'Clock in without location');

  await screen.findByLabelText('Clock out');
  expect(location.requestPermission).not.toHaveBeenCalled();
});

test('tracking resumes after an offline restart', async () => {
  const device = await launchAppOnShift();
  device.network.setConnected(false);
  await device.location.stopUpdates();

  await restartApp(device);

  await screen.findByLabelText('Sharing your location');
  expect(device.location.isTracking()).toBe(true);
});

test.each([
  ['clock-out', ['Clock out']],
  ['withdrawal', ['Sharing your location', 'Withdraw consent']],
  ['sign-out', ['More tab', 'Settings', 'Sign out', 'Sign out now']],
])('an offline %s stops tracking', async (_description, controls) => {
  const { location, network } = await launchAppOnShift();
  network.setConnected(false);

  await pressControls(...controls);

  await waitFor(() => expect(location.isTracking()).toBe(false));
});

test('a Live Map marker with the age of its position opens the person', async () => {
  const { owner, employee, member } = await createTestTeam(backend);
  await startShift(employee, { occurredAt: new Date(Date.now() - 4 * 60_000).toISOString() });
  await launchAppAs(owner);

  await pressControls('More tab', 'Live Map');
  await pressControl(/^Marker: Sam\s4 min ago$/);

  expect(await screen.findByText(member.email)).toBeOnTheScreen();
});
