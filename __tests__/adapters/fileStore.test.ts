import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import {
  mkdir,
  readdir,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { createFileStore } from '../../src/adapters/fileStore';
import { randomSource } from '../../src/adapters/randomSource';

let systemDirectory;
let fileStore;

beforeEach(() => {
  systemDirectory = mkdtempSync(join(tmpdir(), 'file-store-'));
  fileStore = createFileStore(
    {
      TemporaryDirectoryPath: `${systemDirectory}/`,
      readFile,
      writeFile,
      stat,
      exists: async path => existsSync(path),
      mkdir: path => mkdir(path, { recursive: true }),
      unlink: path => rm(path, { recursive: true }),
      readDir: async path =>
        (await readdir(path, { withFileTypes: true })).map(entry => ({
          path: join(path, entry.name),
          isFile: () => entry.isFile(),
        })),
    },
    randomSource,
  );
});

afterEach(() => rmSync(systemDirectory, { recursive: true }));

it('writes base64 as decoded bytes', async () => {
  const path = await fileStore.createTemporaryPath('photo.jpg');

  await fileStore.writeBase64(path, '/9j/');

  expect(await fileStore.getByteCount(path)).toBe(3);
});

it('reads bytes as base64', async () => {
  const path = await fileStore.createTemporaryPath('photo.jpg');
  await writeFile(path, Uint8Array.of(0xff, 0xd8, 0xff));

  expect(await fileStore.readBase64(path)).toBe('/9j/');
});

it('gives equal file names different paths', async () => {
  const firstPath = await fileStore.createTemporaryPath('report.pdf');

  expect(await fileStore.createTemporaryPath('report.pdf')).not.toBe(firstPath);
});

it.each([
  ['État des lieux.pdf', 'État des lieux.pdf'],
  ['../Van #2: 50%?.pdf', '..-Van -2- 50--.pdf'],
])('stores the file name "%s" as "%s"', async (fileName, expectedName) => {
  expect(basename(await fileStore.createTemporaryPath(fileName))).toBe(
    expectedName,
  );
});

it('ignores the deletion of an absent file', async () => {
  await expect(
    fileStore.deleteFile(join(systemDirectory, 'absent')),
  ).resolves.toBeUndefined();
});

it('clears its own files and those of the libraries', async () => {
  await writeFile(await fileStore.createTemporaryPath('report.pdf'), 'pdf');
  await writeFile(join(systemDirectory, 'VisionCamera_1.jpg'), 'jpeg');

  await fileStore.clearTemporaryFiles();

  expect(readdirSync(systemDirectory)).toEqual([]);
});

it('keeps the directories of the system when clearing', async () => {
  await mkdir(join(systemDirectory, 'WebView'));

  await fileStore.clearTemporaryFiles();

  expect(readdirSync(systemDirectory)).toEqual(['WebView']);
});
