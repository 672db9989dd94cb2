import { useTranslation } from 'react-i18next';

import type { RentalSummary } from '../../domain/summaries';
import { ListRow } from '../components/ListRow';
import { useDeviceTime } from '../hooks/useDeviceTime';
import { useStackNavigation } from '../hooks/useStackNavigation';
import { RentalStatusPill } from './RentalStatusPill';

interface RentalRowProps {
  summary: RentalSummary;
  /** A vehicle's rentals are named by renter, and a renter's by vehicle. */
  namedBy: 'renter' | 'vehicle';
}

/** A row of a `CardList` that opens the rental. */
export function RentalRow({
  summary: { rental, status, renter, vehicle },
  namedBy,
}: RentalRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useDeviceTime();
  const navigation = useStackNavigation();
  const name = namedBy === 'renter' ? renter?.fullName : vehicle?.name;

  return (
    <ListRow
      title={name ?? t('domain.rental')}
      subtitle={`${formatTime(rental.startAt, 'shortDayMonth')} – ${formatTime(rental.endAt, 'shortDate')}`}
      trailing={<RentalStatusPill status={status} />}
      onPress={() => navigation.navigate('Rental', { rentalId: rental.id })}
    />
  );
}
