import { StyleSheet, View } from 'react-native';

import type { Theme, Tone } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  tone?: Tone;
  /** Secondary text at the end of the line. */
  detail?: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

export function SectionHeader({
  title,
  tone,
  detail,
  action,
}: SectionHeaderProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.row, !action && styles.wrapping]}>
      <AppText role="heading" variant="label" tone={tone} style={styles.text}>
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="secondary" style={styles.text}>
          {detail}
        </AppText>
      )}
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="secondaryStrong" tone="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

function createStyles({ size, spacing }: Theme) {
  return StyleSheet.create({
    row: {
      minHeight: 20,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
    wrapping: { flexWrap: 'wrap', alignContent: 'center' },
    text: { flexShrink: 1 },
    // The negative margin extends the touch target into the gaps around the header.
    action: {
      minWidth: size.touchTarget,
      minHeight: size.touchTarget,
      marginVertical: -spacing.md,
      alignItems: 'flex-end',
      justifyContent: 'center',
    },
  });
}
