import { useTranslation } from 'react-i18next';

import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Card } from '../../../shared/components/Card';
import { useSession } from '../../../shared/contexts';
import { CodeConfirmation } from '../components/CodeConfirmation';
import { FactList } from '../components/FactList';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const deleteAccount = useSession(state => state.deleteAccount);

  return (
    <CodeConfirmation
      destructive
      title={t('auth.deletion.title')}
      submitLabel={t('auth.deletion.confirm')}
      onSubmit={deleteAccount}
    >
      <Card tone="danger">
        <AppText role="heading" variant="heading" tone="danger">
          {t('auth.deletion.warning')}
        </AppText>
        <AppText tone="neutral">{t('auth.deletion.scope')}</AppText>
        <FactList
          tone="danger"
          facts={[
            { icon: 'file-sign', text: t('auth.deletion.reports') },
            { icon: 'rv-truck', text: t('auth.deletion.records') },
            { icon: 'palette-outline', text: t('auth.deletion.branding') },
          ]}
        />
        <AppText tone="neutral">{t('auth.deletion.otherPhones')}</AppText>
      </Card>
      <Banner
        icon="folder-zip-outline"
        title={t('auth.deletion.exportTitle')}
        message={t('auth.deletion.exportMessage')}
      />
    </CodeConfirmation>
  );
}
