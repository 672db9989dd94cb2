import { useTranslation } from 'react-i18next';

import type { ReportDocument } from '../../../../domain/entities/report';
import { isEquipmentComplete } from '../../../../domain/equipmentStatus';
import { listDamagedZonesWithoutNote } from '../../../../domain/signingRules';
import type { ZoneSummary } from '../../../../domain/summaries';
import { joinParts } from '../../../../domain/text';
import {
  findLeadPhoto,
  getZoneEntry,
  listZoneEquipment,
  listZonePhotos,
} from '../../../../domain/zoneStatus';
import { describeEquipmentState } from '../../../../i18n/entryText';
import { AppText } from '../../../../shared/components/AppText';
import { ListRow } from '../../../../shared/components/ListRow';
import { ZoneStatusPill } from '../../../../shared/components/ZoneStatusPill';
import { PhotoThumbnail } from '../../../../shared/media/PhotoThumbnail';

interface ZoneRowProps {
  document: ReportDocument;
  zone: ZoneSummary;
  onPress: () => void;
}

export function ZoneRow({ document, zone, onPress }: ZoneRowProps) {
  const { t } = useTranslation();
  const entry = getZoneEntry(document, zone.id);
  const photos = listZonePhotos(entry, document.photos);
  const faultyItems = listZoneEquipment(
    entry,
    document.equipmentEntries,
  ).filter(item => !isEquipmentComplete(item));
  const lacksNote = listDamagedZonesWithoutNote(document.zoneEntries).includes(
    entry,
  );

  return (
    <ListRow
      leading={
        <PhotoThumbnail
          photo={findLeadPhoto(photos)}
          plate={document.vehicle.plate}
        />
      }
      title={zone.name}
      subtitle={
        entry.note.trim() || t('domain.photoCount', { count: photos.length })
      }
      trailing={<ZoneStatusPill short status={zone.status} />}
      onPress={onPress}
    >
      {lacksNote && (
        <AppText variant="secondary" tone="warning">
          {t('wizard.review.noNote')}
        </AppText>
      )}
      {faultyItems.map(item => (
        <AppText key={item.id} variant="secondary" tone="warning">
          {joinParts([item.nameSnapshot, describeEquipmentState(item, { t })])}
        </AppText>
      ))}
    </ListRow>
  );
}
