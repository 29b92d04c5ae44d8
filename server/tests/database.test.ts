import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { NewerDatabaseError, openDatabase, SCHEMA_VERSION, TABLES } from '../database/open';
import { freshDatabase } from './support/freshDatabase';
import { logBody, startCompany } from './support/server';

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'bore-log-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

const addCompany = (db, changes, name) =>
  db.insertInto('companies').values({ id: name, name, active: 1, created_at: '', seq: changes.next() }).execute();
const namesIn = async store =>
  (await store.db.selectFrom('companies').select('name').orderBy('seq').execute()).map(row => row.name);

test('writes that share a commit fail alone, and closing waits for them', async () => {
  const { where, drop } = await freshDatabase(join(folder, 'data.db'));
  const store = await openDatabase(where);
  const writes = Promise.allSettled([
    store.write((db, changes) => addCompany(db, changes, 'first')),
    store.write(async (db, changes) => {
      await addCompany(db, changes, 'half done');
      await addCompany(db, changes, 'first');
    }),
    store.write((db, changes) => addCompany(db, changes, 'third')),
  ]);
  await store.close();
  expect((await writes).map(write => write.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  const reopened = await openDatabase(where);
  expect(await namesIn(reopened)).toEqual(['first', 'third']);
  await reopened.close();
  await drop();
});

test('writes that arrive in one turn after another share a commit', async () => {
  const { where, drop } = await freshDatabase();
  const store = await openDatabase(where);
  // The stored counter moves only at a commit.
  const counterSeenBy = name =>
    store.write(async (db, changes) => {
      await addCompany(db, changes, name);
      return (await db.selectFrom('meta').select('counter').executeTakeFirstOrThrow()).counter;
    });
  const seen = [];
  for (const name of ['first', 'second', 'third']) {
    const turn = nextTurn();
    seen.push(counterSeenBy(name));
    await turn;
  }
  expect(await Promise.all(seen)).toEqual([0, 0, 0]);
  expect(await counterSeenBy('later')).toBe(3);
  await store.close();
  await drop();
});

describe('a SQLite file', () => {
  test('is synced on commit, private, and holds just the listed tables', async () => {
    const store = await openDatabase({ file: join(folder, 'new', 'data.db') });
    await store.write((db, changes) => addCompany(db, changes, 'first'));
    const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(store.db);
    expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
    const modes = ['.', ...readdirSync(join(folder, 'new'))].map(name =>
      statSync(join(folder, 'new', name))
        .mode.toString(8)
        .slice(-3),
    );
    expect(modes).toEqual(['700', '600', '600', '600']);
    const tables = await store.db.introspection.getTables();
    expect(tables.map(table => table.name).sort()).toEqual([...TABLES, 'migrations'].sort());
    await store.close();
  });

  test('from a newer release is refused, untouched', async () => {
    const file = join(folder, 'data.db');
    const store = await openDatabase({ file });
    await sql`insert into migrations values (${SCHEMA_VERSION})`.execute(store.db);
    await store.close();
    const before = readFileSync(file);
    await expect(openDatabase({ file })).rejects.toThrow(NewerDatabaseError);
    expect(readFileSync(file).equals(before)).toBe(true);
  });

  test('that is full refuses writes with an error that devices retry, and takes them later', async () => {
    const s = await startCompany({ where: { file: join(folder, 'data.db') } });
    const [id, body] = [randomUUID(), logBody(s.order, { notes: 'n'.repeat(10_000) })];
    await sql`pragma max_page_count = 1`.execute(s.store.db);
    expect((await s.worker.call('PUT', `/bore-logs/${id}`, body)).status).toBe(500);
    expect((await s.worker.ok('GET', '/sync/pull')).bore_logs).toBeUndefined();
    await sql`pragma max_page_count = 100000`.execute(s.store.db);
    expect((await s.worker.ok('PUT', `/bore-logs/${id}`, body)).revision).toBe(1);
    await s.close();
  });
});
