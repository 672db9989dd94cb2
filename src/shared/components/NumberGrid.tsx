import { StyleSheet, View } from 'react-native';

import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface NumberGridProps {
  accessibilityLabel: string;
  numbers: readonly number[];
  columnCount: number;
  value: number;
  formatLabel: (value: number) => string;
  formatAccessibilityLabel?: (value: number) => string;
  onSelect: (value: number) => void;
}

/** A single choice among years, months, hours or minutes. */
export function NumberGrid({
  accessibilityLabel,
  numbers,
  columnCount,
  value,
  formatLabel,
  formatAccessibilityLabel = formatLabel,
  onSelect,
}: NumberGridProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.grid}>
      {numbers.map(number => (
        <Touchable
          key={number}
          role="radio"
          aria-label={formatAccessibilityLabel(number)}
          aria-checked={number === value}
          onPress={() => onSelect(number)}
          style={[
            styles.target,
            { width: `${Math.floor(1000 / columnCount) / 10}%` },
          ]}
        >
          <View style={[styles.cell, number === value && styles.selected]}>
            <AppText
              variant="bodyStrong"
              tone={number === value ? 'onPrimary' : 'onSurface'}
            >
              {formatLabel(number)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

function createStyles({ color, radius, size }: Theme) {
  return StyleSheet.create({
    grid: {
      flexGrow: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'stretch',
      margin: -2,
    },
    target: { minHeight: size.touchTarget, padding: 2 },
    cell: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.field,
      backgroundColor: color.surfaceRaised,
    },
    selected: { backgroundColor: color.primary },
  });
}
