import type { ComparedZone } from '../../domain/comparedSubjects';
import type { ZoneChange, ZoneComparison } from '../../domain/comparison';
import { joinParts } from '../../domain/text';
import { translateZoneName } from '../../i18n/domainText';
import {
  describeKnownDamage,
  describeRewrittenNote,
} from '../../i18n/entryText';
import { addSpaceAbove, EMPTY_BLOCK } from '../layout/blocks';
import type { Flow, Section } from '../layout/sections';
import { buildParagraphs } from '../layout/text';
import { buildHeadings } from '../parts/headings';
import { LARGE_PHOTO_SIZE, PHOTO_ROW_GAP_PX } from '../parts/photoRows';
import {
  ZONE_STATUS_APPEARANCES,
  type StatusAppearance,
} from '../parts/status';
import type { PdfContext } from '../pdfDocument';
import { buildColumnLabels, buildPhotoPairs } from './columns';

const CHANGE_APPEARANCES: Record<ZoneChange, StatusAppearance> = {
  newDamage: ZONE_STATUS_APPEARANCES.newDamage,
  noteChanged: { tone: 'warning', icon: 'info' },
  recordedInAddendum: ZONE_STATUS_APPEARANCES.knownDamage,
  repaired: ZONE_STATUS_APPEARANCES.repaired,
  onlyInCheckout: { tone: 'info', icon: 'info' },
  onlyInCheckin: { tone: 'info', icon: 'info' },
  unchanged: ZONE_STATUS_APPEARANCES.ok,
};

export function buildChangedZoneSection(
  zone: ComparedZone,
  context: PdfContext,
): Section {
  const appearance = CHANGE_APPEARANCES[zone.change];
  return {
    ...buildHeadings(translateZoneName(zone.name, context.language), context, {
      status: { ...appearance, text: describeChange(zone, context) },
      columnLabels: buildColumnLabels(context),
    }),
    frameTone: appearance.tone,
    content: [buildZoneContent(zone, context)],
  };
}

/** Prints a note once when it is the only one or both reports agree, and labels each otherwise. */
export function buildComparedNotes(
  zone: ZoneComparison,
  context: PdfContext,
): Flow[] {
  const rewrittenNote = describeRewrittenNote(zone, context);
  if (rewrittenNote) {
    return [
      buildParagraphs(rewrittenNote.before, 'body', { tone: 'muted' }),
      buildParagraphs(rewrittenNote.after, 'body'),
    ];
  }
  const note = (zone.after ?? zone.before)?.note.trim() ?? '';
  return [
    buildParagraphs(note, 'body'),
    buildParagraphs(
      describeKnownDamage(zone.after?.knownDamage ?? null, note, context),
      'detail',
    ),
  ];
}

/** The notes follow the first pair of photos, so they share its page. */
function buildZoneContent(zone: ComparedZone, context: PdfContext): Flow {
  return (widthPx, photoScale) => {
    const [firstPair = EMPTY_BLOCK, ...laterPairs] = buildPhotoPairs(
      zone.photos,
      LARGE_PHOTO_SIZE.maxHeightPx * photoScale,
      context,
    );
    return [
      addSpaceAbove(2, firstPair),
      ...buildComparedNotes(zone, context),
      ...laterPairs.map(pair => addSpaceAbove(PHOTO_ROW_GAP_PX, pair)),
    ].flatMap(item => item(widthPx, photoScale));
  };
}

/** `New damage: OK to Damaged`, or `Only in the check-out · Damaged`. */
function describeChange(
  { change, before, after }: ZoneComparison,
  { t }: PdfContext,
): string {
  const changeText = t(`domain.zoneChange.${change}`);
  const [start, end] = [before?.condition, after?.condition].map(
    condition => condition && t(`domain.condition.${condition}`),
  );
  if (!start || !end) {
    return joinParts([changeText, start, end]);
  }
  return start === end
    ? changeText
    : t('pdf.conditionChange', { change: changeText, start, end });
}
