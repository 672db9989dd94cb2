import { useState } from 'react';
import { useWindowDimensions, type TextProps } from 'react-native';

import {
  estimateTextWidth,
  findLongestWord,
  type EstimatedVariant,
} from '../theme/textWidth';
import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

export const MIN_FITTED_SCALE = 0.55;

interface FittedTextProps extends Pick<TextProps, 'role' | 'numberOfLines'> {
  variant: EstimatedVariant;
  tone?: ColorName;
  children: string;
}

/**
 * Shrinks until no word breaks or, on a single line, until all text fits. Unlike
 * `adjustsFontSizeToFit`, it keeps the line height. Its parent must stretch it.
 */
export function FittedText({
  variant,
  numberOfLines = 1,
  children,
  ...textProps
}: FittedTextProps) {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);

  const unbreakableText =
    numberOfLines === 1 ? children : findLongestWord(children);
  const textWidth =
    estimateTextWidth(unbreakableText, variant, theme) * fontScale;
  const overflows = availableWidth > 0 && availableWidth < textWidth;
  const scale = overflows
    ? Math.max(MIN_FITTED_SCALE / fontScale, availableWidth / textWidth)
    : 1;

  return (
    <AppText
      {...textProps}
      variant={variant}
      numberOfLines={numberOfLines}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
      style={{ fontSize: theme.text[variant].fontSize * scale }}
    >
      {children}
    </AppText>
  );
}
