import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';
import canonicalize from 'canonicalize';

/** Returns the SHA-256 of `signedContent` in RFC 8785 canonical JSON. */
export function computeFingerprint(signedContent: object): string {
  return bytesToHex(sha256(utf8ToBytes(canonicalize(signedContent) ?? '')));
}

/** Groups a hexadecimal hash for reading aloud: `7F3A 91C2 …`. */
export function formatFingerprint(fingerprint: string): string {
  return fingerprint.toUpperCase().replace(/(.{4})(?=.)/g, '$1 ');
}

export function formatShortFingerprint(fingerprint: string): string {
  return formatFingerprint(fingerprint.slice(0, 16));
}

/** The short reference printed on each page of a report or addendum. */
export function formatReference(recordId: string): string {
  return recordId.slice(0, 8).toUpperCase();
}
