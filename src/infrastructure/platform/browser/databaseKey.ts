import { StorageLockedError } from '../../../domain/ports/platform';
import { readSealed, writeSealed } from './sealedStore';

const KEY_BYTES = 32;
const SQLCIPHER_4 = { name: 'PBKDF2', hash: 'SHA-512', iterations: 256_000 };

function readKey(name: string): Promise<string | null> {
  return readSealed(name).catch((cause: unknown) => {
    throw new StorageLockedError('The key to the stored data cannot be read.', { cause });
  });
}

/** Release 1.0.0 kept one key for a folder, which its SQLite took for a passphrase. This gives the key that came of it. */
async function stretchFolderKey(folder: string, salt: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  const folderKey = await readKey(folder);
  if (folderKey === null) throw new StorageLockedError('The key to the stored data is gone.');
  const passphrase = new TextEncoder().encode(`x'${folderKey}'`);
  const material = await crypto.subtle.importKey('raw', passphrase, SQLCIPHER_4.name, false, ['deriveBits']);
  return new Uint8Array(await crypto.subtle.deriveBits({ ...SQLCIPHER_4, salt }, material, KEY_BYTES * 8));
}

/** A database's raw key, in hex. A new one is made only where `readSalt` finds no database, and is stored before use. */
export async function databaseKey(
  folder: string,
  name: string,
  readSalt: () => Promise<Uint8Array<ArrayBuffer> | null>,
): Promise<string> {
  const stored = await readKey(`${folder}/${name}`);
  if (stored !== null) return stored;
  const salt = await readSalt();
  const bytes = salt ? await stretchFolderKey(folder, salt) : crypto.getRandomValues(new Uint8Array(KEY_BYTES));
  const key = Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
  await writeSealed('add', `${folder}/${name}`, key);
  return key;
}
