import { startWithCleanup } from '../../dev/server/cleanupStack';
import {
  createTemporaryDirectory,
  findFreePort,
  startDisposableBackend,
} from '../../dev/server/disposableBackend';
import { startPreviewServer } from '../../dev/server/previewServer';

/** Resolves to the teardown function. Playwright requires a default export. */
export default async function startServers(): Promise<() => Promise<void>> {
  const { apiUrl, previewUrl, stop } = await startWithCleanup(
    async cleanupStack => {
      const backend = await startDisposableBackend();
      cleanupStack.defer(backend.stop);
      const options = {
        backend,
        port: await findFreePort(),
        buildDirectory: await createTemporaryDirectory(cleanupStack),
      };
      return {
        apiUrl: backend.apiUrl,
        previewUrl: await startPreviewServer(options, cleanupStack),
      };
    },
  );
  process.env.API_URL = apiUrl;
  process.env.PREVIEW_URL = previewUrl;
  return stop;
}
