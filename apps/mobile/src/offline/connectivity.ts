import { MINUTE_MS } from '@company-manager/domain';
import { createStore, type StoreApi } from 'zustand';

const MIN_RECONNECTION_INTERVAL_MS = MINUTE_MS;

interface ConnectivityState {
  /** The phone has a network connection. */
  isConnected: boolean;
  /** The latest request got a response from the server, and the phone has not been disconnected since. */
  isServerReachable: boolean;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

export function createConnectivityStore(): ConnectivityStore {
  return createStore<ConnectivityState>(() => ({ isConnected: true, isServerReachable: true }));
}

export function selectIsOnline(state: ConnectivityState): boolean {
  return state.isConnected && state.isServerReachable;
}

/**
 * Calls `listener` when the app goes online, at most once a minute for one network connection. Without that limit, a
 * listener whose request always fails while other requests succeed would run in a loop.
 */
export function subscribeToReconnection(connectivity: ConnectivityStore, listener: () => void): () => void {
  let lastCallMs = 0;
  return connectivity.subscribe((state, previous) => {
    if (!state.isConnected) {
      lastCallMs = 0;
    }
    const hasReconnected = selectIsOnline(state) && !selectIsOnline(previous);
    if (hasReconnected && Date.now() - lastCallMs >= MIN_RECONNECTION_INTERVAL_MS) {
      lastCallMs = Date.now();
      listener();
    }
  });
}
