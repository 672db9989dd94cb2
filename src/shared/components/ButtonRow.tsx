import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';

/** The last child fills the remaining width, and wraps to its own line when it does not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const styles = useThemedStyles(createStyles);
  const buttons = Children.toArray(children);

  return (
    <View style={styles.row}>
      {Children.map(buttons.slice(0, -1), button => (
        <View style={styles.sideAction}>{button}</View>
      ))}
      <View style={styles.mainAction}>{buttons.slice(-1)}</View>
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: 10,
      rowGap: spacing.sm,
    },
    sideAction: { flexGrow: 1 },
    mainAction: { flexGrow: 100, flexBasis: 170 },
  });
}
