import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../domain/text';
import { Pill } from '../../../shared/components/Pill';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useSyncStatus } from '../../../shared/contexts';
import { useDraft } from '../hooks/useDraft';
import { useWizard } from '../hooks/useWizard';
import { StepProgress } from './StepProgress';

export function StepHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const { closeWizard } = useWizard();
  const isOffline = useSyncStatus(status => status.isOffline);
  const subtitle = useDraft(({ document }) =>
    joinParts([t(`domain.reportType.${document.type}`), document.vehicle.name]),
  );

  return (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      onClose={closeWizard}
      trailing={
        isOffline ? (
          <Pill icon="cloud-off-outline" label={t('wizard.offline')} />
        ) : (
          <Pill icon="check" label={t('wizard.saved')} />
        )
      }
    >
      <StepProgress />
    </ScreenHeader>
  );
}
