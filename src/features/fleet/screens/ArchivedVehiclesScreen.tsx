import { useTranslation } from 'react-i18next';

import type { VehicleSummary } from '../../../domain/summaries';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Touchable } from '../../../shared/components/Touchable';
import { useServices } from '../../../shared/contexts';
import { usePagedQuery } from '../../../shared/hooks/usePagedQuery';
import { PagedList } from '../../../shared/lists/PagedList';
import { VehicleRow } from '../../../shared/lists/VehicleRow';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useRestoreVehicle } from '../hooks/useRestoreVehicle';

const FILTER = { isArchived: true, searchTerm: '' };

export function ArchivedVehiclesScreen({
  navigation,
}: ScreenProps<'ArchivedVehicles'>) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const { fleet } = useServices();
  const restoreVehicle = useRestoreVehicle();
  const query = usePagedQuery(['vehicles', FILTER], page =>
    fleet.listVehicles(FILTER, page),
  );

  function renderVehicle(summary: VehicleSummary) {
    const { vehicle } = summary;
    return (
      <Card>
        <Touchable
          onPress={() =>
            navigation.navigate('Vehicle', { vehicleId: vehicle.id })
          }
        >
          <VehicleRow summary={summary} />
        </Touchable>
        <Button
          compact
          variant="secondary"
          icon="archive-arrow-up-outline"
          label={t('fleet.archive.restore')}
          accessibilityLabel={t('fleet.archive.restoreNamed', {
            name: vehicle.name,
          })}
          onPress={() => restoreVehicle(vehicle)}
        />
      </Card>
    );
  }

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader
          title={t('fleet.archive.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <PagedList
        query={query}
        gap={spacing.md}
        getKey={({ vehicle }) => vehicle.id}
        renderItem={renderVehicle}
        emptyState={
          <EmptyState
            illustration="allDone"
            title={t('fleet.archive.emptyTitle')}
            message={t('fleet.archive.emptyMessage')}
            action={{
              label: t('fleet.archive.backToFleet'),
              onPress: navigation.goBack,
            }}
          />
        }
      />
    </Screen>
  );
}
