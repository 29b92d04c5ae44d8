import { isSQLCipher, open, type Scalar, type SQLiteError } from '@op-engineering/op-sqlite';
import { StorageLockedError, type SqlConnection, type SqlValue } from '../../../domain/ports/platform';

const SQLITE_NOTADB = 26;

/** Opening checks no key, so the first statement is a read. `fullfsync` makes a commit durable on iOS. */
const FIRST_STATEMENTS = [
  'SELECT count(*) FROM sqlite_master',
  'PRAGMA busy_timeout = 5000',
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  'PRAGMA fullfsync = ON',
  'PRAGMA foreign_keys = ON',
];

function fromColumn(value: Scalar): SqlValue {
  return value instanceof ArrayBuffer ? new Uint8Array(value) : (value as SqlValue);
}

/** Opens or creates a file under a raw 32-byte key, which spares each start a passphrase's slow derivation. */
export async function openSqlCipher(folder: string, fileName: string, keyHex: string): Promise<SqlConnection> {
  // Built without SQLCipher, the library ignores the key and writes plain text.
  if (!isSQLCipher()) throw new Error('This build of the app cannot encrypt its data, so it will not store any.');
  const database = open({ name: fileName, location: folder, encryptionKey: `x'${keyHex}'` });
  try {
    for (const statement of FIRST_STATEMENTS) await database.executeRaw(statement, []);
  } catch (error) {
    database.close();
    if ((error as SQLiteError).code !== SQLITE_NOTADB) throw error;
    throw new StorageLockedError('The key on this phone does not open the stored data.', { cause: error });
  }
  return {
    async run(sql: string, params: SqlValue[]): Promise<SqlValue[][]> {
      const { rawRows } = await database.executeRaw(sql, params);
      return rawRows.map((row: Scalar[]): SqlValue[] => row.map(fromColumn));
    },
    close: (): Promise<void> => database.closeAsync(),
  };
}
