import { useEffect } from 'react';

import { describeError } from '../../../i18n/domainText';
import type { PhotoOwner } from '../../../services/reports/photoService';
import { useAdapters, useServices } from '../../../shared/contexts';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';

/** Returns the reason why `owner` can take no further photo, or null. */
export function useCaptureBlocker(owner: PhotoOwner): string | null {
  const { device } = useAdapters();
  const { photos } = useServices();
  const language = useLanguage();
  const { data: message = null, refetch } = useLiveQuery(
    ['captureBlocker', owner, language],
    () =>
      photos.requireCapacity(owner).then(
        () => null,
        error => describeError(error, language),
      ),
  );

  // The user frees storage in other apps.
  useEffect(
    () => device.subscribeToForeground(() => refetch()),
    [device, refetch],
  );

  return message;
}
