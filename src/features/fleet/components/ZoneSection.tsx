import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../domain/text';
import { CardList } from '../../../shared/components/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import type { VehicleDetails } from '../hooks/useVehicleDetails';
import { ZoneConditionRow } from './ZoneConditionRow';

export function ZoneSection({ details }: { details: VehicleDetails }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { vehicle, zones } = details;
  const vehicleId = vehicle.id;
  const itemCount = zones.flatMap(zone => zone.equipmentItems).length;

  return (
    <>
      <SectionHeader
        title={joinParts([
          t('fleet.zones.count', { count: zones.length }),
          itemCount > 0 && t('domain.itemCount', { count: itemCount }),
        ])}
        action={{
          label: t('common.edit'),
          accessibilityLabel: t('fleet.layout.edit'),
          onPress: () => navigation.navigate('VehicleLayout', { vehicleId }),
        }}
      />
      <CardList>
        {zones.map(condition => (
          <ZoneConditionRow
            key={condition.zone.id}
            condition={condition}
            plate={vehicle.plate}
          />
        ))}
        {itemCount === 0 && (
          <ListRow
            chevron
            tone="primary"
            title={t('fleet.equipment.setUp')}
            subtitle={t('fleet.equipment.setUpHint')}
            onPress={() =>
              navigation.navigate('VehicleLayout', {
                vehicleId,
                tab: 'equipment',
              })
            }
          />
        )}
      </CardList>
    </>
  );
}
