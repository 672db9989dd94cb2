import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import {
  CalendarDay,
  CalendarSelectionContext,
  type CalendarSelection,
} from './CalendarDay';

const MONDAY = 1;
const DAYS_PER_WEEK = 7;
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

interface CalendarMonthProps {
  /** Any `YYYY-MM-DD` date of the month to show. */
  monthDate: string;
  selection: CalendarSelection;
}

export function CalendarMonth({ monthDate, selection }: CalendarMonthProps) {
  const { size, spacing } = useTheme();
  const { width } = useWindowDimensions();
  // On a narrow phone, the grid extends into the sheet's gutters to keep the days' touch targets wide.
  const gridWidth = Math.max(
    width - 2 * spacing.gutter,
    Math.min(width - spacing.xs, DAYS_PER_WEEK * size.touchTarget),
  );

  return (
    <CalendarSelectionContext value={selection}>
      <Calendar
        key={monthDate}
        current={monthDate}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={[styles.calendar, { width: gridWidth }]}
      />
    </CalendarSelectionContext>
  );
}

/** The library's own header reads one global locale, which a nested language cannot override. */
function WeekdayHeader() {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={styles.weekdays}>
      {t('common.calendar.weekdays', { returnObjects: true }).map(weekday => (
        <AppText
          key={weekday}
          variant="label"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.weekday}
        >
          {weekday}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center', paddingLeft: 0, paddingRight: 0 },
  weekdays: { height: 24, flexDirection: 'row', alignItems: 'center' },
  weekday: { flex: 1 },
});
