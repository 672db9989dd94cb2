import { getRecord } from '../database/repositories/recordRepository';
import { countRentals } from '../database/repositories/rentalRepository';
import {
  findRenterSummary,
  listRenterSummaries,
} from '../database/repositories/renterRepository';
import type { Renter } from '../domain/entities/renter';
import { assertFound, assertRule } from '../domain/errors';
import type { PageRequest, RenterSummary } from '../domain/summaries';
import { createRecordWriter } from './recordWriter';
import type { ServiceContext } from './serviceContext';

export type RenterInput = Omit<Renter, 'id' | 'updatedAt' | 'deleted'>;

export function createRenterService(context: ServiceContext) {
  const { database, adapters } = context;
  const { saveRecord, deleteRecord } = createRecordWriter(context);

  function listRenters(
    searchTerm: string,
    page: PageRequest,
  ): Promise<RenterSummary[]> {
    return database.runQuery(executor =>
      listRenterSummaries(executor, searchTerm, page),
    );
  }

  async function getRenter(renterId: string): Promise<RenterSummary> {
    const summary = await database.runQuery(executor =>
      findRenterSummary(executor, renterId),
    );
    assertFound(summary, 'renter', renterId);
    return summary;
  }

  async function createRenter(input: RenterInput): Promise<string> {
    const id = adapters.random.createUuid();
    await database.runTransaction(transaction =>
      saveRecord(transaction, 'renter', { ...input, id }),
    );
    return id;
  }

  function updateRenter(
    renterId: string,
    changes: Partial<RenterInput>,
  ): Promise<void> {
    return database.runTransaction(async transaction => {
      const renter = await getRecord(transaction, 'renter', renterId);
      await saveRecord(transaction, 'renter', { ...renter, ...changes });
    });
  }

  function deleteRenter(renterId: string): Promise<void> {
    return database.runTransaction(async transaction => {
      const rentalCount = await countRentals(transaction, { renterId });
      assertRule(
        rentalCount === 0,
        'renterHasRentals',
        `renter ${renterId} has ${rentalCount} rentals`,
      );
      await deleteRecord(transaction, 'renter', renterId);
    });
  }

  return { listRenters, getRenter, createRenter, updateRenter, deleteRenter };
}
