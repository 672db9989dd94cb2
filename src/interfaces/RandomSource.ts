/** A cryptographically secure generator. */
export interface RandomSource {
  createUuid(): string;
  createHex(byteCount: number): string;
}
