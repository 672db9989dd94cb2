import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

const PHOTO_FILE_NAME = /\.(jpe?g|png|webp)$/i;

/** Writes to `OUTPUT_DIRECTORY`, by default `output/`. */
export async function writeOutputFile(
  fileName: string,
  content: Buffer,
): Promise<void> {
  const path = resolve(process.env.OUTPUT_DIRECTORY ?? 'output', fileName);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

/** Returns the JPEG, PNG and WebP files of `directory` in name order. */
export async function listPhotoPaths(directory: string): Promise<string[]> {
  const fileNames = (await readdir(directory)).filter(fileName =>
    PHOTO_FILE_NAME.test(fileName),
  );
  if (fileNames.length === 0) {
    throw new Error(`directory ${directory} has no JPEG, PNG or WebP file`);
  }
  return fileNames.sort().map(fileName => resolve(directory, fileName));
}
