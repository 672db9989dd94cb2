import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type {
  DatabaseDriver,
  SqlConnection,
  SqlValue,
} from '../../src/interfaces/DatabaseDriver';

let sqlite: Promise<Sqlite3Static> | undefined;

export function loadSqlite() {
  // Node's own `require` loads this ES module, which Jest's loader cannot.
  const requireNatively = process
    .getBuiltinModule('module')
    .createRequire(`${process.cwd()}/`);
  sqlite ??= requireNatively(
    '@sqlite.org/sqlite-wasm',
  ).default() as Promise<Sqlite3Static>;
  return sqlite;
}

/** Real SQLite in memory. A database outlives its connections, as a file does. */
export class FakeDatabaseDriver implements DatabaseDriver {
  private readonly files = new Map<
    string,
    { database: Database; keyHex: string }
  >();
  private readonly openConnections = new Set<SqlConnection>();

  async openDatabase(name: string, keyHex: string) {
    const { oo1, capi } = await loadSqlite();
    const file = this.files.get(name) ?? {
      database: new oo1.DB(':memory:'),
      keyHex,
    };
    this.files.set(name, file);

    const connection: SqlConnection = {
      executeStatement: async (statement, parameters = []) => {
        if (!this.openConnections.has(connection)) {
          throw new Error(`connection to ${name} is closed`);
        }
        if (file.keyHex !== keyHex) {
          throw new Error('SQLITE_NOTADB: file is not a database');
        }
        return file.database.exec(statement, {
          bind: parameters.length > 0 ? parameters : undefined,
          rowMode: 'array',
          returnValue: 'resultRows',
        }) as SqlValue[][];
      },
      close: async () => {
        const wasOpen = this.openConnections.delete(connection);
        if (
          wasOpen &&
          capi.sqlite3_txn_state(file.database, 'main') !== capi.SQLITE_TXN_NONE
        ) {
          file.database.exec('ROLLBACK');
        }
      },
    };
    this.openConnections.add(connection);
    return connection;
  }

  async hasDatabase(name: string) {
    return this.files.has(name);
  }

  async deleteDatabase(name: string) {
    this.files.get(name)?.database.close();
    this.files.delete(name);
  }

  /** Closes every connection and rolls back open transactions, as killing the app does. */
  async dropConnections() {
    await Promise.all(
      [...this.openConnections].map(connection => connection.close()),
    );
  }

  /** Loses a file and its cached copies, as storage corruption would. */
  deleteMediaContent(mediaId: string) {
    for (const [name, { database }] of this.files) {
      if (name.startsWith('media-')) {
        database.exec('DELETE FROM files WHERE key LIKE ?', {
          bind: [`${mediaId}/%`],
        });
      }
    }
  }

  /** Frees the WebAssembly memory, which garbage collection does not. */
  async deleteAllDatabases() {
    await this.dropConnections();
    await Promise.all(
      [...this.files.keys()].map(name => this.deleteDatabase(name)),
    );
  }
}
