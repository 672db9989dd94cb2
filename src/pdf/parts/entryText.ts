import type {
  EquipmentEntry,
  KnownDamage,
  LevelValue,
} from '../../domain/entities/reportEntries';
import { formatTimestamp } from '../../i18n/dateFormat';
import type { PdfContext } from '../pdfDocument';

const MAX_LISTED_NAME_COUNT = 4;

/** `Front, Rear, Roof, Tyres and 2 more`. */
export function abbreviateList(names: string[], { t }: PdfContext): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const count = names.length - MAX_LISTED_NAME_COUNT;
  return count > 0
    ? `${listedNames} ${t('pdf.andMore', { count })}`
    : listedNames;
}

/** `2 present`, `1 missing` or `Damaged, 2 counted`. */
export function describeEquipmentState(
  { state, qty, expectedQty }: EquipmentEntry,
  { t }: PdfContext,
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

export function isEquipmentComplete({
  state,
  qty,
  expectedQty,
}: EquipmentEntry): boolean {
  return state === 'present' && qty >= expectedQty;
}

export function describeLevel(
  value: LevelValue | null,
  { t }: PdfContext,
): string {
  return value === null
    ? t('domain.notRecorded')
    : t(`domain.levelValue.${value}`);
}

/** Omits the earlier note when `currentNote` repeats it. */
export function describeKnownDamage(
  knownDamage: KnownDamage | null,
  currentNote: string,
  context: PdfContext,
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
