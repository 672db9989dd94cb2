import type * as ReactNativeFs from 'react-native-fs';

import type { OperatingSystem } from './operatingSystem';

export type FileSystem = Omit<typeof ReactNativeFs, 'default'>;

/** Deletes a file, or a directory with its contents. `unlink` alone rejects an absent path. */
export async function deletePath(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  if (await fileSystem.exists(path)) {
    await fileSystem.unlink(path);
  }
}

/** Reads a file of `assets/fonts` from the installed app. */
export function readFontBase64(
  fileSystem: FileSystem,
  operatingSystem: OperatingSystem,
  fileName: string,
): Promise<string> {
  return operatingSystem === 'android'
    ? fileSystem.readFileAssets(`fonts/${fileName}`, 'base64')
    : fileSystem.readFile(`${fileSystem.MainBundlePath}/${fileName}`, 'base64');
}
