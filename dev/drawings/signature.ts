/** Fractions of the pad's width and height. */
type Stroke = { x: number; y: number }[];

const MAX_LETTER_COUNT = 7;
const POINTS_PER_LETTER = 12;
const INITIAL_LOOP = { height: 0.46, sway: -0.06 };
const LOOPS = [
  { height: 0.14, sway: 0.012 },
  { height: 0.3, sway: 0.035 },
  { height: 0.12, sway: -0.014 },
  { height: 0.07, sway: 0 },
  { height: 0.16, sway: -0.018 },
];
const UNDERLINE: Stroke = [
  { x: 0.24, y: 0.76 },
  { x: 0.38, y: 0.725 },
  { x: 0.52, y: 0.705 },
  { x: 0.66, y: 0.7 },
  { x: 0.8, y: 0.705 },
  { x: 0.86, y: 0.71 },
];

/** Returns cursive loops and an underline. Each letter of `name` selects a loop. */
export function buildSignatureStrokes(name: string): Stroke[] {
  const letters = [...name.replace(/\s/g, '')].slice(0, MAX_LETTER_COUNT);
  const loops = letters.flatMap((letter, letterIndex) => {
    const { height, sway } =
      letterIndex === 0
        ? INITIAL_LOOP
        : LOOPS[letter.charCodeAt(0) % LOOPS.length]!;
    return Array.from({ length: POINTS_PER_LETTER }, (_, pointIndex) => {
      const fraction = pointIndex / POINTS_PER_LETTER;
      const angle = fraction * 2 * Math.PI;
      const rise = (height * (1 - Math.cos(angle))) / 2;
      const advance = (0.68 * (letterIndex + fraction)) / letters.length;
      return {
        x: 0.14 + advance + sway * Math.sin(angle) + 0.14 * rise,
        y: 0.64 - rise - 0.1 * advance,
      };
    });
  });
  return [loops, UNDERLINE];
}
