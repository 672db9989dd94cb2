import { useTranslation } from 'react-i18next';

import { Screen } from '../../../shared/components/Screen';
import { RentalRowList } from '../../../shared/lists/RentalRowList';
import type { ScreenProps } from '../../../shared/types/navigation';
import { VehicleHeader } from '../components/VehicleHeader';

export function VehicleRentalsScreen({ route }: ScreenProps<'VehicleRentals'>) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;

  return (
    <Screen
      layout="fixed"
      header={
        <VehicleHeader vehicleId={vehicleId} title={t('domain.tab.rentals')} />
      }
    >
      <RentalRowList filter={{ vehicleId }} />
    </Screen>
  );
}
