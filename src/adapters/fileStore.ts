import type { FileStore } from '../interfaces/FileStore';
import type { RandomSource } from '../interfaces/RandomSource';
import { deletePath, type FileSystem } from './fileSystem';

// Path separators, and the delimiters that break a path which Android parses as a URI.
const RESERVED_CHARACTERS = /[/\\:#?%]/g;

export function createFileStore(
  fileSystem: FileSystem,
  random: RandomSource,
): FileStore {
  // On Android this is the cache directory, the only one that can be shared from.
  // On iOS it has a trailing slash.
  const systemDirectory = fileSystem.TemporaryDirectoryPath.replace(/\/$/, '');
  const appDirectory = `${systemDirectory}/vanproof`;

  return {
    readBase64: path => fileSystem.readFile(path, 'base64'),
    writeBase64: (path, base64) => fileSystem.writeFile(path, base64, 'base64'),
    computeSha256: path => fileSystem.hash(path, 'sha256'),
    deleteFile: path => deletePath(fileSystem, path),
    getByteCount: async path => (await fileSystem.stat(path)).size,
    getFreeByteCount: async () => (await fileSystem.getFSInfo()).freeSpace,

    async createTemporaryPath(fileName) {
      const directory = `${appDirectory}/${random.createUuid()}`;
      await fileSystem.mkdir(directory);
      return `${directory}/${fileName.replace(RESERVED_CHARACTERS, '-')}`;
    },

    async clearTemporaryFiles() {
      await deletePath(fileSystem, appDirectory);
      // The libraries write their files at the top level. Subdirectories belong to the system.
      const entries = await fileSystem.readDir(systemDirectory);
      const files = entries.filter(entry => entry.isFile());
      await Promise.all(files.map(file => deletePath(fileSystem, file.path)));
    },
  };
}
