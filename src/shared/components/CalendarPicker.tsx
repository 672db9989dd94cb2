import moment from 'moment/moment.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCalendarDate } from '../../i18n/dateFormat';
import { useLanguage } from '../hooks/useLanguage';
import { Button } from './Button';
import type { CalendarSelection } from './CalendarDay';
import { CalendarMonth } from './CalendarMonth';
import { IconButton } from './IconButton';
import { NumberGrid } from './NumberGrid';

const YEARS_PER_PAGE = 20;
const MONTH_INDEXES = Array.from({ length: 12 }, (_, index) => index);
const MONTHS_PER_PAGE = { days: 1, months: 12, years: 12 * YEARS_PER_PAGE };

type CalendarView = keyof typeof MONTHS_PER_PAGE;

/** A month of days. Pressing its title opens the years, then the months. */
export function CalendarPicker(selection: CalendarSelection) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [view, setView] = useState<CalendarView>('days');
  const [month, setMonth] = useState(() =>
    moment.utc(selection.startDate ?? selection.today).startOf('month'),
  );
  const monthDate = month.toISOString().slice(0, 10);
  const monthNames = t('common.calendar.months', { returnObjects: true });
  const monthTitle = formatCalendarDate(monthDate, 'monthYear', language);
  const firstYear = month.year() - (month.year() % YEARS_PER_PAGE);

  function changePage(direction: 1 | -1) {
    setMonth(month.clone().add(direction * MONTHS_PER_PAGE[view], 'months'));
  }

  function selectYear(year: number) {
    setMonth(month.clone().year(year));
    setView('months');
  }

  function selectMonth(monthIndex: number) {
    setMonth(month.clone().month(monthIndex));
    setView('days');
  }

  return (
    <View>
      <View style={styles.navigation}>
        <IconButton
          icon="chevron-left"
          variant="plain"
          accessibilityLabel={t(`common.calendar.previous.${view}`)}
          onPress={() => changePage(-1)}
        />
        <Button
          variant="text"
          label={monthTitle}
          accessibilityLabel={t('common.calendar.chooseMonth', {
            month: monthTitle,
          })}
          trailingIcon={view === 'days' ? 'menu-down' : 'menu-up'}
          onPress={() => setView(view === 'days' ? 'years' : 'days')}
          style={styles.title}
        />
        <IconButton
          icon="chevron-right"
          variant="plain"
          accessibilityLabel={t(`common.calendar.next.${view}`)}
          onPress={() => changePage(1)}
        />
      </View>
      <View style={styles.page}>
        {view === 'days' && (
          <CalendarMonth monthDate={monthDate} selection={selection} />
        )}
        {view === 'months' && (
          <NumberGrid
            accessibilityLabel={t('common.calendar.month')}
            numbers={MONTH_INDEXES}
            columnCount={3}
            value={month.month()}
            formatLabel={index => monthNames[index] ?? ''}
            onSelect={selectMonth}
          />
        )}
        {view === 'years' && (
          <NumberGrid
            accessibilityLabel={t('common.calendar.year')}
            numbers={Array.from(
              { length: YEARS_PER_PAGE },
              (_, index) => firstYear + index,
            )}
            columnCount={4}
            value={month.year()}
            formatLabel={String}
            onSelect={selectYear}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  navigation: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  // The height of six weeks, so the arrows stay in position between months.
  page: { height: 312 },
});
