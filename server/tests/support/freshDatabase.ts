import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** An empty database: SQLite in memory, or a schema of its own in TEST_DATABASE_URL. */
export async function freshDatabase(file = ':memory:') {
  const base = process.env.TEST_DATABASE_URL;
  if (!base) {
    return { where: { file }, drop: async () => {} };
  }
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  const run = async (statement: string) => {
    const client = new pg.Client(base);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await run(`create schema ${schema}`);
  const url = new URL(base);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return { where: { url: url.href }, drop: () => run(`drop schema ${schema} cascade`) };
}
