import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';

export function StatRow({ children }: { children: ReactNode }) {
  const styles = useThemedStyles(createStyles);

  return <View style={styles.row}>{children}</View>;
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  });
}
