import { StyleSheet, View } from 'react-native';

import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';

export function Plate({ plate }: { plate: string }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.plate}>
      <View style={styles.band} />
      <View style={styles.face}>
        <AppText variant="plate" tone="onPaper" numberOfLines={1}>
          {plate}
        </AppText>
      </View>
    </View>
  );
}

function createStyles({ color, radius }: Theme) {
  return StyleSheet.create({
    plate: { flexDirection: 'row', maxWidth: '100%' },
    band: {
      width: 7,
      borderTopLeftRadius: radius.badge,
      borderBottomLeftRadius: radius.badge,
      backgroundColor: color.plateBand,
    },
    face: {
      flexShrink: 1,
      paddingHorizontal: 6,
      borderWidth: 1,
      borderLeftWidth: 0,
      borderColor: color.plateOutline,
      borderTopRightRadius: radius.badge,
      borderBottomRightRadius: radius.badge,
      backgroundColor: color.paper,
    },
  });
}
