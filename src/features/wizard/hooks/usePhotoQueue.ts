import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../../i18n/domainText';
import type {
  CapturedFile,
  PhotoTarget,
} from '../../../services/media/captureService';
import type { PhotoOwner } from '../../../services/reports/photoService';
import { useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useToast } from '../../../shared/hooks/useToast';
import { refreshRecordQueries } from '../../../shared/queryClient';

/** What is being photographed. */
export interface PhotoSubject {
  name: string;
  target: PhotoTarget;
}

interface PendingPhoto {
  target: PhotoTarget;
  completion: Promise<void>;
}

export interface PhotoQueue {
  owner: PhotoOwner;
  pendingPhotos: PendingPhoto[];
  /** Never rejects: the user may have moved on, so a failure is shown with the subject's name. */
  addPhoto(
    subject: PhotoSubject,
    file: CapturedFile | Promise<CapturedFile>,
  ): Promise<void>;
  /** Calls `onDrained` once every pending photo is stored. Unmounting the camera earlier would abort a capture. */
  drainQueue(onDrained: () => void): Promise<void>;
  isDraining: boolean;
}

/** Stores photos in the background. Each is bound to its subject before the camera returns its file. */
export function usePhotoQueue(owner: PhotoOwner): PhotoQueue {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const { photos } = useServices();
  const queryClient = useQueryClient();
  const [pendingPhotos, setPendingPhotos] = useState<PendingPhoto[]>([]);

  async function storePhoto(
    { name, target }: PhotoSubject,
    file: CapturedFile | Promise<CapturedFile>,
  ): Promise<void> {
    try {
      await photos.addPhoto(owner, target, await file);
      // The photo stays pending until queries return it, so the screen never lacks it.
      await refreshRecordQueries(queryClient);
    } catch (error) {
      const reason = describeError(error, language);
      showToast(t('wizard.camera.saveFailed', { name, reason }), 'danger');
    }
  }

  const drain = useAction(async (onDrained: () => void) => {
    await Promise.all(pendingPhotos.map(photo => photo.completion));
    onDrained();
  });

  return {
    owner,
    pendingPhotos,
    drainQueue: drain.runAction,
    isDraining: drain.isRunning,
    async addPhoto(subject, file) {
      const completion = storePhoto(subject, file);
      const photo = { target: subject.target, completion };
      setPendingPhotos(current => [...current, photo]);
      await completion;
      setPendingPhotos(current => current.filter(other => other !== photo));
    },
  };
}
