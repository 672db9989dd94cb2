import type { MediaReference } from '../../domain/entities/fields';
import { Thumbnail, type ThumbnailProps } from '../components/Thumbnail';
import { useMediaUri } from './useMediaUri';

interface CoverThumbnailProps extends Omit<ThumbnailProps, 'uri'> {
  cover: MediaReference | null;
}

/** The picture of a list row. It never loads an original photo. */
export function CoverThumbnail({
  cover,
  ...thumbnailProps
}: CoverThumbnailProps) {
  const { data: uri } = useMediaUri(cover);
  return <Thumbnail {...thumbnailProps} uri={uri} />;
}
