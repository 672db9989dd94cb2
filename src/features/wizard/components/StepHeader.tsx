import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../domain/text';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SaveStatusPill } from '../../../shared/forms/SaveStatusPill';
import { useDraft } from '../hooks/useDraft';
import { useWizard } from '../hooks/useWizard';
import { StepProgress } from './StepProgress';

export function StepHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const { closeWizard } = useWizard();
  const subtitle = useDraft(({ document }) =>
    joinParts([t(`domain.reportType.${document.type}`), document.vehicle.name]),
  );

  return (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      onClose={closeWizard}
      trailing={<SaveStatusPill />}
    >
      <StepProgress />
    </ScreenHeader>
  );
}
