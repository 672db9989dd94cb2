import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Theme, Tone } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 110;

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** The colour of `title`, `icon` and the chevron. */
  tone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  /** Wraps under the text when the row is narrow. With `onPress`, it must not be interactive. */
  trailing?: ReactNode;
  /** Interactive content, rendered outside the row's own touch target. */
  control?: ReactNode;
  chevron?: boolean;
  /** Further lines under `subtitle`. */
  children?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  tone,
  icon,
  leading,
  trailing,
  control,
  chevron = false,
  children,
  onPress,
  disabled,
  accessibilityLabel,
}: ListRowProps) {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'neutral'} />}
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong" tone={tone} numberOfLines={3}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="secondary" numberOfLines={4}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {trailing}
      </View>
      {chevron && <Icon name="chevron-right" size={22} tone={tone} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </View>
  );
}

function createStyles({ size, spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    content: {
      flex: 1,
      minHeight: size.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
    },
    // With `flexShrink`, Yoga gives a row's only flexible child a basis of 0, so nothing wraps.
    text: { flexGrow: 1, maxWidth: '100%' },
  });
}
