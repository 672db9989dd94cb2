import { useTranslation } from 'react-i18next';

import { CardList } from '../../../shared/components/CardList';
import { QueryContent } from '../../../shared/components/QueryContent';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useDamageHistory } from '../hooks/useVehicleQueries';
import { DamageRow } from './DamageRow';

const MAX_EVENT_COUNT = 3;

/** The latest entries of the damage history, or nothing for a vehicle that has none. */
export function DamageSection({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useDamageHistory(vehicleId);
  const eventCount = query.data?.length;
  const seeAllAction = {
    label: t('fleet.seeAll', { totalCount: eventCount }),
    accessibilityLabel: t('fleet.damage.seeAll'),
    onPress: () => navigation.navigate('DamageHistory', { vehicleId }),
  };

  if (!eventCount && !query.error) {
    return null;
  }
  return (
    <QueryContent query={query}>
      {events => (
        <>
          <SectionHeader
            title={t('fleet.damage.title')}
            action={events.length > MAX_EVENT_COUNT ? seeAllAction : undefined}
          />
          <CardList>
            {events.slice(0, MAX_EVENT_COUNT).map(event => (
              <DamageRow key={event.id} event={event} />
            ))}
          </CardList>
        </>
      )}
    </QueryContent>
  );
}
