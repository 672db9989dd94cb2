import { DateTimeSheet } from '../../../shared/components/DateTimeSheet';
import type { FieldProps } from '../../../shared/components/FieldLayout';
import type { IconName } from '../../../shared/components/Icon';
import { SelectField } from '../../../shared/components/SelectField';
import { useDeviceTime } from '../../../shared/hooks/useDeviceTime';
import { useSheet } from '../../../shared/hooks/useSheet';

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
  const { getNow, formatTime, toDeviceWallTime, fromDeviceWallTime } =
    useDeviceTime();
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
        today={toDeviceWallTime(getNow()).date}
        minDate={minDate}
        value={toDeviceWallTime(timestamp)}
        onSelect={wallTime => onChange(fromDeviceWallTime(wallTime))}
      />
    </>
  );
}
