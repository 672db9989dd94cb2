import type { Executor } from '../database/database';
import {
  findRecord,
  getRecord,
} from '../database/repositories/recordRepository';
import { enqueueSyncOp } from '../database/repositories/syncOpRepository';
import { writeRecord } from '../database/repositories/writeRecord';
import {
  assertValidRecord,
  type Entity,
  type RecordByEntity,
} from '../domain/entities/records';
import { assertSignedRecordIsPreserved } from '../domain/signedRecordRules';
import { sanitiseStrings } from '../domain/text';
import { toTimestamp } from '../domain/time';
import type { ServiceContext } from './serviceContext';

/** Distributes over a union, which `Omit` alone would flatten. */
type WithoutVersion<Value> = Value extends unknown
  ? Omit<Value, 'updatedAt' | 'deleted'>
  : never;

interface RecordWriter {
  saveRecord<E extends Entity>(
    transaction: Executor,
    entity: E,
    record: WithoutVersion<RecordByEntity[E]> & { id: string },
  ): Promise<void>;
  deleteRecord(
    transaction: Executor,
    entity: Entity,
    id: string,
  ): Promise<void>;
}

/** The only code that versions a local change and queues it for the server. */
export function createRecordWriter({
  adapters,
}: Pick<ServiceContext, 'adapters'>): RecordWriter {
  const { clock, random } = adapters;

  async function commitVersion<E extends Entity>(
    transaction: Executor,
    entity: E,
    previous: RecordByEntity[E] | null,
    next: object,
  ): Promise<void> {
    if (previous) {
      assertSignedRecordIsPreserved(previous, next);
    }
    assertValidRecord(entity, next);
    await writeRecord(transaction, entity, next);
    await enqueueSyncOp(transaction, {
      id: random.createUuid(),
      entity,
      entityId: next.id,
      op: next.deleted ? 'delete' : 'upsert',
    });
  }

  return {
    async saveRecord(transaction, entity, record) {
      const previous = await findRecord(transaction, entity, record.id);
      // An edit must beat the version that it replaces, whatever the clocks say.
      const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
      await commitVersion(transaction, entity, previous, {
        ...sanitiseStrings(record),
        updatedAt: toTimestamp(Math.max(clock.getTimeMs(), earliestMs)),
        deleted: false,
      });
    },

    async deleteRecord(transaction, entity, id) {
      const previous = await getRecord(transaction, entity, id);
      if (previous.deleted) {
        return;
      }
      // The smallest step lets any concurrent edit beat the deletion.
      await commitVersion(transaction, entity, previous, {
        ...previous,
        updatedAt: toTimestamp(Date.parse(previous.updatedAt) + 1),
        deleted: true,
      });
    },
  };
}
