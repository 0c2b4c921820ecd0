import { AppState } from 'react-native';
import { network } from '../../src/device/expo/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    listener({ isConnected: false });
    return jest.fn();
  },
}));

test('assumes a connection on resume, although NetInfo last reported none', () => {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  network.subscribe(listener);
  const [, reportAppState] = addAppStateListener.mock.lastCall;

  reportAppState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
