import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { useSession } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { EraseDataButton } from '../components/EraseDataButton';

export function StorageErrorScreen() {
  const { t } = useTranslation();
  const restoreSession = useSession(state => state.restoreSession);
  // A successful retry unmounts this screen.
  const [hasRetried, setHasRetried] = useState(false);
  const retry = useAction(async () => {
    await restoreSession();
    setHasRetried(true);
  });

  return (
    <Screen
      footer={
        <>
          {hasRetried && (
            <Notice tone="danger" message={t('recovery.storage.retryFailed')} />
          )}
          <Button
            icon="refresh"
            label={t('common.retry')}
            busy={retry.isRunning}
            onPress={retry.runAction}
          />
          <EraseDataButton
            label={t('recovery.storage.reset')}
            warning={t('recovery.storage.resetWarning')}
            disabled={retry.isRunning}
          />
        </>
      }
    >
      <EmptyState
        illustration="storageFull"
        title={t('recovery.storage.title')}
        message={t('recovery.storage.message')}
      />
    </Screen>
  );
}
