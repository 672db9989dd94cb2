import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { NumberGrid } from './NumberGrid';
import { Stepper } from './Stepper';

const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface TimePickerProps {
  /** `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
}

export function TimePicker({ time, onChange }: TimePickerProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const hourLabel = t('common.calendar.hour');
  const minuteLabel = t('common.calendar.minute');

  function changeTime(nextHour: number, nextMinute: number) {
    onChange(`${formatTwoDigits(nextHour)}:${formatTwoDigits(nextMinute)}`);
  }

  return (
    <View style={styles.picker}>
      <NumberGrid
        accessibilityLabel={hourLabel}
        numbers={HOURS}
        columnCount={6}
        value={hour}
        formatLabel={formatTwoDigits}
        formatAccessibilityLabel={value =>
          `${hourLabel} ${formatTwoDigits(value)}`
        }
        onSelect={value => changeTime(value, minute)}
      />
      <View style={styles.minuteHeader}>
        <AppText variant="label">{minuteLabel}</AppText>
        <Stepper
          accessibilityLabel={minuteLabel}
          value={minute}
          max={59}
          onChange={value => changeTime(hour, value)}
        />
      </View>
      <NumberGrid
        accessibilityLabel={minuteLabel}
        numbers={MINUTES}
        columnCount={6}
        value={minute}
        formatLabel={value => `:${formatTwoDigits(value)}`}
        formatAccessibilityLabel={value =>
          `${minuteLabel} ${formatTwoDigits(value)}`
        }
        onSelect={value => changeTime(hour, value)}
      />
    </View>
  );
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    picker: { gap: spacing.lg },
    minuteHeader: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
  });
}
