import { I18nextProvider } from 'react-i18next';

import { getI18n } from '../../../i18n';
import type { ReportDetails } from '../../../services/reports/reportService';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useSigningFlow } from '../hooks/useSigningFlow';
import { DeclarationSheet } from './DeclarationSheet';
import { HandBackSheet } from './HandBackSheet';
import { OwnerStep } from './OwnerStep';
import { RenterStep } from './RenterStep';
import { WitnessStep } from './WitnessStep';

interface SigningFlowProps {
  details: ReportDetails;
  defaultSignerName: string;
}

/** Each step mounts its own pad, so no signer starts with another's strokes. */
export function SigningFlow({ details, defaultSignerName }: SigningFlowProps) {
  const ownerLanguage = useLanguage();
  const { step, openSheet, ...actions } = useSigningFlow(details.document);

  return (
    <>
      {step.signer === 'owner' && (
        <OwnerStep
          details={details}
          defaultSignerName={defaultSignerName}
          onSign={actions.signAsOwner}
        />
      )}
      <I18nextProvider i18n={getI18n(details.document.language)}>
        {step.signer === 'renter' && (
          <RenterStep
            details={details}
            onSign={actions.signAsRenter}
            onStartDeclaration={actions.editDeclaration}
          />
        )}
        <HandBackSheet
          visible={openSheet === 'handBack'}
          ownerLanguage={ownerLanguage}
          onClose={actions.closeSheet}
          onLeave={actions.leaveSigning}
          onSignAgain={actions.showOwnerStep}
        />
      </I18nextProvider>
      {step.signer === 'witness' && (
        <WitnessStep
          details={details}
          declaration={step.declaration}
          onEdit={actions.editDeclaration}
          onSign={actions.signAsWitness}
        />
      )}
      <DeclarationSheet
        visible={openSheet === 'declaration'}
        onClose={actions.closeSheet}
        onSubmit={actions.showWitnessStep}
      />
    </>
  );
}
