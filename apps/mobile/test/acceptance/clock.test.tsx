import { screen, waitFor } from '@testing-library/react-native';
import { createTestTeam, listTrailPoints } from '../../../server/test/factories/workforce.ts';
import { createFakeDevice } from '../fakes/fake-device';
import { createFakeLocation } from '../fakes/fake-location';
import { launchAppAs, pressControl, pressControls } from '../support/app-driver';
import { backend } from '../support/backend';

describe('2. Double clock-in', () => {
  async function clockInOnTwoPhones() {
    const { employee } = await createTestTeam(backend);
    await launchAppAs(employee);
    await pressControls('Clock tab', 'Clock in');
    await screen.findByLabelText('Clock out');
    await screen.unmount();
    await launchAppAs(employee);
    await pressControls('Clock tab', 'Clock in');
    return employee;
  }

  test('is refused on the second phone with "already on shift"', async () => {
    await clockInOnTwoPhones();

    expect(await screen.findByText(/already on shift/)).toBeOnTheScreen();
  });

  test('shows the open shift on the second phone', async () => {
    await clockInOnTwoPhones();

    expect(await screen.findByText('On shift on another phone')).toBeOnTheScreen();
  });

  test('offers to clock out on the second phone', async () => {
    const employee = await clockInOnTwoPhones();

    await pressControl('Clock out');

    await screen.findByText('Ready to start');
    await waitFor(async () =>
      expect((await employee.callRoute('listShifts')).items).toMatchObject([{ clockOut: expect.any(String) }]),
    );
  });
});

describe('3. Location refused', () => {
  async function clockInWithoutPermission() {
    const { employee } = await createTestTeam(backend, { locationConsent: false });
    const location = createFakeLocation({ promptResult: 'permission_denied' });
    await launchAppAs(employee, createFakeDevice({ location }));
    await pressControls('Clock tab', 'Clock in', 'Agree and clock in');
    await screen.findByLabelText(/No location, Flagged$/);
    const { items } = await employee.callRoute('listShifts');
    return { employee, location, shift: items[0] };
  }

  test('saves a flagged shift', async () => {
    const { shift } = await clockInWithoutPermission();

    expect(shift).toMatchObject({ flagged: true, clockOut: null });
  });

  test('records no location points', async () => {
    const { employee, location, shift } = await clockInWithoutPermission();

    expect(location.isTracking()).toBe(false);
    expect(await listTrailPoints(employee, shift)).toEqual([]);
  });
});
