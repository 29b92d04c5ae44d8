import { Platform } from 'react-native';
import { nativeFailure } from './failure';

interface Options {
  service: string;
  accessible?: string;
  storage?: string;
  accessControl?: string;
}

const items = new Map<string, Options & { username: string; password: string }>();

/** RNKeychainManager.mm and KeychainModule.kt. */
export const keychain = {
  items,
  /** This many reads fail, as before an iPhone's first unlock or when Android's Keystore is busy. */
  failingReads: 0,
  /** Writes report success and keep nothing. */
  losesWrites: false,
  reset() {
    items.clear();
    Object.assign(keychain, { failingReads: 0, losesWrites: false });
  },
  module: {
    async getGenericPasswordForOptions({ service }: Options) {
      if (keychain.failingReads > 0) {
        keychain.failingReads -= 1;
        throw Platform.OS === 'ios'
          ? nativeFailure('E_AUTH_INTERACTION_NOT_ALLOWED', 'User interaction is not allowed.')
          : nativeFailure('E_INTERNAL_ERROR', 'Could not decrypt data');
      }
      return items.get(service) ?? false;
    },
    async setGenericPasswordForOptions(options: Options, username: string, password: string) {
      if (Platform.OS === 'android' && !(username && password)) {
        throw nativeFailure('E_INVALID_PARAMETERS', 'you passed empty or null username/password');
      }
      if (Platform.OS === 'ios') items.delete(options.service);
      await new Promise(process.nextTick);
      if (!keychain.losesWrites) items.set(options.service, { ...options, username, password });
      return { service: options.service, storage: options.storage };
    },
    async resetGenericPasswordForOptions({ service }: Options) {
      items.delete(service);
      return true;
    },
  },
};
