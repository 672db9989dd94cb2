import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useServices } from '../../../shared/contexts';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import type { ScreenProps } from '../../../shared/types/navigation';
import { PhotoCamera } from '../components/camera/PhotoCamera';
import { PhotoSummary } from '../components/camera/PhotoSummary';
import { useBackAction } from '../hooks/useBackAction';
import { usePhotoQueue } from '../hooks/usePhotoQueue';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>) {
  const { t } = useTranslation();
  const { owner, target, title } = route.params;
  const services = useServices();
  const queue = usePhotoQueue(owner);
  const { data: photoSet } = useLiveQuery(['photoSet', owner], () =>
    services.photos.getPhotoSet(owner),
  );
  const photos = (photoSet?.photos ?? []).filter(
    ({ kind, equipmentEntryId }) =>
      kind === target.kind &&
      equipmentEntryId === (target.equipmentEntryId ?? null),
  );
  const latestPhoto = photos.at(-1);
  const closeScreen = () => queue.drainQueue(() => navigation.pop());
  useBackAction(closeScreen);

  return (
    <PhotoCamera
      queue={queue}
      subject={{ name: title, target }}
      header={
        <ScreenHeader
          title={title}
          subtitle={photoSet?.plate}
          onClose={closeScreen}
        />
      }
      action={{ label: t('common.done'), onPress: closeScreen }}
    >
      <PhotoSummary
        latestPhoto={latestPhoto}
        photoCount={photos.length + queue.pendingPhotos.length}
        plate={photoSet?.plate ?? ''}
        hint={latestPhoto && t('wizard.camera.markOrRemove')}
        onPress={
          latestPhoto &&
          (() =>
            navigation.navigate('Annotation', {
              owner,
              photoId: latestPhoto.id,
            }))
        }
      />
    </PhotoCamera>
  );
}
