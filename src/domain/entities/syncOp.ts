import type { Entity } from './records';

export type SyncFailureReason =
  | 'unreachable'
  | 'timeout'
  | 'serverError'
  | 'serverBusy'
  | 'storageError'
  | 'refused'
  | 'tooLarge'
  | 'invalidRecord'
  | 'signedContentChanged'
  | 'fileMissing'
  | 'fileDamaged';

export interface SyncOp {
  id: string;
  entity: Entity | 'media';
  entityId: string;
  op: 'upsert' | 'delete';
  /** `exhausted` used all its attempts; `rejected` was refused by the server. */
  state: 'pending' | 'exhausted' | 'rejected';
  attempts: number;
  nextAttemptAt: string | null;
  lastError: SyncFailureReason | null;
}
