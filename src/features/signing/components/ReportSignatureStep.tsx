import { useTranslation } from 'react-i18next';

import type { ReportDocument } from '../../../domain/entities/report';
import {
  SignatureStep,
  type SignatureStepProps,
} from '../../../shared/signature/SignatureStep';
import { BalanceLine } from './BalanceLine';

interface ReportSignatureStepProps extends Omit<
  SignatureStepProps,
  'lockMessage' | 'footerContent'
> {
  document: ReportDocument;
}

export function ReportSignatureStep({
  document,
  ...stepProps
}: ReportSignatureStepProps) {
  const { t } = useTranslation();

  return (
    <SignatureStep
      {...stepProps}
      lockMessage={t('signing.lockNotice')}
      footerContent={
        document.type === 'checkout' && <BalanceLine document={document} />
      }
    />
  );
}
