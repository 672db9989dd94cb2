import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { MediaReference } from '../../domain/entities/fields';
import type { Photo } from '../../domain/entities/photo';
import { toDataUri } from '../../domain/mediaReferences';
import type { PhotoVariantName } from '../../services/media/photoVariantService';
import { useServices } from '../contexts';
import { MEDIA_QUERY_KEY } from '../queryClient';

/** Loads a cover, logo or signature as a `data:` URI, downloading it if needed. */
export function useMediaUri(
  reference: MediaReference | null,
): UseQueryResult<string> {
  const { media } = useServices();
  return useQuery({
    queryKey: [MEDIA_QUERY_KEY, reference?.mediaId],
    queryFn: reference
      ? () => media.loadContent(reference).then(toDataUri)
      : skipToken,
  });
}

/** Loads an upright copy of `photo` as a `data:` URI, downloading the original if needed. */
export function usePhotoUri(
  photo: Photo | null,
  plate: string,
  variant: PhotoVariantName,
): UseQueryResult<string> {
  const { photoVariants } = useServices();
  return useQuery({
    queryKey: [MEDIA_QUERY_KEY, photo?.mediaId, variant, plate],
    queryFn: photo
      ? () => photoVariants.loadVariant(photo, plate, variant).then(toDataUri)
      : skipToken,
  });
}
