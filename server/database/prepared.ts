import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

class Placeholder {
  constructor(readonly name: string) {}
}

function placeholdersFor<Args extends object>(args: Args): Args {
  return Object.fromEntries(Object.keys(args).map(name => [name, new Placeholder(name)])) as Args;
}

/**
 * For the queries that every write runs, where building the SQL costs more than running it. `build` is called once
 * for each kind of database, with placeholders for `args`, so it may pass them as values but never look at them.
 * Gives the first row.
 */
export function prepared<Args extends object, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row | undefined> {
  const queries = new Map<unknown, CompiledQuery<Row>>();
  return async (db, args) => {
    const dialect = db.getExecutor().adapter.constructor;
    const query = queries.get(dialect) ?? build(db, placeholdersFor(args)).compile();
    queries.set(dialect, query);
    const parameters = query.parameters.map(value =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows[0];
  };
}
