const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEARCH_SEPARATORS = /[\s\u2010-\u2015-]/g;
// eslint-disable-next-line no-control-regex -- the purpose is to match control characters
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f]/g;
const LINE_BREAKS = /\r\n?|[\v\f]/g;
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Letters and quotes that Unicode decomposition leaves unchanged. */
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Removes case, accents, spaces and hyphens, from both stored text and search terms. */
export function normaliseSearchText(text: string): string {
  const baseText = removeAccents(sanitiseText(text))
    .replace(SEARCH_SEPARATORS, '')
    .toLowerCase();
  return Array.from(
    baseText,
    character => SEARCH_EQUIVALENTS[character] ?? character,
  ).join('');
}

/**
 * Unifies line breaks and removes invisible characters that pasted text can
 * contain. PostgreSQL rejects NUL, and RFC 8785 rejects a lone surrogate.
 */
export function sanitiseText(text: string): string {
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .replace(LONE_SURROGATES, '');
}

/** Returns a deep copy of the JSON `value` with `sanitiseText` applied to each string. */
export function sanitiseStrings<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value), (_key, item: unknown) =>
    typeof item === 'string' ? sanitiseText(item) : item,
  );
}

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function removeAccents(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '');
}

/** Joins the parts that have a value: `Ducato · 2024 · Diesel`. */
export function joinParts(
  parts: (string | number | false | null | undefined)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}

/** Sets a typed address on one line. */
export function joinLines(text: string, separator: string): string {
  return joinParts(
    text.split('\n').map(line => line.trim()),
    separator,
  );
}
