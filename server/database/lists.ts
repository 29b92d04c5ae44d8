import { sql } from 'kysely';
import type { Db, Tables } from './tables';

const LONGEST_LIST = 512;

/** Rows whose `column` is one of `values`. Lists are padded to a power of two, so that few statements are prepared. */
export async function rowsWhere<Table extends keyof Tables>(
  db: Db,
  table: Table,
  column: keyof Tables[Table] & string,
  values: string[],
): Promise<Tables[Table][]> {
  const parts: Tables[Table][][] = [];
  for (let from = 0; from < values.length; from += LONGEST_LIST) {
    const part = values.slice(from, from + LONGEST_LIST);
    const padded = Array.from({ length: 2 ** Math.ceil(Math.log2(part.length)) }, (_, index) => part[index] ?? '');
    const query = sql<
      Tables[Table]
    >`select * from ${sql.table(table)} where ${sql.ref(column)} in (${sql.join(padded)})`;
    parts.push((await query.execute(db)).rows);
  }
  return parts.flat();
}
