import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { formatCalendarDate } from '../../i18n/dateFormat';
import { useLanguage } from '../hooks/useLanguage';
import { getTint, type Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const DAY_SIZE = 40;

/** Every date is `YYYY-MM-DD`, so dates compare as strings. */
export interface CalendarSelection {
  today: string;
  startDate: string | null;
  /** The last day of a range. */
  endDate?: string | null;
  minDate?: string;
  onSelectDate: (date: string) => void;
}

/** `Calendar` instantiates `dayComponent` itself and forwards no custom props. */
export const CalendarSelectionContext = createContext<CalendarSelection | null>(
  null,
);

export function CalendarDay({ date }: { date?: DateData }) {
  const language = useLanguage();
  const styles = useThemedStyles(createStyles);
  const selection = useContext(CalendarSelectionContext);
  if (!date || !selection) {
    return null;
  }

  const { dateString } = date;
  const { today, startDate, endDate, minDate = dateString } = selection;
  const isSelected = dateString === startDate || dateString === endDate;
  const isInRange =
    !!startDate &&
    !!endDate &&
    startDate <= dateString &&
    dateString <= endDate;
  const isToday = dateString === today;

  return (
    <Touchable
      role="radio"
      aria-label={formatCalendarDate(dateString, 'date', language)}
      aria-checked={isSelected}
      disabled={dateString < minDate}
      onPress={() => selection.onSelectDate(dateString)}
      style={styles.target}
    >
      {isInRange && (
        <View
          style={[
            styles.range,
            dateString === startDate && styles.rangeStart,
            dateString === endDate && styles.rangeEnd,
          ]}
        />
      )}
      <View
        style={[
          styles.day,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant={isSelected || isToday ? 'bodyStrong' : 'body'}
          tone={isSelected ? 'onPrimary' : 'onSurface'}
          maxFontSizeMultiplier={1.5}
        >
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
}

function createStyles({ color, size }: Theme) {
  return StyleSheet.create({
    target: {
      height: size.touchTarget,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
    },
    range: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: DAY_SIZE,
      backgroundColor: getTint(color.primary),
    },
    rangeStart: { left: '50%' },
    rangeEnd: { right: '50%' },
    day: {
      width: DAY_SIZE,
      height: DAY_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: DAY_SIZE / 2,
    },
    today: { borderWidth: 1, borderColor: color.primary },
    selected: { backgroundColor: color.primary },
  });
}
