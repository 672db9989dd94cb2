import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName, TextVariant } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `neutral` for `secondary` and `label`, otherwise to `onSurface`. */
  tone?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  tone,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  const isMuted = variant === 'secondary' || variant === 'label';
  const color = theme.color[tone ?? (isMuted ? 'neutral' : 'onSurface')];

  return (
    <Text
      {...textProps}
      style={[theme.text[variant], { color, textAlign: align }, style]}
    />
  );
}
