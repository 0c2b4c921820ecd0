import { MINUTE_MS } from '@company-manager/domain';
import { http, HttpResponse } from 'msw';
import { createHash, randomUUID } from 'node:crypto';
import { signInUser } from '../../../server/test/factories/companies.ts';
import { buildCashSale, createTestShop } from '../../../server/test/factories/trade.ts';
import { backend } from '../support/backend';
import { fetchWithoutMock, setUpNetworkMock } from '../support/network-mock';
import { startServices, startServicesAs } from '../support/services';

const SEED = process.env.SEED ?? '1';
const SHIFT_COUNT = 50;
const SALES_PER_SHIFT = 8;
const REVOCATION_REQUEST_INDEX = 300;
const FAULTS = ['droppedRequest', 'lostResponse', 'unavailable', 'crash'];

const networkMock = setUpNetworkMock();

/** Builds 500 commands, a minute apart: each shift has a clock-in, its sales and a clock-out. */
function buildCommands({ pos, product }) {
  let timeMs = Date.now() - 600 * MINUTE_MS;
  const buildEvent = () => ({ occurredAt: new Date((timeMs += MINUTE_MS)).toISOString(), isOffline: true });
  const buildCommand = (stream, routeName, input) => ({ id: randomUUID(), stream, routeName, input, title: routeName });

  return Array.from({ length: SHIFT_COUNT }, () => randomUUID()).flatMap((id) => [
    buildCommand('attendance', 'clockIn', { body: { id, ...buildEvent() } }),
    ...Array.from({ length: SALES_PER_SHIFT }, () =>
      buildCommand('sales', 'createSale', buildCashSale({ pos, product, ...buildEvent() })),
    ),
    buildCommand('attendance', 'clockOut', { params: { id }, body: buildEvent() }),
  ]);
}

/** Returns a fault for about a quarter of the requests. */
function chooseFault(requestIndex) {
  if (requestIndex === REVOCATION_REQUEST_INDEX) {
    return 'revokedSession';
  }
  return FAULTS[createHash('sha256').update(`${SEED}:${requestIndex}`).digest()[0] % 16];
}

async function flushThroughFaults(owner, commands) {
  let services = await startServicesAs(owner);
  const { email } = services.session.store.getState().user;
  const injectedFaults = new Set();
  let requestIndex = 0;
  let crash = Promise.withResolvers();

  networkMock.use(
    http.post(/\/(sales|clock-in|clock-out)$/, async ({ request }) => {
      const fault = chooseFault(requestIndex++);
      injectedFaults.add(fault);
      switch (fault) {
        case 'droppedRequest':
          return HttpResponse.error();
        case 'lostResponse':
          await fetchWithoutMock(request);
          return HttpResponse.error();
        case 'unavailable':
          return HttpResponse.json({ error: 'service_unavailable' }, { status: 503 });
        case 'crash':
          // The server commits, and the app's process never sees the response.
          await fetchWithoutMock(request);
          crash.resolve('crash');
          return HttpResponse.error();
        case 'revokedSession':
          await owner.callRoute('signOut');
      }
    }),
  );

  for (const command of commands) {
    await services.commandQueue.enqueueCommand(command);
  }
  let client = owner;
  while ((await services.commandQueue.listCommands()).some((command) => command.rejectionMessage === null)) {
    const outcome = await Promise.race([crash.promise, Promise.allSettled([services.commandQueue.flushCommands()])]);
    if (outcome === 'crash') {
      crash = Promise.withResolvers();
      services = await startServices(services.adapters);
    } else if (!services.session.store.getState().token) {
      client = await signInUser(backend, email);
      services = await startServicesAs(client, services.adapters);
    }
  }
  return { client, injectedFaults, remainingCommands: await services.commandQueue.listCommands() };
}

async function listAllItems(client, routeName, query = {}) {
  const { items, nextCursor } = await client.callRoute(routeName, { query: { ...query, limit: 200 } });
  return nextCursor ? [...items, ...(await listAllItems(client, routeName, { ...query, cursor: nextCursor }))] : items;
}

describe(`500 queued sales and clock events, sent through faults with seed ${SEED}`, () => {
  let commands;
  let result;
  const listBodies = (routeName) =>
    commands.filter((command) => command.routeName === routeName).map((command) => command.input.body);

  beforeAll(async () => {
    const shop = await createTestShop(backend, { qty: 1000 });
    commands = buildCommands(shop);
    result = await flushThroughFaults(shop.owner, commands);
  }, 180_000);

  test('meet every kind of fault', () => {
    expect([...result.injectedFaults]).toEqual(expect.arrayContaining([...FAULTS, 'revokedSession']));
  });

  test('leave the queue empty', () => {
    expect(result.remainingCommands).toHaveLength(0);
  });

  test('store each sale once, with its original time', async () => {
    const sales = await listAllItems(result.client, 'listStockDocs', { type: 'sale' });

    expect(sales.toReversed()).toMatchObject(
      listBodies('createSale').map(({ id, occurredAt }) => ({ id, occurredAt, status: 'posted' })),
    );
  });

  test('store each shift once, with its original times', async () => {
    const clockOuts = listBodies('clockOut');

    const shifts = await listAllItems(result.client, 'listShifts');

    expect(shifts.toReversed()).toMatchObject(
      listBodies('clockIn').map(({ id, occurredAt }, index) => ({
        id,
        clockIn: occurredAt,
        clockOut: clockOuts[index].occurredAt,
      })),
    );
  });
});
