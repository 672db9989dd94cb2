import { useTranslation } from 'react-i18next';

import { Button } from '../../../../shared/components/Button';
import { ConfirmSheet } from '../../../../shared/components/ConfirmSheet';
import { useSheet } from '../../../../shared/hooks/useSheet';
import { useStackNavigation } from '../../../../shared/hooks/useStackNavigation';

/** Leads to the check-in, where an addendum corrects a mistyped reading. */
export function CorrectCheckinButton({
  checkinReportId,
}: {
  checkinReportId: string;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <Button
        compact
        variant="secondary"
        label={t('wizard.readings.correctCheckin')}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t('wizard.readings.correctCheckin')}
        message={t('wizard.readings.correctCheckinMessage')}
        confirmLabel={t('wizard.readings.openCheckin')}
        onConfirm={() =>
          navigation.replace('Report', { reportId: checkinReportId })
        }
      />
    </>
  );
}
