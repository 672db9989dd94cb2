import type { UseQueryResult } from '@tanstack/react-query';

import type { RentalStatus } from '../../../domain/entities/rental';
import type { RentalSummary, VehicleSummary } from '../../../domain/summaries';
import type { ZoneCondition } from '../../../services/fleet/conditionService';
import { useServices } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';

const MAX_RENTAL_COUNT = 3;
const STATUS_ORDER: RentalStatus[] = [
  'active',
  'planned',
  'closed',
  'cancelled',
];

export interface VehicleDetails extends VehicleSummary {
  zones: ZoneCondition[];
  /** The active rental, then the next planned ones, then the latest past ones. */
  nearestRentals: RentalSummary[];
  rentalCount: number;
}

export function useVehicleDetails(
  vehicleId: string,
): UseQueryResult<VehicleDetails> {
  const { condition, fleet, rentals } = useServices();

  async function listNearestRentals(): Promise<RentalSummary[]> {
    const page = { offset: 0, limit: MAX_RENTAL_COUNT };
    const rentalsByStatus = await Promise.all(
      STATUS_ORDER.map(status =>
        rentals.listRentals({ vehicleId, status }, page),
      ),
    );
    return rentalsByStatus.flat().slice(0, MAX_RENTAL_COUNT);
  }

  return useLiveQuery(['vehicleDetails', vehicleId], async () => ({
    ...(await fleet.getVehicle(vehicleId)),
    zones: await condition.listZoneConditions(vehicleId),
    nearestRentals: await listNearestRentals(),
    rentalCount: await rentals.getRentalCount({ vehicleId }),
  }));
}
