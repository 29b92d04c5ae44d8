import { Semaphore } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection, SqlValue, Unsubscribe } from '../../domain/ports/platform';
import { migrate } from './migrate';
import { topicWrittenBy, type Topic } from './topics';

export type Queries = SqliteRemoteDatabase;

/**
 * A page outside the cache is decrypted at every read, which makes a sum five times slower. This holds the production
 * index of 200,000 logs, and fills only as pages are read. A phone's default of 2 MB holds that of 12,000.
 */
const PAGE_CACHE_KB = 40_000;

/** A read takes one place, and a transaction takes them all. */
const PLACES = 64;

/** One user's encrypted database. Reads go side by side. A transaction goes alone, so nothing joins its rollback. */
export class DeviceDatabase {
  private readonly turn = new Semaphore(PLACES);
  private readonly listeners = new Set<(topics: ReadonlySet<Topic>) => void>();
  private readonly queries: Queries;
  private written = new Set<Topic>();

  private constructor(private readonly connection: SqlConnection) {
    this.queries = drizzle(async (statement: string, params: SqlValue[], method: string) => {
      const topic = topicWrittenBy(statement);
      if (topic) {
        this.written.add(topic);
      }
      const rows = await connection.run(statement, params);
      // Drizzle takes an empty array from `get` for a row.
      return { rows: (method === 'get' ? rows[0] : rows) as SqlValue[] };
    });
  }

  static async open(connection: SqlConnection): Promise<DeviceDatabase> {
    const database = new DeviceDatabase(connection);
    try {
      await connection.run(`pragma cache_size = -${PAGE_CACHE_KB}`, []);
      await database.write(migrate);
    } catch (error) {
      await connection.close();
      throw error;
    }
    return database;
  }

  /** `work` must not wait for the network, nor call `read` or `write`. */
  read<Result>(work: (queries: Queries) => PromiseLike<Result>): Promise<Result> {
    return this.turn.runExclusive(async () => work(this.queries));
  }

  /** All or nothing. Listeners hear of it after the commit. */
  async write<Result>(work: (queries: Queries) => PromiseLike<Result>): Promise<Result> {
    const written = new Set<Topic>();
    const result = await this.turn.runExclusive(async () => {
      this.written = written;
      await this.connection.run('begin immediate', []);
      try {
        const value = await work(this.queries);
        await this.connection.run('commit', []);
        return value;
      } catch (error) {
        // On a full disk SQLite has rolled back already, and that complaint would hide the cause.
        await this.connection.run('rollback', []).catch(() => undefined);
        throw error;
      }
    }, PLACES);
    if (written.size > 0) {
      this.listeners.forEach(listener => listener(written));
    }
    return result;
  }

  subscribe(listener: (topics: ReadonlySet<Topic>) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.turn.runExclusive(() => this.connection.close(), PLACES);
  }
}
