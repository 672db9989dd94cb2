import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../shared/components/QueryScreen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { EquipmentForm } from '../components/EquipmentForm';
import { useVehicleLayout } from '../hooks/useVehicleQueries';

export function EquipmentFormScreen({ route }: ScreenProps<'EquipmentForm'>) {
  const { t } = useTranslation();
  const query = useVehicleLayout(route.params.vehicleId);

  return (
    <QueryScreen query={query} title={t('domain.equipment')}>
      {layout => <EquipmentForm {...route.params} layout={layout} />}
    </QueryScreen>
  );
}
