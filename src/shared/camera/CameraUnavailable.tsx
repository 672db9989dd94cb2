import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Banner } from '../components/Banner';
import { Button, type ButtonAction } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { useAdapters } from '../contexts';
import { useAction } from '../hooks/useAction';
import { useScrollProps } from '../hooks/useScrollProps';
import { useTheme } from '../theme/ThemeProvider';
import type { CameraSession } from './useCameraSession';

/** Below this, the illustration would push the actions out of view. */
const MIN_ILLUSTRATED_HEIGHT = 410;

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
  const scrollProps = useScrollProps({ gap: useTheme().spacing.sm });
  const [height, setHeight] = useState(Infinity);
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

  const content = {
    title: t(`common.camera.${cause}Title`),
    message: t(`common.camera.${cause}Message`),
    action,
  };

  return (
    <ScrollView
      {...scrollProps}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {height < MIN_ILLUSTRATED_HEIGHT ? (
        <>
          <Banner {...content} tone="warning" icon="camera-off" />
          <Button {...fallbackAction} compact variant="secondary" />
        </>
      ) : (
        <EmptyState
          {...content}
          compact
          illustration="cameraDenied"
          secondaryAction={fallbackAction}
        />
      )}
    </ScrollView>
  );
}
