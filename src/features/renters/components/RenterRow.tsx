import { useTranslation } from 'react-i18next';

import type { RenterSummary } from '../../../domain/summaries';
import { joinParts } from '../../../domain/text';
import { AppText } from '../../../shared/components/AppText';
import { Avatar } from '../../../shared/components/Avatar';
import { ListRow } from '../../../shared/components/ListRow';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

export function RenterRow({ summary }: { summary: RenterSummary }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { renter, rentalCount } = summary;

  return (
    <ListRow
      chevron
      title={renter.fullName}
      leading={<Avatar name={renter.fullName} />}
      onPress={() => navigation.navigate('Renter', { renterId: renter.id })}
    >
      <AppText variant="secondary" numberOfLines={1}>
        {joinParts([
          rentalCount > 0 && t('rentals.count', { count: rentalCount }),
          renter.email || renter.phone || t('renters.noContact'),
        ])}
      </AppText>
    </ListRow>
  );
}
