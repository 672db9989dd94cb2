import { join } from 'node:path';
import getPort from 'get-port';

import { startBackend } from './backend';
import {
  startProcess,
  waitUntilServing,
  type RunningProcess,
} from './childProcess';
import { findChromium } from './chromium';
import { startWithCleanup, type CleanupStack } from './cleanupStack';
import { DATABASE_URL, LOOPBACK_HOST, PROJECT_DIRECTORY } from './environment';
import { prepareDatabase } from './postgres';
import { startPreviewServer } from './previewServer';
import { SetupError } from './SetupError';

const PORTS = { api: 8000, smtp: 1025, metro: 8081, preview: 5173 };

async function runDevelopmentStack(): Promise<void> {
  const interrupted = new Promise<void>(resolve => {
    process.on('SIGINT', () => resolve()).on('SIGTERM', () => resolve());
  });
  const { processes, stop } = await startWithCleanup(startServers);
  try {
    await Promise.race([
      interrupted,
      ...processes.map(child => child.exited.then(child.assertRunning)),
    ]);
  } finally {
    await stop();
  }
}

async function startServers(
  cleanupStack: CleanupStack,
): Promise<{ processes: RunningProcess[] }> {
  findChromium();
  await assertPortsAreFree();
  prepareDatabase(DATABASE_URL);
  const backend = await startBackend(
    {
      databaseUrl: DATABASE_URL,
      apiPort: PORTS.api,
      smtpPort: PORTS.smtp,
      stateDirectory: join(PROJECT_DIRECTORY, 'dev/.state'),
      onMail: ({ recipient, code }) =>
        console.log(`[mail] To ${recipient}: code ${code}`),
    },
    cleanupStack,
  );
  const metroProcess = startMetro();
  cleanupStack.defer(metroProcess.stop);
  const previewUrl = await startPreviewServer(
    { port: PORTS.preview, backend },
    cleanupStack,
  );
  const metroUrl = `http://${LOOPBACK_HOST}:${PORTS.metro}`;
  await waitUntilServing(metroProcess, `${metroUrl}/status`);

  console.log(`
  Preview  ${previewUrl}
  API      ${backend.apiUrl}
  Metro    ${metroUrl}

  Sign in with any e-mail address. Press Ctrl-C to stop.
`);
  return {
    processes: [backend.apiProcess, backend.workerProcess, metroProcess],
  };
}

function startMetro(): RunningProcess {
  return startProcess(
    'metro',
    join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native'),
    [
      'start',
      '--no-interactive',
      `--host=${LOOPBACK_HOST}`,
      `--port=${PORTS.metro}`,
    ],
    { cwd: PROJECT_DIRECTORY },
  );
}

async function assertPortsAreFree(): Promise<void> {
  for (const [name, port] of Object.entries(PORTS)) {
    if ((await getPort({ port, host: LOOPBACK_HOST })) !== port) {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop the program that listens on it.`,
      );
    }
  }
}

runDevelopmentStack().catch(error => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
