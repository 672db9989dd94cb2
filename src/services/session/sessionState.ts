import type { Account } from '../../domain/entities/account';
import type { AccountServices } from './openAccount';

export type SignedOutNotice = 'deviceRevoked' | 'accountDeleted';

export type SessionState =
  | { status: 'starting' }
  /** A release build whose API address is not HTTPS. It sends nothing. */
  | { status: 'insecureApiUrl' }
  | { status: 'signedOut'; notice: SignedOutNotice | null }
  /** Also the state with an expired token, which sets `SyncStatus.needsSignIn`. */
  | { status: 'signedIn'; services: AccountServices }
  /** Another phone deleted the account. `services.unsyncedReports` shares PDFs before `eraseLocalData`. */
  | { status: 'accountDeleted'; services: AccountServices }
  /** The address has data here under another account id: `uploadPreviousData` or `eraseLocalData`. */
  | { status: 'previousDataFound'; account: Account }
  /** The keystore or a database cannot be read: `restoreSession` retries, `eraseLocalData` resets. */
  | { status: 'storageError' };
