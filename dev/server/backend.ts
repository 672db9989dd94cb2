import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { ReceivedMail } from '../inbox';
import {
  startProcess,
  waitUntilServing,
  type RunningProcess,
} from './childProcess';
import type { CleanupStack } from './cleanupStack';
import { BACKEND_DIRECTORY, LOOPBACK_HOST } from './environment';
import { startMailServer } from './mailServer';
import { findPython } from './python';

interface BackendOptions {
  /** A database that `prepareDatabase` has migrated. */
  databaseUrl: string;
  apiPort: number;
  smtpPort: number;
  /** Holds the generated secrets and the uploaded media. */
  stateDirectory: string;
  /** Further environment variables for the API and the worker. */
  settings?: Record<string, string>;
  onMail?: (mail: ReceivedMail) => void;
}

export interface Backend {
  apiUrl: string;
  apiProcess: RunningProcess;
  workerProcess: RunningProcess;
  /** Grows as the SMTP server receives mail. */
  mails: ReceivedMail[];
}

const SECRET_BYTE_COUNT = 32;
const API_COMMAND =
  'uvicorn app.main:app --timeout-keep-alive 75 --log-level warning';
const WORKER_COMMAND =
  'celery --quiet --app app.tasks.worker worker --pool solo --loglevel warning';

/** Starts the SMTP server, the API and the Celery worker. Resolves once the API is healthy. */
export async function startBackend(
  options: BackendOptions,
  cleanupStack: CleanupStack,
): Promise<Backend> {
  const mails: ReceivedMail[] = [];
  const stopMailServer = await startMailServer(options.smtpPort, mail => {
    mails.push(mail);
    options.onMail?.(mail);
  });
  cleanupStack.defer(stopMailServer);

  const spawnOptions = {
    cwd: BACKEND_DIRECTORY,
    env: await buildEnvironment(options),
  };
  const startModule = (name: string, command: string) =>
    startProcess(
      name,
      findPython(),
      ['-m', ...command.split(' ')],
      spawnOptions,
    );
  const apiProcess = startModule(
    'api',
    `${API_COMMAND} --host ${LOOPBACK_HOST} --port ${options.apiPort}`,
  );
  const workerProcess = startModule('worker', WORKER_COMMAND);
  cleanupStack.defer(() =>
    Promise.all([apiProcess.stop(), workerProcess.stop()]),
  );

  const apiUrl = `http://${LOOPBACK_HOST}:${options.apiPort}`;
  await waitUntilServing(apiProcess, `${apiUrl}/health`);
  return { apiUrl, apiProcess, workerProcess, mails };
}

async function buildEnvironment({
  databaseUrl,
  smtpPort,
  stateDirectory,
  settings,
}: BackendOptions): Promise<NodeJS.ProcessEnv> {
  const mediaDirectory = join(stateDirectory, 'media');
  await mkdir(mediaDirectory, { recursive: true });
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: await loadSecret(join(stateDirectory, 'auth-secret')),
    MEDIA_SECRET: await loadSecret(join(stateDirectory, 'media-secret')),
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'Vanproof <sign-in@example.com>',
    ...settings,
  };
}

/** Generates the secret at the first call for `path`. */
async function loadSecret(path: string): Promise<string> {
  if (!existsSync(path)) {
    const secret = randomBytes(SECRET_BYTE_COUNT).toString('hex');
    await writeFile(path, secret, { mode: 0o600 });
  }
  return readFile(path, 'utf8');
}
