import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { ButtonAction } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { useAdapters } from '../contexts';
import { useAction } from '../hooks/useAction';
import { useScrollProps } from '../hooks/useScrollProps';
import type { CameraSession } from './useCameraSession';

interface CameraUnavailableProps {
  /** Its status is `denied` or `failed`. */
  session: CameraSession;
  /** The way to continue without a camera. */
  fallbackAction: ButtonAction;
}

export function CameraUnavailable({
  session,
  fallbackAction,
}: CameraUnavailableProps) {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const scrollProps = useScrollProps();
  const { runAction: openSettings } = useAction(() => device.openSettings());
  const cause = session.status === 'denied' ? 'denied' : 'failed';
  const action: ButtonAction =
    cause === 'denied'
      ? { label: t('common.openSettings'), icon: 'cog', onPress: openSettings }
      : {
          label: t('common.retry'),
          icon: 'refresh',
          onPress: session.restartCamera,
        };

  return (
    <ScrollView {...scrollProps}>
      <EmptyState
        compact
        illustration="cameraDenied"
        title={t(`common.camera.${cause}Title`)}
        message={t(`common.camera.${cause}Message`)}
        action={action}
        secondaryAction={fallbackAction}
      />
    </ScrollView>
  );
}
