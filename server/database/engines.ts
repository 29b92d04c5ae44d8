import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3-multiple-ciphers';
import { PostgresDialect, SqliteDialect, type Dialect, type SqliteStatement } from 'kysely';
import pg from 'pg';

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  dialect: Dialect;
  /** Starts a transaction that no other writer, in any process, runs beside. */
  beginWrite: string;
  /** Starts a transaction that sees one moment. */
  beginRead: string;
  bytesType: 'blob' | 'bytea';
  /** Run once the database is known to be ours to change. */
  afterMigrating: string[];
}

const STATEMENTS_KEPT = 500;

export function sqliteEngine(file: string): Engine {
  if (file !== ':memory:') {
    // SQLite gives its journal files the mode of the database.
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
    closeSync(openSync(file, 'a', 0o600));
  }
  const connection = new Sqlite(file);
  connection.pragma('foreign_keys = on');
  const statements = new Map<string, SqliteStatement>();
  const prepare = (text: string): SqliteStatement => {
    let statement = statements.get(text);
    if (!statement) {
      if (statements.size >= STATEMENTS_KEPT) {
        statements.clear();
      }
      statement = connection.prepare(text) as SqliteStatement;
      statements.set(text, statement);
    }
    return statement;
  };
  return {
    dialect: new SqliteDialect({ database: { prepare, close: () => connection.close() } }),
    beginWrite: 'begin immediate',
    beginRead: 'begin',
    bytesType: 'blob',
    afterMigrating: [
      'pragma journal_mode = wal',
      'pragma synchronous = full',
      'pragma temp_store = memory',
      'pragma wal_autocheckpoint = 4000',
    ],
  };
}

const WRITERS_LOCK = 0x626f7265;

export function postgresEngine(url: string): Engine {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString: url, types });
  // A lost connection fails its query and is replaced. Unheard, its event would end the process.
  pool.on('error', () => {}).on('connect', client => client.on('error', () => {}));
  return {
    dialect: new PostgresDialect({ pool }),
    beginWrite: `begin isolation level read committed; select pg_advisory_xact_lock(${WRITERS_LOCK})`,
    beginRead: 'begin isolation level repeatable read read only',
    bytesType: 'bytea',
    afterMigrating: [],
  };
}
