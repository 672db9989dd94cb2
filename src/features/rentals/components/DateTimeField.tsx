import { DateTimeSheet } from '../../../shared/components/DateTimeSheet';
import type { FieldProps } from '../../../shared/components/FieldLayout';
import type { IconName } from '../../../shared/components/Icon';
import { SelectField } from '../../../shared/components/SelectField';
import { useDeviceTime } from '../../../shared/hooks/useDeviceTime';
import { useSheet } from '../../../shared/hooks/useSheet';
import { useToday } from '../../../shared/hooks/useToday';

interface DateTimeFieldProps extends FieldProps {
  icon: IconName;
  timestamp: string;
  minDate?: string;
  onChange: (timestamp: string) => void;
}

/** Shows and selects `timestamp` in this phone's time zone. */
export function DateTimeField({
  timestamp,
  minDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const { formatTime, toDeviceWallTime, fromDeviceWallTime } = useDeviceTime();
  const today = useToday();
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <SelectField
        {...fieldProps}
        value={formatTime(timestamp, 'shortWeekdayDateTime')}
        onPress={openSheet}
      />
      <DateTimeSheet
        {...sheetProps}
        title={fieldProps.label}
        today={today}
        minDate={minDate}
        value={toDeviceWallTime(timestamp)}
        onSelect={wallTime => onChange(fromDeviceWallTime(wallTime))}
      />
    </>
  );
}
