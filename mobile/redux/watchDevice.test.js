import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { selectIsOffline } from './slices/server.slice';

// NetInfo's own JavaScript runs here, since that is what would send the probe.
jest.mock('@react-native-community/netinfo', () => jest.requireActual('@react-native-community/netinfo'));
Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  getCurrentState: async () => ({ type: 'none', isConnected: false }),
});

test('the store follows the connection alone, and NetInfo probes no outside address', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockImplementation(() => new Promise(() => {}));
  const { store } = require('./store');
  await waitFor(() => expect(selectIsOffline(store.getState())).toBe(true));

  const report = (network) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', network);
  report({ type: 'wifi', isConnected: true });
  expect(selectIsOffline(store.getState())).toBe(false);
  expect(fetch).not.toHaveBeenCalled();

  // Android's own check can be blocked on a network that still reaches our server.
  report({ type: 'wifi', isConnected: true, isInternetReachable: false });
  expect(selectIsOffline(store.getState())).toBe(false);
});
