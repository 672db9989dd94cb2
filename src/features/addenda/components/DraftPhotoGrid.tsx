import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Photo } from '../../../domain/entities/photo';
import { MAX_ADDENDUM_PHOTO_COUNT } from '../../../domain/limits';
import type { PhotoOwner } from '../../../services/reports/photoService';
import { AddPhotoTile } from '../../../shared/components/AddPhotoTile';
import { FieldLayout } from '../../../shared/components/FieldLayout';
import { Touchable } from '../../../shared/components/Touchable';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { PhotoThumbnail } from '../../../shared/media/PhotoThumbnail';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

interface DraftPhotoGridProps {
  reportId: string;
  plate: string;
  photos: Photo[];
}

export function DraftPhotoGrid({
  reportId,
  plate,
  photos,
}: DraftPhotoGridProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const styles = useThemedStyles(createStyles);
  const owner: PhotoOwner = { kind: 'addendumDraft', reportId };

  function openCamera() {
    Keyboard.dismiss();
    navigation.navigate('Capture', {
      owner,
      target: { kind: 'annotation' },
      title: t('domain.addendum'),
    });
  }

  return (
    <FieldLayout
      label={t('addenda.photos.label')}
      hint={photos.length > 0 ? t('addenda.photos.hint') : undefined}
    >
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('addenda.photos.edit', { photoNumber: index + 1 })}
            onPress={() =>
              navigation.navigate('Annotation', { owner, photoId: photo.id })
            }
            style={styles.cell}
          >
            <PhotoThumbnail photo={photo} plate={plate} size="tile" />
          </Touchable>
        ))}
        {photos.length < MAX_ADDENDUM_PHOTO_COUNT && (
          <Touchable
            aria-label={t('addenda.photos.add')}
            onPress={openCamera}
            style={styles.cell}
          >
            <AddPhotoTile style={styles.addTile} />
          </Touchable>
        )}
      </View>
    </FieldLayout>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { width: '33.3%', padding: spacing.xs },
    addTile: { width: '100%', aspectRatio: 5 / 4 },
  });
}
