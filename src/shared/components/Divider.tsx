import { StyleSheet, View } from 'react-native';

import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';

export function Divider() {
  const styles = useThemedStyles(createStyles);

  return <View style={styles.divider} />;
}

function createStyles({ color }: Theme) {
  return StyleSheet.create({
    divider: { height: 1, backgroundColor: color.outline },
  });
}
