import { memo } from 'react';
import { View } from 'react-native';

import type { ReportDocument } from '../../domain/entities/report';
import type { ZoneEntry } from '../../domain/entities/reportEntries';
import {
  getZoneStatus,
  listZoneEquipment,
  listZonePhotos,
} from '../../domain/zoneStatus';
import { translateZoneName } from '../../i18n/domainText';
import { describeKnownDamage } from '../../i18n/entryText';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { ZoneStatusPill } from '../components/ZoneStatusPill';
import { EquipmentRow } from './EquipmentRow';
import { PhotoSection } from './PhotoSection';
import { useTextContext } from './useTextContext';

interface ZoneCardProps {
  entry: ZoneEntry;
  document: ReportDocument;
}

export const ZoneCard = memo(ZoneCardLayout);

function ZoneCardLayout({ entry, document }: ZoneCardProps) {
  const context = useTextContext(document);
  const { type, photos, equipmentEntries, vehicle } = document;
  const name = translateZoneName(entry.zoneNameSnapshot, context.language);
  const status = getZoneStatus(entry, photos);
  const equipment = listZoneEquipment(entry, equipmentEntries);
  const note = entry.note.trim();

  return (
    <Card
      tone={type === 'checkout' && entry.hasNewDamage ? 'danger' : undefined}
    >
      <PhotoSection
        title={name}
        plate={vehicle.plate}
        photos={listZonePhotos(entry, photos)}
      >
        <ZoneStatusPill status={status} />
      </PhotoSection>
      {note !== '' && <AppText>{note}</AppText>}
      {type === 'checkin' && entry.hasNewDamage && (
        <AppText variant="secondary">
          {context.t('pdf.checkinDamage.newDamage')}
        </AppText>
      )}
      {entry.knownDamage && (
        <AppText variant="secondary">
          {describeKnownDamage(entry.knownDamage, note, context)}
        </AppText>
      )}
      {equipment.length > 0 && (
        <>
          <Divider />
          <View>
            {equipment.map(item => (
              <EquipmentRow key={item.id} entry={item} document={document} />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}
