import { Kysely } from 'kysely';
import { postgresEngine, sqliteEngine } from './engines';
import { migrate } from './migrations';
import { run, Store, transact } from './Store';
import type { Tables } from './tables';

export { NewerDatabaseError, SCHEMA_VERSION } from './migrations';
export type { Store } from './Store';
export { TABLES, type Db, type Tables } from './tables';

/** Opens a SQLite file (or ":memory:") or a PostgreSQL database, and brings its tables up to date. */
export async function openDatabase(where: { file: string } | { url: string }): Promise<Store> {
  const engine = 'file' in where ? sqliteEngine(where.file) : postgresEngine(where.url);
  const db = new Kysely<Tables>({ dialect: engine.dialect });
  try {
    await transact(db, engine.beginWrite, connection => migrate(connection, engine));
    for (const statement of engine.afterMigrating) {
      await run(db, statement);
    }
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return new Store(db, engine);
}
