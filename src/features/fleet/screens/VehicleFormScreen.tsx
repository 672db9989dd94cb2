import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useServices } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import type { ScreenProps } from '../../../shared/types/navigation';
import { VehicleForm } from '../components/VehicleForm';
import type { VehicleFormMode } from '../hooks/useVehicleForm';

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>) {
  const { t } = useTranslation();
  const { fleet } = useServices();
  const {
    vehicleId,
    sourceVehicleId,
    isForRental = false,
  } = route.params ?? {};

  async function loadMode(): Promise<VehicleFormMode> {
    if (vehicleId) {
      return { kind: 'edit', summary: await fleet.getVehicle(vehicleId) };
    }
    return sourceVehicleId
      ? { kind: 'duplicate', summary: await fleet.getVehicle(sourceVehicleId) }
      : { kind: 'create' };
  }
  const query = useLiveQuery(['vehicleForm', route.key], loadMode);

  return (
    <QueryScreen query={query} title={t('domain.vehicle')}>
      {mode => <VehicleForm mode={mode} isForRental={isForRental} />}
    </QueryScreen>
  );
}
