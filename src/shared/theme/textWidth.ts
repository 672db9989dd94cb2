import type { Theme } from './theme';

/** Upper estimates of the mean character width, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = {
  label: 0.79,
  segment: 0.6,
  pill: 0.6,
  reading: 0.49,
  heading: 0.65,
  title: 0.6,
};

export type EstimatedVariant = keyof typeof CHARACTER_WIDTH_EM;

/** Estimates the unscaled width of `text` on one line, before any layout pass. */
export function estimateTextWidth(
  text: string,
  variant: EstimatedVariant,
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
