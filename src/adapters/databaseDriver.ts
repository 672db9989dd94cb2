import type * as OpSqlite from '@op-engineering/op-sqlite';

import type {
  DatabaseDriver,
  SqlConnection,
  SqlValue,
} from '../interfaces/DatabaseDriver';
import { deletePath, type FileSystem } from './fileSystem';

type SqliteLibrary = Pick<typeof OpSqlite, 'isSQLCipher' | 'open'>;

const KEY_PATTERN = /^[0-9a-f]{64}$/i;
// The main file is last, so an interrupted deletion leaves no orphaned journal.
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

export function createDatabaseDriver(
  sqlite: SqliteLibrary,
  fileSystem: FileSystem,
): DatabaseDriver {
  const directory = `${fileSystem.DocumentDirectoryPath}/databases`;

  return {
    async openDatabase(name, keyHex) {
      // In both cases op-sqlite would create a plaintext database without an error.
      if (!KEY_PATTERN.test(keyHex)) {
        throw new Error('keyHex must be 64 hexadecimal digits');
      }
      if (!sqlite.isSQLCipher()) {
        throw new Error('op-sqlite was built without SQLCipher');
      }
      // A restored backup would hold the database but not its key.
      await fileSystem.mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
      const connection = createConnection(
        sqlite.open({
          name,
          location: directory,
          encryptionKey: `x'${keyHex}'`,
        }),
      );
      await assertSqlCipherIsLinked(connection);
      return connection;
    },

    hasDatabase: name => fileSystem.exists(`${directory}/${name}`),

    async deleteDatabase(name) {
      for (const suffix of FILE_SUFFIXES) {
        await deletePath(fileSystem, `${directory}/${name}${suffix}`);
      }
    },
  };
}

function createConnection(database: OpSqlite.DB): SqlConnection {
  return {
    async executeStatement(statement, parameters = []) {
      const { rawRows } = await database.executeRaw(statement, parameters);
      // The library's type also allows BLOBs, which no table stores.
      return rawRows as SqlValue[][];
    },
    close: () => database.closeAsync(),
  };
}

/** Another library's plain SQLite can replace SQLCipher's symbols at link time. */
async function assertSqlCipherIsLinked(
  connection: SqlConnection,
): Promise<void> {
  const rows = await connection.executeStatement('PRAGMA cipher_version');
  if (rows.length === 0) {
    await connection.close();
    throw new Error(
      'PRAGMA cipher_version returned no row: SQLCipher is not linked',
    );
  }
}
