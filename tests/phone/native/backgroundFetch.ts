import { DeviceEventEmitter, Platform } from 'react-native';
import { nativeFailure } from './failure';

const STATUS_DENIED = 1;
const STATUS_AVAILABLE = 2;
let onFinish: (taskId: string) => void = () => undefined;

/** RNBackgroundFetch.mm and RNBackgroundFetchModule.java. */
export const backgroundFetch = {
  /** The Background App Refresh switch of iOS. */
  refreshAllowed: true,
  config: null as object | null,
  /** Resolves when the app says that it has finished. */
  nextFinish: () => new Promise<string>(resolve => (onFinish = resolve)),
  fire(taskId: string, timeout = false) {
    const finished = backgroundFetch.nextFinish();
    DeviceEventEmitter.emit('fetch', { taskId, timeout });
    return finished;
  },
  reset: () => void Object.assign(backgroundFetch, { refreshAllowed: true, config: null }),
  module: {
    async configure(config: object) {
      backgroundFetch.config = config;
      if (Platform.OS === 'ios' && !backgroundFetch.refreshAllowed)
        throw nativeFailure('configure', `${STATUS_DENIED}`);
      return STATUS_AVAILABLE;
    },
    finish: (taskId: string) => onFinish(taskId),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
};
