/** Every drawing uses this coordinate space. */
export const DRAWING_WIDTH = 800;
export const DRAWING_HEIGHT = 600;

export interface Appearance {
  stripeColor: string;
  sky: 'day' | 'evening';
}

export const BODY = '#F6F8FA';
export const SEAM = '#C9D0DA';
export const GLASS = '#22344F';
export const TRIM = '#343B48';
export const RUBBER = '#171A21';
export const METAL = '#C3CAD4';
export const WOOD = '#D9AE7B';

const SKY_PALETTES = {
  day: {
    zenith: '#8EC5F0',
    horizon: '#DDEFFA',
    sun: '#FFF8DC',
    farRange: '#A9C3DC',
    nearRange: '#86A6C6',
    hill: '#76A076',
    tree: '#3F7358',
    road: '#858A94',
  },
  evening: {
    zenith: '#E5B49F',
    horizon: '#FBE5BD',
    sun: '#FFF0C9',
    farRange: '#C5A7AB',
    nearRange: '#A08C9F',
    hill: '#75906A',
    tree: '#48644F',
    road: '#817E88',
  },
};

/** Reflects `shapes` about the vertical centre line. */
export function flipShapes(shapes: string): string {
  return `<g transform="matrix(-1 0 0 1 ${DRAWING_WIDTH} 0)">${shapes}</g>`;
}

export function drawSymmetricPair(shapes: string): string {
  return shapes + flipShapes(shapes);
}

export function drawLandscape({ sky }: Appearance): string {
  const palette = SKY_PALETTES[sky];
  const drawTree = (x: number, scale: number) => `
    <g transform="translate(${x} 408) scale(${scale})">
      <path d="M-4 0h8v-20h-8z" fill="#5B4636"/>
      <path d="M0-112l21 38h-10l20 32h-11l19 30h-78l19-30h-11l20-32h-10z" fill="${palette.tree}"/>
    </g>`;
  return `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${palette.zenith}"/>
      <stop offset=".8" stop-color="${palette.horizon}"/>
    </linearGradient>
    <path d="M0 0h800v420H0z" fill="url(#sky)"/>
    <g transform="translate(648 ${sky === 'day' ? 92 : 206})" fill="${palette.sun}">
      <circle r="58" opacity=".3"/><circle r="36"/>
    </g>
    <g fill="#FFF" opacity=".6">
      <path d="M84 116a17 17 0 0 1 5-33 30 30 0 0 1 56-9 23 23 0 0 1 34 14 14 14 0 0 1 3 28z"/>
      <path d="M452 70a11 11 0 0 1 3-22 20 20 0 0 1 38-3 13 13 0 1 1 8 25z"/>
    </g>
    <path d="M0 270l120-92 120 104 110-70 130 84 110-56 40 22 90-72 80 66v170H0z" fill="${palette.farRange}"/>
    <path d="M120 178l42 36-24-5-16 15-16-16-32 5zM720 190l38 31-22-3-15 13-13-14-27 4z" fill="#FFF" opacity=".75"/>
    <path d="M0 318l62-40 110 56 96-52 150 72 130-58 110 44 142-58v140H0z" fill="${palette.nearRange}"/>
    <path d="M0 362q150-42 340 2t460-12v70H0z" fill="${palette.hill}"/>
    ${drawTree(42, 1.05)}${drawTree(96, 0.7)}${drawTree(716, 0.66)}${drawTree(764, 0.95)}
    <path d="M0 416h800v184H0z" fill="${palette.road}"/>
    <path d="M0 416h800v7H0z" fill="#FFF" opacity=".3"/>`;
}

export function drawShadow(radiusX: number, centerY: number): string {
  return `<ellipse cx="400" cy="${centerY}" rx="${radiusX}" ry="16" opacity=".25"/>`;
}

export function drawWheel(x: number, y: number, radius: number): string {
  const openings = [0, 60, 120, 180, 240, 300].map(
    angle => `
      <g transform="rotate(${angle})" fill="${TRIM}">
        <path d="M-5-29h10l10-22q-15-6-30 0z"/><circle cx="17" r="2.6"/>
      </g>`,
  );
  return `
    <g transform="translate(${x} ${y}) scale(${radius / 100})">
      <circle r="97" fill="${RUBBER}" stroke="${RUBBER}" stroke-width="6" stroke-dasharray="10 2.7"/>
      <circle r="80" fill="none" stroke="#2A2F3A" stroke-width="14"/>
      <circle r="62" fill="${METAL}" stroke="#E8ECF1" stroke-width="4"/>
      ${openings.join('')}
      <circle r="10" fill="#7C8696"/>
    </g>`;
}

export function drawScratch(x: number, y: number): string {
  return `
    <path transform="translate(${x} ${y})" d="M-24 2q16-12 38-18M-27 14Q0 0 28-8M-12 21q14-8 32-12"
      fill="none" stroke="#6B5B4D" stroke-width="3.5" stroke-linecap="round"/>`;
}
