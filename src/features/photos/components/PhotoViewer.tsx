import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Photo } from '../../../domain/entities/photo';
import { formatTimestamp } from '../../../i18n/dateFormat';
import { IconButton } from '../../../shared/components/IconButton';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { PhotoPager } from './PhotoPager';
import { PhotoStage } from './PhotoStage';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photos: Photo[];
  initialPhoto: Photo;
  plate: string;
  title: string;
  onClose: () => void;
}

export function PhotoViewer({
  photos,
  initialPhoto,
  plate,
  title,
  onClose,
}: PhotoViewerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [photoIndex, setPhotoIndex] = useState(photos.indexOf(initialPhoto));
  const [showsAnnotations, setShowsAnnotations] = useState(true);
  const photo = photos[photoIndex] ?? initialPhoto;

  function movePhotoIndex(indexOffset: number) {
    if (photos[photoIndex + indexOffset]) {
      setPhotoIndex(photoIndex + indexOffset);
    }
  }

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader
          title={title}
          subtitle={formatTimestamp(photo.takenAt, 'shortDateTime', {
            language,
            utcOffsetMinutes: photo.utcOffsetMinutes,
          })}
          onClose={onClose}
          trailing={
            photo.annotations.length > 0 && (
              <IconButton
                icon={showsAnnotations ? 'eye-off-outline' : 'eye-outline'}
                accessibilityLabel={
                  showsAnnotations
                    ? t('photos.viewer.hideMarks')
                    : t('photos.viewer.showMarks')
                }
                onPress={() => setShowsAnnotations(!showsAnnotations)}
              />
            )
          }
        >
          {photo.captureSource === 'gallery' && (
            <Notice
              tone="warning"
              icon="image-move"
              message={t('photos.viewer.imported')}
            />
          )}
        </ScreenHeader>
      }
      footer={
        photos.length > 1 && (
          <PhotoPager
            photoIndex={photoIndex}
            photoCount={photos.length}
            onMove={movePhotoIndex}
          />
        )
      }
    >
      <PhotoStage key={photoIndex} photo={photo} plate={plate}>
        {uri => (
          <ZoomablePhoto
            photo={photo}
            uri={uri}
            annotations={showsAnnotations ? photo.annotations : []}
            onSwipe={movePhotoIndex}
          />
        )}
      </PhotoStage>
    </Screen>
  );
}
