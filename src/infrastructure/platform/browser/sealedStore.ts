import { openDB, type IDBPDatabase } from 'idb';

/**
 * A text, encrypted under a key that scripts can use but not read. This keeps secrets out of plain sight on the
 * disk; it does not protect against someone who takes the whole browser profile.
 */
interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

const STORE = 'sealed';

async function withStore<T>(work: (database: IDBPDatabase) => Promise<T>): Promise<T> {
  const database = await openDB('bore-log-field', 1, { upgrade: created => created.createObjectStore(STORE) });
  return work(database).finally(() => database.close());
}

export async function readSealed(name: string): Promise<string | null> {
  const sealed: Sealed | undefined = await withStore(database => database.get(STORE, name));
  if (sealed === undefined) return null;
  const bytes = await crypto.subtle.decrypt({ name: 'AES-GCM', iv: sealed.iv }, sealed.key, sealed.ciphertext);
  return new TextDecoder().decode(bytes);
}

/** `add` fails where the name is taken; `put` replaces. Either is on the disk when it resolves. */
export async function writeSealed(how: 'add' | 'put', name: string, text: string): Promise<void> {
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, new TextEncoder().encode(text));
  const sealed: Sealed = { key, iv, ciphertext };
  await withStore(database => {
    const transaction = database.transaction(STORE, 'readwrite', { durability: 'strict' });
    return Promise.all([transaction.store[how](sealed, name), transaction.done]);
  });
}

export function removeSealed(name: string): Promise<void> {
  return withStore(database => database.delete(STORE, name));
}
