import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { estimateTextWidth, findLongestWord } from '../theme/textWidth';
import type { Theme, Tone } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Card } from './Card';
import { FittedText, MIN_FITTED_SCALE } from './FittedText';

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

  const valueWidth = estimateTextWidth(value, 'reading', theme) * fontScale;
  const labelWidth =
    estimateTextWidth(findLongestWord(label), 'label', theme) * fontScale;
  const minWidth =
    Math.max(labelWidth, valueWidth * MIN_FITTED_SCALE) + HORIZONTAL_INSET;

  return (
    <Card style={[styles.tile, { minWidth }]}>
      <View accessible>
        <AppText variant="label">{label}</AppText>
        <FittedText variant="reading" tone={tone}>
          {value}
        </FittedText>
        {!!caption && <AppText variant="secondary">{caption}</AppText>}
      </View>
    </Card>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({ tile: { flex: 1, padding: spacing.md } });
}
