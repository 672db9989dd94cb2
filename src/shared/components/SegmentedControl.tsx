import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { estimateTextWidth, findLongestWord } from '../theme/textWidth';
import { MAX_CONTROL_FONT_SCALE, type Theme, type Tone } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_SIZE = 18;
const TRACK_INSET = 3;

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** The fill while selected. Defaults to `primary`. */
  tone?: Tone;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  const theme = useTheme();
  const styles = useThemedStyles(createStyles);
  const { fontScale, width } = useWindowDimensions();
  const labelScale = Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  // Four labels fit on one line of a narrow phone only at the smaller size.
  const labelVariant =
    useIsNarrowWindow() && options.length > 3 ? 'pill' : 'segment';
  const rowWidth = options.reduce(
    (total, option) => total + estimateSegmentWidth(option),
    0,
  );
  // Four segments that overflow a line wrap as two and two, not three and one.
  const isGrid =
    options.length === 4 && rowWidth > width - 2 * theme.spacing.gutter;

  function estimateSegmentWidth({ label, icon }: Segment<Value>): number {
    const labelWidth = estimateTextWidth(
      findLongestWord(label),
      labelVariant,
      theme,
    );
    return Math.max(
      theme.size.touchTarget,
      (labelWidth + theme.spacing.md) * labelScale +
        (icon ? theme.size.icon : 0),
    );
  }

  function renderSegment(option: Segment<Value>) {
    const { label, icon, tone = 'primary' } = option;
    const isSelected = option.value === value;
    const contentTone = isSelected ? 'onPrimary' : 'neutral';
    const minWidth = isGrid ? '50%' : estimateSegmentWidth(option);

    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => onChange(option.value)}
        style={[styles.target, { minWidth }]}
      >
        <View
          style={[
            styles.segment,
            isSelected && { backgroundColor: theme.color[tone] },
          ]}
        >
          {icon && <Icon name={icon} size={ICON_SIZE} tone={contentTone} />}
          <AppText
            variant={labelVariant}
            tone={contentTone}
            align="center"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.track}
    >
      {options.map(renderSegment)}
    </View>
  );
}

function createStyles({ color, radius, size, spacing }: Theme) {
  return StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: radius.button,
      backgroundColor: color.surfaceRaised,
    },
    target: { flex: 1, minHeight: size.field, padding: TRACK_INSET },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radius.button - TRACK_INSET,
    },
    label: { flexShrink: 1 },
  });
}
