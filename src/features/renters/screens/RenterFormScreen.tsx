import { useTranslation } from 'react-i18next';

import { toRenterFormValues } from '../../../domain/forms/renterForm';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useServices } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import type { ScreenProps } from '../../../shared/types/navigation';
import { RenterForm } from '../components/RenterForm';

export function RenterFormScreen({ route }: ScreenProps<'RenterForm'>) {
  const { t } = useTranslation();
  const { renters } = useServices();
  const { renterId, fullName, isForRental = false } = route.params ?? {};
  const query = useLiveQuery(['renterForm', route.key], async () =>
    toRenterFormValues(
      renterId ? (await renters.getRenter(renterId)).renter : { fullName },
    ),
  );

  return (
    <QueryScreen query={query} title={t('domain.renter')}>
      {defaultValues => (
        <RenterForm
          renterId={renterId}
          defaultValues={defaultValues}
          isForRental={isForRental}
        />
      )}
    </QueryScreen>
  );
}
