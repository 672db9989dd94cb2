/** Plaintext temporary files. A path is absolute and has no `file://` scheme. */
export interface FileStore {
  readBase64(path: string): Promise<string>;
  getByteCount(path: string): Promise<number>;
  computeSha256(path: string): Promise<string>;
  /** Returns an unused path that ends in `fileName`, in a directory that exists. */
  createTemporaryPath(fileName: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Does nothing when the file is absent. */
  deleteFile(path: string): Promise<void>;
  /** Deletes what the app, camera, picker and PDF renderer left behind. */
  clearTemporaryFiles(): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
