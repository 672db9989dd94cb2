import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import type { ScreenProps } from '../../../shared/types/navigation';
import { EquipmentList } from '../components/EquipmentList';
import { VehicleHeader } from '../components/VehicleHeader';
import { ZoneOrderList } from '../components/ZoneOrderList';
import { useVehicleLayout } from '../hooks/useVehicleQueries';

export function VehicleLayoutScreen({
  route,
  navigation,
}: ScreenProps<'VehicleLayout'>) {
  const { t } = useTranslation();
  const { vehicleId, tab = 'zones' } = route.params;
  const query = useVehicleLayout(vehicleId);

  return (
    <Screen
      header={
        <VehicleHeader vehicleId={vehicleId} title={t('fleet.layout.title')}>
          <SegmentedControl
            accessibilityLabel={t('fleet.layout.title')}
            options={[
              { value: 'zones', label: t('fleet.zones.title') },
              { value: 'equipment', label: t('domain.equipment') },
            ]}
            value={tab}
            onChange={selectedTab => navigation.setParams({ tab: selectedTab })}
          />
        </VehicleHeader>
      }
      footer={
        <Button
          icon="plus"
          label={t(`fleet.${tab}.add`)}
          onPress={() =>
            navigation.navigate(
              tab === 'zones' ? 'ZoneForm' : 'EquipmentForm',
              { vehicleId },
            )
          }
        />
      }
    >
      <QueryContent query={query}>
        {layout =>
          tab === 'zones' ? (
            <ZoneOrderList layout={layout} />
          ) : (
            <EquipmentList vehicleId={vehicleId} layout={layout} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
