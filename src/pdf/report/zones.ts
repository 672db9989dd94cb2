import type { Photo } from '../../domain/entities/photo';
import type { ReportType, SignedContent } from '../../domain/entities/report';
import type { ZoneEntry } from '../../domain/entities/reportEntries';
import {
  getZoneStatus,
  listZonePhotos,
  sortBySeverity,
  type ZoneStatus,
} from '../../domain/zoneStatus';
import { translateZoneName } from '../../i18n/domainText';
import { describeKnownDamage } from '../../i18n/entryText';
import { addSpaceAbove, buildRow, type Block } from '../layout/blocks';
import { stackFlows, type Flow, type Section } from '../layout/sections';
import { buildValueColumn } from '../layout/table';
import { buildParagraphs, buildText } from '../layout/text';
import { buildHeadings } from '../parts/headings';
import { buildPhoto, getFrameAspectRatio } from '../parts/photo';
import {
  buildPhotoRows,
  LARGE_PHOTO_SIZE,
  PHOTO_ROW_GAP_PX,
  SMALL_PHOTO_SIZE,
  type PhotoTile,
} from '../parts/photoRows';
import { ZONE_STATUS_APPEARANCES } from '../parts/status';
import type { ZoneSummary } from '../parts/zoneSummary';
import type { PdfContext } from '../pdfDocument';

interface ReportZone extends ZoneSummary {
  entry: ZoneEntry;
  photos: Photo[];
}

const SIDE_NOTE_GAP_PX = 16;
const MAX_SINGLE_PHOTO_WIDTH_PX = 460;
const MAX_SINGLE_ROW_HEIGHT_PX = 380;

export function listReportZones(content: SignedContent): ReportZone[] {
  return content.zoneEntries.map(entry => {
    const photos = listZonePhotos(entry, content.photos);
    return {
      entry,
      photos,
      name: translateZoneName(entry.zoneNameSnapshot, content.language),
      region: entry.region,
      status: getZoneStatus(entry, content.photos),
      photoCount: photos.length,
    };
  });
}

/** A section with large photos for each zone that has damage, a note or an annotation. */
export function buildNotableZoneSections(
  zones: ReportZone[],
  type: ReportType,
  context: PdfContext,
): Section[] {
  return sortBySeverity(zones.filter(isNotable)).map(zone => ({
    ...buildHeadings(zone.name, context, {
      status: {
        ...ZONE_STATUS_APPEARANCES[zone.status],
        text: describeStatus(zone.status, type, context),
      },
    }),
    frameTone:
      type === 'checkout' && zone.status === 'newDamage' ? 'danger' : undefined,
    content: [buildZoneContent(zone, context)],
  }));
}

/** The dashboard photos, then those of every remaining zone. */
export function buildGallerySection(
  zones: ReportZone[],
  dashboardPhotos: Photo[],
  context: PdfContext,
): Section {
  const { t } = context;
  const tiles: PhotoTile[] = [
    ...dashboardPhotos.map(photo => ({
      photo,
      title: buildText(t('pdf.dashboard'), 'strong'),
    })),
    ...zones
      .filter(zone => !isNotable(zone))
      .flatMap(zone =>
        zone.photos.map(photo => ({
          photo,
          title: buildTileTitle(zone.name, context),
        })),
      ),
  ];
  return {
    ...buildHeadings(
      zones.some(isNotable) ? t('pdf.otherPhotos') : t('pdf.photos'),
      context,
    ),
    content: [buildPhotoRows(tiles, SMALL_PHOTO_SIZE, context)],
  };
}

function isNotable({ status, entry, photos }: ReportZone): boolean {
  return (
    status !== 'ok' ||
    entry.note.trim() !== '' ||
    photos.some(photo => photo.annotations.length > 0)
  );
}

/** A check-in says that its damage predates the rental, whether known or newly recorded. */
function describeStatus(
  status: ZoneStatus,
  type: ReportType,
  { t }: PdfContext,
): string {
  return type === 'checkin' &&
    (status === 'knownDamage' || status === 'newDamage')
    ? t(`pdf.checkinDamage.${status}`)
    : t(`domain.zoneStatus.${status}`);
}

function buildTileTitle(zoneName: string, { t }: PdfContext): Block {
  return buildRow(
    [
      { block: buildText(zoneName, 'strong') },
      buildValueColumn(t('domain.condition.ok'), 'strong', { tone: 'success' }),
    ],
    { gapPx: 4 },
  );
}

/** Notes go beside a single photo when they fit there, and under the photos otherwise. */
function buildZoneContent(
  { entry, photos }: ReportZone,
  context: PdfContext,
): Flow {
  const notes = [
    buildParagraphs(entry.note, 'body'),
    buildParagraphs(
      describeKnownDamage(entry.knownDamage, entry.note, context),
      'detail',
    ),
  ];
  const photoRows = buildPhotoRows(
    photos.map(photo => ({ photo })),
    LARGE_PHOTO_SIZE,
    context,
  );
  const singlePhoto = photos.length === 1 ? photos[0] : undefined;

  return (widthPx, photoScale) => {
    const row =
      singlePhoto &&
      buildPhotoBesideNotes(singlePhoto, notes, photoScale, context)(widthPx);
    return row && row.heightPx <= MAX_SINGLE_ROW_HEIGHT_PX
      ? [row]
      : [photoRows, ...notes].flatMap(flow => flow(widthPx, photoScale));
  };
}

function buildPhotoBesideNotes(
  photo: Photo,
  notes: Flow[],
  photoScale: number,
  context: PdfContext,
): Block {
  const aspectRatio = getFrameAspectRatio(photo);
  const heightPx = Math.floor(
    photoScale *
      Math.min(
        LARGE_PHOTO_SIZE.maxHeightPx,
        MAX_SINGLE_PHOTO_WIDTH_PX / aspectRatio,
      ),
  );
  const row = buildRow(
    [
      {
        block: buildPhoto(photo, heightPx, context),
        widthPx: heightPx * aspectRatio,
      },
      { block: stackFlows(notes) },
    ],
    { gapPx: SIDE_NOTE_GAP_PX },
  );
  return addSpaceAbove(PHOTO_ROW_GAP_PX, row);
}
