import { bytesToHex } from '@noble/hashes/utils';

import type { FileStore } from '../../src/interfaces/FileStore';
import { phoneStore } from '../phoneStore';
import { decodeBase64, encodeBase64 } from './base64';

const FREE_BYTE_COUNT = 24_000_000_000;
const FULL_STORAGE_FREE_BYTE_COUNT = 2_000_000;

const filesByPath = new Map<string, Blob>();

export function readFile(path: string): Blob {
  const file = filesByPath.get(path);
  if (!file) {
    throw new Error(`file ${path} does not exist`);
  }
  return file;
}

/** Stores `content` under a new path that ends in `fileName`, and returns that path. */
export function writeTemporaryFile(fileName: string, content: Blob): string {
  const path = buildTemporaryPath(fileName);
  filesByPath.set(path, content);
  return path;
}

export const fileStore: FileStore = {
  readBase64: async path => encodeBase64(readFile(path)),
  getByteCount: async path => readFile(path).size,
  async computeSha256(path) {
    const content = await readFile(path).arrayBuffer();
    const digest = await crypto.subtle.digest('SHA-256', content);
    return bytesToHex(new Uint8Array(digest));
  },
  createTemporaryPath: async fileName => buildTemporaryPath(fileName),
  async writeBase64(path, base64) {
    filesByPath.set(path, await decodeBase64(base64));
  },
  async deleteFile(path) {
    filesByPath.delete(path);
  },
  clearTemporaryFiles: async () => filesByPath.clear(),
  getFreeByteCount: async () =>
    phoneStore.getState().isStorageFull
      ? FULL_STORAGE_FREE_BYTE_COUNT
      : FREE_BYTE_COUNT,
};

function buildTemporaryPath(fileName: string): string {
  return `/tmp/${crypto.randomUUID()}/${fileName}`;
}
