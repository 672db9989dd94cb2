import { ZONE_REGIONS, type ZoneRegion } from '../../domain/entities/vehicle';
import {
  ZONE_MAP_AREA_OPACITY,
  ZONE_MAP_BODY_PATH,
  ZONE_MAP_HEIGHT,
  ZONE_MAP_SHAPES,
  ZONE_MAP_WIDTH,
} from '../../domain/zoneMapPaths';
import { sortBySeverity, type ZoneStatus } from '../../domain/zoneStatus';
import { markup, type Html } from '../html';
import { buildRow, stackBlocks, type Block } from '../layout/blocks';
import type { Section } from '../layout/sections';
import { addRule } from '../layout/table';
import { buildText } from '../layout/text';
import { CONTENT_WIDTH_PX, OUTLINE_COLOR, TONES } from '../layout/theme';
import type { PdfContext } from '../pdfDocument';
import { buildHeadings } from './headings';
import {
  buildZoneStatusText,
  renderIconPath,
  ZONE_STATUS_APPEARANCES,
} from './status';

export interface ZoneSummary {
  name: string;
  region: ZoneRegion | null;
  status: ZoneStatus;
  photoCount: number;
}

const MAX_SHORT_LIST_LENGTH = 12;
const MAX_MAP_ROW_HEIGHT_PX = 380;
const ROW_PADDING_PX = 4;
const STATUS_WIDTH_PX = 150;
const PHOTO_COUNT_WIDTH_PX = 68;
const MAP_WIDTH_PX = 312;
/** In map units: room for the markers on the van's edge. */
const MAP_PADDING = 12;
const MARKER_RADIUS = 11;

/** The zone map beside a row for each zone. A list that may leave the page starts with the damage. */
export function buildZoneSummarySection(
  zones: ZoneSummary[],
  context: PdfContext,
): Section {
  const isLongList = zones.length > MAX_SHORT_LIST_LENGTH;
  const rows = (isLongList ? sortBySeverity(zones) : zones).map(zone =>
    buildZoneRow(zone, context),
  );
  const buildMapRow = (rowCount: number): Block =>
    buildRow(
      [
        { block: buildZoneMap(zones), widthPx: MAP_WIDTH_PX },
        { block: stackBlocks(rows.slice(0, rowCount)) },
      ],
      { align: 'center' },
    );
  let sideRowCount = isLongList ? ZONE_REGIONS.length : zones.length;
  while (
    buildMapRow(sideRowCount)(CONTENT_WIDTH_PX).heightPx > MAX_MAP_ROW_HEIGHT_PX
  ) {
    sideRowCount--;
  }
  const { continuedHeading } = buildHeadings(context.t('pdf.zones'), context, {
    styleName: 'label',
  });
  return {
    continuedHeading,
    content: [buildMapRow(sideRowCount), ...rows.slice(sideRowCount)],
  };
}

function buildZoneRow(
  { name, status, photoCount }: ZoneSummary,
  context: PdfContext,
): Block {
  const { t } = context;
  const row = buildRow([
    { block: buildText(name, 'strong') },
    { block: buildZoneStatusText(status, context), widthPx: STATUS_WIDTH_PX },
    {
      block: buildText(t('domain.photoCount', { count: photoCount }), 'body', {
        tone: 'muted',
        align: 'right',
      }),
      widthPx: PHOTO_COUNT_WIDTH_PX,
    },
  ]);
  return addRule(row, ROW_PADDING_PX);
}

function buildZoneMap(zones: ZoneSummary[]): Block {
  const regions = ZONE_REGIONS.map(region => ({
    region,
    status: sortBySeverity(zones).find(zone => zone.region === region)?.status,
  }));
  const shapes = regions.map(({ region, status }) =>
    renderRegion(region, status),
  );
  const markers = regions.flatMap(({ region, status }) =>
    status === 'knownDamage' || status === 'newDamage'
      ? renderMarker(region, status)
      : [],
  );
  const viewWidth = ZONE_MAP_WIDTH + 2 * MAP_PADDING;
  const viewHeight = ZONE_MAP_HEIGHT + 2 * MAP_PADDING;
  const viewBox = `${-MAP_PADDING} ${-MAP_PADDING} ${viewWidth} ${viewHeight}`;
  const body = markup`<path d="${ZONE_MAP_BODY_PATH}" fill="${TONES.muted.tint}" stroke="${OUTLINE_COLOR}"/>`;

  return widthPx => {
    const heightPx = Math.round((widthPx * viewHeight) / viewWidth);
    return {
      html: markup`<svg viewBox="${viewBox}" width="${widthPx}" height="${heightPx}">${body}${shapes}${markers}</svg>`,
      heightPx,
    };
  };
}

function renderRegion(
  region: ZoneRegion,
  status: ZoneStatus | undefined,
): Html {
  const { path, kind, strokeWidth } = ZONE_MAP_SHAPES[region];
  const color = status
    ? TONES[ZONE_STATUS_APPEARANCES[status].tone].color
    : OUTLINE_COLOR;
  return markup`<path d="${path}" fill="${kind === 'area' ? color : 'none'}" fill-opacity="${ZONE_MAP_AREA_OPACITY}" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`;
}

function renderMarker(region: ZoneRegion, status: ZoneStatus): Html {
  const { x, y } = ZONE_MAP_SHAPES[region].anchor;
  const appearance = ZONE_STATUS_APPEARANCES[status];
  const disc = markup`<circle r="${MARKER_RADIUS}" fill="#FFFFFF" stroke="${TONES[appearance.tone].color}" stroke-width="1.5"/>`;
  return markup`<g transform="translate(${x} ${y})">${disc}<g transform="scale(0.85) translate(-8 -8.5)">${renderIconPath(appearance)}</g></g>`;
}
