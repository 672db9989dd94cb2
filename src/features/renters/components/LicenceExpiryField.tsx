import { useTranslation } from 'react-i18next';

import { formatCalendarDate } from '../../../i18n/dateFormat';
import { DateSheet } from '../../../shared/components/DateSheet';
import { SelectField } from '../../../shared/components/SelectField';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useSheet } from '../../../shared/hooks/useSheet';
import { useToday } from '../../../shared/hooks/useToday';

interface LicenceExpiryFieldProps {
  date: string | null;
  onChange: (date: string | null) => void;
}

export function LicenceExpiryField({
  date,
  onChange,
}: LicenceExpiryFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { openSheet, sheetProps } = useSheet();
  const label = t('renters.field.licenceExpiry');

  return (
    <>
      <SelectField
        label={label}
        icon="calendar-blank-outline"
        value={date && formatCalendarDate(date, 'date', language)}
        placeholder={t('renters.form.chooseDate')}
        onPress={openSheet}
      />
      <DateSheet
        {...sheetProps}
        title={label}
        today={today}
        value={date}
        onSelect={onChange}
        onClear={() => onChange(null)}
      />
    </>
  );
}
