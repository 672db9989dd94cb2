import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useServices } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { RentalRowList } from '../../../shared/lists/RentalRowList';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DeleteRenterCard } from '../components/DeleteRenterCard';
import { RenterProfile } from '../components/RenterProfile';

export function RenterScreen({ route, navigation }: ScreenProps<'Renter'>) {
  const { t } = useTranslation();
  const { renters } = useServices();
  const { renterId } = route.params;
  const query = useLiveQuery(['renter', renterId], () =>
    renters.getRenter(renterId),
  );

  return (
    <QueryScreen query={query} title={t('domain.renter')}>
      {summary => (
        <Screen
          layout="fixed"
          header={
            <ScreenHeader
              title={t('domain.renter')}
              onBack={navigation.goBack}
              trailing={
                <IconButton
                  icon="pencil-outline"
                  accessibilityLabel={t('renters.form.edit')}
                  onPress={() =>
                    navigation.navigate('RenterForm', { renterId })
                  }
                />
              }
            />
          }
          footer={
            <Button
              icon="plus"
              label={t('rentals.add')}
              onPress={() => navigation.navigate('RentalForm', { renterId })}
            />
          }
        >
          <RentalRowList
            filter={{ renterId }}
            header={<RenterProfile summary={summary} />}
            footer={<DeleteRenterCard summary={summary} />}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
