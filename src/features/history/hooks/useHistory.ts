import { useState } from 'react';

import type { Renter } from '../../../domain/entities/renter';
import type { ReportType } from '../../../domain/entities/report';
import type { Vehicle } from '../../../domain/entities/vehicle';
import type { ReportFilter } from '../../../domain/summaries';
import type { DateRange } from '../../../shared/components/DateRangeSheet';
import { useServices } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { usePagedQuery } from '../../../shared/hooks/usePagedQuery';

export interface HistoryFilters {
  vehicle: Vehicle | null;
  renter: Renter | null;
  type: ReportType | null;
  dates: DateRange | null;
}

const NO_FILTERS: HistoryFilters = {
  vehicle: null,
  renter: null,
  type: null,
  dates: null,
};

export function useHistory() {
  const { reports } = useServices();
  const [searchTerm, setSearchTerm] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const reportFilter: ReportFilter = {
    searchTerm,
    vehicleId: filters.vehicle?.id,
    renterId: filters.renter?.id,
    type: filters.type ?? undefined,
    fromDate: filters.dates?.startDate,
    toDate: filters.dates?.endDate,
  };
  const query = usePagedQuery(['history', reportFilter], page =>
    reports.searchReports(reportFilter, page),
  );
  const { data: hasNoReports = false } = useLiveQuery(
    ['latestReport'],
    () => reports.searchReports({}, { offset: 0, limit: 1 }),
    latestReports => latestReports.length === 0,
  );

  function changeFilters(changes: Partial<HistoryFilters>) {
    setFilters(current => ({ ...current, ...changes }));
  }

  function showAllReports() {
    setSearchTerm('');
    setFilters(NO_FILTERS);
  }

  return {
    query,
    searchTerm,
    filters,
    filterKey: JSON.stringify(reportFilter),
    hasNoReports,
    setSearchTerm,
    changeFilters,
    showAllReports,
  };
}
