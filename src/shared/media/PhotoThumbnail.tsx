import type { Photo } from '../../domain/entities/photo';
import { Thumbnail, type ThumbnailProps } from '../components/Thumbnail';
import { AnnotationOverlay } from './AnnotationOverlay';
import { usePhotoUri } from './useMediaUri';

interface PhotoThumbnailProps extends Omit<
  ThumbnailProps,
  'uri' | 'placeholderIcon'
> {
  photo: Photo | null;
  plate: string;
}

export function PhotoThumbnail({
  photo,
  plate,
  children,
  ...thumbnailProps
}: PhotoThumbnailProps) {
  const { data: uri, isError } = usePhotoUri(photo, plate, 'thumbnail');

  return (
    <Thumbnail
      {...thumbnailProps}
      uri={uri}
      placeholderIcon={isError ? 'cloud-off-outline' : 'image-outline'}
    >
      {photo && !!uri && (
        <AnnotationOverlay
          annotations={photo.annotations}
          imageSize={photo}
          resizeMode="cover"
        />
      )}
      {children}
    </Thumbnail>
  );
}
