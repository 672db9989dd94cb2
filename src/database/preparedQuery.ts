import type { Executor } from './database';

/**
 * Returns a getter that builds the query once for each executor and `key`.
 * drizzle takes longer to build a simple statement than SQLite takes to run it,
 * which matters in those that a pull runs for every record.
 */
export function definePreparedQuery<Query, Key = void>(
  buildQuery: (executor: Executor, key: Key) => { prepare(): Query },
): (executor: Executor, key: Key) => Query {
  const queriesByExecutor = new WeakMap<Executor, Map<Key, Query>>();

  return (executor, key) => {
    const queries = queriesByExecutor.get(executor) ?? new Map<Key, Query>();
    const query = queries.get(key) ?? buildQuery(executor, key).prepare();
    queries.set(key, query);
    queriesByExecutor.set(executor, queries);
    return query;
  };
}
