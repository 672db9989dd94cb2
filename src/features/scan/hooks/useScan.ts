import { useState } from 'react';

import type { VehicleSummary } from '../../../domain/summaries';
import type { ScanResult } from '../../../services/fleet/fleetService';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

export type ForeignCodeKind = Exclude<ScanResult['kind'], 'vehicle'>;

/** Opens the rental of a scanned or chosen vehicle. Each screen that it opens replaces the scanner. */
export function useScan() {
  const { fleet } = useServices();
  const navigation = useStackNavigation();
  const [foreignCodeKind, setForeignCodeKind] =
    useState<ForeignCodeKind | null>(null);
  const [vehicleWithoutRental, setVehicleWithoutRental] =
    useState<VehicleSummary | null>(null);

  async function openCurrentRental(vehicleId: string): Promise<void> {
    setForeignCodeKind(null);
    const rentalId = await fleet.findCurrentRentalId(vehicleId);
    if (rentalId) {
      navigation.replace('Rental', { rentalId });
    } else {
      setVehicleWithoutRental(await fleet.getVehicle(vehicleId));
    }
  }

  const { runAction: selectVehicle } = useAction(openCurrentRental);
  const { runAction: resolveCode } = useAction(async (payload: string) => {
    const result = await fleet.resolveQrCode(payload);
    if (result.kind === 'vehicle') {
      await openCurrentRental(result.summary.vehicle.id);
    } else {
      setForeignCodeKind(result.kind);
    }
  });

  return {
    resolveCode,
    selectVehicle,
    foreignCodeKind,
    vehicleWithoutRental,
    resumeScanning: () => setVehicleWithoutRental(null),
  };
}
