import type { Executor } from '../../database/database';
import { listSignedRentalRecords } from '../../database/repositories/evidenceRepository';
import { listSyncOpsByEntityId } from '../../database/repositories/syncOpRepository';
import type { SignedRecord } from '../../domain/entities/records';
import { assertRule } from '../../domain/errors';
import { buildFileName, listRecordNameParts } from '../../domain/fileName';
import { listMediaIds } from '../../domain/mediaReferences';
import { isUnrecoverableFile } from '../../domain/syncRetry';
import { throwRequestError } from '../requestErrors';
import {
  deleteTemporaryFile,
  scheduleSharedFileDeletion,
} from '../temporaryFiles';
import { requireSync } from './requireSync';
import type { SyncContext } from './syncContext';
import type { SyncEngine } from './syncEngine';

export function createEvidenceService(
  context: SyncContext,
  engine: SyncEngine,
) {
  const { adapters, api, database, texts } = context;
  const { fileStore, shareSheet } = adapters;

  /** Shares the server's ZIP of a rental, and refuses while that would be incomplete. */
  async function shareEvidence(rentalId: string): Promise<void> {
    await requireSync(context, engine);
    const firstRecord = await database.runQuery(executor =>
      readFirstSyncedRecord(executor, rentalId),
    );
    const path = await fileStore.createTemporaryPath(
      buildArchiveName(firstRecord),
    );
    try {
      await api.downloadEvidence(rentalId, path);
    } catch (error) {
      await deleteTemporaryFile(fileStore, path);
      throwRequestError(error);
    }
    scheduleSharedFileDeletion(adapters, path);
    await shareSheet.shareFiles([{ path, mime: 'application/zip' }]);
  }

  function buildArchiveName(record: SignedRecord): string {
    const { language } = record.signedContent;
    const title = texts.getDocumentTitle('evidence', language);
    return buildFileName([title, ...listRecordNameParts(record)], 'zip');
  }

  return { shareEvidence };
}

/** Throws unless the server has every signed record of the rental, with each file that still exists. */
async function readFirstSyncedRecord(
  executor: Executor,
  rentalId: string,
): Promise<SignedRecord> {
  const records = await listSignedRentalRecords(executor, rentalId);
  const [firstRecord] = records;
  assertRule(
    firstRecord !== undefined,
    'reportNotSigned',
    `rental ${rentalId} has no signed report`,
  );
  const ops = await listSyncOpsByEntityId(
    executor,
    ['report', 'addendum', 'media'],
    records.flatMap(record => [record.id, ...listMediaIds(record)]),
  );
  assertRule(
    ops.every(isUnrecoverableFile),
    'evidenceNotSynced',
    `rental ${rentalId} has ${ops.length} queued ops`,
  );
  return firstRecord;
}
