import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Vehicle } from '../../../domain/entities/vehicle';
import { buildQrPayload } from '../../../domain/qrCode';
import { useTheme } from '../../../shared/theme/ThemeProvider';

const MARGIN_FRACTION = 0.1;

interface VehicleQrCodeProps {
  vehicle: Vehicle;
  /** The edge in points, with the white margin that a scanner needs. */
  size: number;
}

export function VehicleQrCode({ vehicle, size }: VehicleQrCodeProps) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const margin = Math.round(size * MARGIN_FRACTION);

  return (
    <View
      accessible
      role="img"
      aria-label={t('fleet.qr.imageLabel', { name: vehicle.name })}
      style={{
        padding: margin,
        borderRadius: margin,
        backgroundColor: color.paper,
      }}
    >
      <QRCode
        value={buildQrPayload(vehicle.qrToken)}
        size={size - 2 * margin}
        color={color.media}
        backgroundColor={color.paper}
      />
    </View>
  );
}
