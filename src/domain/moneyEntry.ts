import { parseCents, parseWholeNumber } from './typedInput';

const DECIMAL_AMOUNT = /^(0|[1-9][\d.,\s'’]*)[.,](\d{1,2})$/;
/** Also matches the punctuation of `Fr. 1500`, `1500 kr.` and `1.500,-`. */
const SURROUNDING_SYMBOLS = /^\D*[^\d.,]|\D+$/g;

/**
 * Returns the cents after the formatted amount `previousText` was edited to
 * `editedText`. As on a card terminal, a digit is appended and backspace removes
 * the last digit, at any caret position. Pasted text replaces the amount.
 */
export function applyMoneyEdit(
  previousText: string,
  editedText: string,
): number {
  if (isBackspace(previousText, editedText)) {
    return Math.floor(parseCents(previousText) / 10);
  }
  const insertions = listInsertions(previousText, editedText);
  const insertedText = insertions.find(hasTwoDecimals) ?? insertions.pop();
  if (insertedText !== undefined && !isPastedAmount(insertedText)) {
    return parseCents(previousText + insertedText);
  }
  return parsePastedCents(insertedText ?? editedText);
}

function isBackspace(previousText: string, editedText: string): boolean {
  // Pasting `1.00` over a selected `€1.00` also removes one character: the first.
  return (
    editedText.length === previousText.length - 1 &&
    editedText[0] === previousText[0] &&
    listInsertions(editedText, previousText).length > 0
  );
}

/** Lists each string whose insertion turns `shorterText` into `longerText`, by index. */
function listInsertions(shorterText: string, longerText: string): string[] {
  const insertedLength = longerText.length - shorterText.length;
  if (insertedLength <= 0) {
    return [];
  }
  return Array.from({ length: shorterText.length + 1 }, (_, index) => index)
    .filter(
      index =>
        longerText.slice(0, index) +
          longerText.slice(index + insertedLength) ===
        shorterText,
    )
    .map(index => longerText.slice(index, index + insertedLength));
}

function isPastedAmount(text: string): boolean {
  return text.length > 1 && /\d/.test(text);
}

function hasTwoDecimals(text: string): boolean {
  const amount = text.replace(SURROUNDING_SYMBOLS, '');
  return DECIMAL_AMOUNT.exec(amount)?.[2]?.length === 2;
}

/** Bare digits are cents. `1,500`, `1500 €` and `1500.5` are in currency units. */
function parsePastedCents(text: string): number {
  const amount = text.replace(SURROUNDING_SYMBOLS, '');
  const [, units, decimals] = DECIMAL_AMOUNT.exec(amount) ?? [];
  if (units && decimals) {
    return parseCents(units + decimals.padEnd(2, '0'));
  }
  const wholeUnits = /^\d+$/.test(text.trim())
    ? null
    : parseWholeNumber(amount).value;
  return wholeUnits === null ? parseCents(text) : wholeUnits * 100;
}
