import { MINUTE_MS } from '../domain/time';
import type { Adapters } from '../interfaces/Adapters';
import type { FileStore } from '../interfaces/FileStore';

const SHARED_FILE_LIFETIME_MS = 30 * MINUTE_MS;

/** Never rejects, because the next launch deletes any file that is left. */
export function deleteTemporaryFile(
  fileStore: FileStore,
  path: string,
): Promise<void> {
  return fileStore.deleteFile(path).catch(() => undefined);
}

/** Runs `operation`, then deletes the plaintext file at `path`, also on failure. */
export async function consumeFile<Result>(
  fileStore: FileStore,
  path: string,
  operation: (path: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await operation(path);
  } finally {
    await deleteTemporaryFile(fileStore, path);
  }
}

export async function withTemporaryPath<Result>(
  fileStore: FileStore,
  operation: (path: string) => Promise<Result>,
): Promise<Result> {
  return consumeFile(
    fileStore,
    await fileStore.createTemporaryPath('media'),
    operation,
  );
}

/** The receiving app may read a shared file after the share sheet closes, so deletion waits. */
export function scheduleSharedFileDeletion(
  { clock, fileStore }: Adapters,
  path: string,
): void {
  clock.startTimer(
    () => deleteTemporaryFile(fileStore, path),
    SHARED_FILE_LIFETIME_MS,
  );
}
