import { createStore } from 'zustand/vanilla';

import { createAccountApi } from '../../api/accountApi';
import type { Credentials } from '../../api/authApi';
import { createAuthoriser, type AccessLoss } from '../../api/authoriser';
import type { Adapters } from '../../interfaces/Adapters';
import type { Texts } from '../../interfaces/Texts';
import { createServices } from '../createServices';
import { createEvidenceService } from '../sync/evidenceService';
import { createRemoteMedia } from '../sync/remoteMedia';
import { createStorageService } from '../sync/storageService';
import type { SyncContext } from '../sync/syncContext';
import { createSyncEngine } from '../sync/syncEngine';
import { createSyncService } from '../sync/syncService';
import { readInitialStatus } from '../sync/syncStatusReader';
import { createUnsyncedReportService } from '../sync/unsyncedReportService';
import { createDeviceService } from './deviceService';
import { closeLocalAccount, type LocalAccount } from './localAccount';

interface OpenAccountOptions {
  adapters: Adapters;
  texts: Texts;
  credentials: Credentials;
  localAccount: LocalAccount;
  onAccessLoss(loss: AccessLoss): void;
}

export type AccountServices = Awaited<ReturnType<typeof openAccount>>;

/** Builds every service of a signed-in account on `localAccount`, and starts its sync. */
export async function openAccount({
  adapters,
  texts,
  credentials: { account, token },
  localAccount,
  onAccessLoss,
}: OpenAccountOptions) {
  const { database, mediaStore, deviceId } = localAccount;
  const initialStatus = await database.runQuery(readInitialStatus);
  const status = createStore(() => initialStatus);
  const closeController = new AbortController();
  const authoriser = createAuthoriser(token, loss => {
    status.setState({ needsSignIn: true });
    onAccessLoss(loss);
  });
  const api = createAccountApi(adapters, authoriser);

  const context: SyncContext = {
    account,
    adapters,
    api,
    closeSignal: closeController.signal,
    database,
    deviceId,
    mediaStore,
    remoteMedia: createRemoteMedia(api),
    status,
    texts,
  };
  const services = createServices(context);
  const engine = createSyncEngine(context, services);

  function replaceToken(newToken: string): void {
    authoriser.replaceToken(newToken);
    status.setState({ needsSignIn: false });
    engine.restartSync();
  }

  async function closeAccount(): Promise<void> {
    closeController.abort();
    await engine.stopSync();
    await closeLocalAccount(localAccount);
  }

  engine.startSync();
  return {
    ...services,
    sync: createSyncService(context, engine),
    storage: createStorageService(context, engine, services),
    evidence: createEvidenceService(context, engine),
    unsyncedReports: createUnsyncedReportService(context, services),
    devices: createDeviceService(api),
    replaceToken,
    closeAccount,
  };
}
