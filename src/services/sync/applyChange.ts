import type { Change } from '../../api/syncApi';
import type { Executor } from '../../database/database';
import { writeReceivedAt } from '../../database/repositories/receiptRepository';
import { findRecord } from '../../database/repositories/recordRepository';
import { writeRecord } from '../../database/repositories/writeRecord';
import { isValidRecord } from '../../domain/entities/records';
import { isEqualJson } from '../../domain/jsonEquality';
import {
  hasConflictingSignedContent,
  mergeRecord,
} from '../../domain/mergeRecord';

export type ChangeOutcome = 'written' | 'unchanged' | 'unreadable';

/** Merges the server's version of a record into this device's. Queues nothing. */
export async function applyChange(
  transaction: Executor,
  { entity, record, receivedAt }: Change,
): Promise<ChangeOutcome> {
  if (!isValidRecord(entity, record)) {
    return 'unreadable';
  }
  const localRecord = await findRecord(transaction, entity, record.id);
  if (localRecord && hasConflictingSignedContent(record, localRecord)) {
    // The server rejects this device's op, which then shows in the sync log.
    return 'unchanged';
  }
  if (receivedAt !== null) {
    await writeReceivedAt(transaction, record.id, receivedAt);
  }
  const mergedRecord = localRecord ? mergeRecord(record, localRecord) : record;
  if (localRecord && isEqualJson(mergedRecord, localRecord)) {
    return 'unchanged';
  }
  await writeRecord(transaction, entity, mergedRecord);
  return 'written';
}
