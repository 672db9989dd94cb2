import { useTranslation } from 'react-i18next';

import type { OdometerWarning } from '../../../../domain/signingRules';
import { formatKilometres } from '../../../../i18n/numberFormat';
import { AppText } from '../../../../shared/components/AppText';
import { Button } from '../../../../shared/components/Button';
import { Sheet } from '../../../../shared/components/Sheet';
import { useLanguage } from '../../../../shared/hooks/useLanguage';
import {
  useSheetResult,
  type SheetVisibility,
} from '../../../../shared/hooks/useSheetResult';
import { useWizard } from '../../hooks/useWizard';

interface OdometerWarningSheetProps extends SheetVisibility {
  kind: OdometerWarning;
  odometerKm: number;
  lastReadingKm: number;
  onConfirm: () => void;
}

export function OdometerWarningSheet({
  kind,
  odometerKm,
  lastReadingKm,
  onConfirm,
  ...visibility
}: OdometerWarningSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openStep } = useWizard();
  const { sheetProps, closeWithResult } = useSheetResult(visibility);

  function openReadings() {
    openStep({ name: 'readings', isFromReview: true });
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('wizard.odometerWarning.title', {
        reading: formatKilometres(odometerKm, language),
      })}
      footer={
        <>
          <Button
            label={t('wizard.odometerWarning.confirm')}
            onPress={() => closeWithResult(onConfirm)}
          />
          <Button
            variant="secondary"
            label={t('wizard.odometerWarning.correct')}
            onPress={() => closeWithResult(openReadings)}
          />
        </>
      }
    >
      <AppText tone="neutral">
        {t(`wizard.odometerWarning.${kind}`, {
          difference: formatKilometres(
            Math.abs(odometerKm - lastReadingKm),
            language,
          ),
          lastReading: formatKilometres(lastReadingKm, language),
        })}
      </AppText>
    </Sheet>
  );
}
