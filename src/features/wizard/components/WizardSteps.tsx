import { useEffect, useMemo, useState, type ReactNode } from 'react';

import type { WizardStep } from '../../../domain/wizardSteps';
import { useWizardStore } from '../../../shared/contexts';
import { AutosaveProvider } from '../../../shared/forms/AutosaveProvider';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { WizardContext } from '../hooks/useWizard';
import { ReadingsStep } from './readings/ReadingsStep';
import { RemarksStep } from './review/RemarksStep';
import { ReviewStep } from './review/ReviewStep';
import { WalkAround } from './WalkAround';

interface WizardStepsProps {
  reportId: string;
  initialStep: WizardStep;
  /** Read on mount only, so that Back from Signing stays on Review. */
  startsInSigning: boolean;
}

export function WizardSteps({
  reportId,
  initialStep,
  startsInSigning,
}: WizardStepsProps) {
  const navigation = useStackNavigation();
  const saveStep = useWizardStore(state => state.saveStep);
  const [step, openStep] = useState(initialStep);
  const [opensSigning] = useState(startsInSigning);
  const wizard = useMemo(
    () => ({ reportId, step, openStep, closeWizard: () => navigation.pop() }),
    [reportId, step, navigation],
  );

  useEffect(() => saveStep(reportId, step), [saveStep, reportId, step]);
  useEffect(() => {
    if (opensSigning) {
      navigation.navigate('Signing', { reportId });
    }
  }, [opensSigning, navigation, reportId]);

  return (
    <WizardContext value={wizard}>
      <AutosaveProvider>{renderStep(step)}</AutosaveProvider>
    </WizardContext>
  );
}

function renderStep(step: WizardStep): ReactNode {
  switch (step.name) {
    case 'readings':
      return <ReadingsStep />;
    case 'camera':
    case 'details':
      return <WalkAround step={step} />;
    case 'remarks':
      return <RemarksStep />;
    case 'review':
      return <ReviewStep />;
  }
}
