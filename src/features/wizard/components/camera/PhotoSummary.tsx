import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../../../domain/entities/photo';
import { AppText } from '../../../../shared/components/AppText';
import { Touchable } from '../../../../shared/components/Touchable';
import { PhotoThumbnail } from '../../../../shared/media/PhotoThumbnail';
import type { Theme } from '../../../../shared/theme/theme';
import { useThemedStyles } from '../../../../shared/theme/ThemeProvider';

interface PhotoSummaryProps {
  latestPhoto: Photo | undefined;
  /** Includes the photos that are still being stored. */
  photoCount: number;
  plate: string;
  /** Says what pressing opens. */
  hint?: string;
  onPress?: () => void;
  /** A button at the end of the row. */
  children?: ReactNode;
}

export function PhotoSummary({
  latestPhoto,
  photoCount,
  plate,
  hint,
  onPress,
  children,
}: PhotoSummaryProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const content = (
    <>
      <PhotoThumbnail
        photo={latestPhoto ?? null}
        plate={plate}
        style={styles.thumbnail}
      />
      <View style={styles.text}>
        <AppText accessibilityLiveRegion="polite" variant="secondaryStrong">
          {photoCount === 0
            ? t('wizard.camera.noPhoto')
            : t('domain.photoCount', { count: photoCount })}
        </AppText>
        {!!hint && (
          <AppText variant="secondary" tone="primary">
            {hint}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={[styles.row, styles.text]}>
          {content}
        </Touchable>
      ) : (
        content
      )}
      {children}
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    thumbnail: { width: 52, height: 52 },
    text: { flex: 1 },
  });
}
