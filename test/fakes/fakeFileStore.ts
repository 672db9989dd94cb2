import { createHash, randomUUID } from 'node:crypto';

import type { FileStore } from '../../src/interfaces/FileStore';

export class FakeFileStore implements FileStore {
  readonly files = new Map<string, Buffer>();
  freeByteCount = 10_000_000_000;

  addFile(fileName: string, content: Buffer) {
    const path = `/cache/${randomUUID()}/${fileName}`;
    this.files.set(path, content);
    return path;
  }

  readFile(path: string) {
    const content = this.files.get(path);
    if (!content) {
      throw new Error(`ENOENT: ${path}`);
    }
    return content;
  }

  async readBase64(path: string) {
    return this.readFile(path).toString('base64');
  }

  async getByteCount(path: string) {
    return this.readFile(path).length;
  }

  async computeSha256(path: string) {
    return createHash('sha256').update(this.readFile(path)).digest('hex');
  }

  async createTemporaryPath(fileName: string) {
    return `/cache/${randomUUID()}/${fileName}`;
  }

  async writeBase64(path: string, base64: string) {
    this.files.set(path, Buffer.from(base64, 'base64'));
  }

  async deleteFile(path: string) {
    this.files.delete(path);
  }

  async clearTemporaryFiles() {
    this.files.clear();
  }

  async getFreeByteCount() {
    return this.freeByteCount;
  }
}
