export interface Gallery {
  /** Resolves to temporary file paths, which the caller deletes. Empty when cancelled. */
  pickImages(maxCount: number): Promise<string[]>;
}
