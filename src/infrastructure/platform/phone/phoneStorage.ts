import { DocumentDirectoryPath, mkdir, moveFile, readdir } from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { StorageLockedError, type DevicePlatform, type SqlConnection } from '../../../domain/ports/platform';
import { keychainItem } from './keychainItem';
import { openSqlCipher } from './sqlCipher';

type PhoneStorage = Pick<DevicePlatform, 'openDatabase' | 'setAsideLockedStorage' | 'vault'>;

const ROOT = `${DocumentDirectoryPath}/databases`;
const CURRENT = `${ROOT}/current`;
const SET_ASIDE = 'set-aside-';
const KEY_PATTERN = /^[0-9a-f]{64}$/;

function randomKey(): string {
  // eslint-disable-next-line no-restricted-globals -- installed by react-native-get-random-values
  const bytes = crypto.getRandomValues(new Uint8Array(32));
  return Array.from(bytes, (byte: number): string => byte.toString(16).padStart(2, '0')).join('');
}

/** Each folder that is set aside keeps its own keychain item, so starting anew overwrites no key. */
async function generation(): Promise<number> {
  // The key stays on this phone, so a backup of the files could never be opened.
  await mkdir(ROOT, { NSURLIsExcludedFromBackupKey: true });
  await mkdir(CURRENT);
  return (await readdir(ROOT)).filter((name: string): boolean => name.startsWith(SET_ASIDE)).length;
}

function refuse(cause: unknown): never {
  throw new StorageLockedError('The phone did not release the key to the stored data.', { cause });
}

export function createPhoneStorage(): PhoneStorage {
  const session = keychainItem('session');
  // iOS writes a keychain item by deleting and adding it: a read in between would find nothing.
  const turn = new Mutex();
  let heldKey: string | null = null;

  async function unlock(): Promise<string> {
    const item = keychainItem(`database-key-${await generation()}`);
    const isNewInstall = (await readdir(CURRENT)).length === 0;
    let key = await item.read().catch(refuse);
    if (isNewInstall) {
      // The keychain of iOS outlives an uninstall.
      await session.clear().catch(refuse);
      if (key === null) {
        await item.write(randomKey()).catch(refuse);
        key = await item.read().catch(refuse);
      }
    }
    if (key === null || !KEY_PATTERN.test(key)) throw new StorageLockedError('The key to the stored data is gone.');
    return key;
  }

  function unlocked<Result>(action: (key: string) => Promise<Result>): Promise<Result> {
    return turn.runExclusive(async (): Promise<Result> => action((heldKey ??= await unlock())));
  }

  return {
    openDatabase: (name: string): Promise<SqlConnection> =>
      unlocked((key: string): Promise<SqlConnection> => openSqlCipher(CURRENT, `${name}.db`, key)),
    setAsideLockedStorage: (): Promise<void> =>
      turn.runExclusive(async (): Promise<void> => {
        await moveFile(CURRENT, `${ROOT}/${SET_ASIDE}${await generation()}`);
        heldKey = null;
      }),
    vault: {
      read: (): Promise<string | null> => unlocked(session.read),
      write: (value: string): Promise<void> => unlocked((): Promise<void> => session.write(value)),
      clear: (): Promise<void> => turn.runExclusive(session.clear),
    },
  };
}
