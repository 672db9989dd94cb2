import {
  darkTheme,
  getTint,
  lightTheme,
  TONES,
} from '../../src/shared/theme/theme';

const MIN_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceRaised'] as const;
const TINTED_SURFACES = ['background', 'surface'] as const;
const TEXT_COLORS = ['onSurface', 'onSurfaceVariant', ...TONES] as const;

function readChannel(color: string, index: number) {
  return parseInt(color.slice(1 + 2 * index, 3 + 2 * index) || 'ff', 16) / 255;
}

/** The WCAG relative luminance of `color` composited over `backdrop`. */
function getLuminance(color: string, backdrop = color) {
  const alpha = readChannel(color, 3);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value =
      alpha * readChannel(color, index) +
      (1 - alpha) * readChannel(backdrop, index);
    const linearValue =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + weight * linearValue;
  }, 0);
}

function getContrast(text: string, fill: string, backdrop?: string) {
  const ratio =
    (getLuminance(text) + 0.05) / (getLuminance(fill, backdrop) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('%s theme', (_name, { color }) => {
  it.each(SURFACES)('has no low-contrast text colour on %s', surface => {
    const failures = TEXT_COLORS.filter(
      name => getContrast(color[name], color[surface]) < MIN_CONTRAST,
    );

    expect(failures).toEqual([]);
  });

  it.each(TINTED_SURFACES)('has no low-contrast pill on %s', surface => {
    const failures = TONES.filter(
      tone =>
        getContrast(color[tone], getTint(color[tone]), color[surface]) <
        MIN_CONTRAST,
    );

    expect(failures).toEqual([]);
  });

  it('has no low-contrast text on a solid tone', () => {
    const failures = TONES.filter(
      tone => getContrast(color.onPrimary, color[tone]) < MIN_CONTRAST,
    );

    expect(failures).toEqual([]);
  });
});
