import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Illustration, type IllustrationName } from './Illustration';

const MAX_WIDTH = 318;
const ILLUSTRATION_SIZE = 230;
const COMPACT_ILLUSTRATION_SIZE = 132;
const MAX_WINDOW_HEIGHT_FRACTION = 0.275;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** A smaller illustration, for a sheet or one section of a screen. */
  compact?: boolean;
  /** Shown under `message`. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  compact = false,
  children,
}: EmptyStateProps) {
  const styles = useThemedStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  const size = Math.min(
    compact ? COMPACT_ILLUSTRATION_SIZE : ILLUSTRATION_SIZE,
    height * MAX_WINDOW_HEIGHT_FRACTION,
  );

  return (
    <View style={[styles.container, { maxWidth: MAX_WIDTH * fontScale }]}>
      <View style={styles.illustration}>
        <Illustration name={illustration} size={size} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {!!message && (
        <AppText tone="neutral" align="center">
          {message}
        </AppText>
      )}
      {children}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && (
        <Button
          {...secondaryAction}
          variant="secondary"
          style={!action && styles.action}
        />
      )}
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    container: {
      flexGrow: 1,
      width: '100%',
      alignSelf: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      paddingVertical: spacing.lg,
    },
    illustration: { alignItems: 'center', marginBottom: spacing.md },
    action: { marginTop: spacing.md },
  });
}
