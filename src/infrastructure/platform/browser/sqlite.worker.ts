import initSqlite, { type Database, type SAHPoolUtil, type Sqlite3Static } from '@evolu/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '../../../domain/ports/platform';

// When the pool cannot open its files it "cleans up" by deleting its whole folder, databases included.
const removeEntry = FileSystemDirectoryHandle.prototype.removeEntry;
FileSystemDirectoryHandle.prototype.removeEntry = async function (
  name: string,
  options?: FileSystemRemoveOptions,
): Promise<void> {
  if (options?.recursive) throw new Error('Stored databases are never deleted.');
  return removeEntry.call(this, name, options);
};

/** The database, its write-ahead log, and room for a journal and a temporary file. */
const FILES_TO_OPEN_ONE = 4;
const SALT_BYTES = 16;

const fileOf = (name: string): string => `/${encodeURIComponent(name)}.db`;

type WithCiphers = Sqlite3Static['capi'] & { sqlite3mc_vfs_create(vfs: string, makeDefault: number): number };

let sqlite: Sqlite3Static;
let pool: SAHPoolUtil;
const databases = new Map<string, Database>();

const engine = {
  /** An answer shows that the worker is running. */
  greet(): void {},

  /** Takes hold of the folder's files. */
  async start(directory: string): Promise<void> {
    sqlite = await initSqlite();
    pool = await sqlite.installOpfsSAHPoolVfs({ directory });
    (sqlite.capi as WithCiphers).sqlite3mc_vfs_create('opfs-sahpool', 0);
  },

  /** The first bytes of a database's file, or null if nothing has been written to it. */
  async saltOf(name: string): Promise<Uint8Array<ArrayBuffer> | null> {
    const bytes = pool.getFileNames().includes(fileOf(name)) ? await pool.exportFile(fileOf(name)) : null;
    return bytes?.length ? bytes.slice(0, SALT_BYTES) : null;
  },

  async open(name: string, keyHex: string): Promise<void> {
    // The pool has no file locks, so two connections to one file would corrupt it.
    if (databases.has(name)) throw new Error(`The database ${name} is already open.`);
    await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_TO_OPEN_ONE);
    const database = new sqlite.oo1.DB({ filename: fileOf(name), flags: 'c', vfs: 'multipleciphers-opfs-sahpool' });
    try {
      // This build takes SQLCipher's x'…' for a passphrase, and would spend a third of a second on it.
      database.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = 'raw:${keyHex}';`);
      // The pool always reports a rollback journal as in use, so one left by a closed tab would never be played
      // back. A write-ahead log is recovered, and needs exclusive locking where there is no shared memory.
      database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
      database.exec('PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY;');
    } catch (error) {
      database.close();
      throw error;
    }
    databases.set(name, database);
  },

  run(name: string, sql: string, params: SqlValue[]): SqlValue[][] {
    const database = databases.get(name);
    if (!database) throw new Error(`The database ${name} is closed.`);
    const bind = params.length > 0 ? params : undefined;
    return database.exec({ sql, bind, rowMode: 'array', returnValue: 'resultRows' }) as SqlValue[][];
  },

  close(name: string): void {
    databases.get(name)?.close();
    databases.delete(name);
  },
};

export type SqliteEngine = typeof engine;

expose(engine);
