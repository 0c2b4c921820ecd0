import { createStore, type StoreApi } from 'zustand';

interface ConnectivityState {
  /** The phone has a network connection. */
  isConnected: boolean;
  /** The latest request got a response from the server. */
  isServerReachable: boolean;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

export function createConnectivityStore(): ConnectivityStore {
  return createStore<ConnectivityState>(() => ({ isConnected: true, isServerReachable: true }));
}

export function selectIsOnline(state: ConnectivityState): boolean {
  return state.isConnected && state.isServerReachable;
}
