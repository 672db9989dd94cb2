import { useTranslation } from 'react-i18next';

import { Pill } from '../components/Pill';

export function OverduePill() {
  const { t } = useTranslation();
  return (
    <Pill
      tone="danger"
      icon="clock-alert-outline"
      label={t('rentals.overdue')}
    />
  );
}
