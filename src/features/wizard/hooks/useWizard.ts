import { createContext, useContext } from 'react';

import type { WizardStep } from '../../../domain/wizardSteps';

interface Wizard {
  reportId: string;
  step: WizardStep;
  openStep: (step: WizardStep) => void;
  closeWizard: () => void;
}

export const WizardContext = createContext<Wizard | null>(null);

export function useWizard(): Wizard {
  const wizard = useContext(WizardContext);
  if (!wizard) {
    throw new Error('WizardContext has no provider');
  }
  return wizard;
}
