import canonicalize from 'canonicalize';

import type { PullPage, PushOp, PushResult } from '../../../src/api/syncApi';
import {
  isSignedRecord,
  isValidRecord,
  type SyncedRecord,
} from '../../../src/domain/entities/records';
import { computeFingerprint } from '../../../src/domain/fingerprint';
import { MAX_PUSH_BYTES, MAX_PUSH_OP_COUNT } from '../../../src/domain/limits';
import {
  hasConflictingSignedContent,
  mergeRecord,
} from '../../../src/domain/mergeRecord';
import { toTimestamp } from '../../../src/domain/time';
import {
  buildJsonResponse,
  ErrorResponse,
  readJsonBody,
  type ServerRequest,
} from './messages';
import type { ServerState, StoredAccount } from './serverState';

const PULL_PAGE_SIZE = 200;

export function pushOps(
  state: ServerState,
  storedAccount: StoredAccount,
  request: ServerRequest,
) {
  if (request.body.length > MAX_PUSH_BYTES) {
    throw new ErrorResponse(413, 'payloadTooLarge');
  }
  const ops: PushOp[] = readJsonBody(request).ops;
  if (ops.length > MAX_PUSH_OP_COUNT) {
    throw new ErrorResponse(422, 'invalidRequest');
  }
  return buildJsonResponse({
    results: ops.map(op => applyOp(storedAccount, op, state.getTimeMs())),
  });
}

function applyOp(
  storedAccount: StoredAccount,
  op: PushOp,
  timeMs: number,
): PushResult {
  const { id, entity, entityId, payload } = op;
  const stored = storedAccount.records.get(entityId);
  const reason = findRejectionReason(op, stored?.record);
  if (reason) {
    return { id, status: 'rejected', reason, detail: reason };
  }

  const record = stored ? mergeRecord(stored.record, payload) : payload;
  const receivedAt =
    stored?.receivedAt ?? (isSignedRecord(record) ? toTimestamp(timeMs) : null);
  const recordJson = canonicalize(record);
  if (recordJson !== canonicalize(stored?.record)) {
    const serverUpdatedAtMs = Math.max(
      timeMs,
      storedAccount.lastUpdatedAtMs + 1,
    );
    storedAccount.lastUpdatedAtMs = serverUpdatedAtMs;
    storedAccount.records.set(entityId, {
      entity,
      record,
      receivedAt,
      serverUpdatedAtMs,
    });
  }
  return {
    id,
    status: 'accepted',
    record: recordJson === canonicalize(payload) ? null : record,
    receivedAt,
  };
}

function findRejectionReason(
  { entity, entityId, op, payload }: PushOp,
  storedRecord: SyncedRecord | undefined,
) {
  if (
    !isValidRecord(entity, payload) ||
    payload.id !== entityId ||
    payload.deleted !== (op === 'delete')
  ) {
    return 'invalidRecord';
  }
  if (
    isSignedRecord(payload) &&
    payload.fingerprint !== computeFingerprint(payload.signedContent)
  ) {
    return 'fingerprintMismatch';
  }
  return storedRecord && hasConflictingSignedContent(storedRecord, payload)
    ? 'signedContentChanged'
    : null;
}

export function pullPage(
  state: ServerState,
  { records }: StoredAccount,
  request: ServerRequest,
) {
  const since = request.url.searchParams.get('since');
  const sinceMs = since ? Date.parse(since) : 0;
  const newerRecords = [...records.values()]
    .filter(stored => stored.serverUpdatedAtMs > sinceMs)
    .sort(
      (first, second) => first.serverUpdatedAtMs - second.serverUpdatedAtMs,
    );
  const pageRecords = newerRecords.slice(0, PULL_PAGE_SIZE);

  return buildJsonResponse({
    changes: pageRecords.map(({ entity, record, receivedAt }) => ({
      entity,
      record,
      receivedAt,
    })),
    nextCursor: toTimestamp(pageRecords.at(-1)?.serverUpdatedAtMs ?? sinceMs),
    hasMore: newerRecords.length > PULL_PAGE_SIZE,
    totalCount: since ? null : records.size,
    epoch: state.epoch,
    serverTime: toTimestamp(state.getTimeMs()),
  } satisfies PullPage);
}
