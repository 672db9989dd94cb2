import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { useSession } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { EraseDataButton } from '../components/EraseDataButton';

export function PreviousDataScreen({ email }: { email: string }) {
  const { t } = useTranslation();
  const upload = useAction(useSession(state => state.uploadPreviousData));
  const signOut = useSession(state => state.signOut);

  return (
    <Screen
      footer={
        <>
          <Button
            icon="cloud-upload-outline"
            label={t('recovery.previousData.upload')}
            busy={upload.isRunning}
            onPress={upload.runAction}
          />
          <EraseDataButton
            label={t('recovery.previousData.erase')}
            warning={t('recovery.previousData.eraseWarning')}
            disabled={upload.isRunning}
          />
          <Button
            variant="text"
            label={t('settings.signOut.action')}
            disabled={upload.isRunning}
            onPress={signOut}
          />
        </>
      }
    >
      <EmptyState
        illustration="reports"
        title={t('recovery.previousData.title')}
        message={t('recovery.previousData.message', { email })}
      />
    </Screen>
  );
}
