import { useTranslation } from 'react-i18next';

import type { ReportDetails } from '../../../services/reports/reportService';
import { CardList } from '../../../shared/components/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useIsCompactLayout } from '../../../shared/hooks/useIsCompactLayout';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { CommentRow } from './CommentRow';
import { LanguageChip } from './LanguageChip';
import { ReportSummary } from './ReportSummary';
import { ReportSignatureStep } from './ReportSignatureStep';

interface RenterStepProps {
  details: ReportDetails;
  onSign: (imageBase64: string | null) => Promise<void>;
  onStartDeclaration: () => void;
}

export function RenterStep({
  details,
  onSign,
  onStartDeclaration,
}: RenterStepProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isCompact = useIsCompactLayout();
  const { document } = details;
  const name = document.renter.fullName;

  return (
    <ReportSignatureStep
      header={
        <ScreenHeader
          title={t('signing.renter.title')}
          subtitle={
            isCompact ? undefined : t('signing.renter.subtitle', { name })
          }
          onBack={navigation.goBack}
          trailing={<LanguageChip reportId={document.reportId} />}
        />
      }
      document={document}
      signerName={name}
      submitLabel={t('signing.renter.submit')}
      onSign={onSign}
    >
      <ReportSummary details={details}>
        <CardList>
          <CommentRow document={document} />
          {document.type === 'checkout' && (
            <ListRow
              chevron
              icon="account-off-outline"
              title={t('signing.declaration.start')}
              onPress={onStartDeclaration}
            />
          )}
        </CardList>
      </ReportSummary>
    </ReportSignatureStep>
  );
}
