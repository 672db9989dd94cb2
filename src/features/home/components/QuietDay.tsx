import { useTranslation } from 'react-i18next';

import { CardList } from '../../../shared/components/CardList';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Illustration } from '../../../shared/components/Illustration';
import { ListRow } from '../../../shared/components/ListRow';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

export function QuietDay({ hasUpcoming }: { hasUpcoming: boolean }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return hasUpcoming ? (
    <CardList>
      <ListRow
        leading={<Illustration name="allDone" size={72} />}
        title={t('home.quiet.title')}
        subtitle={t('home.quiet.upcomingBelow')}
      />
    </CardList>
  ) : (
    <EmptyState
      illustration="calendar"
      title={t('home.quiet.title')}
      message={t('home.quiet.nothingPlanned')}
      action={{
        label: t('home.setup.addRental.action'),
        icon: 'plus',
        onPress: () => navigation.navigate('RentalForm'),
      }}
    />
  );
}
