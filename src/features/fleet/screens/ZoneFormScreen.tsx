import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../shared/components/QueryScreen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { ZoneForm } from '../components/ZoneForm';
import { useVehicleLayout } from '../hooks/useVehicleQueries';

export function ZoneFormScreen({ route }: ScreenProps<'ZoneForm'>) {
  const { t } = useTranslation();
  const query = useVehicleLayout(route.params.vehicleId);

  return (
    <QueryScreen query={query} title={t('fleet.field.zone')}>
      {layout => <ZoneForm {...route.params} layout={layout} />}
    </QueryScreen>
  );
}
