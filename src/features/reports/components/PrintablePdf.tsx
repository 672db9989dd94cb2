import { useTranslation } from 'react-i18next';

import type { PdfSource } from '../../../services/pdf/pdfFileService';
import type { PdfTarget } from '../../../services/pdf/pdfTarget';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { PdfPreview } from './PdfPreview';

/** The QR labels or the sample report. */
export function PrintablePdf({
  source,
}: {
  source: Exclude<PdfSource, PdfTarget>;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { sharing } = useServices();
  const share = useAction(() => sharing.sharePdf(source));
  const print = useAction(() => sharing.printPdf(source));

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader
          title={t(`pdf.${source.kind}.title`)}
          onClose={navigation.goBack}
        />
      }
      footer={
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
            label={t('reports.pdf.print')}
            busy={print.isRunning}
            onPress={print.runAction}
          />
        </ButtonRow>
      }
    >
      <PdfPreview source={source} />
    </Screen>
  );
}
