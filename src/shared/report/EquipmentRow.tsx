import { useTranslation } from 'react-i18next';

import type { ReportDocument } from '../../domain/entities/report';
import type { EquipmentEntry } from '../../domain/entities/reportEntries';
import {
  isEquipmentComplete,
  isEquipmentUnchanged,
} from '../../domain/equipmentStatus';
import { joinParts } from '../../domain/text';
import { listEquipmentPhotos } from '../../domain/zoneStatus';
import { KeyValueRow } from '../components/KeyValueRow';
import { EquipmentPill } from './EquipmentPill';
import { PhotoRow } from './PhotoRow';

interface EquipmentRowProps {
  entry: EquipmentEntry;
  document: ReportDocument;
}

export function EquipmentRow({ entry, document }: EquipmentRowProps) {
  const { t } = useTranslation();
  const wasIncompleteAtPickUp =
    document.type === 'checkout' &&
    !isEquipmentComplete(entry) &&
    isEquipmentUnchanged(entry);

  return (
    <>
      <KeyValueRow
        compact
        label={joinParts([
          entry.nameSnapshot,
          wasIncompleteAtPickUp && t('pdf.equipment.asAtPickUp'),
        ])}
        value={<EquipmentPill entry={entry} />}
      />
      <PhotoRow
        title={entry.nameSnapshot}
        plate={document.vehicle.plate}
        photos={listEquipmentPhotos(entry, document.photos)}
      />
    </>
  );
}
