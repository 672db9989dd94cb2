import { useTranslation } from 'react-i18next';

import { formatCalendarDate } from '../../i18n/dateFormat';
import { useLanguage } from '../hooks/useLanguage';
import { useSheetDraft } from '../hooks/useSheetDraft';
import { useSheetResult } from '../hooks/useSheetResult';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { CalendarPicker } from './CalendarPicker';
import type { CalendarSheetProps } from './DateSheet';
import { Sheet } from './Sheet';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

interface DateRangeSheetProps extends CalendarSheetProps {
  value: DateRange | null;
  /** Receives null for "Clear". */
  onSelect: (range: DateRange | null) => void;
}

export function DateRangeSheet({
  visible,
  onClose,
  title,
  value,
  onSelect,
  ...calendarProps
}: DateRangeSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sheetProps, closeWithResult } = useSheetResult({ visible, onClose });
  const [dates, setDates] = useSheetDraft(
    value ? [value.startDate, value.endDate] : [],
    visible,
  );
  const [startDate = null, endDate = startDate] = dates;
  const range = startDate && endDate ? { startDate, endDate } : null;
  const rangeText = dates
    .map(date => formatCalendarDate(date, 'shortDate', language))
    .join(' – ');

  function selectDate(date: string) {
    setDates(dates.length === 1 ? [...dates, date].sort() : [date]);
  }

  return (
    <Sheet
      {...sheetProps}
      title={title}
      subtitle={rangeText || t('common.calendar.rangeHint')}
      footer={
        <ButtonRow>
          {value && (
            <Button
              label={t('common.clear')}
              variant="secondary"
              onPress={() => closeWithResult(() => onSelect(null))}
            />
          )}
          <Button
            label={t('common.done')}
            disabled={!range}
            onPress={() => closeWithResult(() => onSelect(range))}
          />
        </ButtonRow>
      }
    >
      <CalendarPicker
        {...calendarProps}
        startDate={startDate}
        endDate={endDate}
        onSelectDate={selectDate}
      />
    </Sheet>
  );
}
