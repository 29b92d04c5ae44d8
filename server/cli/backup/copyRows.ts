import { sql, type Kysely } from 'kysely';
import { run } from '../../database/Store';
import { TABLES, type Db, type Tables } from '../../database/tables';

type Row = Record<string, unknown>;
type Table = keyof Tables;
/** Reads a whole table, `size` rows at a time. */
export type TableReader = (table: Table, size: number) => AsyncIterable<Row[]>;

/** `db` must be in a transaction. */
export function postgresReader(db: Db): TableReader {
  return async function* (table: Table, size: number): AsyncIterable<Row[]> {
    await run(db, `declare ${table}_rows cursor for select * from ${table}`);
    for (;;) {
      const { rows } = await sql.raw<Row>(`fetch ${size} from ${table}_rows`).execute(db);
      if (rows.length === 0) return;
      yield rows;
    }
  };
}

export function sqliteReader(db: Db): TableReader {
  return async function* (table: Table, size: number): AsyncIterable<Row[]> {
    for (let after: unknown = 0; ;) {
      const { rows } = await sql<Row>`
        select rowid, * from ${sql.table(table)} where rowid > ${after} order by rowid limit ${size}`.execute(db);
      if (rows.length === 0) return;
      after = rows.at(-1)?.rowid;
      yield rows.map(({ rowid, ...row }) => row);
    }
  };
}

/** Replaces all that `target` holds. Few rows are in memory at once, and fewer where each is a PDF. */
export async function copyRows(read: TableReader, target: Db): Promise<void> {
  const anyTable = target as unknown as Kysely<Record<Table, Row>>;
  for (const table of [...TABLES].reverse()) {
    await anyTable.deleteFrom(table).execute();
  }
  for (const table of TABLES) {
    for await (const rows of read(table, table === 'pdf_files' ? 4 : 200)) {
      await anyTable.insertInto(table).values(rows).execute();
    }
  }
}
