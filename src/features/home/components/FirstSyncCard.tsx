import { useTranslation } from 'react-i18next';

import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Notice } from '../../../shared/components/Notice';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { useServices, useSyncStatus } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';

export function FirstSyncCard() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const progress = useSyncStatus(status => status.firstSync);
  const isOffline = useSyncStatus(status => status.isOffline);
  const hasFailed = useSyncStatus(status => status.loopFailure !== null);
  const retry = useAction(sync.syncNow);
  const receivedCount = progress?.receivedCount ?? 0;
  const totalCount = progress?.totalCount ?? 0;
  const title = t('home.firstSync.title');

  return (
    <Card>
      <EmptyState
        compact
        illustration="van"
        title={title}
        message={t('home.firstSync.message')}
      />
      <ProgressBar
        accessibilityLabel={title}
        fraction={receivedCount / totalCount}
      />
      {totalCount > 0 && (
        <AppText variant="secondary" align="center">
          {t('home.firstSync.progress', { receivedCount, totalCount })}
        </AppText>
      )}
      {isOffline && (
        <Notice
          icon="cloud-off-outline"
          message={t('home.firstSync.offline')}
        />
      )}
      {hasFailed && !isOffline && (
        <>
          <Notice tone="warning" message={t('home.firstSync.interrupted')} />
          <Button
            compact
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            busy={retry.isRunning}
            onPress={retry.runAction}
          />
        </>
      )}
    </Card>
  );
}
