import Database from 'better-sqlite3-multiple-ciphers';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { nativeFailure } from './failure';

const RESULT_CODES: Record<string, number> = { BUSY: 5, CORRUPT: 11, FULL: 13, CONSTRAINT: 19, NOTADB: 26 };
const opened = new Set<Database.Database>();

/** OPUtils.cpp: a whole number binds as an integer only within 32 bits, and as a float beyond. */
function toBinding(value: unknown) {
  // eslint-disable-next-line no-bitwise
  if (typeof value === 'number') return (value | 0) === value ? BigInt(value) : value;
  if (typeof value === 'boolean') return BigInt(value);
  if (value instanceof ArrayBuffer) return Buffer.from(value);
  if (ArrayBuffer.isView(value)) return Buffer.from(value.buffer, value.byteOffset, value.byteLength);
  if (typeof value === 'string' || value === null || value === undefined) return value ?? null;
  throw new Error('Object is not an ArrayBuffer or ArrayBuffer view, cannot bind to SQLite');
}

function fromColumn(value: unknown) {
  if (!Buffer.isBuffer(value)) return value;
  const blob = new ArrayBuffer(value.length);
  new Uint8Array(blob).set(value);
  return blob;
}

function open(options: { name: string; location: string; encryptionKey?: string }) {
  if (Object.values(options).includes(undefined)) throw new Error('Value is undefined, expected a String');
  mkdirSync(options.location, { recursive: true });
  const database = new Database(join(options.location, options.name));
  opened.add(database);
  if (sqlite.builtWithSqlCipher && options.encryptionKey) {
    database.pragma("cipher = 'sqlcipher'");
    database.pragma('legacy = 4');
    database.pragma(`key = "${options.encryptionKey}"`);
  }
  return {
    close: () => void database.close(),
    async executeRaw(sql: string, params: unknown[] = []) {
      const bindings = params.map(toBinding);
      try {
        const statement = database.prepare<unknown[], unknown[]>(sql);
        if (!statement.reader) return { rowsAffected: statement.run(bindings).changes, rawRows: [], columnNames: [] };
        const rawRows = Array.from(statement.raw().all(bindings), row => Array.from(row, fromColumn));
        return { rowsAffected: 0, rawRows, columnNames: statement.columns().map(column => column.name) };
      } catch (error) {
        const { code = '', message } = error as { code?: string; message: string };
        throw nativeFailure(RESULT_CODES[code.split('_')[1]!] ?? 1, `[op-sqlite] ${message}`);
      }
    },
  };
}

/** op-sqlite's C++ side, over real encrypted SQLite. */
export const sqlite = {
  builtWithSqlCipher: true,
  reset() {
    opened.forEach(database => database.close());
    opened.clear();
    sqlite.builtWithSqlCipher = true;
  },
  module: {
    getConstants: () => ({}),
    install() {
      Object.assign(globalThis, { __OPSQLiteProxy: { open, isSQLCipher: () => sqlite.builtWithSqlCipher } });
      return true;
    },
  },
};
