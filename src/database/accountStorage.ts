import type {
  DatabaseDriver,
  SqlConnection,
} from '../interfaces/DatabaseDriver';
import { createDatabase, type Database } from './database';
import { createMediaStore, type MediaStore } from './mediaStore';
import { RECORD_MIGRATIONS } from './migrations/index.generated';

/** The two encrypted databases of one account. */
export interface AccountStorage {
  database: Database;
  mediaStore: MediaStore;
}

export async function openAccountStorage(
  driver: DatabaseDriver,
  storageId: string,
  keyHex: string,
): Promise<AccountStorage> {
  const names = getDatabaseNames(storageId);
  const connections: SqlConnection[] = [];

  async function openConnection(name: string): Promise<SqlConnection> {
    const connection = await driver.openDatabase(name, keyHex);
    connections.push(connection);
    return connection;
  }

  try {
    return {
      database: await createDatabase(
        await openConnection(names.records),
        RECORD_MIGRATIONS,
      ),
      mediaStore: await createMediaStore(await openConnection(names.media)),
    };
  } catch (error) {
    await Promise.allSettled(connections.map(connection => connection.close()));
    throw error;
  }
}

export function hasAccountStorage(
  driver: DatabaseDriver,
  storageId: string,
): Promise<boolean> {
  return driver.hasDatabase(getDatabaseNames(storageId).records);
}

export async function deleteAccountStorage(
  driver: DatabaseDriver,
  storageId: string,
): Promise<void> {
  const names = getDatabaseNames(storageId);
  await driver.deleteDatabase(names.media);
  await driver.deleteDatabase(names.records);
}

function getDatabaseNames(storageId: string): {
  records: string;
  media: string;
} {
  return { records: `records-${storageId}.db`, media: `media-${storageId}.db` };
}
