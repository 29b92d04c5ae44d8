import { DeviceEventEmitter, Platform } from 'react-native';

function currentState() {
  const { connected } = netInfo;
  // Only Android knows about the internet by itself. Without that field the library starts polling.
  const reachable = Platform.OS === 'android' ? { isInternetReachable: connected } : {};
  return { type: connected ? 'cellular' : 'none', isConnected: connected, details: {}, ...reachable };
}

export const netInfo = {
  /** Assign this for a change that a suspended app is not told of. */
  connected: true,
  announce(connected: boolean) {
    netInfo.connected = connected;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', currentState());
  },
  reset: () => netInfo.announce(true),
  module: {
    getCurrentState: async () => currentState(),
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
};
