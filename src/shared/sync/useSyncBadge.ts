import { useTranslation } from 'react-i18next';

import type { SyncBadgeState } from '../../domain/syncStatus';
import type { IconName } from '../components/Icon';
import { useSyncStatus } from '../contexts';
import type { Tone } from '../theme/theme';

interface SyncBadge {
  label: string;
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<SyncBadgeState, Omit<SyncBadge, 'label'>> = {
  needsSignIn: { tone: 'warning', icon: 'pause-circle-outline' },
  failed: { tone: 'danger', icon: 'cloud-alert' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  offline: { tone: 'neutral', icon: 'cloud-off-outline' },
  unreachable: { tone: 'warning', icon: 'cloud-off-outline' },
  downloading: { tone: 'primary', icon: 'cloud-download-outline' },
  synced: { tone: 'success', icon: 'cloud-check' },
};

/** Returns the state of sync as the props of a `Pill` or `Chip`. */
export function useSyncBadge(): SyncBadge {
  const { t } = useTranslation();
  const badgeState = useSyncStatus(status => status.badgeState);
  const isOffline = useSyncStatus(status => status.isOffline);
  const opCount = useSyncStatus(
    status => status.failedCount || status.pendingCount,
  );
  const { tone, icon } = APPEARANCES[badgeState];

  return {
    label: t(`sync.badge.${badgeState}`, { opCount }),
    icon:
      badgeState === 'pending' && isOffline ? APPEARANCES.offline.icon : icon,
    tone,
  };
}
