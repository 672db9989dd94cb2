import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PhotoOwner } from '../../../../services/reports/photoService';
import { Banner } from '../../../../shared/components/Banner';
import {
  Button,
  type ButtonAction,
} from '../../../../shared/components/Button';
import type { IconName } from '../../../../shared/components/Icon';
import { IconButton } from '../../../../shared/components/IconButton';
import { Touchable } from '../../../../shared/components/Touchable';
import type { Theme } from '../../../../shared/theme/theme';
import {
  useTheme,
  useThemedStyles,
} from '../../../../shared/theme/ThemeProvider';
import { useCaptureBlocker } from '../../hooks/useCaptureBlocker';

const SHUTTER_SIZE = 78;
/** Fits the longest word of a label. On a narrow screen the shutter moves left to make room. */
const MIN_ACTION_WIDTH = 132;
const MAX_ACTION_FONT_SCALE = 1.3;

export interface CameraAction extends ButtonAction {
  trailingIcon?: IconName;
  disabled?: boolean;
}

interface CameraControlsProps {
  owner: PhotoOwner;
  isCameraReady: boolean;
  /** The screen closes once its pending photos are stored. */
  isLeaving: boolean;
  onCapture: () => void;
  onImport: () => void;
  action: CameraAction;
  children: ReactNode;
}

export function CameraControls({
  owner,
  isCameraReady,
  isLeaving,
  onCapture,
  onImport,
  action,
  children,
}: CameraControlsProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { size, spacing } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const blockerMessage = useCaptureBlocker(owner);
  const isBlocked = blockerMessage !== null;
  const availableWidth =
    width - 2 * (spacing.gutter + spacing.sm) - size.touchTarget - SHUTTER_SIZE;
  // An equal basis centres the shutter. Yoga would add the free space to unequal `minWidth`s.
  const flexBasis = Math.min(
    MIN_ACTION_WIDTH * Math.min(fontScale, MAX_ACTION_FONT_SCALE),
    availableWidth,
  );

  return (
    <View style={styles.panel}>
      {isBlocked && <Banner tone="danger" message={blockerMessage} />}
      {children}
      <View style={styles.row}>
        <View style={[styles.importSide, { flexBasis }]}>
          <IconButton
            icon="image-multiple-outline"
            accessibilityLabel={t('wizard.camera.import')}
            disabled={isBlocked || isLeaving}
            onPress={onImport}
          />
        </View>
        <Touchable
          aria-label={t('wizard.camera.takePhoto')}
          disabled={isBlocked || isLeaving || !isCameraReady}
          onPress={() => onCapture()}
          style={styles.shutter}
        >
          <View style={styles.shutterDisc} />
        </Touchable>
        <View style={[styles.actionSide, { flexBasis }]}>
          <Button {...action} busy={isLeaving} style={styles.action} />
        </View>
      </View>
    </View>
  );
}

function createStyles({ color, radius, size, spacing }: Theme) {
  return StyleSheet.create({
    panel: {
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.md,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    importSide: { flexGrow: 1, flexShrink: 1, minWidth: size.touchTarget },
    actionSide: { flexGrow: 1 },
    shutter: {
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      padding: spacing.xs,
      borderWidth: 4,
      borderColor: color.onMedia,
      borderRadius: radius.round,
    },
    shutterDisc: {
      flex: 1,
      borderRadius: radius.round,
      backgroundColor: color.onMedia,
    },
    action: { gap: 0, marginLeft: spacing.xs, paddingHorizontal: spacing.xs },
  });
}
