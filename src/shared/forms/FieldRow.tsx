import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';

const MIN_COLUMN_WIDTH = 150;

/** Two short fields side by side. They stack on a narrow phone and with large text. */
export function FieldRow({
  children: [firstField, secondField],
}: {
  children: [ReactNode, ReactNode];
}) {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const columnStyle = [
    styles.column,
    { flexBasis: MIN_COLUMN_WIDTH * fontScale },
  ];

  return (
    <View style={styles.row}>
      {!!firstField && <View style={columnStyle}>{firstField}</View>}
      {!!secondField && <View style={columnStyle}>{secondField}</View>}
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.md,
      rowGap: spacing.lg,
    },
    column: { flexGrow: 1, flexShrink: 1 },
  });
}
