import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SessionVault } from '../../../domain/ports/platform';

/** One secret, readable by background sync on a locked phone and never copied to another device. */
export function keychainItem(name: string): SessionVault {
  const service = `com.borelogfield.${name}`;
  return {
    async read(): Promise<string | null> {
      const item = await getGenericPassword({ service });
      return item === false ? null : item.password;
    },
    async write(value: string): Promise<void> {
      await setGenericPassword(name, value, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async clear(): Promise<void> {
      await resetGenericPassword({ service });
    },
  };
}
