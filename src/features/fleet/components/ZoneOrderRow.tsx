import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { ZoneLayout } from '../../../domain/vehicleLayout';
import { translateZoneName } from '../../../i18n/domainText';
import { AppText } from '../../../shared/components/AppText';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

interface ZoneOrderRowProps extends ZoneLayout {
  zoneIndex: number;
  zoneCount: number;
}

export function ZoneOrderRow({
  zone,
  equipmentItems,
  zoneIndex,
  zoneCount,
}: ZoneOrderRowProps) {
  const { t } = useTranslation();
  const { layout } = useServices();
  const navigation = useStackNavigation();
  const name = translateZoneName(zone.name, useLanguage());

  const { runAction: moveZone } = useAction(async (targetIndex: number) => {
    await layout.moveZone(zone.id, targetIndex);
    AccessibilityInfo.announceForAccessibility(
      t('fleet.zones.moved', { name, position: targetIndex + 1, zoneCount }),
    );
  });

  return (
    <ListRow
      title={name}
      subtitle={
        equipmentItems.length > 0
          ? t('domain.itemCount', { count: equipmentItems.length })
          : t('fleet.equipment.none')
      }
      leading={
        <AppText
          variant="readingSmall"
          tone="neutral"
          align="center"
          style={styles.position}
        >
          {zoneIndex + 1}
        </AppText>
      }
      accessibilityLabel={t('fleet.zones.editNamed', { name })}
      onPress={() =>
        navigation.navigate('ZoneForm', {
          vehicleId: zone.vehicleId,
          zoneId: zone.id,
        })
      }
      control={
        <>
          <IconButton
            icon="arrow-up"
            accessibilityLabel={t('fleet.zones.moveUp', { name })}
            disabled={zoneIndex === 0}
            onPress={() => moveZone(zoneIndex - 1)}
          />
          <IconButton
            icon="arrow-down"
            accessibilityLabel={t('fleet.zones.moveDown', { name })}
            disabled={zoneIndex === zoneCount - 1}
            onPress={() => moveZone(zoneIndex + 1)}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ position: { minWidth: 20 } });
