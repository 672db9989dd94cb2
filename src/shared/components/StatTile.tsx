import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { estimateTextWidth, findLongestWord } from '../theme/textWidth';
import type { Theme, Tone } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Card } from './Card';

const MIN_VALUE_SCALE = 0.55;
const HORIZONTAL_INSET = 26;

interface StatTileProps {
  label: string;
  value: string;
  /** The unit or a short remark under `value`. */
  caption?: string;
  tone?: Tone;
}

/** A child of `StatRow`. A long `value` shrinks to fit, and a long `label` widens the tile. */
export function StatTile({ label, value, caption, tone }: StatTileProps) {
  const theme = useTheme();
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const [contentWidth, setContentWidth] = useState(Infinity);

  const valueWidth = estimateTextWidth(value, 'reading', theme) * fontScale;
  const labelWidth =
    estimateTextWidth(findLongestWord(label), 'label', theme) * fontScale;
  const minWidth =
    Math.max(labelWidth, valueWidth * MIN_VALUE_SCALE) + HORIZONTAL_INSET;
  const valueScale =
    contentWidth < valueWidth
      ? Math.max(MIN_VALUE_SCALE, contentWidth / valueWidth)
      : 1;

  return (
    <Card style={[styles.tile, { minWidth }]}>
      <View
        accessible
        onLayout={event => setContentWidth(event.nativeEvent.layout.width)}
      >
        <AppText variant="label">{label}</AppText>
        <AppText
          variant="reading"
          tone={tone}
          style={{ fontSize: theme.text.reading.fontSize * valueScale }}
        >
          {value}
        </AppText>
        {!!caption && <AppText variant="secondary">{caption}</AppText>}
      </View>
    </Card>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({ tile: { flex: 1, padding: spacing.md } });
}
