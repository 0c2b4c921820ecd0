import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../adapters';

// The internet reachability probe fails on a local network, where the server can still be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkMonitor = {
  subscribe(listener) {
    const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    // iOS sends no network event to a background app, and NetInfo.refresh returns the cached state. So a connection is
    // assumed on entering and on leaving the background, and the next request tests it.
    const appStateSubscription = AppState.addEventListener('change', () => listener(true));
    return () => {
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  },
};
