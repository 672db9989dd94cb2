import { useTranslation } from 'react-i18next';

import { AppText } from '../../../shared/components/AppText';
import { CardList } from '../../../shared/components/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { Pill } from '../../../shared/components/Pill';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { useAdapters, useServices } from '../../../shared/contexts';
import { useSyncBadge } from '../../../shared/sync/useSyncBadge';
import type { ScreenProps } from '../../../shared/types/navigation';
import { LanguageRow } from '../components/LanguageRow';
import { ReportSettings } from '../components/ReportSettings';
import { SignOutRow } from '../components/SignOutRow';
import { StorageRow } from '../components/StorageRow';
import { ThemeRow } from '../components/ThemeRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { configuration } = useAdapters();
  const { account } = useServices();
  const syncBadge = useSyncBadge();

  return (
    <Screen
      header={
        <ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />
      }
    >
      <SectionHeader title={t('settings.section.reports')} />
      <ReportSettings />

      <SectionHeader title={t('settings.section.phone')} />
      <CardList>
        <ThemeRow />
        <LanguageRow />
        <ListRow
          chevron
          icon="sync"
          title={t('sync.title')}
          trailing={<Pill {...syncBadge} />}
          onPress={() => navigation.navigate('SyncLog')}
        />
        <StorageRow />
      </CardList>

      <SectionHeader title={t('settings.section.account')} />
      <CardList>
        <ListRow
          icon="account-circle-outline"
          title={t('settings.signedInAs')}
          subtitle={account.email}
        />
        <ListRow
          chevron
          icon="cellphone-link"
          title={t('settings.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
        <SignOutRow />
        <ListRow
          icon="delete-outline"
          tone="danger"
          title={t('auth.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </CardList>

      <SectionHeader title={t('settings.section.about')} />
      <CardList>
        <ListRow
          icon="information-outline"
          title={t('settings.version')}
          trailing={
            <AppText tone="neutral">{configuration.appVersion}</AppText>
          }
        />
        <ListRow
          chevron
          icon="license"
          title={t('settings.licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </CardList>
    </Screen>
  );
}
