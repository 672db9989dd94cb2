import { useState } from 'react';

import {
  RENTAL_STATUSES,
  type RentalStatus,
} from '../../../domain/entities/rental';
import { useServices } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { usePagedQuery } from '../../../shared/hooks/usePagedQuery';

/** Shows the first status that has a rental, until the user selects one. */
export function useRentalList() {
  const { rentals } = useServices();
  const [selectedStatus, selectStatus] = useState<RentalStatus | null>(null);

  async function findFirstUsedStatus(): Promise<RentalStatus | null> {
    for (const candidate of RENTAL_STATUSES) {
      const [summary] = await rentals.listRentals(
        { status: candidate },
        { offset: 0, limit: 1 },
      );
      if (summary) {
        return candidate;
      }
    }
    return null;
  }

  const { data: firstUsedStatus } = useLiveQuery(
    ['firstUsedRentalStatus'],
    findFirstUsedStatus,
  );
  const status = selectedStatus ?? firstUsedStatus ?? 'planned';
  const query = usePagedQuery(['rentals', { status }], page =>
    rentals.listRentals({ status }, page),
  );

  return {
    query,
    status,
    selectStatus,
    hasNoRentals: firstUsedStatus === null,
  };
}
