// Hermes implements `atob` natively, but React Native's types omit it.
declare function atob(base64: string): string;

const JPEG_START_OF_IMAGE = '\xff\xd8';
const JPEG_END_OF_IMAGE = '\xff\xd9';
const JPEG_MARKER_PREFIX = '\xff';
const JPEG_START_OF_SCAN = '\xda';
const PNG_SIGNATURE = '\x89PNG';
const PNG_END_CHUNK = '\0\0\0\0IEND';
const RIFF_HEADER_BYTE_COUNT = 8;

/**
 * Returns true for a JPEG, PNG or WebP file that is not truncated. Skia reports
 * no error for a truncated file: it leaves the missing rows blank.
 */
export function isCompleteImageFile(base64: string): boolean {
  const bytes = decodeBase64(base64);
  if (bytes.startsWith(JPEG_START_OF_IMAGE)) {
    return isCompleteJpeg(bytes);
  }
  if (bytes.startsWith(PNG_SIGNATURE)) {
    return bytes.includes(PNG_END_CHUNK);
  }
  return (
    bytes.startsWith('WEBP', RIFF_HEADER_BYTE_COUNT) && isCompleteRiff(bytes)
  );
}

/** Returns one character for each byte, or an empty string for invalid `base64`. */
function decodeBase64(base64: string): string {
  try {
    return atob(base64);
  } catch {
    return '';
  }
}

/**
 * Skips the header segments, whose EXIF thumbnail has its own end marker. The
 * end marker need not be last: some cameras append a video to the file.
 */
function isCompleteJpeg(bytes: string): boolean {
  let offset = bytes.indexOf(JPEG_MARKER_PREFIX, JPEG_START_OF_IMAGE.length);
  while (offset !== -1 && offset + 3 < bytes.length) {
    const marker = bytes[offset + 1];
    if (marker === JPEG_START_OF_SCAN) {
      return bytes.includes(JPEG_END_OF_IMAGE, offset);
    }
    const segmentLength =
      bytes.charCodeAt(offset + 2) * 256 + bytes.charCodeAt(offset + 3);
    const isFillByte = marker === JPEG_MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + segmentLength;
    offset = bytes.indexOf(JPEG_MARKER_PREFIX, offset);
  }
  return false;
}

function isCompleteRiff(bytes: string): boolean {
  const littleEndianSize = [...bytes.slice(4, RIFF_HEADER_BYTE_COUNT)];
  const payloadByteCount = littleEndianSize.reduceRight(
    (size, byte) => size * 256 + byte.charCodeAt(0),
    0,
  );
  return bytes.length >= RIFF_HEADER_BYTE_COUNT + payloadByteCount;
}
