import { useTranslation } from 'react-i18next';

import {
  listSigningBlockers,
  type SigningBlocker,
} from '../../../domain/signingRules';
import { getBlockerStep, type WizardStep } from '../../../domain/wizardSteps';
import { translateZoneName } from '../../../i18n/domainText';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useDraft } from './useDraft';

export interface Blocker {
  kind: SigningBlocker['kind'];
  title: string;
  /** The step that resolves it. */
  step: WizardStep;
}

export function useBlockers(): Blocker[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const blockers = useDraft(({ document }) => listSigningBlockers(document));

  return blockers.map(blocker => ({
    kind: blocker.kind,
    title:
      'entry' in blocker
        ? t(`wizard.blocker.${blocker.kind}`, {
            zone: translateZoneName(blocker.entry.zoneNameSnapshot, language),
          })
        : t(`wizard.blocker.${blocker.kind}`),
    step: { ...getBlockerStep(blocker), isFromReview: true },
  }));
}
