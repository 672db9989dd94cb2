import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useBranding } from '../../../shared/hooks/useBranding';
import { DefaultRatesForm } from '../components/DefaultRatesForm';

export function DefaultRatesScreen() {
  const { t } = useTranslation();
  const query = useBranding();

  return (
    <QueryScreen query={query} title={t('settings.rates.title')}>
      {branding => <DefaultRatesForm branding={branding} />}
    </QueryScreen>
  );
}
