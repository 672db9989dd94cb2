import { markup, type Html } from '../html';
import fonts from './fonts.generated.json';

/** A4 is 1123 px high. A block of that height spills onto a second page in WebKit. */
const PAGE_WIDTH_PX = 794;
const PAGE_HEIGHT_PX = 1100;
const SIDE_MARGIN_PX = 48;
const TOP_MARGIN_PX = 42;
const BOTTOM_MARGIN_PX = 12;
const FOOTER_HEIGHT_PX = 30;

export const CONTENT_WIDTH_PX = PAGE_WIDTH_PX - 2 * SIDE_MARGIN_PX;
export const CONTENT_HEIGHT_PX =
  PAGE_HEIGHT_PX - TOP_MARGIN_PX - FOOTER_HEIGHT_PX - BOTTOM_MARGIN_PX;
export const GUTTER_PX = 12;

export const OUTLINE_COLOR = '#CBD5E4';

export const TONES = {
  ink: { color: '#10192E', tint: '#E6EDF6', background: '#F6F8FC' },
  muted: { color: '#4F5D7A', tint: '#E6EDF6', background: '#F6F8FC' },
  success: { color: '#086B43', tint: '#DFECE7', background: '#F5FAF7' },
  warning: { color: '#8A5000', tint: '#F3E9DA', background: '#FFFBF4' },
  danger: { color: '#B81F30', tint: '#F6DCDF', background: '#FFF6F6' },
  info: { color: '#4A42C9', tint: '#E7E6F8', background: '#F8F8FE' },
};
export type Tone = keyof typeof TONES;

interface TextStyle {
  sizePx: number;
  lineHeightPx: number;
  weight: 400 | 600 | 700;
  tone?: Tone;
  letterSpacingPx?: number;
  isUppercase?: boolean;
  isCondensed?: boolean;
}

export type TextStyleName =
  | 'title'
  | 'heading'
  | 'reading'
  | 'plate'
  | 'strong'
  | 'body'
  | 'detail'
  | 'label'
  | 'legal'
  | 'caption'
  | 'hash';

export const TEXT_STYLES: Record<TextStyleName, TextStyle> = {
  title: { sizePx: 19, lineHeightPx: 24, weight: 700 },
  heading: { sizePx: 15.5, lineHeightPx: 22, weight: 600 },
  reading: { sizePx: 31, lineHeightPx: 36, weight: 600, isCondensed: true },
  plate: {
    sizePx: 14,
    lineHeightPx: 19,
    weight: 600,
    letterSpacingPx: 0.7,
    isCondensed: true,
  },
  strong: { sizePx: 12.5, lineHeightPx: 18, weight: 600 },
  body: { sizePx: 12.5, lineHeightPx: 18, weight: 400 },
  detail: { sizePx: 11.5, lineHeightPx: 16, weight: 400, tone: 'muted' },
  label: {
    sizePx: 10,
    lineHeightPx: 16,
    weight: 600,
    tone: 'muted',
    letterSpacingPx: 0.7,
    isUppercase: true,
  },
  legal: { sizePx: 11, lineHeightPx: 16, weight: 400 },
  caption: { sizePx: 10, lineHeightPx: 14, weight: 400, tone: 'muted' },
  hash: { sizePx: 9, lineHeightPx: 14, weight: 400, tone: 'muted' },
};

export function buildStyleSheet(): Html {
  const { regular, semiBold, bold, condensed } = fonts.woff2Base64;
  const fontFaces = [
    buildFontFace('Inter', 400, regular),
    buildFontFace('Inter', 600, semiBold),
    buildFontFace('Inter', 700, bold),
    buildFontFace('Barlow', 600, condensed),
  ];
  const textRules = Object.entries(TEXT_STYLES).map(([name, style]) =>
    buildTextRule(name, style),
  );
  const toneRules = Object.entries(TONES).map(
    ([name, { color }]) => markup`.${name}{color:${color}}`,
  );
  return markup`${fontFaces}
@page{size:A4;margin:0}
*{box-sizing:border-box;margin:0;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{color:${TONES.ink.color};background:#FFFFFF;-webkit-text-size-adjust:none;font-variant-ligatures:none;text-rendering:geometricPrecision}
p{white-space:pre;unicode-bidi:plaintext;text-align:left}
img,svg{display:block;flex:none}
.page{position:relative;width:${PAGE_WIDTH_PX}px;height:${PAGE_HEIGHT_PX}px;padding:${TOP_MARGIN_PX}px ${SIDE_MARGIN_PX}px 0;overflow:hidden}
.page+.page{page-break-before:always}
.content{height:${CONTENT_HEIGHT_PX}px}
footer{position:absolute;bottom:${BOTTOM_MARGIN_PX}px;width:${CONTENT_WIDTH_PX}px}
.row{display:flex}
.inline{display:flex;align-items:center}
.row>*,.inline>*{flex:none}
.overlay{position:absolute;top:0;left:0;width:100%;height:100%;border-radius:6px}
.right{text-align:right}
.center{text-align:center}
${textRules}${toneRules}`;
}

/** With `swap`, a WebView that prints before the font is ready uses a system font. */
function buildFontFace(family: string, weight: number, base64: string): Html {
  return markup`@font-face{font-family:${family};font-weight:${weight};font-display:swap;src:url(data:font/woff2;base64,${base64})}`;
}

function buildTextRule(name: string, style: TextStyle): Html {
  const families = `${style.isCondensed ? 'Barlow,' : ''}Inter,-apple-system,Roboto,sans-serif`;
  const font = `${style.weight} ${style.sizePx}px/${style.lineHeightPx}px ${families}`;
  const { color } = TONES[style.tone ?? 'ink'];
  const textTransform = style.isUppercase ? 'uppercase' : 'none';
  return markup`.${name}{font:${font};color:${color};letter-spacing:${style.letterSpacingPx ?? 0}px;text-transform:${textTransform}}`;
}
