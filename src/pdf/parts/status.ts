import type { ZoneStatus } from '../../domain/zoneStatus';
import { markup, type Html } from '../html';
import type { Block, Column } from '../layout/blocks';
import { buildText } from '../layout/text';
import { measureTextWidthPx } from '../layout/textWidth';
import { TONES, type Tone } from '../layout/theme';
import type { PdfContext } from '../pdfDocument';

/** Stroked paths on a 16 by 16 grid. */
const ICON_PATHS = {
  check: 'M3 8.5 6.5 12 13 4.5',
  alert: 'M8 2 14.5 13.5H1.5ZM8 6.5V9M8 11.3V11.4',
  history: 'M2.6 5.5A6 6 0 1 1 2.3 9.8M2 2.5V6H5.5M8.2 5V8.4L10.4 9.8',
  info: 'M8 1.8A6.2 6.2 0 1 0 8.01 1.8ZM8 7.5V11M8 5V5.1',
};

/** The icon carries the meaning when the page is printed in greyscale. */
export interface StatusAppearance {
  tone: Tone;
  icon: keyof typeof ICON_PATHS;
}

export interface Status extends StatusAppearance {
  text: string;
}

export const ZONE_STATUS_APPEARANCES: Record<ZoneStatus, StatusAppearance> = {
  pending: { tone: 'muted', icon: 'info' },
  ok: { tone: 'success', icon: 'check' },
  repaired: { tone: 'success', icon: 'check' },
  knownDamage: { tone: 'warning', icon: 'history' },
  newDamage: { tone: 'danger', icon: 'alert' },
};

const ICON_SIZE_PX = 14;
const ICON_GAP_PX = 5;
const PILL_PADDING_X_PX = 8;
const PILL_PADDING_Y_PX = 4;

export function renderIconPath({ icon, tone }: StatusAppearance): Html {
  return markup`<path d="${ICON_PATHS[icon]}" fill="none" stroke="${TONES[tone].color}" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function buildStatusText(status: Status): Block {
  const text = buildText(status.text, 'strong', { tone: status.tone });
  const icon = markup`<svg viewBox="0 0 16 16" width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}" style="margin-right:${ICON_GAP_PX}px">${renderIconPath(status)}</svg>`;
  return widthPx => {
    const { html, heightPx } = text(widthPx - ICON_SIZE_PX - ICON_GAP_PX);
    return { html: markup`<div class="inline">${icon}${html}</div>`, heightPx };
  };
}

export function buildZoneStatusText(
  status: ZoneStatus,
  { t }: PdfContext,
): Block {
  return buildStatusText({
    ...ZONE_STATUS_APPEARANCES[status],
    text: t(`domain.zoneStatus.${status}`),
  });
}

export function buildPillColumn(status: Status): Column {
  const contentWidthPx =
    Math.ceil(measureTextWidthPx(status.text, 'strong')) +
    ICON_SIZE_PX +
    ICON_GAP_PX;
  const content = buildStatusText(status)(contentWidthPx);
  const heightPx = content.heightPx + 2 * PILL_PADDING_Y_PX;
  const style = `justify-content:center;height:${heightPx}px;border-radius:${heightPx / 2}px;background:${TONES[status.tone].tint}`;
  return {
    widthPx: contentWidthPx + 2 * PILL_PADDING_X_PX,
    block: () => ({
      html: markup`<div class="inline" style="${style}">${content.html}</div>`,
      heightPx,
    }),
  };
}
