import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';

import { receiveCode } from '../inbox';
import { startBackend, type Backend } from './backend';
import { startWithCleanup, type CleanupStack } from './cleanupStack';
import { LOOPBACK_HOST } from './environment';
import { buildDatabaseUrl, dropDatabase, prepareDatabase } from './postgres';

interface DisposableOptions {
  /** A random suffix completes the name, so no existing database is dropped. */
  databaseNamePrefix?: string;
  apiPort?: number;
  /** Further environment variables for the API and the worker. */
  settings?: Record<string, string>;
}

export interface DisposableBackend extends Backend {
  databaseUrl: string;
  /** Runs `requestCode` and resolves to the code in the next mail to `recipient`. */
  receiveCode(
    recipient: string,
    requestCode: () => Promise<unknown>,
  ): Promise<string>;
  /** Stops the processes, drops the database and deletes the media. */
  stop(): Promise<void>;
}

/** Every simulated phone has the loopback address, so together they would exceed these limits. */
const PER_IP_LIMITS = {
  CODE_REQUESTS_PER_IP_PER_HOUR: '10000',
  WRONG_CODES_PER_IP_PER_DAY: '10000',
};

/** Starts the real server on free ports, with a new database beside the one at `DATABASE_URL`. */
export function startDisposableBackend({
  databaseNamePrefix = 'vanproof_test',
  apiPort,
  settings,
}: DisposableOptions = {}): Promise<DisposableBackend> {
  return startWithCleanup(async cleanupStack => {
    const databaseName = `${databaseNamePrefix}_${randomBytes(6).toString('hex')}`;
    const databaseUrl = buildDatabaseUrl(databaseName);
    prepareDatabase(databaseUrl);
    cleanupStack.defer(() => dropDatabase(databaseName));
    const backend = await startBackend(
      {
        databaseUrl,
        apiPort: apiPort ?? (await findFreePort()),
        smtpPort: await findFreePort(),
        stateDirectory: await createTemporaryDirectory(cleanupStack),
        settings: { ...PER_IP_LIMITS, ...settings },
      },
      cleanupStack,
    );
    return {
      ...backend,
      databaseUrl,
      receiveCode: (recipient: string, requestCode: () => Promise<unknown>) =>
        receiveCode(async () => backend.mails, recipient, requestCode),
    };
  });
}

export function findFreePort(): Promise<number> {
  return getPort({ host: LOOPBACK_HOST });
}

export async function createTemporaryDirectory(
  cleanupStack: CleanupStack,
): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'vanproof-'));
  cleanupStack.defer(() => rm(directory, { recursive: true }));
  return directory;
}
