import { useTranslation } from 'react-i18next';

import type { SignedRecord } from '../../domain/entities/records';
import type { PdfTarget } from '../../services/pdf/pdfTarget';
import { Button } from '../components/Button';
import { useStackNavigation } from '../hooks/useStackNavigation';
import { SendActions } from './SendActions';

interface RecordActionsProps {
  record: SignedRecord;
  pdfKind: PdfTarget['kind'];
}

/** The footer of a signed report, comparison or addendum. */
export function RecordActions({ record, pdfKind }: RecordActionsProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  function openPdf() {
    navigation.navigate('Pdf', { source: { kind: pdfKind, id: record.id } });
  }

  if (record.pdfMediaId === null) {
    return (
      <Button
        icon="file-document-outline"
        label={t('reports.pdf.create')}
        onPress={openPdf}
      />
    );
  }
  return (
    <SendActions
      record={record}
      sideButton={
        <Button
          variant="secondary"
          icon="file-document-outline"
          label={t('reports.pdf.title')}
          onPress={openPdf}
        />
      }
    />
  );
}
