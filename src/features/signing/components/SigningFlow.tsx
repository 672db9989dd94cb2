import { I18nextProvider, useTranslation } from 'react-i18next';

import { getI18n } from '../../../i18n';
import type { ReportDetails } from '../../../services/reports/reportService';
import { HandBackSheet } from '../../../shared/signature/HandBackSheet';
import { useSigningFlow } from '../hooks/useSigningFlow';
import { DeclarationSheet } from './DeclarationSheet';
import { OwnerStep } from './OwnerStep';
import { RenterStep } from './RenterStep';
import { WitnessStep } from './WitnessStep';

interface SigningFlowProps {
  details: ReportDetails;
  defaultSignerName: string;
}

/** Each step mounts its own pad, so no signer starts with another's strokes. */
export function SigningFlow({ details, defaultSignerName }: SigningFlowProps) {
  const { t } = useTranslation();
  const renterLanguage = details.document.language;
  const { step, visibleSheetName, ...actions } = useSigningFlow(
    details.document,
  );

  return (
    <>
      {step.signer === 'owner' && (
        <OwnerStep
          details={details}
          defaultSignerName={defaultSignerName}
          onSign={actions.signAsOwner}
        />
      )}
      <I18nextProvider i18n={getI18n(renterLanguage)}>
        {step.signer === 'renter' && (
          <RenterStep
            details={details}
            onSign={actions.signAsRenter}
            onStartDeclaration={actions.editDeclaration}
          />
        )}
      </I18nextProvider>
      <HandBackSheet
        visible={visibleSheetName === 'handBack'}
        stage="unsigned"
        renterLanguage={renterLanguage}
        ownerActions={[
          {
            icon: 'clipboard-edit-outline',
            label: t('signing.handBack.leave'),
            onPress: actions.leaveSigning,
          },
          {
            icon: 'draw',
            label: t('signing.handBack.signAgain'),
            onPress: actions.showOwnerStep,
          },
        ]}
        onClose={actions.closeSheet}
      />
      {step.signer === 'witness' && (
        <WitnessStep
          details={details}
          declaration={step.declaration}
          onEdit={actions.editDeclaration}
          onSign={actions.signAsWitness}
        />
      )}
      <DeclarationSheet
        visible={visibleSheetName === 'declaration'}
        onClose={actions.closeSheet}
        onSubmit={actions.showWitnessStep}
      />
    </>
  );
}
