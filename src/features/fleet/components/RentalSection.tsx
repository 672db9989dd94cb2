import { useTranslation } from 'react-i18next';

import { CardList } from '../../../shared/components/CardList';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { RentalRow } from '../../../shared/lists/RentalRow';
import type { VehicleDetails } from '../hooks/useVehicleDetails';

export function RentalSection({ details }: { details: VehicleDetails }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { vehicle, nearestRentals, rentalCount } = details;
  const seeAllAction = {
    label: t('fleet.seeAll', { totalCount: rentalCount }),
    accessibilityLabel: t('fleet.seeAllRentals'),
    onPress: () =>
      navigation.navigate('VehicleRentals', { vehicleId: vehicle.id }),
  };

  if (rentalCount === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('domain.tab.rentals')}
        action={rentalCount > nearestRentals.length ? seeAllAction : undefined}
      />
      <CardList>
        {nearestRentals.map(summary => (
          <RentalRow
            key={summary.rental.id}
            summary={summary}
            namedBy="renter"
          />
        ))}
      </CardList>
    </>
  );
}
