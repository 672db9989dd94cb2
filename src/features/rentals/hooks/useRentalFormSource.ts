import type { UseQueryResult } from '@tanstack/react-query';

import type { Pricing } from '../../../domain/defaultRates';
import { createDefaultPeriod } from '../../../domain/rentalPeriod';
import type { ReportSummary } from '../../../domain/summaries';
import type { RentalInput } from '../../../services/rentalService';
import { useAdapters, useServices } from '../../../shared/contexts';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import type { ScreenProps } from '../../../shared/types/navigation';

export interface RentalFormSource {
  rental: RentalInput;
  defaultPricing: Pricing;
  reports: ReportSummary[];
}

/** Loads the rental to edit, or proposes the values of a new one. */
export function useRentalFormSource({
  key,
  params = {},
}: ScreenProps<'RentalForm'>['route']): UseQueryResult<RentalFormSource> {
  const language = useLanguage();
  const { clock } = useAdapters();
  const { branding, fleet, rentals } = useServices();

  async function findDefaultVehicleId(): Promise<string | null> {
    if (params.vehicleId) {
      const { isArchived } = await fleet.getVehicle(params.vehicleId);
      return isArchived ? null : params.vehicleId;
    }
    const [first, second] = await fleet.listVehicles(
      { isArchived: false, searchTerm: '' },
      { offset: 0, limit: 2 },
    );
    return first && !second ? first.vehicle.id : null;
  }

  async function proposeRental(): Promise<RentalFormSource> {
    const { currency, rates } = await branding.getBranding();
    const vehicleId = await findDefaultVehicleId();
    const depositCents = vehicleId
      ? await rentals.findLatestDepositCents(vehicleId, currency)
      : null;
    return {
      rental: {
        vehicleId: vehicleId ?? '',
        renterId: params.renterId ?? '',
        ...createDefaultPeriod(clock.getTimeMs(), clock.getUtcOffsetMinutes),
        depositCents: depositCents ?? 0,
        currency,
        language,
        rates: null,
        notes: null,
      },
      defaultPricing: { currency, rates },
      reports: [],
    };
  }

  // `key` is constant when `params` change, so a new renter does not remount the form.
  return useLiveQuery(['rentalForm', key], () =>
    params.rentalId ? rentals.getRental(params.rentalId) : proposeRental(),
  );
}
