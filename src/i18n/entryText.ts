import { areNotesEqual, type ZoneComparison } from '../domain/comparison';
import type { Photo } from '../domain/entities/photo';
import type { CheckinBaseline, Inspection } from '../domain/entities/report';
import type {
  EquipmentEntry,
  KnownDamage,
  LevelValue,
} from '../domain/entities/reportEntries';
import { formatReference } from '../domain/fingerprint';
import { formatTimestamp } from './dateFormat';
import { translateZoneName } from './domainText';
import { formatKilometres } from './numberFormat';
import type { TextContext } from './textContext';

const MAX_LISTED_NAME_COUNT = 4;

/** `Front, Rear, Roof, Tyres and 2 more`. */
export function abbreviateList(names: string[], { t }: TextContext): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const count = names.length - MAX_LISTED_NAME_COUNT;
  return count > 0
    ? `${listedNames} ${t('pdf.andMore', { count })}`
    : listedNames;
}

/** `2 present`, `1 missing` or `Damaged, 2 counted`. */
export function describeEquipmentState(
  { state, qty, expectedQty }: EquipmentEntry,
  { t }: Pick<TextContext, 't'>,
): string {
  if (state === 'present') {
    return qty < expectedQty
      ? t('pdf.equipment.partlyPresent', { qty, expectedQty })
      : t('pdf.equipment.present', { count: qty });
  }
  if (state === 'missing' && qty < expectedQty) {
    return t('pdf.equipment.missing', { count: expectedQty - qty });
  }
  const stateText = t(`domain.equipmentState.${state}`);
  return qty === 1 && expectedQty === 1
    ? stateText
    : t('pdf.equipment.counted', { state: stateText, qty });
}

export function describeLevel(
  value: LevelValue | null,
  { t }: TextContext,
): string {
  return value === null
    ? t('domain.notRecorded')
    : t(`domain.levelValue.${value}`);
}

/** Omits the earlier note when `currentNote` repeats it. */
export function describeKnownDamage(
  knownDamage: KnownDamage | null,
  currentNote: string,
  context: TextContext,
): string {
  if (!knownDamage) {
    return '';
  }
  const date = formatTimestamp(knownDamage.firstSeenAt, 'date', context);
  const note = knownDamage.note.trim();
  return note === '' || note === currentNote.trim()
    ? context.t('pdf.knownSince', { date })
    : `${context.t('pdf.knownSinceWithNote', { date })} ${note}`;
}

/** Names what `photo` shows: its item, its zone or the dashboard. */
export function getPhotoSubject(
  photo: Photo,
  content: Inspection,
  { t, language }: TextContext,
): string {
  const item = content.equipmentEntries.find(
    entry => entry.id === photo.equipmentEntryId,
  );
  const zone = content.zoneEntries.find(
    entry => entry.id === photo.zoneEntryId,
  );
  return (
    item?.nameSnapshot ??
    (zone
      ? translateZoneName(zone.zoneNameSnapshot, language)
      : t('pdf.dashboard'))
  );
}

/** Labels both notes of a zone whose note was rewritten. Returns null when one note says it all. */
export function describeRewrittenNote(
  { before, after }: ZoneComparison,
  { t }: TextContext,
): Record<'before' | 'after', string> | null {
  const beforeNote = before?.note.trim() ?? '';
  const afterNote = after?.note.trim() ?? beforeNote;
  if (beforeNote === '' || areNotesEqual(beforeNote, afterNote)) {
    return null;
  }
  return {
    before: `${t('pdf.noteAt.checkin')} ${beforeNote}`,
    after: `${t('pdf.noteAt.checkout')} ${afterNote || t('pdf.noNote')}`,
  };
}

/** Cites the addendum that replaced the check-in's reading. Returns null when none did. */
export function describeOdometerCorrection(
  checkin: CheckinBaseline | null,
  context: TextContext,
): string | null {
  if (!checkin?.odometerCorrection) {
    return null;
  }
  const { addendumId, originalKm, signedAt } = checkin.odometerCorrection;
  return context.t('pdf.odometerCorrection', {
    original: formatKilometres(originalKm, context.language),
    corrected: formatKilometres(checkin.odometerKm, context.language),
    reference: formatReference(addendumId),
    time: formatTimestamp(signedAt, 'dateTime', context),
  });
}
