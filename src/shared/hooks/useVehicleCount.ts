import { useServices } from '../contexts';
import { useLiveQuery } from './useLiveQuery';

/** Undefined while it loads. */
export function useVehicleCount(filter: {
  isArchived: boolean;
}): number | undefined {
  const { fleet } = useServices();
  return useLiveQuery(['vehicleCount', filter], () =>
    fleet.getVehicleCount(filter),
  ).data;
}
