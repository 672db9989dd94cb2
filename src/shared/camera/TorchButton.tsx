import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import type { CameraSession } from './useCameraSession';

export function TorchButton({ session }: { session: CameraSession }) {
  const { t } = useTranslation();
  const { isTorchOn } = session.viewfinderProps;

  if (!session.hasTorch) {
    return null;
  }
  return (
    <IconButton
      icon="flashlight"
      variant={isTorchOn ? 'primary' : 'overlay'}
      accessibilityLabel={
        isTorchOn ? t('common.camera.torchOff') : t('common.camera.torchOn')
      }
      onPress={session.toggleTorch}
    />
  );
}
