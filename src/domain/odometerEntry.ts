import { parseWholeNumber } from './typedInput';

/**
 * Returns the text to parse after `previousText` was edited to `editedText`.
 * Adding or deleting digits in `45,000` leaves its separator misplaced, so the
 * separator is dropped. Any other input, such as `45000.5`, stays as typed.
 */
export function applyOdometerEdit(
  previousText: string,
  editedText: string,
): string {
  const isDigitEdit =
    parseWholeNumber(previousText).error === null &&
    /^\d*$/.test(findInsertedText(previousText, editedText));
  return isDigitEdit ? editedText.replace(/\D/g, '') : editedText;
}

function findInsertedText(previousText: string, editedText: string): string {
  const previous = [...previousText];
  const edited = [...editedText];
  while (previous.length > 0 && previous[0] === edited[0]) {
    previous.shift();
    edited.shift();
  }
  while (previous.length > 0 && previous.at(-1) === edited.at(-1)) {
    previous.pop();
    edited.pop();
  }
  return edited.join('');
}
