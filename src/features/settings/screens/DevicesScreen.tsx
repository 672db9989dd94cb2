import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared/components/Banner';
import { CardList } from '../../../shared/components/CardList';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useServices } from '../../../shared/contexts';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DeviceRow } from '../components/DeviceRow';
import { useDevices } from '../hooks/useDevices';

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>) {
  const { t } = useTranslation();
  const { account } = useServices();
  const { query, signOutDevice, isSigningOut } = useDevices();

  return (
    <QueryScreen query={query} title={t('settings.devices.title')}>
      {devices => (
        <Screen
          header={
            <ScreenHeader
              title={t('settings.devices.title')}
              onBack={navigation.goBack}
            />
          }
        >
          <CardList>
            {devices.map(device => (
              <DeviceRow
                key={device.id}
                device={device}
                disabled={isSigningOut}
                onSignOut={() => signOutDevice(device)}
              />
            ))}
          </CardList>
          <Banner
            icon="shield-key-outline"
            title={t('settings.devices.adviceTitle')}
            message={t('settings.devices.advice', { email: account.email })}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
