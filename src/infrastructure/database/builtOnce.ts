import type { Queries } from './DeviceDatabase';

/** For the queries of every save and every sync, where building the SQL costs more than running it. */
export function builtOnce<Query>(build: (queries: Queries) => { prepare(): Query }): (queries: Queries) => Query {
  const built = new WeakMap<Queries, Query>();
  return queries => {
    const query = built.get(queries) ?? build(queries).prepare();
    built.set(queries, query);
    return query;
  };
}
