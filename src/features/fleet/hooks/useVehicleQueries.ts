import { useServices } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';

export function useVehicle(vehicleId: string) {
  const { fleet } = useServices();
  return useLiveQuery(['vehicle', vehicleId], () =>
    fleet.getVehicle(vehicleId),
  );
}

export function useVehicleLayout(vehicleId: string) {
  const { layout } = useServices();
  return useLiveQuery(['vehicleLayout', vehicleId], () =>
    layout.getLayout(vehicleId),
  );
}

export function useDamageHistory(vehicleId: string) {
  const { condition } = useServices();
  return useLiveQuery(['damageHistory', vehicleId], () =>
    condition.listDamageHistory(vehicleId),
  );
}
