import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme, Tone } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface KeyValueRowProps {
  label: string;
  /** Text, or a non-interactive element such as a `Pill`. */
  value: ReactNode;
  tone?: Tone;
  /** A dense, regular-weight line, as in a table of amounts. */
  compact?: boolean;
  onPress?: () => void;
}

export function KeyValueRow({
  label,
  value,
  tone,
  compact = false,
  onPress,
}: KeyValueRowProps) {
  const styles = useThemedStyles(createStyles);
  const isText = typeof value === 'string' || typeof value === 'number';
  const content = (
    <View style={styles.pair}>
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
      {isText ? (
        <AppText
          variant={compact ? 'body' : 'bodyStrong'}
          tone={tone}
          style={[styles.value, compact && styles.compactValue]}
        >
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-right" size={20} tone="neutral" />
    </Touchable>
  ) : (
    <View style={[styles.row, compact && styles.compact]}>{content}</View>
  );
}

function createStyles({ size, spacing }: Theme) {
  return StyleSheet.create({
    row: {
      minHeight: size.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: 10,
    },
    compact: { minHeight: 30, paddingVertical: spacing.xs },
    pair: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
    },
    // With `flexShrink`, Yoga gives a row's only flexible child a basis of 0, so nothing wraps.
    label: { flexGrow: 1, maxWidth: '100%' },
    value: { flexShrink: 1 },
    // A wrapped value stays in the table's right-hand column.
    compactValue: { marginLeft: 'auto' },
  });
}
