import type { AccountApi } from '../../api/accountApi';
import { hasErrorCode } from '../../api/apiError';
import { MediaUnavailableError } from '../../domain/errors';
import type { RemoteMedia } from '../serviceContext';

export function createRemoteMedia(api: AccountApi): RemoteMedia {
  return {
    async downloadMedia(mediaId, destinationPath) {
      try {
        return await api.downloadMedia(mediaId, destinationPath);
      } catch (error) {
        const reason = hasErrorCode(error, 'notFound') ? 'lost' : 'unreachable';
        throw new MediaUnavailableError(mediaId, reason);
      }
    },
  };
}
