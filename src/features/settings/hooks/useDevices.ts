import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { SignedInDevice } from '../../../services/session/deviceService';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useToast } from '../../../shared/hooks/useToast';

export function useDevices() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { devices } = useServices();
  const query = useQuery({
    queryKey: ['devices'],
    queryFn: devices.listDevices,
    select: sortDevices,
  });
  const { runAction, isRunning } = useAction(
    async ({ id, name }: SignedInDevice) => {
      await devices.signOutDevice(id);
      showToast(t('settings.devices.signedOut', { name }));
      await query.refetch();
    },
  );

  return { query, signOutDevice: runAction, isSigningOut: isRunning };
}

/** This device first, then the others by latest use. */
function sortDevices(devices: SignedInDevice[]): SignedInDevice[] {
  return [...devices].sort(
    (first, second) =>
      Number(second.isCurrent) - Number(first.isCurrent) ||
      Date.parse(second.lastSeenAt) - Date.parse(first.lastSeenAt),
  );
}
