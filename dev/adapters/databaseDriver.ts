import { wrap } from 'comlink';

import type { DatabaseDriver } from '../../src/interfaces/DatabaseDriver';
import SqliteWorker from './sqliteWorker?worker';

/** Runs SQLite in a worker, the only context with synchronous access to OPFS files. */
export function createDatabaseDriver(): DatabaseDriver {
  const worker = wrap<DatabaseDriver>(new SqliteWorker());

  // Plain objects hide Comlink's proxies, which treat every property read as a call.
  return {
    async openDatabase(name, keyHex) {
      const connection = await worker.openDatabase(name, keyHex);
      return {
        executeStatement: (statement, parameters) =>
          connection.executeStatement(statement, parameters),
        close: () => connection.close(),
      };
    },
    hasDatabase: name => worker.hasDatabase(name),
    deleteDatabase: name => worker.deleteDatabase(name),
  };
}
