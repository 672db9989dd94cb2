import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../domain/entities/photo';
import { joinParts } from '../../domain/text';
import { formatTimestamp } from '../../i18n/dateFormat';
import { useLanguage } from '../hooks/useLanguage';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { PhotoButton, type PhotoCollection } from './PhotoButton';

const COLUMN_COUNT = 3;

/** Loads only the first photos, because each thumbnail on another phone downloads an original. */
export function PhotoRow(collection: PhotoCollection) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useThemedStyles(createStyles);
  const { photos } = collection;

  function buildCaption({ takenAt, utcOffsetMinutes, captureSource }: Photo) {
    return joinParts([
      formatTimestamp(takenAt, 'time', { language, utcOffsetMinutes }),
      captureSource === 'gallery' && t('pdf.imported'),
    ]);
  }

  function renderColumn(index: number) {
    const photo = photos[index];
    const isLastColumn = index === COLUMN_COUNT - 1;
    return photo ? (
      <PhotoButton
        key={photo.id}
        photo={photo}
        collection={collection}
        caption={buildCaption(photo)}
        hiddenCount={isLastColumn ? photos.length - COLUMN_COUNT : 0}
      />
    ) : (
      <View key={index} style={styles.emptyColumn} />
    );
  }

  if (photos.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => renderColumn(index))}
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    emptyColumn: { flex: 1 },
  });
}
