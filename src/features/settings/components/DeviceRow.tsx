import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinParts } from '../../../domain/text';
import type { SignedInDevice } from '../../../services/session/deviceService';
import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { ListRow } from '../../../shared/components/ListRow';
import { Pill } from '../../../shared/components/Pill';
import { useDeviceTime } from '../../../shared/hooks/useDeviceTime';
import { useIsCompactLayout } from '../../../shared/hooks/useIsCompactLayout';
import { useSheet } from '../../../shared/hooks/useSheet';

interface DeviceRowProps {
  device: SignedInDevice;
  disabled: boolean;
  onSignOut: () => void;
}

export function DeviceRow({ device, disabled, onSignOut }: DeviceRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useDeviceTime();
  const isCompact = useIsCompactLayout();
  const { openSheet, sheetProps } = useSheet();
  const { name, isCurrent, createdAt, lastSeenAt } = device;
  const subtitleLines = [
    !isCurrent &&
      t('settings.devices.lastSeen', {
        time: formatTime(lastSeenAt, 'shortDateTime'),
      }),
    t('settings.devices.since', { date: formatTime(createdAt, 'shortDate') }),
  ];
  const accessory = isCurrent ? (
    <Pill tone="primary" label={t('settings.section.phone')} />
  ) : (
    <Button
      variant="text"
      tone="danger"
      label={t('settings.devices.signOut')}
      accessibilityLabel={`${t('settings.devices.signOut')}, ${name}`}
      disabled={disabled}
      onPress={openSheet}
      style={styles.signOut}
    />
  );

  return (
    <>
      <ListRow
        icon="cellphone"
        title={name}
        subtitle={joinParts(subtitleLines, '\n')}
        trailing={!isCompact && accessory}
      >
        {isCompact && <View style={styles.accessory}>{accessory}</View>}
      </ListRow>
      <ConfirmSheet
        destructive
        {...sheetProps}
        title={t('settings.devices.confirmTitle', { name })}
        message={t('settings.devices.confirmMessage')}
        confirmLabel={t('settings.devices.confirm')}
        onConfirm={onSignOut}
      />
    </>
  );
}

const styles = StyleSheet.create({
  accessory: { alignItems: 'flex-start', marginTop: 4 },
  signOut: { paddingHorizontal: 0 },
});
