import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

export function QuietDay({ hasUpcoming }: { hasUpcoming: boolean }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const newRentalAction: ButtonAction = {
    label: t('home.setup.addRental.action'),
    icon: 'plus',
    onPress: () => navigation.navigate('RentalForm'),
  };

  return (
    <EmptyState
      compact
      illustration={hasUpcoming ? 'allDone' : 'calendar'}
      title={t('home.quiet.title')}
      message={hasUpcoming ? undefined : t('home.quiet.nothingPlanned')}
      action={hasUpcoming ? undefined : newRentalAction}
    />
  );
}
