import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { Theme, Tone } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_ICONS } from './toneIcons';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

/** An icon and one sentence, such as a field's error or the reason for a disabled control. */
export function Notice({
  message,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
}: NoticeProps) {
  const styles = useThemedStyles(createStyles);

  // Neither system announces the `alert` role by itself.
  useEffect(() => {
    if (tone === 'danger') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [tone, message]);

  return (
    <View style={styles.notice}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText
        role={tone === 'danger' ? 'alert' : undefined}
        variant="secondary"
        tone={tone}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    message: { flexShrink: 1 },
  });
}
