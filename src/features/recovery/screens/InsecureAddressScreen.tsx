import { useTranslation } from 'react-i18next';

import { CardList } from '../../../shared/components/CardList';
import { EmptyState } from '../../../shared/components/EmptyState';
import { KeyValueRow } from '../../../shared/components/KeyValueRow';
import { Screen } from '../../../shared/components/Screen';
import { useAdapters } from '../../../shared/contexts';

export function InsecureAddressScreen() {
  const { t } = useTranslation();
  const { configuration } = useAdapters();

  return (
    <Screen>
      <EmptyState
        illustration="offline"
        title={t('recovery.insecure.title')}
        message={t('recovery.insecure.message')}
      />
      <CardList>
        <KeyValueRow
          label={t('recovery.insecure.address')}
          value={configuration.apiUrl}
        />
        <KeyValueRow
          label={t('settings.version')}
          value={configuration.appVersion}
        />
      </CardList>
    </Screen>
  );
}
