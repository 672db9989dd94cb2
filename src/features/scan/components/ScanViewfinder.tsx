import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { TorchButton } from '../../../shared/camera/TorchButton';
import type { CameraSession } from '../../../shared/camera/useCameraSession';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { useAdapters } from '../../../shared/contexts';
import type { Theme } from '../../../shared/theme/theme';
import { useTheme, useThemedStyles } from '../../../shared/theme/ThemeProvider';
import type { ForeignCodeKind } from '../hooks/useScan';

/** Four corners within the centre 80% of the shorter edge, which is the area that Android decodes. */
const FRAME_PATH =
  'M20 32v-6a6 6 0 0 1 6-6h6M68 20h6a6 6 0 0 1 6 6v6M80 68v6a6 6 0 0 1-6 6h-6M32 80h-6a6 6 0 0 1-6-6v-6';
/** Everything outside the frame. It extends past the view box to fill a view of any shape. */
const MASK_PATH =
  'M-200-200h500v500h-500zM26 22h48a4 4 0 0 1 4 4v48a4 4 0 0 1-4 4H26a4 4 0 0 1-4-4V26a4 4 0 0 1 4-4z';

interface ScanViewfinderProps {
  session: CameraSession;
  foreignCodeKind: ForeignCodeKind | null;
  onScan: (payload: string) => void;
}

export function ScanViewfinder({
  session,
  foreignCodeKind,
  onScan,
}: ScanViewfinderProps) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { QrScannerView } = useAdapters().camera;

  return (
    <View style={styles.viewfinder}>
      {session.status === 'granted' && (
        <QrScannerView {...session.viewfinderProps} onScan={onScan} />
      )}
      <View aria-hidden style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={MASK_PATH} fill={color.scrim} fillRule="evenodd" />
          <Path
            d={FRAME_PATH}
            fill="none"
            stroke={color.onMedia}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.torch}>
        <TorchButton session={session} />
      </View>
      <View aria-live="polite">
        {foreignCodeKind ? (
          <Banner
            tone="warning"
            title={t(`scan.${foreignCodeKind}.title`)}
            message={t(`scan.${foreignCodeKind}.message`)}
          />
        ) : (
          <AppText
            variant="bodyStrong"
            tone="onMedia"
            align="center"
            style={styles.hint}
          >
            {t('scan.hint')}
          </AppText>
        )}
      </View>
    </View>
  );
}

function createStyles({ color, spacing }: Theme) {
  return StyleSheet.create({
    viewfinder: {
      flex: 1,
      justifyContent: 'space-between',
      padding: spacing.gutter,
      overflow: 'hidden',
      backgroundColor: color.media,
    },
    // Touches reach the camera, which focuses on a tap.
    frame: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    torch: { alignItems: 'flex-end' },
    hint: { paddingBottom: spacing.sm },
  });
}
