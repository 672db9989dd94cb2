import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { CardListItem } from '../components/CardListItem';
import { Notice } from '../components/Notice';
import { useServices } from '../contexts';
import { usePagedQuery } from '../hooks/usePagedQuery';
import { PagedList } from './PagedList';
import { RentalRow } from './RentalRow';

interface RentalRowListProps {
  filter: { vehicleId: string } | { renterId: string };
  header?: ReactElement;
  footer?: ReactElement;
}

/** Every rental of one vehicle or renter, newest first. */
export function RentalRowList({ filter, ...listProps }: RentalRowListProps) {
  const { t } = useTranslation();
  const { rentals } = useServices();
  const query = usePagedQuery(['rentals', filter], page =>
    rentals.listRentals(filter, page),
  );

  return (
    <PagedList
      {...listProps}
      query={query}
      getKey={({ rental }) => rental.id}
      renderItem={(summary, index, summaries) => (
        <CardListItem index={index} itemCount={summaries.length}>
          <RentalRow
            summary={summary}
            namedBy={'vehicleId' in filter ? 'renter' : 'vehicle'}
          />
        </CardListItem>
      )}
      emptyState={
        <Card>
          <Notice
            icon="calendar-blank-outline"
            message={t('rentals.noneYet')}
          />
        </Card>
      }
    />
  );
}
