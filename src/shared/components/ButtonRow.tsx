import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';

const MIN_MAIN_WIDTH = 170;
/** Padding does not scale with the text, so the width grows less than the font. */
const MAX_WIDTH_SCALE = 1.25;

/** The last child fills the remaining width, and wraps to its own line when it does not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_MAIN_WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE);
  const buttons = Children.toArray(children);

  return (
    <View style={styles.row}>
      {Children.map(buttons.slice(0, -1), button => (
        <View style={styles.sideAction}>{button}</View>
      ))}
      <View style={[styles.mainAction, { flexBasis }]}>
        {buttons.slice(-1)}
      </View>
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 10,
      rowGap: spacing.sm,
    },
    sideAction: { flexGrow: 1 },
    mainAction: { flexGrow: 100 },
  });
}
