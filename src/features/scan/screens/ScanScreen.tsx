import { useTranslation } from 'react-i18next';

import { CameraUnavailable } from '../../../shared/camera/CameraUnavailable';
import { useCameraSession } from '../../../shared/camera/useCameraSession';
import { Button, type ButtonAction } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useSheet } from '../../../shared/hooks/useSheet';
import { VehicleSheet } from '../../../shared/pickers/VehicleSheet';
import type { ScreenProps } from '../../../shared/types/navigation';
import { CameraDeniedList } from '../components/CameraDeniedList';
import { NoRentalSheet } from '../components/NoRentalSheet';
import { ScanViewfinder } from '../components/ScanViewfinder';
import { useScan } from '../hooks/useScan';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const scan = useScan();
  const { openSheet, sheetProps } = useSheet();
  const session = useCameraSession(
    sheetProps.visible || scan.vehicleWithoutRental !== null,
  );
  const hasViewfinder =
    session.status === 'granted' || session.status === 'undetermined';
  const listAction: ButtonAction = {
    label: t('scan.chooseFromList'),
    icon: 'format-list-bulleted',
    onPress: openSheet,
  };

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader
          title={
            session.status === 'denied' ? t('scan.listTitle') : t('scan.title')
          }
          onClose={navigation.goBack}
        />
      }
      footer={hasViewfinder && <Button {...listAction} variant="secondary" />}
    >
      {hasViewfinder && (
        <ScanViewfinder
          session={session}
          foreignCodeKind={scan.foreignCodeKind}
          onScan={scan.resolveCode}
        />
      )}
      {session.status === 'denied' && (
        <CameraDeniedList onSelect={scan.selectVehicle} />
      )}
      {session.status === 'failed' && (
        <CameraUnavailable session={session} fallbackAction={listAction} />
      )}
      <VehicleSheet
        {...sheetProps}
        onSelect={vehicle => scan.selectVehicle(vehicle.id)}
      />
      <NoRentalSheet
        summary={scan.vehicleWithoutRental}
        onClose={scan.resumeScanning}
      />
    </Screen>
  );
}
