import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

class Placeholder {
  constructor(readonly name: string) {}
}

function placeholdersFor<Args extends object>(args: Args): Args {
  return Object.fromEntries(Object.keys(args).map(name => [name, new Placeholder(name)])) as Args;
}

type Build<Args, Row> = (db: Db, args: Args) => Compilable<Row>;
export type Prepared<Args, Answer> = (db: Db, args: Args) => Promise<Answer>;

/**
 * For the queries of every write and pull, where building the SQL costs more than running it. `build` is called once
 * for each kind of database, with placeholders for `args`, so it may pass them as values but never look at them.
 */
export function preparedRows<Args extends object, Row>(build: Build<Args, Row>): Prepared<Args, Row[]> {
  const queries = new Map<unknown, CompiledQuery<Row>>();
  return async (db, args) => {
    const dialect = db.getExecutor().adapter.constructor;
    const query = queries.get(dialect) ?? build(db, placeholdersFor(args)).compile();
    queries.set(dialect, query);
    const parameters = query.parameters.map(value =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** The same, for the first row alone. */
export function prepared<Args extends object, Row>(build: Build<Args, Row>): Prepared<Args, Row | undefined> {
  const rowsOf = preparedRows(build);
  return async (db, args) => (await rowsOf(db, args))[0];
}
