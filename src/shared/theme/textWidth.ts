import type { Theme } from './theme';

/** Upper estimates of the mean character width, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = { label: 0.79, segment: 0.6, reading: 0.48 };

/** Estimates the unscaled width of `text` on one line, before any layout pass. */
export function estimateTextWidth(
  text: string,
  variant: keyof typeof CHARACTER_WIDTH_EM,
  theme: Theme,
): number {
  return (
    text.length * CHARACTER_WIDTH_EM[variant] * theme.text[variant].fontSize
  );
}

export function findLongestWord(text: string): string {
  return text
    .split(' ')
    .reduce((longest, word) => (word.length > longest.length ? word : longest));
}
