import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { AppText } from './AppText';
import {
  CalendarDay,
  CalendarSelectionContext,
  type CalendarSelection,
} from './CalendarDay';

const MONDAY = 1;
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
        style={styles.calendar}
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
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { height: 24, flexDirection: 'row', alignItems: 'center' },
  weekday: { flex: 1 },
});
