import { useTranslation } from 'react-i18next';

import type { SampleSource } from '../../../services/pdf/pdfFileService';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { SharePrintButtons } from '../../../shared/report/SharePrintButtons';
import { usePdfSharing } from '../../../shared/report/usePdfSharing';
import { PdfPreview } from './PdfPreview';

export function SamplePdf({ source }: { source: SampleSource }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const pdfSharing = usePdfSharing(source);

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader
          title={t('pdf.sample.title')}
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
