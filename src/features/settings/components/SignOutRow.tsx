import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared/components/Banner';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { ListRow } from '../../../shared/components/ListRow';
import {
  useServices,
  useSession,
  useSyncStatus,
} from '../../../shared/contexts';
import { useSheet } from '../../../shared/hooks/useSheet';

export function SignOutRow() {
  const { t } = useTranslation();
  const { account } = useServices();
  const signOut = useSession(state => state.signOut);
  const unsyncedCount = useSyncStatus(
    status => status.pendingCount + status.failedCount,
  );
  const { openSheet, sheetProps } = useSheet();
  const hasUnsyncedWork = unsyncedCount > 0;

  return (
    <>
      <ListRow
        icon="logout"
        title={t('settings.signOut.action')}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message', { email: account.email })}
        destructive={hasUnsyncedWork}
        confirmLabel={
          hasUnsyncedWork
            ? t('settings.signOut.confirmUnsynced')
            : t('settings.signOut.confirm')
        }
        onConfirm={signOut}
      >
        {hasUnsyncedWork && (
          <Banner
            tone="warning"
            icon="cloud-alert"
            title={t('settings.signOut.unsynced', { count: unsyncedCount })}
            message={t('settings.signOut.unsyncedMessage')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
