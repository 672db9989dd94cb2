const SPACES_AND_APOSTROPHES = /[\s'’]/g;
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;

type WholeNumberResult =
  | { value: number; error: null }
  | { value: null; error: 'empty' | 'fraction' | 'invalid' };

/** Accepts `45000`, `45 000`, `45,000`, `45.000` and `45'000`, with an optional `km`. */
export function parseWholeNumber(text: string): WholeNumberResult {
  const digits = text.replace(SPACES_AND_APOSTROPHES, '').replace(/km$/i, '');
  if (digits === '') {
    return { value: null, error: 'empty' };
  }
  if (/^\d+$/.test(digits) || GROUPED_INTEGER.test(digits)) {
    return { value: Number(digits.replace(/[.,]/g, '')), error: null };
  }
  const error = /^[\d.,]+$/.test(digits) ? 'fraction' : 'invalid';
  return { value: null, error };
}

/**
 * Accepts `72.5` and `72,5`, with an optional `L`. Returns null for other text,
 * including `1,000`, whose separator is ambiguous.
 */
export function parseLitres(text: string): number | null {
  const digits = text.replace(SPACES_AND_APOSTROPHES, '').replace(/l$/i, '');
  return /^\d+([.,]\d{0,2})?$/.test(digits)
    ? Number(digits.replace(',', '.'))
    : null;
}

/** Reads the digits of `text` as cents, as a card terminal does: `150000` is 1,500.00. */
export function parseCents(text: string): number {
  return Number(text.replace(/\D/g, ''));
}

export function normaliseEmail(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase();
}

export function normalisePlate(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim().toUpperCase();
}
