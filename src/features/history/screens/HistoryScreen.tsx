import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { SearchField } from '../../../shared/components/SearchField';
import { TabHeader } from '../../../shared/components/TabHeader';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useToday } from '../../../shared/hooks/useToday';
import { PagedList } from '../../../shared/lists/PagedList';
import { FilterChips } from '../components/FilterChips';
import { HistoryRow } from '../components/HistoryRow';
import { groupReportsByDay } from '../dayGroups';
import { useHistory } from '../hooks/useHistory';

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  const { query, ...history } = useHistory();

  if (history.hasNoReports) {
    return (
      <Screen header={<TabHeader title={t('domain.tab.history')} />}>
        <EmptyState
          illustration="reports"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
          action={{
            label: t('history.empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      layout="fixed"
      header={
        <TabHeader title={t('domain.tab.history')}>
          <SearchField
            value={history.searchTerm}
            onChangeText={history.setSearchTerm}
            placeholder={t('history.search')}
          />
          <FilterChips
            filters={history.filters}
            today={today}
            onChange={history.changeFilters}
          />
        </TabHeader>
      }
    >
      <PagedList
        query={{ ...query, data: query.data && groupReportsByDay(query.data) }}
        scrollResetKey={history.filterKey}
        getKey={row => row.report.id}
        renderItem={row => <HistoryRow {...row} today={today} />}
        emptyState={
          <EmptyState
            compact
            illustration="noResults"
            title={t('history.noResults.title')}
            message={t('history.noResults.message')}
            secondaryAction={{
              label: t('history.noResults.action'),
              onPress: history.showAllReports,
            }}
          />
        }
      />
    </Screen>
  );
}
