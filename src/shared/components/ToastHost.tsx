import { useContext, useEffect, useId } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { useAnimatedTarget } from '../hooks/useAnimatedTarget';
import { getTint, type Theme } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ToastHostContext, type Toast } from './ToastProvider';
import { TONE_ICONS } from './toneIcons';

/** Renders the current toast while it is the most recently mounted host. */
export function ToastHost() {
  const hostId = useId();
  const { toast, activeHostId, registerHost } =
    useContext(ToastHostContext) ?? {};

  useEffect(() => registerHost?.(hostId), [registerHost, hostId]);

  return toast && activeHostId === hostId ? (
    <ToastMessage key={toast.message} {...toast} />
  ) : null;
}

function ToastMessage({ message, tone }: Toast) {
  const { color } = useTheme();
  const styles = useThemedStyles(createStyles);
  const translateY = useAnimatedTarget(1).interpolate({
    inputRange: [0, 1],
    outputRange: [12, 0],
  });

  return (
    <Animated.View
      role="status"
      style={[
        styles.toast,
        { borderColor: color[tone], transform: [{ translateY }] },
      ]}
    >
      <Icon name={TONE_ICONS[tone]} size={20} tone={tone} />
      <AppText variant="secondaryStrong" style={styles.message}>
        {message}
      </AppText>
    </Animated.View>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    toast: {
      pointerEvents: 'none',
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      padding: spacing.card,
      borderWidth: 1,
      borderRadius: radius.button,
      backgroundColor: color.surfaceRaised,
      boxShadow: `0 6px 18px ${getTint(color.media, 0.25)}`,
    },
    message: { flex: 1 },
  });
}
