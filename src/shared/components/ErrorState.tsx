import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/domainText';
import { useLanguage } from '../hooks/useLanguage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ error, onRetry, title }: ErrorStateProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <EmptyState
      illustration="error"
      title={title ?? t('common.errorTitle')}
      message={describeError(error, language)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
