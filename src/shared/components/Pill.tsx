import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getTint, type Theme, type Tone } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Pill({
  label,
  tone = 'neutral',
  icon,
  trailingIcon,
  style,
}: PillProps) {
  const { color, size } = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.container}>
      <View
        style={[styles.pill, { backgroundColor: getTint(color[tone]) }, style]}
      >
        {icon && <Icon name={icon} size={size.iconSmall} tone={tone} />}
        <AppText
          variant="pill"
          tone={tone}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && (
          <Icon name={trailingIcon} size={size.iconSmall} tone={tone} />
        )}
      </View>
    </View>
  );
}

function createStyles({ radius, spacing }: Theme) {
  return StyleSheet.create({
    // Keeps the pill at its content width in both row and column parents.
    container: { flexDirection: 'row', maxWidth: '100%' },
    pill: {
      minHeight: 28,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radius.round,
    },
    label: { flexShrink: 1 },
  });
}
