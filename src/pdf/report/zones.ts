import type { Photo } from '../../domain/entities/photo';
import type { ReportType, SignedContent } from '../../domain/entities/report';
import type { ZoneEntry } from '../../domain/entities/reportEntries';
import {
  getZoneStatus,
  listZonePhotos,
  type ZoneStatus,
} from '../../domain/zoneStatus';
import { translateZoneName } from '../../i18n/domainText';
import {
  addSpaceAbove,
  buildRow,
  stackBoxes,
  type Block,
} from '../layout/blocks';
import type { Flow, Section } from '../layout/sections';
import { buildValueColumn } from '../layout/table';
import { buildParagraphs, buildText } from '../layout/text';
import { describeKnownDamage } from '../parts/entryText';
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
import { sortBySeverity, type ZoneSummary } from '../parts/zoneSummary';
import type { PdfContext } from '../pdfDocument';

interface ReportZone extends ZoneSummary {
  entry: ZoneEntry;
  photos: Photo[];
}

const SIDE_NOTE_GAP_PX = 16;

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
  const [photo] = photos;

  return (widthPx, photoScale) => {
    if (photo && photos.length === 1) {
      const aspectRatio = getFrameAspectRatio(photo);
      const photoHeightPx = Math.floor(
        (LARGE_PHOTO_SIZE.longEdgePx * photoScale) / Math.max(1, aspectRatio),
      );
      const photoWidthPx = photoHeightPx * aspectRatio;
      const sideNotes = stackBoxes(
        notes.flatMap(flow =>
          flow(widthPx - photoWidthPx - SIDE_NOTE_GAP_PX, photoScale),
        ),
      );
      if (sideNotes.heightPx <= photoHeightPx) {
        const row = buildRow(
          [
            {
              block: buildPhoto(photo, photoHeightPx, context),
              widthPx: photoWidthPx,
            },
            { block: () => sideNotes },
          ],
          { gapPx: SIDE_NOTE_GAP_PX },
        );
        return [addSpaceAbove(PHOTO_ROW_GAP_PX, row)(widthPx)];
      }
    }
    return [photoRows, ...notes].flatMap(flow => flow(widthPx, photoScale));
  };
}
