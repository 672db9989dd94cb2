import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

/** A line over the top of a photo. Touches pass through it. */
export function PhotoCaption({ text }: { text: string }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.caption}>
      <AppText variant="pill" tone="onMedia" align="center">
        {text}
      </AppText>
    </View>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    caption: {
      pointerEvents: 'none',
      position: 'absolute',
      top: spacing.md,
      alignSelf: 'center',
      maxWidth: '90%',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.card,
      backgroundColor: color.mediaOverlay,
    },
  });
}
