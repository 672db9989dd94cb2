import { useTranslation } from 'react-i18next';

import {
  MAX_LEGAL_TEXT_LENGTH,
  MAX_REMARKS_LENGTH,
} from '../../../../domain/limits';
import { REVIEW_STEP } from '../../../../domain/wizardSteps';
import { Button } from '../../../../shared/components/Button';
import { Screen } from '../../../../shared/components/Screen';
import { useBackAction } from '../../hooks/useBackAction';
import { useWizard } from '../../hooks/useWizard';
import { StepHeader } from '../StepHeader';
import { DraftTextField } from './DraftTextField';

export function RemarksStep() {
  const { t } = useTranslation();
  const { openStep } = useWizard();
  const openReview = () => openStep(REVIEW_STEP);
  useBackAction(openReview);

  return (
    <Screen
      layout="form"
      header={<StepHeader title={t('domain.remarks')} />}
      footer={<Button label={t('wizard.backToReview')} onPress={openReview} />}
    >
      <DraftTextField
        name="remarks"
        label={t('domain.remarks')}
        placeholder={t('wizard.remarks.placeholder')}
        maxLength={MAX_REMARKS_LENGTH}
      />
      <DraftTextField
        name="legalNoticesText"
        label={t('domain.legalNotices')}
        hint={t('wizard.remarks.legalNoticesHint')}
        maxLength={MAX_LEGAL_TEXT_LENGTH}
      />
    </Screen>
  );
}
