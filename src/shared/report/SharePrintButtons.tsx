import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import type { PdfSharing } from './usePdfSharing';

interface SharePrintButtonsProps extends PdfSharing {
  printLabel: string;
}

export function SharePrintButtons({
  share,
  print,
  printLabel,
}: SharePrintButtonsProps) {
  const { t } = useTranslation();

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('common.share')}
        busy={share.isRunning}
        onPress={share.runAction}
      />
      <Button
        icon="printer-outline"
        label={printLabel}
        busy={print.isRunning}
        onPress={print.runAction}
      />
    </ButtonRow>
  );
}
