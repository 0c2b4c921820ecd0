import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../adapters';

// The internet reachability probe fails on a local network, where the server can still be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkMonitor = {
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
