import { buildMediaKey } from '../../database/mediaStore';
import {
  findMedia,
  updateMedia,
} from '../../database/repositories/mediaRepository';
import {
  deleteSyncOp,
  listDueMediaOps,
} from '../../database/repositories/syncOpRepository';
import type { Media } from '../../domain/entities/media';
import type { SyncOp } from '../../domain/entities/syncOp';
import { isTransientFailure } from '../../domain/syncRetry';
import { toTimestamp } from '../../domain/time';
import {
  getDeviceTimestamp,
  getServerTimeMs,
  type SyncContext,
} from './syncContext';
import {
  assertCanSendRequests,
  recordFailedAttempt,
  rejectOp,
} from './syncFailures';

/** Records and the pull take their turn after this many files. */
const MAX_UPLOAD_COUNT_PER_ROUND = 20;

/** Uploads files that are due, until one fails for a transient reason. */
export async function uploadDueMedia(context: SyncContext): Promise<void> {
  const now = getDeviceTimestamp(context);
  const ops = await context.database.runQuery(executor =>
    listDueMediaOps(executor, now, MAX_UPLOAD_COUNT_PER_ROUND),
  );
  for (const op of ops) {
    try {
      await uploadFile(context, op);
    } catch (error) {
      if (isTransientFailure(await recordFailedAttempt(context, [op], error))) {
        return;
      }
    } finally {
      context.status.setState({ upload: null });
    }
  }
}

async function uploadFile(context: SyncContext, op: SyncOp): Promise<void> {
  const { api, database, mediaStore, status } = context;
  const mediaId = op.entityId;
  const findQueuedMedia = (): Promise<Media | null> =>
    database.runQuery(executor => findMedia(executor, mediaId));
  // The user can discard the file at any time after `op` was listed.
  const media = await findQueuedMedia();
  if (!media) {
    return;
  }
  const reference = { mediaId, sha256: media.sha256 };

  assertCanSendRequests(context);
  if (wasSentBefore(op, media) && (await api.hasMedia(reference))) {
    return acknowledgeUpload(context, op, media.remoteKey);
  }
  const content = await mediaStore.readContent(buildMediaKey(mediaId));
  if (!(await findQueuedMedia())) {
    return;
  }
  if (!content) {
    return database.runTransaction(transaction =>
      rejectOp(context, transaction, op, 'fileMissing'),
    );
  }

  assertCanSendRequests(context);
  status.setState({ upload: { mediaId, fraction: 0 } });
  const remoteKey = await api.uploadMedia(reference, content, fraction =>
    status.setState({ upload: { mediaId, fraction } }),
  );
  return acknowledgeUpload(context, op, remoteKey);
}

/** True after a failed attempt, whose response may have been lost, and after a server restore. */
function wasSentBefore(op: SyncOp, media: Media): boolean {
  return op.lastError !== null || media.uploadedAt !== null;
}

function acknowledgeUpload(
  context: SyncContext,
  op: SyncOp,
  remoteKey: string | null,
): Promise<void> {
  return context.database.runTransaction(async transaction => {
    await updateMedia(transaction, op.entityId, {
      remoteKey,
      uploadState: 'uploaded',
      uploadedAt: toTimestamp(getServerTimeMs(context)),
      isLocalOnly: false,
    });
    await deleteSyncOp(transaction, op.id);
  });
}
