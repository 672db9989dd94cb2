import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../../shared/components/Button';
import { CardListItem } from '../../../shared/components/CardListItem';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FloatingButton } from '../../../shared/components/FloatingButton';
import { Screen } from '../../../shared/components/Screen';
import { SearchField } from '../../../shared/components/SearchField';
import { TabHeader } from '../../../shared/components/TabHeader';
import { useServices } from '../../../shared/contexts';
import { useHasRenters } from '../../../shared/hooks/useHasRenters';
import { usePagedQuery } from '../../../shared/hooks/usePagedQuery';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { NoSearchResults } from '../../../shared/lists/NoSearchResults';
import { PagedList } from '../../../shared/lists/PagedList';
import { RenterRow } from '../components/RenterRow';

export function RenterListScreen() {
  const { t } = useTranslation();
  const { renters } = useServices();
  const navigation = useStackNavigation();
  const [searchTerm, setSearchTerm] = useState('');
  const query = usePagedQuery(['renters', searchTerm], page =>
    renters.listRenters(searchTerm, page),
  );
  const hasRenters = useHasRenters();
  const addAction: ButtonAction = {
    label: t('renters.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('RenterForm'),
  };

  return (
    <Screen
      layout="fixed"
      header={
        <TabHeader title={t('domain.tab.renters')}>
          {hasRenters && (
            <SearchField
              value={searchTerm}
              onChangeText={setSearchTerm}
              placeholder={t('renters.search')}
            />
          )}
        </TabHeader>
      }
      floatingButton={hasRenters && <FloatingButton {...addAction} />}
    >
      <PagedList
        query={query}
        scrollResetKey={searchTerm}
        hasFloatingButton={hasRenters}
        getKey={({ renter }) => renter.id}
        renderItem={({ renter }, index, summaries) => (
          <CardListItem index={index} itemCount={summaries.length}>
            <RenterRow renter={renter} />
          </CardListItem>
        )}
        emptyState={
          hasRenters ? (
            <NoSearchResults searchTerm={searchTerm} />
          ) : (
            <EmptyState
              illustration="renters"
              title={t('renters.empty.title')}
              message={t('renters.empty.message')}
              action={addAction}
            />
          )
        }
      />
    </Screen>
  );
}
