import { useTranslation } from 'react-i18next';

import type { ZoneLayout } from '../../../domain/vehicleLayout';
import { translateZoneName } from '../../../i18n/domainText';
import { AppText } from '../../../shared/components/AppText';
import { CardList } from '../../../shared/components/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

export function EquipmentGroup({ zone, equipmentItems }: ZoneLayout) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const name = translateZoneName(zone.name, useLanguage());

  function openForm(itemId?: string): void {
    navigation.navigate('EquipmentForm', {
      vehicleId: zone.vehicleId,
      zoneId: zone.id,
      itemId,
    });
  }

  return (
    <>
      <SectionHeader
        title={name}
        action={{
          label: t('common.add'),
          accessibilityLabel: t('fleet.equipment.addToZone', { name }),
          onPress: openForm,
        }}
      />
      <CardList>
        {equipmentItems.map(item => (
          <ListRow
            key={item.id}
            chevron
            title={item.name}
            trailing={
              <AppText tone="neutral">{`× ${item.expectedQty}`}</AppText>
            }
            onPress={() => openForm(item.id)}
          />
        ))}
      </CardList>
    </>
  );
}
