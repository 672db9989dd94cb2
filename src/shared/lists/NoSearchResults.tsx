import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';

interface NoSearchResultsProps {
  searchTerm: string;
}

export function NoSearchResults({ searchTerm }: NoSearchResultsProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      compact
      illustration="noResults"
      title={t('common.noResults')}
      message={t('common.noResultsFor', { searchTerm: searchTerm.trim() })}
    />
  );
}
