import { useTranslation } from 'react-i18next';

import type { Language } from '../../../domain/entities/fields';
import { getTranslator } from '../../../i18n';
import type { PdfTarget } from '../../../services/pdf/pdfTarget';
import { Banner } from '../../../shared/components/Banner';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useServices } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { HandBackGuard } from './HandBackGuard';
import { RecordPdfs } from './RecordPdfs';

interface StoredPdfProps {
  target: PdfTarget;
  renterLanguage?: Language;
}

export function StoredPdf({ target, renterLanguage }: StoredPdfProps) {
  const { t } = useTranslation();
  const { pdfs } = useServices();
  const query = useLiveQuery(['signedRecord', target], () =>
    pdfs.getRecord(target),
  );
  // Sending is the owner's task, so a sent report implies that the owner has the phone.
  const isWithRenter = renterLanguage !== undefined && !query.data?.sentAt;
  const handBackBanner = isWithRenter && (
    <Banner
      tone="success"
      message={getTranslator(renterLanguage)('signing.handBack.notice')}
    />
  );

  return (
    <>
      <QueryScreen query={query} title={t('reports.pdf.title')}>
        {record => (
          <RecordPdfs
            record={record}
            initialKind={target.kind}
            banner={handBackBanner}
          />
        )}
      </QueryScreen>
      {isWithRenter && <HandBackGuard renterLanguage={renterLanguage} />}
    </>
  );
}
