import { ConnectionError } from '../../src/api/connection-error';
import { createFakeDevice } from '../fakes/fake-device';
import { startServices } from '../support/services';

afterEach(() => jest.restoreAllMocks());

describe.each([
  { failure: 'a 503', respond: async () => Response.json({ error: 'service_unavailable' }, { status: 503 }) },
  { failure: "Expo's network error", respond: () => Promise.reject(new Error('fetch failed: connection lost')) },
])('after $failure', ({ respond }) => {
  test.each([
    { routeName: 'listProducts', expectedAttemptCount: 3 },
    { routeName: 'createSale', expectedAttemptCount: 3 },
    { routeName: 'createUpload', expectedAttemptCount: 1 },
  ])('$routeName makes $expectedAttemptCount attempts', async ({ routeName, expectedAttemptCount }) => {
    const { api } = await startServices(createFakeDevice());
    const fetchMock = jest.spyOn(globalThis, 'fetch').mockImplementation(respond);

    await expect(api.callRoute(routeName, {})).rejects.toThrow();

    expect(fetchMock).toHaveBeenCalledTimes(expectedAttemptCount);
  });
});

test.each([200, 401, 403])("a captive portal's page with status %i is a connection error", async (status) => {
  const { api } = await startServices(createFakeDevice());
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('<html>Log in</html>', { status }));

  await expect(api.callRoute('createSale', {})).rejects.toBeInstanceOf(ConnectionError);
});

test('a response body that never ends is a connection error after the timeout', async () => {
  const { api } = await startServices(createFakeDevice());
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(new ReadableStream()));

  await expect(api.callRoute('createSale', {}, { timeoutMs: 50 })).rejects.toBeInstanceOf(ConnectionError);
});
