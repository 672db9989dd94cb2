import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';

interface HeaderLayoutProps {
  leading?: ReactNode;
  heading: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** The layout shared by the headers of screens, tabs and sheets. */
export function HeaderLayout({
  leading,
  heading,
  trailing,
  children,
}: HeaderLayoutProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {leading}
        <View style={styles.heading}>{heading}</View>
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {children}
    </View>
  );
}

function createStyles({ size, spacing }: Theme) {
  return StyleSheet.create({
    header: {
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
    },
    row: {
      minHeight: size.touchTarget,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      columnGap: spacing.md,
    },
    heading: { flexGrow: 1, flexBasis: 88 },
    trailing: {
      marginLeft: 'auto',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
  });
}
