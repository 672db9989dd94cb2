import { useTranslation } from 'react-i18next';

import { CardList } from '../../../shared/components/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { useSyncStatus } from '../../../shared/contexts';
import { useBranding } from '../../../shared/hooks/useBranding';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

export function ReportSettings() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: branding } = useBranding();
  // An edit made before the account's branding arrives would replace it on every phone.
  const isFirstSync = useSyncStatus(status => status.firstSync !== null);

  return (
    <>
      <CardList>
        <ListRow
          chevron
          icon="palette-outline"
          title={t('branding.title')}
          subtitle={branding?.companyName || t('settings.brandingHint')}
          disabled={isFirstSync}
          onPress={() => navigation.navigate('Branding')}
        />
        <ListRow
          chevron
          icon="cash-multiple"
          title={t('settings.rates.title')}
          subtitle={branding?.currency}
          disabled={isFirstSync}
          onPress={() => navigation.navigate('DefaultRates')}
        />
      </CardList>
      {isFirstSync && <Notice message={t('settings.awaitingFirstSync')} />}
    </>
  );
}
