import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoSets } from '../../../domain/comparedSubjects';
import type { Photo } from '../../../domain/entities/photo';
import type { ReportDocument } from '../../../domain/entities/report';
import { joinParts } from '../../../domain/text';
import { findLeadPhoto } from '../../../domain/zoneStatus';
import { formatTimestamp } from '../../../i18n/dateFormat';
import { Thumbnail } from '../../../shared/components/Thumbnail';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { PhotoButton } from '../../../shared/report/PhotoButton';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

export interface ReportPair {
  checkin: ReportDocument;
  checkout: ReportDocument;
}

interface PhotoPairProps {
  title: string;
  photos: PhotoSets;
  reports: ReportPair;
}

/** One photo from each report. The viewer pages through all photos of both. */
export function PhotoPair({
  title,
  photos: { before, after },
  reports: { checkin, checkout },
}: PhotoPairProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useThemedStyles(createStyles);
  const allPhotos = [...before, ...after];
  // The viewer stamps one plate on every photo that it shows.
  const hasSamePlate = checkin.vehicle.plate === checkout.vehicle.plate;

  function renderSide({ type, vehicle }: ReportDocument, sidePhotos: Photo[]) {
    const typeName = t(`domain.reportType.${type}`);
    const photo = findLeadPhoto(sidePhotos);
    return photo ? (
      <PhotoButton
        photo={photo}
        collection={{
          title,
          plate: vehicle.plate,
          photos: hasSamePlate ? allPhotos : sidePhotos,
        }}
        caption={joinParts([
          typeName,
          formatTimestamp(photo.takenAt, 'shortDayMonth', {
            ...photo,
            language,
          }),
          photo.captureSource === 'gallery' && t('pdf.imported'),
        ])}
        hiddenCount={sidePhotos.length - 1}
      />
    ) : (
      <View style={styles.emptySide}>
        <Thumbnail
          size="tile"
          placeholderIcon="image-off-outline"
          caption={joinParts([typeName, t('reports.comparison.noPhoto')])}
        />
      </View>
    );
  }

  if (allPhotos.length === 0) {
    return null;
  }
  return (
    <View style={styles.pair}>
      {renderSide(checkin, before)}
      {renderSide(checkout, after)}
    </View>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    pair: { flexDirection: 'row', gap: spacing.sm },
    emptySide: { flex: 1 },
  });
}
