import { useTranslation } from 'react-i18next';

import { useSheetResult, type SheetVisibility } from '../hooks/useSheetResult';
import { Button } from './Button';
import { CalendarPicker } from './CalendarPicker';
import { Sheet } from './Sheet';

/** Every date is a local `YYYY-MM-DD`. */
export interface CalendarSheetProps extends SheetVisibility {
  title: string;
  today: string;
  minDate?: string;
}

interface DateSheetProps extends CalendarSheetProps {
  value: string | null;
  onSelect: (date: string) => void;
  /** Adds a "Clear" button while `value` is set. */
  onClear?: () => void;
}

export function DateSheet({
  visible,
  onClose,
  title,
  value,
  onSelect,
  onClear,
  ...calendarProps
}: DateSheetProps) {
  const { t } = useTranslation();
  const { sheetProps, closeWithResult } = useSheetResult({ visible, onClose });

  return (
    <Sheet
      {...sheetProps}
      title={title}
      footer={
        value !== null &&
        onClear && (
          <Button
            label={t('common.clear')}
            variant="secondary"
            onPress={() => closeWithResult(onClear)}
          />
        )
      }
    >
      <CalendarPicker
        {...calendarProps}
        startDate={value}
        onSelectDate={date => closeWithResult(() => onSelect(date))}
      />
    </Sheet>
  );
}
