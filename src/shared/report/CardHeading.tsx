import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';

interface CardHeadingProps {
  title: string;
  /** A pill or a value. It wraps under `title` when the card is narrow. */
  children?: ReactNode;
}

export function CardHeading({ title, children }: CardHeadingProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.row}>
      <AppText role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
    },
    // With `flexShrink`, Yoga gives a row's only flexible child a basis of 0, so nothing wraps.
    title: { flexGrow: 1, maxWidth: '100%' },
  });
}
