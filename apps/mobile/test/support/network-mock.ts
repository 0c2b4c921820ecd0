import { setupServer } from 'msw/node';

/** Lets the calling file's tests replace single responses. Every other request reaches the real server. */
export function setUpNetworkMock() {
  const networkMock = setupServer();
  beforeAll(() => networkMock.listen({ onUnhandledFrame: 'bypass' }));
  afterEach(() => networkMock.resetHandlers());
  afterAll(() => networkMock.close());
  return networkMock;
}
