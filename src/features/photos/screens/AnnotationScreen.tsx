import { useTranslation } from 'react-i18next';

import { assertFound } from '../../../domain/errors';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useServices } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import type { ScreenProps } from '../../../shared/types/navigation';
import { AnnotationEditor } from '../components/AnnotationEditor';

export function AnnotationScreen({ route }: ScreenProps<'Annotation'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { owner, photoId } = route.params;
  const query = useLiveQuery(['annotatedPhoto', owner, photoId], async () => {
    const { photos, plate } = await services.photos.getPhotoSet(owner);
    const photo = photos.find(({ id }) => id === photoId);
    assertFound(photo, 'photo', photoId);
    return { photo, plate };
  });

  return (
    <QueryScreen query={query} title={t('photos.annotation.title')}>
      {data => <AnnotationEditor key={photoId} owner={owner} {...data} />}
    </QueryScreen>
  );
}
