import { StyleSheet } from 'react-native';

import { getTint, type Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { Button, type ButtonAction } from './Button';

/** Pass it as the `floatingButton` of a `Screen`, which positions it. */
export function FloatingButton(action: ButtonAction) {
  const styles = useThemedStyles(createStyles);

  return <Button {...action} style={styles.button} />;
}

function createStyles({ color, radius }: Theme) {
  return StyleSheet.create({
    button: {
      paddingHorizontal: 18,
      borderRadius: radius.round,
      boxShadow: `0 6px 18px ${getTint(color.media, 0.3)}`,
    },
  });
}
