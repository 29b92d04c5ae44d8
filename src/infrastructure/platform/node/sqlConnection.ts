import Database from 'better-sqlite3-multiple-ciphers';
import type { SqlConnection, SqlValue } from '../../../domain/ports/platform';

/** The driver binds every JavaScript number as a float; the phone and the browser bind whole numbers as integers. */
function toBinding(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && Number.isSafeInteger(value) ? BigInt(value) : value;
}

function fromColumn(value: SqlValue): SqlValue {
  return Buffer.isBuffer(value) ? new Uint8Array(value) : value;
}

/** Opens or creates a SQLCipher 4 file under a raw 32-byte key. ':memory:' is not encrypted. */
export function openEncryptedFile(path: string, keyHex: string): SqlConnection {
  const database = new Database(path);
  try {
    if (!database.memory) {
      database.pragma("cipher = 'sqlcipher'");
      database.pragma('legacy = 4');
      database.pragma(`key = "x'${keyHex}'"`);
    }
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
  } catch (error) {
    database.close();
    throw error;
  }
  const statements = new Map<string, Database.Statement<unknown[]>>();

  return {
    async run(sql: string, params: SqlValue[]): Promise<SqlValue[][]> {
      const statement = statements.get(sql) ?? database.prepare<unknown[]>(sql);
      // Some pragmas act when they are prepared, so a kept one would do nothing the second time.
      if (!/^\s*pragma/i.test(sql)) statements.set(sql, statement);
      const bindings = params.map(toBinding);
      if (!statement.reader) {
        statement.run(bindings);
        return [];
      }
      return (statement.raw().all(bindings) as SqlValue[][]).map(row => row.map(fromColumn));
    },
    async close(): Promise<void> {
      database.close();
    },
  };
}
