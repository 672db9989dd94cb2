import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DAY_MS } from '../../../domain/time';
import { formatCalendarDate } from '../../../i18n/dateFormat';
import { CardListItem } from '../../../shared/components/CardListItem';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { ReportRow } from '../../../shared/lists/ReportRow';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';
import type { DayGroupRow } from '../dayGroups';

interface HistoryRowProps extends DayGroupRow {
  today: string;
}

/** Memoised, so that a keystroke in the search field renders no unchanged row. */
export const HistoryRow = memo(HistoryRowContent);

function HistoryRowContent({
  report,
  date,
  indexInDay,
  dayReportCount,
  today,
}: HistoryRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useThemedStyles(createStyles);

  function describeDay(): string {
    const ageDays = (Date.parse(today) - Date.parse(date)) / DAY_MS;
    if (ageDays === 0) {
      return t('history.today');
    }
    if (ageDays === 1) {
      return t('history.yesterday');
    }
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return formatCalendarDate(
      date,
      isThisYear ? 'weekdayDayMonth' : 'date',
      language,
    );
  }

  return (
    <>
      {indexInDay === 0 && (
        <View style={styles.heading}>
          <SectionHeader title={describeDay()} />
        </View>
      )}
      <CardListItem index={indexInDay} itemCount={dayReportCount}>
        <ReportRow report={report} />
      </CardListItem>
      {indexInDay === dayReportCount - 1 && <View style={styles.dayGap} />}
    </>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    heading: { marginBottom: spacing.md },
    dayGap: { height: spacing.md },
  });
}
