import { useTranslation } from 'react-i18next';

import type { Renter } from '../../../domain/entities/renter';
import { AppText } from '../../../shared/components/AppText';
import { Avatar } from '../../../shared/components/Avatar';
import { ListRow } from '../../../shared/components/ListRow';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

export function RenterRow({ renter }: { renter: Renter }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ListRow
      chevron
      title={renter.fullName}
      leading={<Avatar name={renter.fullName} />}
      onPress={() => navigation.navigate('Renter', { renterId: renter.id })}
    >
      <AppText variant="secondary" numberOfLines={1}>
        {renter.email || renter.phone || t('renters.noContact')}
      </AppText>
    </ListRow>
  );
}
