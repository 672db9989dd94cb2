import type { ReportType, SignedContent } from '../../domain/entities/report';
import type { EquipmentEntry } from '../../domain/entities/reportEntries';
import {
  isEquipmentComplete,
  isEquipmentUnchanged,
} from '../../domain/equipmentStatus';
import { translateZoneName } from '../../i18n/domainText';
import {
  abbreviateList,
  describeEquipmentState,
  describeLevel,
  getPhotoSubject,
} from '../../i18n/entryText';
import {
  addSpaceAbove,
  buildRow,
  stackBlocks,
  type Block,
} from '../layout/blocks';
import type { Section } from '../layout/sections';
import { buildTwoColumnRows, buildValueRow } from '../layout/table';
import { buildText } from '../layout/text';
import type { Tone } from '../layout/theme';
import { buildHeadings } from '../parts/headings';
import { buildPhotoRows, SMALL_PHOTO_SIZE } from '../parts/photoRows';
import { buildStatusText } from '../parts/status';
import { buildTableSection } from '../parts/titledSections';
import type { PdfContext } from '../pdfDocument';

const STATE_WIDTH_PX = 140;

export function buildEquipmentSection(
  content: SignedContent,
  context: PdfContext,
): Section {
  const zoneIds = new Set(
    [...content.zoneEntries, ...content.equipmentEntries].map(
      entry => entry.zoneId,
    ),
  );
  const tiles = content.photos
    .filter(photo => photo.kind === 'equipment')
    .map(photo => ({
      photo,
      title: buildText(getPhotoSubject(photo, content, context), 'strong'),
    }));
  return {
    ...buildHeadings(context.t('domain.equipment'), context),
    content: [
      ...[...zoneIds].flatMap(zoneId =>
        buildZoneEquipmentRows(zoneId, content, context),
      ),
      buildPhotoRows(tiles, SMALL_PHOTO_SIZE, context),
    ],
  };
}

/** One line for the first page that names incomplete items: at check-out, only those that changed. */
export function buildEquipmentAlertSection(
  { equipmentEntries, type }: SignedContent,
  context: PdfContext,
): Section {
  const { t } = context;
  const tone = type === 'checkin' ? 'warning' : 'danger';
  const items = equipmentEntries
    .filter(entry => getEquipmentTone(entry, type) === tone)
    .map(
      entry =>
        `${entry.nameSnapshot} (${describeEquipmentState(entry, context)})`,
    );
  const text = `${t(`pdf.equipment.alert.${type}`)} ${abbreviateList(items, context)}`;
  return {
    content:
      items.length === 0
        ? []
        : [buildStatusText({ text, tone, icon: 'alert' })],
  };
}

export function buildLevelsSection(
  { levelEntries }: SignedContent,
  context: PdfContext,
): Section {
  const rows = levelEntries.map(({ kind, value }) =>
    buildValueRow(
      context.t(`domain.levelKind.${kind}`),
      describeLevel(value, context),
    ),
  );
  return buildTableSection(context.t('pdf.levels'), rows, context);
}

/** The zone's name is part of the first row, so a page break never separates them. */
function buildZoneEquipmentRows(
  zoneId: string,
  content: SignedContent,
  context: PdfContext,
): Block[] {
  const zoneName =
    content.zoneEntries.find(zone => zone.zoneId === zoneId)
      ?.zoneNameSnapshot ?? '';
  const label = addSpaceAbove(
    10,
    buildText(translateZoneName(zoneName, context.language), 'label'),
  );
  const cells = content.equipmentEntries
    .filter(entry => entry.zoneId === zoneId)
    .map(entry => buildEquipmentCell(entry, content.type, context));
  return buildTwoColumnRows(cells).map((row, index) =>
    index === 0 ? stackBlocks([label, row]) : row,
  );
}

function buildEquipmentCell(
  entry: EquipmentEntry,
  type: ReportType,
  context: PdfContext,
): Block {
  const tone = getEquipmentTone(entry, type);
  const state = stackBlocks([
    buildText(
      describeEquipmentState(entry, context),
      tone === 'muted' ? 'body' : 'strong',
      { tone, align: 'right' },
    ),
    buildText(
      type === 'checkout' && tone === 'warning'
        ? context.t('pdf.equipment.asAtPickUp')
        : '',
      'caption',
      { align: 'right' },
    ),
  ]);
  return buildRow([
    { block: buildText(entry.nameSnapshot, 'body') },
    { block: state, widthPx: STATE_WIDTH_PX },
  ]);
}

/** Only a loss during the rental is `danger`. */
function getEquipmentTone(entry: EquipmentEntry, type: ReportType): Tone {
  if (isEquipmentComplete(entry)) {
    return 'muted';
  }
  return type === 'checkin' || isEquipmentUnchanged(entry)
    ? 'warning'
    : 'danger';
}
