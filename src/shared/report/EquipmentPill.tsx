import { useTranslation } from 'react-i18next';

import type { EquipmentEntry } from '../../domain/entities/reportEntries';
import { isEquipmentComplete } from '../../domain/equipmentStatus';
import { describeEquipmentState } from '../../i18n/entryText';
import { Pill } from '../components/Pill';

/** `2 present`, `1 of 2 missing` or `Damaged`. */
export function EquipmentPill({ entry }: { entry: EquipmentEntry }) {
  const { t } = useTranslation();
  const { state, qty, expectedQty } = entry;
  const isPartlyMissing = state === 'missing' && qty > 0 && qty < expectedQty;
  const label = isPartlyMissing
    ? t('reports.partlyMissing', { count: expectedQty - qty, expectedQty })
    : describeEquipmentState(entry, { t });

  if (isEquipmentComplete(entry)) {
    return <Pill tone="success" icon="check" label={label} />;
  }
  return (
    <Pill tone={state === 'damaged' ? 'danger' : 'warning'} label={label} />
  );
}
