import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraUnavailable } from '../../../../shared/camera/CameraUnavailable';
import { TorchButton } from '../../../../shared/camera/TorchButton';
import { useCameraSession } from '../../../../shared/camera/useCameraSession';
import { Screen } from '../../../../shared/components/Screen';
import { useAdapters } from '../../../../shared/contexts';
import type { Theme } from '../../../../shared/theme/theme';
import {
  ThemeProvider,
  useThemedStyles,
} from '../../../../shared/theme/ThemeProvider';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import type { PhotoQueue, PhotoSubject } from '../../hooks/usePhotoQueue';
import { CameraControls, type CameraAction } from './CameraControls';

interface PhotoCameraProps {
  queue: PhotoQueue;
  subject: PhotoSubject;
  header: ReactNode;
  /** Drawn over the live preview. */
  overlay?: ReactNode;
  /** Buttons under the torch. */
  tools?: ReactNode;
  action: CameraAction;
  /** Another view covers the camera. Only the inactive viewfinder stays mounted. */
  isPaused?: boolean;
  /** The rows above the shutter. */
  children: ReactNode;
}

export function PhotoCamera({
  queue,
  subject,
  header,
  overlay,
  tools,
  action,
  isPaused = false,
  children,
}: PhotoCameraProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { CameraView } = useAdapters().camera;
  const { cameraRef, isCapturing, capturePhoto, importPhotos } =
    usePhotoCapture(queue, subject);
  const session = useCameraSession(isPaused, isCapturing);
  const isGranted = session.status === 'granted';
  const isUnavailable =
    session.status === 'denied' || session.status === 'failed';

  return (
    <ThemeProvider preference="dark">
      <Screen layout="fixed" header={!isPaused && header}>
        {isUnavailable && !isPaused ? (
          <CameraUnavailable
            session={session}
            fallbackAction={{
              label: t('wizard.camera.chooseFromGallery'),
              icon: 'image-multiple-outline',
              onPress: importPhotos,
            }}
          />
        ) : (
          <View style={styles.viewfinder}>
            {isGranted && (
              <CameraView
                {...session.viewfinderProps}
                ref={cameraRef}
                accessibilityLabel={subject.name}
              />
            )}
            {isCapturing && (
              <View style={[StyleSheet.absoluteFill, styles.captureFeedback]} />
            )}
            {isGranted && !isPaused && (
              <>
                {overlay}
                <View style={styles.tools}>
                  <TorchButton session={session} />
                  {tools}
                </View>
              </>
            )}
          </View>
        )}
        {!isPaused && (
          <CameraControls
            owner={queue.owner}
            isCameraReady={session.isReady}
            isLeaving={queue.isDraining}
            onCapture={capturePhoto}
            onImport={importPhotos}
            action={action}
          >
            {children}
          </CameraControls>
        )}
      </Screen>
    </ThemeProvider>
  );
}

function createStyles({ color, spacing }: Theme) {
  return StyleSheet.create({
    viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: color.media },
    captureFeedback: { pointerEvents: 'none', backgroundColor: color.scrim },
    tools: {
      position: 'absolute',
      top: spacing.md,
      right: spacing.md,
      gap: spacing.sm,
    },
  });
}
