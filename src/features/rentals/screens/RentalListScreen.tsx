import { useTranslation } from 'react-i18next';

import { RENTAL_STATUSES } from '../../../domain/entities/rental';
import type { ButtonAction } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FloatingButton } from '../../../shared/components/FloatingButton';
import { Screen } from '../../../shared/components/Screen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { TabHeader } from '../../../shared/components/TabHeader';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { PagedList } from '../../../shared/lists/PagedList';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { RentalCard } from '../components/RentalCard';
import { useRentalList } from '../hooks/useRentalList';

export function RentalListScreen() {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const navigation = useStackNavigation();
  const { query, status, selectStatus, hasNoRentals } = useRentalList();
  const addAction: ButtonAction = {
    label: t('rentals.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('RentalForm'),
  };
  const emptyKey = hasNoRentals ? 'all' : status;

  return (
    <Screen
      layout="fixed"
      header={
        <TabHeader title={t('domain.tab.rentals')}>
          {!hasNoRentals && (
            <SegmentedControl
              accessibilityLabel={t('rentals.status')}
              options={RENTAL_STATUSES.map(value => ({
                value,
                label: t(`rentals.filter.${value}`),
              }))}
              value={status}
              onChange={value => selectStatus(value)}
            />
          )}
        </TabHeader>
      }
      floatingButton={!hasNoRentals && <FloatingButton {...addAction} />}
    >
      <PagedList
        scrollResetKey={status}
        query={query}
        gap={spacing.md}
        hasFloatingButton={!hasNoRentals}
        getKey={({ rental }) => rental.id}
        renderItem={summary => <RentalCard summary={summary} />}
        emptyState={
          <EmptyState
            compact={!hasNoRentals}
            illustration="calendar"
            title={t(`rentals.empty.${emptyKey}.title`)}
            message={t(`rentals.empty.${emptyKey}.message`)}
            action={hasNoRentals ? addAction : undefined}
          />
        }
      />
    </Screen>
  );
}
