import { useTranslation } from 'react-i18next';

import type { PdfSource } from '../../../services/pdf/pdfFileService';
import type { PdfTarget } from '../../../services/pdf/pdfTarget';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { SharePrintButtons } from '../../../shared/report/SharePrintButtons';
import { usePdfSharing } from '../../../shared/report/usePdfSharing';
import { PdfPreview } from './PdfPreview';

/** The QR labels or the sample report. */
export function PrintablePdf({
  source,
}: {
  source: Exclude<PdfSource, PdfTarget>;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const pdfSharing = usePdfSharing(source);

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
        <SharePrintButtons
          {...pdfSharing}
          printLabel={t('reports.pdf.print')}
        />
      }
    >
      <PdfPreview source={source} />
    </Screen>
  );
}
