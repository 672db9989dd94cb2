import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../domain/entities/photo';
import { joinParts } from '../../domain/text';
import { formatTimestamp } from '../../i18n/dateFormat';
import { useLanguage } from '../hooks/useLanguage';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeProvider';
import { PhotoButton, type PhotoCollection } from './PhotoButton';

const MAX_COLUMN_COUNT = 3;

interface PhotoRowProps extends PhotoCollection {
  minColumnCount?: number;
}

/** Loads only the first photos, because each thumbnail on another phone downloads an original. */
export function PhotoRow({
  minColumnCount = MAX_COLUMN_COUNT,
  ...collection
}: PhotoRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useThemedStyles(createStyles);
  const { photos } = collection;
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.max(minColumnCount, photos.length),
  );

  function buildCaption({ takenAt, utcOffsetMinutes, captureSource }: Photo) {
    return joinParts([
      formatTimestamp(takenAt, 'time', { language, utcOffsetMinutes }),
      captureSource === 'gallery' && t('pdf.imported'),
    ]);
  }

  function renderColumn(index: number) {
    const photo = photos[index];
    const isLastColumn = index === columnCount - 1;
    return photo ? (
      <PhotoButton
        key={photo.id}
        photo={photo}
        collection={collection}
        caption={buildCaption(photo)}
        hiddenCount={isLastColumn ? photos.length - columnCount : 0}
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
      {Array.from({ length: columnCount }, (_, index) => renderColumn(index))}
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    emptyColumn: { flex: 1 },
  });
}
