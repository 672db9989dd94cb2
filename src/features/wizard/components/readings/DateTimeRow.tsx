import { useTranslation } from 'react-i18next';

import { fromWallTime, toLocalDate, toWallTime } from '../../../../domain/time';
import { formatTimestamp } from '../../../../i18n/dateFormat';
import { DateTimeSheet } from '../../../../shared/components/DateTimeSheet';
import { KeyValueRow } from '../../../../shared/components/KeyValueRow';
import { useDeviceTime } from '../../../../shared/hooks/useDeviceTime';
import { useLanguage } from '../../../../shared/hooks/useLanguage';
import { useSheet } from '../../../../shared/hooks/useSheet';
import { useDraft } from '../../hooks/useDraft';
import { useDraftField } from '../../hooks/useDraftField';

export function DateTimeRow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getNow } = useDeviceTime();
  const utcOffsetMinutes = useDraft(
    ({ document }) => document.utcOffsetMinutes,
  );
  const [startedAt, setStartedAt] = useDraftField('startedAt');
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <KeyValueRow
        label={t('wizard.readings.dateTime')}
        value={formatTimestamp(startedAt, 'shortDateTime', {
          language,
          utcOffsetMinutes,
        })}
        onPress={openSheet}
      />
      <DateTimeSheet
        {...sheetProps}
        title={t('wizard.readings.dateTime')}
        today={toLocalDate(getNow(), utcOffsetMinutes)}
        value={toWallTime(startedAt, utcOffsetMinutes)}
        onSelect={wallTime =>
          setStartedAt(fromWallTime(wallTime, () => utcOffsetMinutes))
        }
      />
    </>
  );
}
