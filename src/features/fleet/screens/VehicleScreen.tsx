import { useTranslation } from 'react-i18next';

import { describeModel } from '../../../i18n/vehicleText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DamageSection } from '../components/DamageSection';
import { DetailSection } from '../components/DetailSection';
import { QrCodeCard } from '../components/QrCodeCard';
import { RentalSection } from '../components/RentalSection';
import { VehicleActions } from '../components/VehicleActions';
import { VehicleHero } from '../components/VehicleHero';
import { VehicleStats } from '../components/VehicleStats';
import { ZoneSection } from '../components/ZoneSection';
import { useRestoreVehicle } from '../hooks/useRestoreVehicle';
import {
  useVehicleDetails,
  type VehicleDetails,
} from '../hooks/useVehicleDetails';

export function VehicleScreen({ route, navigation }: ScreenProps<'Vehicle'>) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const query = useVehicleDetails(vehicleId);
  const restoreVehicle = useRestoreVehicle();

  function renderVehicle(details: VehicleDetails) {
    const { vehicle, isArchived } = details;
    return (
      <Screen
        header={
          <ScreenHeader
            title={vehicle.name}
            subtitle={describeModel(vehicle, t)}
            onBack={navigation.goBack}
            trailing={
              <IconButton
                icon="pencil-outline"
                accessibilityLabel={t('fleet.form.title.edit')}
                onPress={() =>
                  navigation.navigate('VehicleForm', { vehicleId })
                }
              />
            }
          />
        }
        footer={
          isArchived ? (
            <Button
              icon="archive-arrow-up-outline"
              label={t('fleet.archive.restore')}
              onPress={() => restoreVehicle(vehicle)}
            />
          ) : (
            <Button
              icon="plus"
              label={t('rentals.add')}
              onPress={() => navigation.navigate('RentalForm', { vehicleId })}
            />
          )
        }
      >
        {isArchived && (
          <Banner
            tone="neutral"
            icon="archive-outline"
            message={t('fleet.archive.banner')}
          />
        )}
        <VehicleHero details={details} />
        <VehicleStats details={details} />
        <QrCodeCard vehicle={vehicle} />
        <ZoneSection details={details} />
        <DamageSection vehicleId={vehicleId} />
        <RentalSection details={details} />
        <DetailSection vehicle={vehicle} />
        <VehicleActions details={details} />
      </Screen>
    );
  }

  return (
    <QueryScreen query={query} title={t('domain.vehicle')}>
      {renderVehicle}
    </QueryScreen>
  );
}
