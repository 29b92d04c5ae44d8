import { getTableColumns, Placeholder, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Queries } from './DeviceDatabase';

/* Many rows travel as one JSON parameter: one crossing to the native side, and no limit on their number. */

/** A placeholder stands for the list as JSON. */
export function isAmong(column: SQLWrapper, values: readonly string[] | Placeholder): SQL {
  return sql`${column} in (select value from json_each(${values instanceof Placeholder ? values : JSON.stringify(values)}))`;
}

/** Inserts rows, replacing those with the same `id`; with `where`, only those for which it holds. */
export async function upsertRows<Table extends SQLiteTable>(
  queries: Queries,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  where?: SQL,
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const names = Object.keys(getTableColumns(table));
  const list = (part: (name: string, at: number) => string, of: string[] = names): SQL =>
    sql.raw(of.map(part).join(', '));
  const values = JSON.stringify(rows.map((row: Record<string, unknown>) => names.map(name => row[name])));
  // The "where true" keeps SQLite from reading "on conflict" as a join's condition.
  await queries.run(sql`insert into ${table} (${list(name => `"${name}"`)})
    select ${list((_, at) => `value ->> ${at}`)} from json_each(${values}) where true
    on conflict (id) do update set ${list(
      name => `"${name}" = excluded."${name}"`,
      names.filter(name => name !== 'id'),
    )} where ${where ?? sql`true`}`);
}
