import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../domain/text';
import type { SignatureInput } from '../../../services/media/captureService';
import type { ReportDetails } from '../../../services/reports/reportService';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { SignerNameRow } from '../../../shared/signature/SignerNameRow';
import { ReportSummary } from './ReportSummary';
import { ReportSignatureStep } from './ReportSignatureStep';

interface OwnerStepProps {
  details: ReportDetails;
  defaultSignerName: string;
  onSign: (input: SignatureInput) => Promise<void>;
}

export function OwnerStep({
  details,
  defaultSignerName,
  onSign,
}: OwnerStepProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [signerName, setSignerName] = useState(defaultSignerName);
  const { type, vehicle } = details.document;

  return (
    <ReportSignatureStep
      header={
        <ScreenHeader
          title={t('signing.owner.title')}
          subtitle={joinParts([t(`domain.reportType.${type}`), vehicle.name])}
          onBack={navigation.goBack}
        />
      }
      document={details.document}
      signerName={signerName}
      submitLabel={t('signing.owner.submit')}
      onSign={imageBase64 => onSign({ signerName, imageBase64 })}
    >
      <SignerNameRow
        signerName={signerName}
        role={t('signing.owner.role')}
        onChange={setSignerName}
      />
      <ReportSummary details={details} />
    </ReportSignatureStep>
  );
}
