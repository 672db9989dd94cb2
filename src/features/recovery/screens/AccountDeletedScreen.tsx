import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Notice } from '../../../shared/components/Notice';
import { QueryContent } from '../../../shared/components/QueryContent';
import { Screen } from '../../../shared/components/Screen';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { EraseDataButton } from '../components/EraseDataButton';

export function AccountDeletedScreen() {
  const { t } = useTranslation();
  const { account, unsyncedReports } = useServices();
  const countQuery = useLiveQuery(
    ['unsyncedReportCount'],
    unsyncedReports.countReports,
  );
  const reportCount = countQuery.data ?? 0;
  const [unavailableCount, setUnavailableCount] = useState(0);
  const share = useAction(async () => {
    const result = await unsyncedReports.sharePdfs();
    setUnavailableCount(result.unavailableCount);
  });

  return (
    <Screen
      footer={
        <>
          {reportCount > 0 && (
            <>
              <Notice
                tone="warning"
                message={t('recovery.deleted.unsynced', { count: reportCount })}
              />
              {unavailableCount > 0 && (
                <Notice
                  tone="danger"
                  message={t('recovery.deleted.unavailable', {
                    count: unavailableCount,
                  })}
                />
              )}
              <Button
                icon="share-variant"
                label={t('recovery.deleted.share')}
                busy={share.isRunning}
                onPress={share.runAction}
              />
            </>
          )}
          <EraseDataButton
            label={t('recovery.deleted.erase')}
            warning={t('recovery.deleted.eraseWarning')}
            disabled={countQuery.isPending || share.isRunning}
          />
        </>
      }
    >
      <QueryContent query={countQuery}>
        {() => (
          <EmptyState
            illustration="error"
            title={t('recovery.deleted.title')}
            message={t('recovery.deleted.message', { email: account.email })}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
