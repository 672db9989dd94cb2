import { useTranslation } from 'react-i18next';

import type { PdfTarget } from '../../../services/pdf/pdfTarget';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useServices } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { RecordPdfs } from './RecordPdfs';

export function StoredPdf({ target }: { target: PdfTarget }) {
  const { t } = useTranslation();
  const { pdfs } = useServices();
  const query = useLiveQuery(['signedRecord', target], () =>
    pdfs.getRecord(target),
  );

  return (
    <QueryScreen query={query} title={t('reports.pdf.title')}>
      {record => <RecordPdfs record={record} initialKind={target.kind} />}
    </QueryScreen>
  );
}
