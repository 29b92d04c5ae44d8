import { sql } from 'kysely';
import { preparedRows, type Prepared } from './prepared';
import type { Db, Tables } from './tables';

const LONGEST_LIST = 512;

type Lookup = Prepared<string[], unknown[]>;
const lookups = new Map<string, Lookup>();

/** `select` is made of the code's own names, never of input. */
function lookupOf(select: string, length: number): Lookup {
  const key = `${select} ${length}`;
  const lookup =
    lookups.get(key) ??
    preparedRows((db, values: string[]) => ({
      compile: () => sql`${sql.raw(select)} in (${sql.join(Object.values(values))})`.compile(db),
    }));
  lookups.set(key, lookup);
  return lookup;
}

/** Rows whose `column` is one of `values`. Lists are padded to a power of two, so that few statements are prepared. */
export async function rowsWhere<Table extends keyof Tables, Wanted extends keyof Tables[Table] = keyof Tables[Table]>(
  db: Db,
  table: Table,
  column: keyof Tables[Table] & string,
  values: string[],
  only?: readonly Wanted[],
): Promise<Pick<Tables[Table], Wanted>[]> {
  const select = `select ${only?.join() ?? '*'} from ${table} where ${column}`;
  const rows: unknown[] = [];
  for (let from = 0; from < values.length; from += LONGEST_LIST) {
    const part = values.slice(from, from + LONGEST_LIST);
    const padded = Array.from({ length: 2 ** Math.ceil(Math.log2(part.length)) }, (_, index) => part[index] ?? '');
    rows.push(...(await lookupOf(select, padded.length)(db, padded)));
  }
  return rows as Pick<Tables[Table], Wanted>[];
}
