import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Unsubscribe } from '../interfaces/Clock';
import type { SqlConnection } from '../interfaces/DatabaseDriver';

/** Runs SQL inside `runQuery` or `runTransaction`. Neither call may be nested. */
export type Executor = Omit<SqliteRemoteDatabase, 'transaction'>;

export interface Database {
  runQuery<Result>(
    query: (executor: Executor) => Promise<Result>,
  ): Promise<Result>;
  runTransaction<Result>(
    operation: (transaction: Executor) => Promise<Result>,
  ): Promise<Result>;
  subscribeToCommits(listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

/** The statements of one schema version. */
type Migration = readonly string[];

/** Applies pending `migrations`, then serialises all access to `connection`. */
export async function createDatabase(
  connection: SqlConnection,
  migrations: readonly Migration[],
): Promise<Database> {
  await applyMigrations(connection, migrations);

  // A statement outside the mutex would join whichever transaction is open.
  const mutex = new Mutex();
  const commitListeners = new Set<() => void>();
  const executor = drizzle(
    async (statement, parameters) => ({
      rows: await connection.executeStatement(statement, parameters),
    }),
    // drizzle reads `casing` only from the third argument.
    undefined,
    { casing: 'snake_case' },
  );

  return {
    runQuery: query => mutex.runExclusive(() => query(executor)),

    async runTransaction(operation) {
      const result = await mutex.runExclusive(() =>
        runAtomically(connection, () => operation(executor)),
      );
      commitListeners.forEach(listener => listener());
      return result;
    },

    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },

    close: () => mutex.runExclusive(() => connection.close()),
  };
}

async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly Migration[],
): Promise<void> {
  const rows = await connection.executeStatement('PRAGMA user_version');
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error(
      `user_version ${storedVersion} is newer than the supported ${migrations.length}`,
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index >= storedVersion) {
      await runAtomically(connection, async () => {
        for (const statement of statements) {
          await connection.executeStatement(statement);
        }
        await connection.executeStatement(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
}

async function runAtomically<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeStatement('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeStatement('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK
    // fails with an error that would hide the cause.
    await connection.executeStatement('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
