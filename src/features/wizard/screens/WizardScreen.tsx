import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getResumeStep } from '../../../domain/wizardSteps';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useWizardStore } from '../../../shared/contexts';
import { useReportDetails } from '../../../shared/hooks/useReportDetails';
import type { ScreenProps } from '../../../shared/types/navigation';
import { WizardSteps } from '../components/WizardSteps';

export function WizardScreen({ navigation, route }: ScreenProps<'Wizard'>) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const storedStep = useWizardStore(state => state.stepByReportId[reportId]);
  const query = useReportDetails(reportId, ({ report, document }) => ({
    isSigned: report.status !== 'draft',
    hasOwnerSigned: document.ownerSignature !== null,
    resumeStep: getResumeStep(document, storedStep),
  }));
  const isSigned = query.data?.isSigned;

  useFocusEffect(
    useCallback(() => {
      if (isSigned) {
        navigation.replace('Report', { reportId });
      }
    }, [isSigned, navigation, reportId]),
  );

  return (
    <QueryScreen query={query} title={t('domain.reportStatus.draft')}>
      {({ resumeStep, hasOwnerSigned }) => (
        <WizardSteps
          key={reportId}
          reportId={reportId}
          initialStep={resumeStep}
          startsInSigning={hasOwnerSigned && !isSigned}
        />
      )}
    </QueryScreen>
  );
}
