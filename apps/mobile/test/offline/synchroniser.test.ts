import { MINUTE_MS } from '@company-manager/domain';
import { createTestTeam } from '../../../server/test/factories/workforce.ts';
import { startClockSchedule } from '../../src/services/clock/clock-schedule';
import { backend } from '../support/backend';
import { startServicesAs } from '../support/services';

const LATENCY_MS = 50;
// The backoff allows five attempts in the first minute, and each schedule adds one at start-up and on reconnection.
const MAX_ATTEMPT_COUNT = 12;

const consentCommand = {
  id: 'consent',
  stream: 'attendance',
  routeName: 'setLocationConsent',
  input: { body: { locationConsent: true } },
  title: 'Consent',
};

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Runs both schedules for a minute behind a proxy that blocks `blockedMethod`. Returns the blocked request count. */
async function countBlockedRequests(services, blockedMethod) {
  const { user } = services.session.store.getState();
  let blockedCount = 0;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.spyOn(globalThis, 'fetch').mockImplementation(async ({ method, url }) => {
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    if (method === blockedMethod) {
      blockedCount++;
      return new Response('<html>Blocked</html>', { status: 403 });
    }
    return Response.json(url.endsWith('/me') ? user : { clockOut: null });
  });
  jest.spyOn(services.saleDataCache, 'synchroniseData').mockResolvedValue();

  const stopFunctions = [services.synchroniser.startSchedule(), startClockSchedule(services)];
  await jest.advanceTimersByTimeAsync(MINUTE_MS - 1);
  stopFunctions.forEach((stopSchedule) => stopSchedule());
  return blockedCount;
}

test('a command that a proxy blocks is retried with backoff while other requests succeed', async () => {
  const services = await startServicesAs((await createTestTeam(backend)).employee);
  await services.shiftClock.startShift();
  await services.shiftClock.synchroniseState();
  await services.commandQueue.enqueueCommand(consentCommand);

  const attemptCount = await countBlockedRequests(services, 'PUT');

  expect(attemptCount).toBeGreaterThan(1);
  expect(attemptCount).toBeLessThanOrEqual(MAX_ATTEMPT_COUNT);
});

test('a revocation that a proxy blocks does not cause a request loop', async () => {
  const services = await startServicesAs((await createTestTeam(backend)).employee);
  const { token } = services.session.store.getState();
  services.connectivity.setState({ isConnected: false });
  await services.session.signOut();
  services.connectivity.setState({ isConnected: true });
  await services.session.signIn(token);

  expect(await countBlockedRequests(services, 'DELETE')).toBe(1);
});

test('a process whose screens were closed offline still sends its queue', async () => {
  const { adapters, synchroniser, commandQueue } = await startServicesAs((await createTestTeam(backend)).employee);
  adapters.network.setConnected(false);
  const stopSchedule = synchroniser.startSchedule();
  await synchroniser.synchroniseNow();
  await commandQueue.enqueueCommand(consentCommand);
  stopSchedule();
  adapters.network.setConnected(true);

  await commandQueue.flushCommands();

  expect(await commandQueue.listCommands()).toHaveLength(0);
});
