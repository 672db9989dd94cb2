import type { Account } from '../../../src/domain/entities/account';
import type {
  Entity,
  SyncedRecord,
} from '../../../src/domain/entities/records';

export interface StoredRecord {
  entity: Entity;
  record: SyncedRecord;
  receivedAt: string | null;
  serverUpdatedAtMs: number;
}

export interface StoredMedia {
  content: Buffer;
  mime: string;
  sha256: string;
}

export interface StoredAccount {
  account: Account;
  records: Map<string, StoredRecord>;
  media: Map<string, StoredMedia>;
  lastUpdatedAtMs: number;
}

export interface StoredDevice {
  id: string;
  accountId: string;
  name: string;
  createdAt: string;
  token: string;
  state: 'active' | 'expired' | 'revoked';
}

export interface Challenge {
  email: string;
  code: string;
  expiresAtMs: number;
  attemptCount: number;
}

export interface ServerState {
  epoch: string;
  accounts: Map<string, StoredAccount>;
  deletedAccountIds: Set<string>;
  devices: StoredDevice[];
  challenges: Map<string, Challenge>;
  mailedCodes: string[];
  getTimeMs(): number;
}

/** The sender of an authenticated request. */
export interface Caller {
  device: StoredDevice;
  storedAccount: StoredAccount;
}

/** Stored values are replaced and never modified, so copying the maps is enough. */
export function copyAccounts(accounts: Map<string, StoredAccount>) {
  return new Map(
    [...accounts].map(([id, stored]) => [
      id,
      {
        ...stored,
        records: new Map(stored.records),
        media: new Map(stored.media),
      },
    ]),
  );
}
