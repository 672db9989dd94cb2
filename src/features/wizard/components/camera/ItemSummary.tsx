import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { EquipmentEntry } from '../../../../domain/entities/reportEntries';
import { isEquipmentComplete } from '../../../../domain/equipmentStatus';
import { describeEquipmentState } from '../../../../i18n/entryText';
import { AppText } from '../../../../shared/components/AppText';
import { Icon } from '../../../../shared/components/Icon';
import { Touchable } from '../../../../shared/components/Touchable';
import type { Theme } from '../../../../shared/theme/theme';
import { useThemedStyles } from '../../../../shared/theme/ThemeProvider';

const MAX_WINDOW_HEIGHT_FRACTION = 0.15;

interface ItemSummaryProps {
  items: EquipmentEntry[];
  onPress: () => void;
}

/** Names every item and count that the next button confirms. A long list scrolls. */
export function ItemSummary({ items, onPress }: ItemSummaryProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;

  function describeItem(item: EquipmentEntry): string {
    return isEquipmentComplete(item)
      ? `${item.qty}\u00a0×\u00a0${item.nameSnapshot}`
      : `${item.nameSnapshot} (${describeEquipmentState(item, { t })})`;
  }

  return (
    <ScrollView persistentScrollbar style={[styles.list, { maxHeight }]}>
      <Touchable onPress={() => onPress()} style={styles.row}>
        <Icon name="clipboard-check-outline" size={20} tone="neutral" />
        <AppText variant="secondary" style={styles.text}>
          {items.map((item, index) => (
            <Fragment key={item.id}>
              {index > 0 && ', '}
              <AppText
                variant="secondary"
                tone={isEquipmentComplete(item) ? 'onSurface' : 'warning'}
              >
                {describeItem(item)}
              </AppText>
            </Fragment>
          ))}
        </AppText>
        <Icon name="chevron-right" size={20} tone="neutral" />
      </Touchable>
    </ScrollView>
  );
}

function createStyles({ color, radius, size, spacing }: Theme) {
  return StyleSheet.create({
    list: {
      flexGrow: 0,
      borderRadius: radius.field,
      backgroundColor: color.surface,
    },
    row: {
      minHeight: size.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.sm,
      paddingLeft: spacing.md,
    },
    text: { flex: 1 },
  });
}
