import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { CardListItem } from '../../../shared/components/CardListItem';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useServices, useSyncStatus } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { usePagedQuery } from '../../../shared/hooks/usePagedQuery';
import { PagedList } from '../../../shared/lists/PagedList';
import { SyncBanners } from '../../../shared/sync/SyncBanners';
import type { ScreenProps } from '../../../shared/types/navigation';
import { SyncLogRow } from '../components/SyncLogRow';
import { SyncSummary } from '../components/SyncSummary';

export function SyncLogScreen({ navigation }: ScreenProps<'SyncLog'>) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const query = usePagedQuery(['syncLog'], sync.listLog);
  const hasFailedOps = useSyncStatus(status => status.failedCount > 0);
  const isPaused = useSyncStatus(
    status => status.isOffline || status.needsSignIn,
  );
  const { runAction, isRunning } = useAction(
    hasFailedOps ? sync.retryAllOps : sync.syncNow,
  );

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader title={t('sync.title')} onBack={navigation.goBack} />
      }
      footer={
        <Button
          icon="sync"
          label={hasFailedOps ? t('sync.retryAll') : t('sync.syncNow')}
          busy={isRunning}
          disabled={isPaused}
          onPress={runAction}
        />
      }
    >
      <PagedList
        query={query}
        getKey={entry => entry.entityId}
        renderItem={(entry, index, entries) => (
          <CardListItem index={index} itemCount={entries.length}>
            <SyncLogRow entry={entry} canRetry={!isPaused} />
          </CardListItem>
        )}
        header={
          <>
            <SyncBanners />
            <SyncSummary />
          </>
        }
        emptyState={
          <EmptyState
            compact
            illustration="allDone"
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
          />
        }
      />
    </Screen>
  );
}
