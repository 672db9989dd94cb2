import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../shared/components/IconButton';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useServices } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { TextCard } from '../../../shared/report/TextCard';
import type { ScreenProps } from '../../../shared/types/navigation';
import { NextActionButton } from '../components/NextActionButton';
import { RentalActions } from '../components/RentalActions';
import { RentalParties } from '../components/RentalParties';
import { RentalTerms } from '../components/RentalTerms';
import { RentalTimeline } from '../components/RentalTimeline';

export function RentalScreen({ route, navigation }: ScreenProps<'Rental'>) {
  const { t } = useTranslation();
  const { rentals } = useServices();
  const { rentalId } = route.params;
  const query = useLiveQuery(['rentalDetails', rentalId], () =>
    rentals.getRental(rentalId),
  );

  return (
    <QueryScreen query={query} title={t('domain.rental')}>
      {details => (
        <Screen
          header={
            <ScreenHeader
              title={t('domain.rental')}
              onBack={navigation.goBack}
              trailing={
                <IconButton
                  icon="pencil-outline"
                  accessibilityLabel={t('rentals.form.edit')}
                  onPress={() =>
                    navigation.navigate('RentalForm', { rentalId })
                  }
                />
              }
            />
          }
          footer={<NextActionButton details={details} />}
        >
          <RentalParties summary={details} />
          <RentalTimeline details={details} />
          <RentalTerms details={details} />
          <TextCard
            title={t('rentals.notes')}
            text={details.rental.notes ?? ''}
          />
          <RentalActions details={details} />
        </Screen>
      )}
    </QueryScreen>
  );
}
