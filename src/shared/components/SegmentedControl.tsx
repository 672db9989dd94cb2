import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { estimateTextWidth, findLongestWord } from '../theme/textWidth';
import type { Theme, Tone } from '../theme/theme';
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
  const { fontScale } = useWindowDimensions();
  // Four labels fit on one line of a narrow phone only at the smaller size.
  const labelVariant =
    useIsNarrowWindow() && options.length > 3 ? 'pill' : 'segment';

  function renderSegment(option: Segment<Value>) {
    const { label, icon, tone = 'primary' } = option;
    const isSelected = option.value === value;
    const contentTone = isSelected ? 'onPrimary' : 'neutral';
    const labelWidth =
      estimateTextWidth(findLongestWord(label), labelVariant, theme) *
      fontScale;
    const minWidth = Math.max(
      theme.size.touchTarget,
      labelWidth + (icon ? theme.size.icon : 0) + theme.spacing.md,
    );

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
