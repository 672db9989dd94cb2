import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoOptions({ searchTerm }: { searchTerm: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      compact
      illustration="noResults"
      title={searchTerm === '' ? t('common.noOptions') : t('common.noResults')}
    />
  );
}
