import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../domain/entities/photo';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { useLanguage } from '../hooks/useLanguage';
import { useStackNavigation } from '../hooks/useStackNavigation';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';

/** The photos that the viewer pages through. */
export interface PhotoCollection {
  title: string;
  plate: string;
  photos: Photo[];
}

interface PhotoButtonProps {
  photo: Photo;
  collection: PhotoCollection;
  caption: string;
  /** The number of further photos that have no thumbnail of their own. */
  hiddenCount: number;
}

/** A thumbnail that opens the viewer. It takes an equal share of its row. */
export function PhotoButton({
  photo,
  collection,
  caption,
  hiddenCount,
}: PhotoButtonProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const styles = useThemedStyles(createStyles);
  const { title, plate, photos } = collection;

  return (
    <Touchable
      aria-label={t('reports.photoLabel', {
        title,
        caption,
        photoNumber: photos.indexOf(photo) + 1,
        photoCount: photos.length,
      })}
      onPress={() =>
        navigation.navigate('PhotoViewer', {
          ...collection,
          photoId: photo.id,
          language,
        })
      }
      style={styles.button}
    >
      <PhotoThumbnail photo={photo} plate={plate} size="tile" caption={caption}>
        {hiddenCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="pill" tone="onMedia">{`+${hiddenCount}`}</AppText>
          </View>
        )}
      </PhotoThumbnail>
    </Touchable>
  );
}

function createStyles({ color, radius, spacing }: Theme) {
  return StyleSheet.create({
    button: { flex: 1 },
    badge: {
      position: 'absolute',
      top: spacing.xs,
      right: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: 2,
      borderRadius: radius.round,
      backgroundColor: color.mediaOverlay,
    },
  });
}
