import { MINUTE_MS } from '@company-manager/domain';
import { createTestTeam, endShift, listTrailPoints, startShift } from '../../../server/test/factories/workforce.ts';
import { createFakeDevice } from '../fakes/fake-device';
import { backend } from '../support/backend';
import { startServices, startServicesAs } from '../support/services';

/** Clocks Sam in on a phone without a connection. `buildFix` takes the minutes since that clock-in. */
async function startOfflineShift({ hoursAgo = 10 } = {}) {
  const team = await createTestTeam(backend);
  const device = createFakeDevice();
  const services = await startServicesAs(team.employee, device);
  services.connectivity.setState({ isConnected: false });
  const clockInMs = Date.now() - hoursAgo * 60 * MINUTE_MS;
  jest.useFakeTimers({ now: clockInMs });
  await services.shiftClock.startShift();
  jest.useRealTimers();

  return {
    ...team,
    ...services,
    device,
    buildFix: (minutes, lat = 52) => ({
      lat,
      lng: 13,
      accuracyM: 10,
      recordedAt: new Date(clockInMs + minutes * MINUTE_MS).toISOString(),
    }),
    async reconnectPhone() {
      services.connectivity.setState({ isConnected: true });
      await services.shiftClock.synchroniseState();
    },
    async listStoredPoints() {
      const { items } = await team.owner.callRoute('listShifts');
      return listTrailPoints(team.owner, items[0]);
    },
  };
}

test('keeps a fix after 5 minutes or 100 m, whatever the order of delivery', async () => {
  const { device, buildFix, reconnectPhone, listStoredPoints } = await startOfflineShift();

  await device.location.emitFixes([buildFix(6, 52.001), buildFix(0), buildFix(4), buildFix(5), buildFix(7, 52.0015)]);
  await reconnectPhone();

  expect(await listStoredPoints()).toMatchObject([buildFix(0), buildFix(5), buildFix(6, 52.001)]);
});

test('adds no command for each point while offline', async () => {
  const { device, buildFix, commandQueue } = await startOfflineShift();

  for (const minutes of [0, 5, 10]) {
    await device.location.emitFixes([buildFix(minutes)]);
  }

  expect(await commandQueue.listCommands()).toMatchObject([{ routeName: 'clockIn' }]);
});

test('delivers more points than one batch holds after an offline clock-out', async () => {
  const { device, buildFix, shiftClock, commandQueue, reconnectPhone, listStoredPoints } = await startOfflineShift();
  await device.location.emitFixes(Array.from({ length: 1100 }, (_, index) => buildFix(index / 2, 50 + index / 500)));
  const [clockInCommand] = await commandQueue.listCommands();
  await shiftClock.endShift(clockInCommand.id);

  await reconnectPhone();

  expect(await listStoredPoints()).toHaveLength(1100);
});

test('a process without screens stores and sends a fix', async () => {
  const { device, buildFix, listStoredPoints } = await startOfflineShift();
  const { shiftClock } = await startServices(device);

  await shiftClock.recordFixes([buildFix(30)]);

  expect(await listStoredPoints()).toMatchObject([buildFix(30)]);
});

test('delivers only the points from before an offline withdrawal', async () => {
  const { buildFix, shiftClock, reconnectPhone, listStoredPoints } = await startOfflineShift();

  await shiftClock.recordFixes([buildFix(0)]);
  await shiftClock.setConsent(false);
  await shiftClock.recordFixes([buildFix(5)]);
  await reconnectPhone();

  expect(await listStoredPoints()).toMatchObject([buildFix(0)]);
});

test("keeps a member's points while another user is signed in", async () => {
  const { owner, employee, device, buildFix, listStoredPoints } = await startOfflineShift();
  await device.location.emitFixes([buildFix(0)]);

  await (await startServicesAs(owner, device)).shiftClock.synchroniseState();
  await (await startServicesAs(employee, device)).shiftClock.synchroniseState();

  expect(await listStoredPoints()).toMatchObject([buildFix(0)]);
});

test.each([
  [15, true],
  [17, false],
])('%i hours into a shift, tracking continues: %s', async (hoursAgo, isTracking) => {
  const { device } = await startOfflineShift({ hoursAgo });

  await device.location.emitFixes();

  expect(device.location.isTracking()).toBe(isTracking);
});

test('stops tracking when the server refuses a queued clock-in', async () => {
  const { employee, device, reconnectPhone } = await startOfflineShift();
  await startShift(employee);

  await reconnectPhone();

  expect(device.location.isTracking()).toBe(false);
});

test('stops tracking when another phone has ended the shift', async () => {
  const { employee, device, shiftClock, reconnectPhone } = await startOfflineShift();
  await reconnectPhone();
  const { items } = await employee.callRoute('listShifts');
  await endShift(employee, items[0]);

  await shiftClock.synchroniseState();

  expect(device.location.isTracking()).toBe(false);
});

test.each(['requestPermission', 'getCurrentFix', 'startUpdates'])('clocks in although %s fails', async (method) => {
  const { employee } = await createTestTeam(backend);
  const device = createFakeDevice();
  device.location[method] = () => Promise.reject(new Error(`${method} failed`));
  const { shiftClock } = await startServicesAs(employee, device);

  await shiftClock.startShift();

  expect((await employee.callRoute('listShifts')).items).toHaveLength(1);
});

test('an offline shift is accepted after another phone has started the next one', async () => {
  const { owner, employee, shiftClock, commandQueue, reconnectPhone } = await startOfflineShift();
  const [clockInCommand] = await commandQueue.listCommands();
  await shiftClock.endShift(clockInCommand.id);
  const nextShift = await startShift(employee);

  await reconnectPhone();

  expect((await owner.callRoute('listShifts')).items).toMatchObject([{ id: nextShift.id }, { id: clockInCommand.id }]);
});
