import { useTranslation } from 'react-i18next';

import { formatCalendarDate } from '../../i18n/dateFormat';
import { useLanguage } from '../hooks/useLanguage';
import { useSheetDraft } from '../hooks/useSheetDraft';
import { useSheetResult } from '../hooks/useSheetResult';
import { Button } from './Button';
import { CalendarPicker } from './CalendarPicker';
import type { CalendarSheetProps } from './DateSheet';
import { SegmentedControl } from './SegmentedControl';
import { Sheet } from './Sheet';
import { TimePicker } from './TimePicker';

/** Local wall time: `date` is `YYYY-MM-DD` and `time` is `HH:mm`. */
interface LocalDateTime {
  date: string;
  time: string;
}

interface DateTimeSheetProps extends CalendarSheetProps {
  value: LocalDateTime;
  onSelect: (value: LocalDateTime) => void;
}

export function DateTimeSheet({
  visible,
  onClose,
  title,
  value,
  onSelect,
  ...calendarProps
}: DateTimeSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [draft, setDraft] = useSheetDraft(value, visible);
  const [activePart, setActivePart] = useSheetDraft<keyof LocalDateTime>(
    'date',
    visible,
  );
  const { sheetProps, closeWithResult } = useSheetResult({ visible, onClose });

  function selectDate(date: string) {
    setDraft({ ...draft, date });
    setActivePart('time');
  }

  return (
    <Sheet
      {...sheetProps}
      title={title}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => closeWithResult(() => onSelect(draft))}
        />
      }
    >
      <SegmentedControl
        accessibilityLabel={t('common.calendar.dateOrTime')}
        value={activePart}
        onChange={part => setActivePart(part)}
        options={[
          {
            value: 'date',
            icon: 'calendar-blank',
            label: formatCalendarDate(draft.date, 'shortDate', language),
          },
          { value: 'time', icon: 'clock-outline', label: draft.time },
        ]}
      />
      {activePart === 'date' ? (
        <CalendarPicker
          {...calendarProps}
          startDate={draft.date}
          onSelectDate={selectDate}
        />
      ) : (
        <TimePicker
          time={draft.time}
          onChange={time => setDraft({ ...draft, time })}
        />
      )}
    </Sheet>
  );
}
