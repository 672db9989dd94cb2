import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components/ListRow';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

export function FullReportRow({ reportId }: { reportId: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();

  return (
    <ListRow
      chevron
      tone="primary"
      title={t('signing.readReport')}
      onPress={() =>
        navigation.navigate('SigningReport', { reportId, language })
      }
    />
  );
}
