import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FULL_TANK_EIGHTHS } from '../../../../domain/limits';
import { formatEighths } from '../../../../i18n/numberFormat';
import { AppText } from '../../../../shared/components/AppText';
import { Touchable } from '../../../../shared/components/Touchable';
import type { Theme } from '../../../../shared/theme/theme';
import {
  useTheme,
  useThemedStyles,
} from '../../../../shared/theme/ThemeProvider';

const SCALE_LEVELS = ['empty', 'half', 'full'] as const;
const SCALE_ALIGNMENTS = {
  empty: 'left',
  half: 'center',
  full: 'right',
} as const;

interface FuelGaugeProps {
  label: string;
  eighths: number;
  onChange: (eighths: number) => void;
}

export function FuelGauge({ label, eighths, onChange }: FuelGaugeProps) {
  const { t } = useTranslation();
  const { color, isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const barValues = Array.from(
    { length: FULL_TANK_EIGHTHS },
    (_, index) => index + 1,
  );

  return (
    <View>
      {/* The bars are a shortcut for touch. Screen readers use the slider. */}
      <View aria-hidden style={styles.row}>
        {barValues.map(value => (
          <Touchable
            key={value}
            tabIndex={-1}
            hitSlop={{ top: 16 }}
            onPress={() => onChange(value)}
            style={[styles.bar, value <= eighths && styles.filledBar]}
          />
        ))}
      </View>
      <Slider
        tapToSeek
        accessibilityLabel={label}
        accessibilityValue={{ text: formatEighths(eighths) }}
        aria-valuemin={0}
        aria-valuemax={FULL_TANK_EIGHTHS}
        aria-valuenow={eighths}

        minimumValue={0}
        maximumValue={FULL_TANK_EIGHTHS}
        step={1}
        value={eighths}
        onValueChange={value => onChange(Math.round(value))}
        minimumTrackTintColor={color.primary}
        maximumTrackTintColor={color.outline}
        thumbTintColor={isDark ? color.onSurface : color.primary}
        thumbSize={28}
        style={styles.slider}
      />
      <View aria-hidden style={styles.row}>
        {SCALE_LEVELS.map(level => (
          <AppText
            key={level}
            variant="secondary"
            align={SCALE_ALIGNMENTS[level]}
            style={styles.scaleLabel}
          >
            {t(`domain.levelValue.${level}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function createStyles({ color, size, spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs },
    bar: {
      flex: 1,
      height: 32,
      borderRadius: 6,
      backgroundColor: color.surfaceRaised,
    },
    filledBar: { backgroundColor: color.primary },
    slider: { height: size.touchTarget },
    scaleLabel: { flex: 1 },
  });
}
