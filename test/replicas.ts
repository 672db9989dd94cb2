import type { AccountStorage } from '../src/database/accountStorage';
import type { Executor } from '../src/database/database';
import { TABLE_BY_ENTITY } from '../src/database/repositories/recordRepository';
import type { SyncedRecord } from '../src/domain/entities/records';
import {
  closeLocalAccount,
  openLocalAccount,
} from '../src/services/session/localAccount';
import type { InMemoryServer } from './fakes/server/inMemoryServer';
import type { TestPhone } from './testPhone';

/** Opens a second connection to the databases of an idle phone. */
export async function withPhoneStorage<Result>(
  { adapters, services }: TestPhone,
  operation: (storage: AccountStorage) => Promise<Result>,
) {
  const storage = await openLocalAccount(adapters, services.account);
  return operation(storage).finally(() => closeLocalAccount(storage));
}

export function runPhoneTransaction(
  phone: TestPhone,
  operation: (transaction: Executor) => Promise<unknown>,
) {
  return withPhoneStorage(phone, ({ database }) =>
    database.runTransaction(operation),
  );
}

/** Returns every record and tombstone by id. */
export function readPhoneReplica(phone: TestPhone) {
  return withPhoneStorage(phone, async ({ database }) => {
    const rows: { record: SyncedRecord }[] = [];
    for (const table of Object.values(TABLE_BY_ENTITY)) {
      const tableRows = await database.runQuery(executor =>
        executor.select({ record: table.record }).from(table),
      );
      rows.push(...tableRows);
    }
    return indexById(rows);
  });
}

/** Returns every record and tombstone by id. */
export function readServerReplica(server: InMemoryServer) {
  return indexById([...server.getAccount().records.values()]);
}

function indexById(rows: { record: SyncedRecord }[]) {
  return Object.fromEntries(rows.map(({ record }) => [record.id, record]));
}
