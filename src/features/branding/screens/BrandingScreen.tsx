import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useBranding } from '../../../shared/hooks/useBranding';
import { BrandingForm } from '../components/BrandingForm';

export function BrandingScreen() {
  const { t } = useTranslation();
  const query = useBranding();

  return (
    <QueryScreen query={query} title={t('branding.title')}>
      {branding => <BrandingForm branding={branding} />}
    </QueryScreen>
  );
}
