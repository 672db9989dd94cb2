import { useTranslation } from 'react-i18next';

import { MediaUnavailableError } from '../../../domain/errors';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ErrorState } from '../../../shared/components/ErrorState';

interface PhotoErrorProps {
  error: Error;
  onRetry: () => void;
}

export function PhotoError({ error, onRetry }: PhotoErrorProps) {
  const { t } = useTranslation();

  if (!(error instanceof MediaUnavailableError)) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      compact
      illustration="offline"
      title={t('photos.notDownloaded.title')}
      message={t(`photos.notDownloaded.${error.reason}`)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
