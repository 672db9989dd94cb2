import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import type { Photo } from '../../../domain/entities/photo';
import { formatTimestamp } from '../../../i18n/dateFormat';
import { AddPhotoTile } from '../../../shared/components/AddPhotoTile';
import { Touchable } from '../../../shared/components/Touchable';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { PhotoThumbnail } from '../../../shared/media/PhotoThumbnail';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';
import { useDraft } from '../hooks/useDraft';
import { useWizard } from '../hooks/useWizard';

interface DraftPhotosProps {
  photos: Photo[];
  /** What the photos show, for screen readers. */
  subjectName: string;
  tileWidth?: DimensionValue;
  /** Adds a camera tile after the photos. */
  onAddPhoto?: () => void;
}

/** Photos of the open draft. Each opens the screen that annotates or removes it. */
export function DraftPhotos({
  photos,
  subjectName,
  tileWidth = 84,
  onAddPhoto,
}: DraftPhotosProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useThemedStyles(createStyles);
  const navigation = useStackNavigation();
  const { reportId } = useWizard();
  const plate = useDraft(({ document }) => document.vehicle.plate);

  function openPhoto(photoId: string) {
    navigation.navigate('Annotation', {
      owner: { kind: 'draft', reportId },
      photoId,
    });
  }

  function getCaption({ captureSource, takenAt, utcOffsetMinutes }: Photo) {
    return captureSource === 'gallery'
      ? t('wizard.imported')
      : formatTimestamp(takenAt, 'time', { language, utcOffsetMinutes });
  }

  if (photos.length === 0 && !onAddPhoto) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('wizard.photoOf', {
            name: subjectName,
            photoNumber: index + 1,
          })}
          onPress={() => openPhoto(photo.id)}
          style={{ width: tileWidth }}
        >
          <PhotoThumbnail
            size="tile"
            photo={photo}
            plate={plate}
            caption={getCaption(photo)}
          />
        </Touchable>
      ))}
      {onAddPhoto && (
        <Touchable
          aria-label={t('wizard.addPhotoOf', { name: subjectName })}
          onPress={() => onAddPhoto()}
          style={styles.addTile}
        >
          <AddPhotoTile style={styles.addTile} />
        </Touchable>
      )}
    </View>
  );
}

function createStyles({ size, spacing }: Theme) {
  return StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    addTile: { flexGrow: 1, minHeight: size.touchTarget },
  });
}
