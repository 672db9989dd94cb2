import type { Executor } from '../../database/database';
import { getMedia } from '../../database/repositories/mediaRepository';
import {
  findRecord,
  getRecord,
} from '../../database/repositories/recordRepository';
import {
  isRecordOp,
  listSyncOps,
} from '../../database/repositories/syncOpRepository';
import { BRANDING_ID } from '../../domain/entities/branding';
import type { SyncOp } from '../../domain/entities/syncOp';
import {
  isSignedRecord,
  type Entity,
  type SyncedRecord,
} from '../../domain/entities/records';
import type { PageRequest } from '../../domain/summaries';
import {
  describeFile,
  describeUnreferencedFile,
  type SyncLogEntry,
  type SyncSubject,
} from '../../domain/syncLog';
import { isUnrecoverableFile } from '../../domain/syncRetry';
import { isWaitingForMedia } from './pushBatch';

type SubjectNames = Omit<SyncSubject, 'kind'>;

const NO_NAMES: SubjectNames = { name: null, vehicleName: null };

/** Lists failed entries first, then the others in queue order. */
export async function listSyncLog(
  executor: Executor,
  page: PageRequest,
): Promise<SyncLogEntry[]> {
  const entries: SyncLogEntry[] = [];
  for (const op of await listSyncOps(executor, page)) {
    entries.push({
      id: op.id,
      entityId: op.entityId,
      subject: await describeOp(executor, op),
      isDeletion: op.op === 'delete',
      state: await getEntryState(executor, op),
      attemptCount: op.attempts,
      nextAttemptAt: op.nextAttemptAt,
      failureReason: op.attempts > 0 ? op.lastError : null,
      canDismiss: isUnrecoverableFile(op),
    });
  }
  return entries;
}

async function getEntryState(
  executor: Executor,
  op: SyncOp,
): Promise<SyncLogEntry['state']> {
  if (op.state !== 'pending') {
    return 'failed';
  }
  if (op.attempts > 0) {
    return 'retrying';
  }
  if (!isRecordOp(op)) {
    return 'queued';
  }
  const record = await getRecord(executor, op.entity, op.entityId);
  return (await isWaitingForMedia(executor, record))
    ? 'waitingForFiles'
    : 'queued';
}

function describeOp(executor: Executor, op: SyncOp): Promise<SyncSubject> {
  return isRecordOp(op)
    ? describeRecord(executor, op.entity, op.entityId)
    : describeMedia(executor, op.entityId);
}

async function describeRecord(
  executor: Executor,
  entity: Entity,
  id: string,
): Promise<SyncSubject> {
  if (entity === 'report') {
    const report = await getRecord(executor, entity, id);
    return { kind: report.type, ...(await findNames(executor, report)) };
  }
  const record = await getRecord(executor, entity, id);
  return { kind: entity, ...(await findNames(executor, record)) };
}

async function describeMedia(
  executor: Executor,
  mediaId: string,
): Promise<SyncSubject> {
  const media = await getMedia(executor, mediaId);
  const { ownerId } = media;
  if (ownerId === BRANDING_ID) {
    return { ...NO_NAMES, kind: 'logo' };
  }
  const owner =
    ownerId &&
    ((await findRecord(executor, 'report', ownerId)) ??
      (await findRecord(executor, 'addendum', ownerId)));
  return owner
    ? { ...(await findNames(executor, owner)), ...describeFile(media, owner) }
    : { ...NO_NAMES, ...describeUnreferencedFile(media) };
}

/** A name is null while its record has not reached this device. */
async function findNames(
  executor: Executor,
  record: SyncedRecord,
): Promise<SubjectNames> {
  if (isSignedRecord(record)) {
    const { renter, vehicle } = record.signedContent;
    return { name: renter.fullName, vehicleName: vehicle.name };
  }
  if ('rentalId' in record) {
    const rental = await findRecord(executor, 'rental', record.rentalId);
    return rental ? findNames(executor, rental) : NO_NAMES;
  }
  const vehicle =
    'vehicleId' in record
      ? await findRecord(executor, 'vehicle', record.vehicleId)
      : null;
  return {
    name: await findRecordName(executor, record),
    vehicleName: vehicle?.name ?? null,
  };
}

async function findRecordName(
  executor: Executor,
  record: SyncedRecord,
): Promise<string | null> {
  if ('renterId' in record) {
    const renter = await findRecord(executor, 'renter', record.renterId);
    return renter?.fullName ?? null;
  }
  if ('fullName' in record) {
    return record.fullName;
  }
  return 'name' in record ? record.name : null;
}
