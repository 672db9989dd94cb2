import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../domain/text';
import { translateZoneName } from '../../../i18n/domainText';
import { formatItemQuantity } from '../../../i18n/vehicleText';
import type { ZoneCondition } from '../../../services/fleet/conditionService';
import { ListRow } from '../../../shared/components/ListRow';
import { Thumbnail } from '../../../shared/components/Thumbnail';
import { ZoneStatusPill } from '../../../shared/components/ZoneStatusPill';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { PhotoThumbnail } from '../../../shared/media/PhotoThumbnail';
import { getZoneIcon } from './zoneIcons';

interface ZoneConditionRowProps {
  condition: ZoneCondition;
  plate: string;
}

export function ZoneConditionRow({ condition, plate }: ZoneConditionRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const { zone, equipmentItems, latestPhoto, knownDamage } = condition;
  const title = translateZoneName(zone.name, language);
  const photo = knownDamage?.photo ?? latestPhoto;
  const itemNames = equipmentItems.map(formatItemQuantity);

  return (
    <ListRow
      title={title}
      subtitle={
        joinParts([knownDamage?.note, itemNames.join(', ')], '\n') ||
        t('fleet.equipment.none')
      }
      leading={
        photo ? (
          <PhotoThumbnail photo={photo} plate={plate} />
        ) : (
          <Thumbnail placeholderIcon={getZoneIcon(zone)} />
        )
      }
      trailing={knownDamage && <ZoneStatusPill status="knownDamage" />}
      onPress={
        photo
          ? () =>
              navigation.navigate('PhotoViewer', {
                photos: [photo],
                photoId: photo.id,
                plate,
                title,
              })
          : undefined
      }
    />
  );
}
