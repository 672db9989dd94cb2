import { useTranslation } from 'react-i18next';

import type { DeclarationValues } from '../../../domain/forms/signingForms';
import type { ReportDetails } from '../../../services/reports/reportService';
import type { DeclarationInput } from '../../../services/reports/signingService';
import { Banner } from '../../../shared/components/Banner';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { ReportSummary } from './ReportSummary';
import { ReportSignatureStep } from './ReportSignatureStep';

interface WitnessStepProps {
  details: ReportDetails;
  declaration: DeclarationValues;
  onEdit: () => void;
  onSign: (input: DeclarationInput) => Promise<void>;
}

export function WitnessStep({
  details,
  declaration,
  onEdit,
  onSign,
}: WitnessStepProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { reason, signerName, explanation } = declaration;

  return (
    <ReportSignatureStep
      header={
        <ScreenHeader
          title={t('signing.witness.title')}
          subtitle={t('signing.witness.subtitle')}
          onBack={navigation.goBack}
        />
      }
      document={details.document}
      signerName={signerName}
      submitLabel={t('signing.witness.submit')}
      onSign={imageBase64 => onSign({ ...declaration, imageBase64 })}
    >
      <Banner
        tone="warning"
        icon="account-off-outline"
        title={t(`pdf.declaration.${reason}`, { name: signerName })}
        message={explanation}
        action={{ label: t('common.edit'), onPress: onEdit }}
      />
      <ReportSummary details={details} />
    </ReportSignatureStep>
  );
}
