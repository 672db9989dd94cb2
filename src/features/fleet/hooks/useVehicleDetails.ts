import type { UseQueryResult } from '@tanstack/react-query';

import type { RentalSummary, VehicleSummary } from '../../../domain/summaries';
import type { ZoneCondition } from '../../../services/fleet/conditionService';
import { useServices } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';

const LATEST_RENTALS_PAGE = { offset: 0, limit: 3 };

export interface VehicleDetails extends VehicleSummary {
  zones: ZoneCondition[];
  latestRentals: RentalSummary[];
  rentalCount: number;
}

export function useVehicleDetails(
  vehicleId: string,
): UseQueryResult<VehicleDetails> {
  const { condition, fleet, rentals } = useServices();

  return useLiveQuery(['vehicleDetails', vehicleId], async () => ({
    ...(await fleet.getVehicle(vehicleId)),
    zones: await condition.listZoneConditions(vehicleId),
    latestRentals: await rentals.listRentals(
      { vehicleId },
      LATEST_RENTALS_PAGE,
    ),
    rentalCount: await rentals.getRentalCount({ vehicleId }),
  }));
}
