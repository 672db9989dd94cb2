import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../shared/components/QueryScreen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { RentalForm } from '../components/RentalForm';
import { useRentalFormSource } from '../hooks/useRentalFormSource';

export function RentalFormScreen({ route }: ScreenProps<'RentalForm'>) {
  const { t } = useTranslation();
  const query = useRentalFormSource(route);

  return (
    <QueryScreen query={query} title={t('domain.rental')}>
      {source => <RentalForm {...route.params} source={source} />}
    </QueryScreen>
  );
}
