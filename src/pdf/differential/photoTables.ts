import type {
  ComparedSubjects,
  ComparedZone,
  PhotoSets,
} from '../../domain/comparedSubjects';
import { translateZoneName } from '../../i18n/domainText';
import {
  buildRow,
  EMPTY_BLOCK,
  stackBlocks,
  type Block,
} from '../layout/blocks';
import { stackFlows, type Flow, type Section } from '../layout/sections';
import { addRule } from '../layout/table';
import { buildText } from '../layout/text';
import { buildHeadings } from '../parts/headings';
import { buildZoneStatusText } from '../parts/status';
import type { PdfContext } from '../pdfDocument';
import { buildComparedNotes } from './changedZones';
import { buildColumnLabels, buildPhotoPairs } from './columns';

interface PhotoTableEntry {
  name: string;
  photos: PhotoSets;
  status?: Block;
  notes?: Flow[];
}

const NAME_WIDTH_PX = 190;
const MAX_PHOTO_HEIGHT_PX = 215;
const ROW_PADDING_PX = 6;

export function buildUnchangedZonesSection(
  zones: ComparedZone[],
  context: PdfContext,
): Section {
  const { t, language } = context;
  const entries = zones.map(zone => {
    const status = zone.after?.condition === 'damaged' ? 'knownDamage' : 'ok';
    return {
      name: translateZoneName(zone.name, language),
      photos: zone.photos,
      status: buildZoneStatusText(status, context),
      notes: buildComparedNotes(zone, context),
    };
  });
  return buildPhotoTable(t('pdf.unchangedZones'), entries, context);
}

export function buildOtherPhotosSection(
  { changedEquipment, dashboard }: ComparedSubjects,
  context: PdfContext,
): Section {
  const entries = [
    ...changedEquipment,
    { ...dashboard, name: context.t('pdf.dashboard') },
  ];
  return buildPhotoTable(context.t('pdf.otherPhotos'), entries, context);
}

function buildPhotoTable(
  title: string,
  entries: PhotoTableEntry[],
  context: PdfContext,
): Section {
  const columnLabels = addRule(
    buildTableRow(EMPTY_BLOCK, buildColumnLabels(context)),
    0,
  );
  return {
    ...buildHeadings(title, context, { columnLabels }),
    content: entries.map(entry => buildEntryRows(entry, context)),
  };
}

/** Notes go under the name when they fit beside a photo, and after the photos otherwise. */
function buildEntryRows(
  { name, photos, status = EMPTY_BLOCK, notes = [] }: PhotoTableEntry,
  context: PdfContext,
): Flow {
  const sideNotes = stackFlows(notes);
  const hasSideNotes = sideNotes(NAME_WIDTH_PX).heightPx <= MAX_PHOTO_HEIGHT_PX;
  const description = stackBlocks([
    buildText(name, 'strong'),
    status,
    hasSideNotes ? sideNotes : EMPTY_BLOCK,
  ]);
  const rows = buildPhotoPairs(photos, MAX_PHOTO_HEIGHT_PX, context).map(
    (pair, index) =>
      addRule(
        buildTableRow(
          index === 0 ? description : buildText(name, 'detail'),
          pair,
        ),
        ROW_PADDING_PX,
      ),
  );
  return widthPx =>
    [...rows, ...(hasSideNotes ? [] : notes)].flatMap(item => item(widthPx, 1));
}

function buildTableRow(name: Block, photos: Block): Block {
  return buildRow([{ block: name, widthPx: NAME_WIDTH_PX }, { block: photos }]);
}
