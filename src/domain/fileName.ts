import { removeAccents } from './text';

/** Joins `parts` with hyphens, keeping only letters and digits, so user text cannot form a path. */
export function buildFileName(parts: string[], extension: string): string {
  const words = removeAccents(parts.join(' ')).match(/[A-Za-z0-9]+/g);
  return `${words?.join('-') ?? 'Vanproof'}.${extension}`;
}
