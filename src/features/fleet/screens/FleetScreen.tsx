import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FloatingButton } from '../../../shared/components/FloatingButton';
import { Screen } from '../../../shared/components/Screen';
import { SearchField } from '../../../shared/components/SearchField';
import { TabHeader } from '../../../shared/components/TabHeader';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useVehicleCount } from '../../../shared/hooks/useVehicleCount';
import { VehicleList } from '../../../shared/lists/VehicleList';

export function FleetScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [searchTerm, setSearchTerm] = useState('');
  const hasVehicles = !!useVehicleCount({ isArchived: false });
  const archivedCount = useVehicleCount({ isArchived: true }) ?? 0;
  const addAction: ButtonAction = {
    label: t('fleet.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('VehicleForm'),
  };

  return (
    <Screen
      layout="fixed"
      header={
        <TabHeader
          title={t('domain.tab.fleet')}
          trailing={
            archivedCount > 0 && (
              <Chip
                variant="action"
                tone="neutral"
                icon="archive-outline"
                label={t('fleet.archive.open', { archivedCount })}
                onPress={() => navigation.navigate('ArchivedVehicles')}
              />
            )
          }
        >
          {hasVehicles && (
            <SearchField
              value={searchTerm}
              onChangeText={setSearchTerm}
              placeholder={t('fleet.search')}
            />
          )}
        </TabHeader>
      }
      floatingButton={hasVehicles && <FloatingButton {...addAction} />}
    >
      <VehicleList
        searchTerm={hasVehicles ? searchTerm : ''}
        hasFloatingButton={hasVehicles}
        onSelect={({ vehicle }) =>
          navigation.navigate('Vehicle', { vehicleId: vehicle.id })
        }
        emptyState={
          <EmptyState
            illustration="van"
            title={
              archivedCount > 0
                ? t('fleet.empty.allArchived')
                : t('fleet.empty.title')
            }
            message={t('fleet.empty.message')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
