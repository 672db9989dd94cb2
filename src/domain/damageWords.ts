export const DAMAGE_WORDS = [
  'scratch',
  'dent',
  'crack',
  'chip',
  'stain',
] as const;

const LETTER = '[a-zà-ÿ]';

/** Ignores the carried-over `knownNote`, so that a second dent can be added beside a known one. */
export function hasDamageWord(
  note: string,
  word: string,
  knownNote: string,
): boolean {
  return buildWordPattern(word).test(splitNote(note, knownNote).newText);
}

/** Appends `word` to `note`, or removes it from the text that follows `knownNote`. */
export function toggleDamageWord(
  note: string,
  word: string,
  knownNote: string,
): string {
  if (!hasDamageWord(note, word, knownNote)) {
    return appendWord(note, word);
  }
  const { knownText, newText } = splitNote(note, knownNote);
  const remainingText = newText.replace(buildWordPattern(word), '');
  return (knownText + remainingText).replace(/^[,\s]+/, '');
}

function appendWord(note: string, word: string): string {
  const text = note.trimEnd();
  if (text === '') {
    return word;
  }
  return /[.,;:!?]$/.test(text) ? `${text} ${word}` : `${text}, ${word}`;
}

export function splitNote(
  note: string,
  knownNote: string,
): { knownText: string; newText: string } {
  const prefix = knownNote.trimEnd();
  const knownText = note.startsWith(prefix) ? prefix : '';
  return { knownText, newText: note.slice(knownText.length) };
}

/** Matches the whole `word` and the separator before it. `\b` does not handle accented letters. */
function buildWordPattern(word: string): RegExp {
  return new RegExp(`,? ?(?<!${LETTER})${word}(?!${LETTER})`, 'i');
}
