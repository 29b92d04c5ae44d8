import { sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import bundled from '../../../drizzle/migrations/migrations';

/** Brings a database up to date, inside the caller's transaction. `user_version` counts the migrations run. */
export async function migrate(queries: SqliteRemoteDatabase): Promise<void> {
  const scripts = Object.values(bundled.migrations);
  const [[applied] = [0]] = await queries.values<[number]>(sql`pragma user_version`);
  if (applied > scripts.length) {
    throw new Error('The data on this device was saved by a newer version of the app. Update the app to open it.');
  }
  if (applied < scripts.length) {
    for (const statement of scripts.slice(applied).flatMap(script => script.split('--> statement-breakpoint'))) {
      await queries.run(sql.raw(statement.trim()));
    }
    await queries.run(sql.raw(`pragma user_version = ${scripts.length}`));
  }
}
