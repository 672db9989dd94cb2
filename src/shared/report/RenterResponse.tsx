import type { ReportDocument } from '../../domain/entities/report';
import { describeDeclaration } from '../../i18n/signatureText';
import { Banner } from '../components/Banner';
import { useTextContext } from './useTextContext';

/** States that the renter did not sign, or quotes their comment. */
export function RenterResponse({ document }: { document: ReportDocument }) {
  const context = useTextContext(document);
  const { t } = context;
  const { declaration } = document;
  const comment = document.renterComment.trim();

  return (
    <>
      {declaration && (
        <Banner
          tone="warning"
          icon="account-off-outline"
          title={t(`domain.renterDidNotSign.${declaration.reason}`)}
          message={describeDeclaration(declaration, context)}
        />
      )}
      {comment !== '' && (
        <Banner
          icon="comment-text-outline"
          title={t('pdf.renterComment')}
          message={comment}
        />
      )}
    </>
  );
}
