import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { CardListItem } from '../../../shared/components/CardListItem';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { useScrollProps } from '../../../shared/hooks/useScrollProps';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DamageRow } from '../components/DamageRow';
import { VehicleHeader } from '../components/VehicleHeader';
import { useDamageHistory } from '../hooks/useVehicleQueries';

export function DamageHistoryScreen({ route }: ScreenProps<'DamageHistory'>) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const scrollProps = useScrollProps();
  const query = useDamageHistory(vehicleId);

  return (
    <Screen
      layout="fixed"
      header={
        <VehicleHeader vehicleId={vehicleId} title={t('fleet.damage.title')} />
      }
    >
      <QueryContent query={query}>
        {events => (
          <FlatList
            {...scrollProps}
            data={events}
            renderItem={({ item, index }) => (
              <CardListItem index={index} itemCount={events.length}>
                <DamageRow event={item} />
              </CardListItem>
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
