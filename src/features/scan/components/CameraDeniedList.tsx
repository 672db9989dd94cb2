import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../shared/components/Banner';
import { EmptyState } from '../../../shared/components/EmptyState';
import { SearchField } from '../../../shared/components/SearchField';
import { useAdapters } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { VehicleList } from '../../../shared/lists/VehicleList';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

interface CameraDeniedListProps {
  onSelect: (vehicleId: string) => void;
}

export function CameraDeniedList({ onSelect }: CameraDeniedListProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useStackNavigation();
  const { device } = useAdapters();
  const [searchTerm, setSearchTerm] = useState('');
  const { runAction: openSettings } = useAction(() => device.openSettings());

  return (
    <VehicleList
      searchTerm={searchTerm}
      onSelect={({ vehicle }) => onSelect(vehicle.id)}
      header={
        <View style={styles.header}>
          <Banner
            icon="camera-off-outline"
            title={t('common.camera.deniedTitle')}
            message={t('scan.deniedMessage')}
            action={{ label: t('common.openSettings'), onPress: openSettings }}
          />
          <SearchField
            value={searchTerm}
            onChangeText={setSearchTerm}
            placeholder={t('fleet.search')}
          />
        </View>
      }
      emptyState={
        <EmptyState
          compact
          illustration="van"
          title={t('fleet.empty.title')}
          action={{
            label: t('fleet.add'),
            icon: 'plus',
            onPress: () => navigation.replace('VehicleForm'),
          }}
        />
      }
    />
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({ header: { gap: spacing.md } });
}
