import type { ReactElement } from 'react';

import type { VehicleSummary } from '../../domain/summaries';
import { Card } from '../components/Card';
import { useServices } from '../contexts';
import { usePagedQuery } from '../hooks/usePagedQuery';
import { useTheme } from '../theme/ThemeProvider';
import { NoSearchResults } from './NoSearchResults';
import { PagedList } from './PagedList';
import { VehicleRow } from './VehicleRow';

interface VehicleListProps {
  searchTerm: string;
  onSelect: (summary: VehicleSummary) => void;
  header?: ReactElement;
  /** Shown when the fleet has no vehicle. */
  emptyState: ReactElement;
  hasFloatingButton?: boolean;
}

/** The vehicles that are not archived. */
export function VehicleList({
  searchTerm,
  onSelect,
  emptyState,
  ...listProps
}: VehicleListProps) {
  const { spacing } = useTheme();
  const { fleet } = useServices();
  const filter = { isArchived: false, searchTerm };
  const query = usePagedQuery(['vehicles', filter], page =>
    fleet.listVehicles(filter, page),
  );

  return (
    <PagedList
      {...listProps}
      query={query}
      scrollResetKey={searchTerm}
      gap={spacing.md}
      getKey={({ vehicle }) => vehicle.id}
      renderItem={summary => (
        <Card onPress={() => onSelect(summary)}>
          <VehicleRow summary={summary} />
        </Card>
      )}
      emptyState={
        searchTerm === '' ? (
          emptyState
        ) : (
          <NoSearchResults searchTerm={searchTerm} />
        )
      }
    />
  );
}
