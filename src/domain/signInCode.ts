export const SIGN_IN_CODE_LENGTH = 6;

/**
 * Returns the digits of a code field whose content changed from `previousCode`
 * to `text`. Input that overflows the field replaces `previousCode`.
 */
export function parseCodeEntry(previousCode: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  const isOverflow =
    digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = isOverflow ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
}
