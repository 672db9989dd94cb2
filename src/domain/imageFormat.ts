import { UnreadableImageError } from './errors';

/** Each format's file signature in base64. */
const MIME_BY_SIGNATURE = {
  '/9j/': 'image/jpeg',
  iVBORw0KGg: 'image/png',
  UklGR: 'image/webp',
};

/** Reads the type from the content, because pickers report wrong types and extensions. */
export function getImageMime(base64: string): string {
  for (const [signature, mime] of Object.entries(MIME_BY_SIGNATURE)) {
    if (base64.startsWith(signature)) {
      return mime;
    }
  }
  throw new UnreadableImageError();
}
