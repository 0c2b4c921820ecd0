import { http, HttpResponse } from 'msw';
import { randomUUID } from 'node:crypto';
import { createTestCompany, signInUser } from '../../../server/test/factories/companies.ts';
import { buildCashSale, createTestShop } from '../../../server/test/factories/trade.ts';
import { backend } from '../support/backend';
import { setUpNetworkMock } from '../support/network-mock';
import { startServicesAs } from '../support/services';

const networkMock = setUpNetworkMock();

async function createQueue(stock = {}) {
  const { owner, pos, product } = await createTestShop(backend, stock);
  return {
    ...(await startServicesAs(owner)),
    owner,
    buildSaleCommand(fields = {}) {
      const input = buildCashSale({ pos, product, isOffline: true, ...fields });
      return { id: input.body.id, stream: 'sales', routeName: 'createSale', title: 'Sale', input };
    },
  };
}

function buildLocationCommand() {
  const input = { body: { points: [] } };
  return { id: randomUUID(), stream: 'attendance', routeName: 'uploadLocationBatch', title: 'Location history', input };
}

async function listSaleIds(client) {
  const { items } = await client.callRoute('listStockDocs', { query: { type: 'sale' } });
  return items.map((sale) => sale.id);
}

test('a command is stored before it is sent', async () => {
  const { commandQueue, buildSaleCommand } = await createQueue();
  const command = buildSaleCommand();
  let commandsDuringRequest;
  networkMock.use(http.post('*/sales', async () => void (commandsDuringRequest = await commandQueue.listCommands())));

  await commandQueue.submitCommand(command);

  expect(commandsDuringRequest).toMatchObject([{ id: command.id }]);
});

test('a command that is refused while the user waits leaves the queue', async () => {
  const { commandQueue, buildSaleCommand } = await createQueue({ qty: 2 });

  await expect(commandQueue.submitCommand(buildSaleCommand({ qty: 3, isOffline: false }))).rejects.toThrow(
    'insufficient_stock',
  );

  expect(await commandQueue.listCommands()).toHaveLength(0);
});

test.each(['SELECT content', 'DELETE FROM commands'])(
  'a stored command is reported as queued, not as failed, if SQLite fails in %s',
  async (failingStatement) => {
    const { commandQueue, database, buildSaleCommand } = await createQueue({ qty: 2 });
    const executeQuery = database.executeQuery.bind(database);
    database.executeQuery = (statement, parameters) =>
      statement.startsWith(failingStatement)
        ? Promise.reject(new Error('simulated disk I/O error'))
        : executeQuery(statement, parameters);

    expect(await commandQueue.submitCommand(buildSaleCommand({ qty: 3, isOffline: false }))).toBeNull();
  },
);

test('a rejected command stays with its reason, and does not block the next', async () => {
  const { commandQueue, buildSaleCommand } = await createQueue({ basePriceMinor: 1000 });
  await commandQueue.enqueueCommand(buildSaleCommand({ paidMinor: 2000 }));
  await commandQueue.enqueueCommand(buildSaleCommand({ paidMinor: 1000 }));

  await commandQueue.flushCommands();

  expect(await commandQueue.listCommands()).toMatchObject([
    { rejectionMessage: 'The payments are more than the total.' },
  ]);
});

test.each([
  { status: 503, error: 'service_unavailable', isRejected: false },
  { status: 500, error: 'internal_error', isRejected: true },
])(
  'after five responses with status $status, a command is rejected: $isRejected',
  async ({ status, error, isRejected }) => {
    const { commandQueue, buildSaleCommand } = await createQueue();
    networkMock.use(http.post('*/sales', () => HttpResponse.json({ error }, { status })));
    await commandQueue.enqueueCommand(buildSaleCommand());

    for (let attempt = 0; attempt < 5; attempt++) {
      await Promise.allSettled([commandQueue.flushCommands()]);
    }

    const [command] = await commandQueue.listCommands();
    expect(command.rejectionMessage !== null).toBe(isRejected);
  },
);

describe.each([
  { status: 504, body: { error: 'gateway_timeout' } },
  { status: 502, body: { error: 'not_found' } },
  { status: 200, body: { status: 'maintenance' } },
])("after a proxy's response with status $status and the body $body", ({ status, body }) => {
  beforeEach(() => networkMock.use(http.post('*/sales', () => HttpResponse.json(body, { status }))));

  test('a command that the user waits for stays pending', async () => {
    const { commandQueue, buildSaleCommand } = await createQueue();

    await Promise.allSettled([commandQueue.submitCommand(buildSaleCommand())]);

    expect(await commandQueue.listCommands()).toMatchObject([{ rejectionMessage: null }]);
  });

  test('a flushed command stays pending', async () => {
    const { commandQueue, buildSaleCommand } = await createQueue();
    await commandQueue.enqueueCommand(buildSaleCommand());

    await Promise.allSettled([commandQueue.flushCommands()]);

    expect(await commandQueue.listCommands()).toMatchObject([{ rejectionMessage: null }]);
  });
});

test.each([
  { blockedPath: '*/location/batch', expectedRouteName: 'uploadLocationBatch' },
  { blockedPath: '*/sales', expectedRouteName: 'createSale' },
])(
  'without a response to $expectedRouteName, the other stream is still sent',
  async ({ blockedPath, expectedRouteName }) => {
    const { commandQueue, buildSaleCommand } = await createQueue();
    networkMock.use(http.post(blockedPath, () => HttpResponse.error()));
    await commandQueue.enqueueCommand(buildLocationCommand());
    await commandQueue.enqueueCommand(buildSaleCommand());
    await commandQueue.enqueueCommand(buildLocationCommand());

    await Promise.allSettled([commandQueue.flushCommands()]);

    const remainingRouteNames = (await commandQueue.listCommands()).map((command) => command.routeName);
    expect(new Set(remainingRouteNames)).toEqual(new Set([expectedRouteName]));
  },
);

test("another user of the phone does not see a signed-out user's command", async () => {
  const { commandQueue, session, adapters, buildSaleCommand } = await createQueue();
  await commandQueue.enqueueCommand(buildSaleCommand());
  await session.signOut();

  const otherServices = await startServicesAs((await createTestCompany(backend)).owner, adapters);

  expect(await otherServices.commandQueue.listCommands()).toHaveLength(0);
});

test('a command is sent after its user has signed out and in again', async () => {
  const { commandQueue, session, adapters, buildSaleCommand } = await createQueue();
  const { email } = session.store.getState().user;
  const command = buildSaleCommand();
  await commandQueue.enqueueCommand(command);
  await session.signOut();
  const owner = await signInUser(backend, email);

  await (await startServicesAs(owner, adapters)).commandQueue.flushCommands();

  expect(await listSaleIds(owner)).toEqual([command.id]);
});
