import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Theme, Tone } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { TONE_ICONS } from './toneIcons';

const ICON_SIZE = 20;

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

/** An outlined block for a state that needs attention. `Notice` is the inline form. */
export function Banner({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps) {
  const { color } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.banner, { borderColor: color[tone] }]}>
      <View style={[styles.icon, { height: ICON_SIZE * fontScale }]}>
        <Icon name={icon} size={ICON_SIZE} tone={tone} />
      </View>
      <View style={styles.body}>
        {!!title && (
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText
          role={tone === 'danger' ? 'alert' : undefined}
          variant="secondary"
          tone="onSurface"
        >
          {message}
        </AppText>
        {action && (
          <Button
            {...action}
            variant="text"
            tone={tone}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    banner: {
      flexDirection: 'row',
      gap: 10,
      padding: spacing.card,
      borderWidth: 1,
      borderRadius: radius.card,
      backgroundColor: color.surface,
    },
    icon: { justifyContent: 'center' },
    body: { flex: 1, gap: 2 },
    action: {
      alignSelf: 'flex-start',
      maxWidth: '100%',
      paddingHorizontal: 0,
      marginTop: -spacing.xs,
      marginBottom: -spacing.md,
    },
  });
}
