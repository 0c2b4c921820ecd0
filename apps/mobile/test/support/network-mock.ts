import { getResponse } from 'msw';

export const fetchWithoutMock = globalThis.fetch;

/**
 * Lets the calling file's tests replace responses with msw handlers. Every other request reaches the real server.
 * It replaces fetch, because msw's own interception misses the keep-alive connections of an earlier test file.
 */
export function setUpNetworkMock() {
  let handlers = [];
  const networkMock = {
    use: (...newHandlers) => void handlers.unshift(...newHandlers),
    resetHandlers: () => void (handlers = []),
  };

  beforeAll(() => {
    globalThis.fetch = async (input, init) => {
      const request = new Request(input, init);
      const response = await getResponse(handlers, request.clone());
      if (response?.type === 'error') {
        throw new Error('fetch failed: simulated network error');
      }
      return response ?? fetchWithoutMock(request);
    };
  });
  afterEach(networkMock.resetHandlers);
  return networkMock;
}
