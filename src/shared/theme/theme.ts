import type { TextStyle } from 'react-native';

export const TONES = [
  'primary',
  'success',
  'warning',
  'danger',
  'info',
  'neutral',
] as const;
/** Each tone is also a key of `theme.color`. */
export type Tone = (typeof TONES)[number];

/** The limit for text in a control whose width cannot grow with it. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

const TINT_OPACITY = 0.13;

/** Photos, paper and number plates look the same in both themes. */
const FIXED_COLORS = {
  transparent: 'transparent',
  scrim: '#040814A6',
  media: '#000000',
  mediaOverlay: '#000000B8',
  onMedia: '#FFFFFF',
  paper: '#FFFFFF',
  onPaper: '#10192E',
  plateBand: '#2346C9',
  plateOutline: '#9AA5BD',
};

const DARK_COLORS = {
  ...FIXED_COLORS,
  background: '#0E1428',
  surface: '#17213D',
  surfaceRaised: '#212E52',
  outline: '#2D3B62',
  onSurface: '#F5F8FF',
  onSurfaceVariant: '#A6B3D3',
  primary: '#22C3FF',
  /** Text on a solid fill of any tone. */
  onPrimary: '#06182B',
  success: '#4ADE9B',
  warning: '#FFBE4D',
  danger: '#FF8189',
  info: '#B0ADFF',
  neutral: '#A6B3D3',
};

const LIGHT_COLORS: typeof DARK_COLORS = {
  ...FIXED_COLORS,
  background: '#F2F6FB',
  surface: '#FFFFFF',
  surfaceRaised: '#E6EDF6',
  outline: '#D5DEEB',
  onSurface: '#10192E',
  onSurfaceVariant: '#4F5D7A',
  primary: '#00669C',
  onPrimary: '#FFFFFF',
  success: '#086B43',
  warning: '#8A5000',
  danger: '#B81F30',
  info: '#4A42C9',
  neutral: '#4F5D7A',
};

// PostScript names select the weight. Adding `fontWeight` makes Android fall back to Roboto.
const FONT = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  condensed: 'BarlowSemiCondensed-SemiBold',
};

const TEXT = {
  title: { ...createTextStyle(FONT.bold, 28, 34), letterSpacing: -0.5 },
  heading: { ...createTextStyle(FONT.bold, 20, 26), letterSpacing: -0.2 },
  body: createTextStyle(FONT.regular, 16, 21),
  bodyStrong: createTextStyle(FONT.semiBold, 16, 21),
  secondary: createTextStyle(FONT.regular, 14, 19),
  secondaryStrong: createTextStyle(FONT.semiBold, 14, 19),
  segment: createTextStyle(FONT.semiBold, 15, 20),
  pill: createTextStyle(FONT.semiBold, 13, 17),
  caption: createTextStyle(FONT.semiBold, 12, 16),
  label: {
    ...createTextStyle(FONT.semiBold, 12, 16),
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  readingLarge: createTextStyle(FONT.condensed, 40, 48),
  reading: createTextStyle(FONT.condensed, 32, 37),
  readingSmall: createTextStyle(FONT.condensed, 22, 26),
  plate: { ...createTextStyle(FONT.condensed, 15, 20), letterSpacing: 0.6 },
  stamp: createTextStyle(FONT.condensed, 12, 15),
} satisfies Record<string, TextStyle>;

const METRICS = {
  text: TEXT,
  spacing: {
    xs: 4,
    sm: 8,
    md: 12,
    lg: 16,
    xl: 24,
    xxl: 32,
    card: 14,
    gutter: 16,
  },
  radius: {
    badge: 5,
    photo: 12,
    field: 12,
    button: 14,
    card: 18,
    sheet: 20,
    round: 999,
  },
  size: { touchTarget: 48, button: 54, field: 52, icon: 24, iconSmall: 16 },
};

export type ColorName = keyof typeof DARK_COLORS;
export type TextVariant = keyof typeof TEXT;
export type Theme = typeof METRICS & {
  isDark: boolean;
  color: Record<ColorName, string>;
};

export const darkTheme: Theme = {
  ...METRICS,
  isDark: true,
  color: DARK_COLORS,
};
export const lightTheme: Theme = {
  ...METRICS,
  isDark: false,
  color: LIGHT_COLORS,
};

/** Returns the `#RRGGBB` `color` at `opacity`, by default that of a pill's background. */
export function getTint(color: string, opacity = TINT_OPACITY): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
) {
  return { fontFamily, fontSize, lineHeight };
}
