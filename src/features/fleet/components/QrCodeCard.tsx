import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Vehicle } from '../../../domain/entities/vehicle';
import type { PdfSource } from '../../../services/pdf/pdfFileService';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { ListRow } from '../../../shared/components/ListRow';
import { Plate } from '../../../shared/components/Plate';
import { Sheet } from '../../../shared/components/Sheet';
import { useIsCompactLayout } from '../../../shared/hooks/useIsCompactLayout';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useSheet } from '../../../shared/hooks/useSheet';
import { SharePrintButtons } from '../../../shared/report/SharePrintButtons';
import { usePdfSharing } from '../../../shared/report/usePdfSharing';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';
import { VehicleQrCode } from './VehicleQrCode';

const SMALL_CODE_SIZE = 72;
const LARGE_CODE_SIZE = 288;
const MAX_WINDOW_HEIGHT_FRACTION = 0.4;

export function QrCodeCard({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useThemedStyles(createStyles);
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const { openSheet, sheetProps } = useSheet();
  const label: PdfSource = { kind: 'qrLabel', vehicleId: vehicle.id, language };
  const { share, print } = usePdfSharing(label);
  const isBusy = share.isRunning || print.isRunning;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<VehicleQrCode vehicle={vehicle} size={SMALL_CODE_SIZE} />}
        title={t('fleet.qr.title')}
        subtitle={t('fleet.qr.subtitle')}
        accessibilityLabel={t('fleet.qr.show')}
        onPress={openSheet}
        chevron={isCompact}
        control={
          !isCompact && (
            <>
              <IconButton
                icon="share-variant"
                accessibilityLabel={t('fleet.qr.shareLabel')}
                disabled={isBusy}
                onPress={share.runAction}
              />
              <IconButton
                icon="printer"
                accessibilityLabel={t('fleet.qr.printLabel')}
                disabled={isBusy}
                onPress={print.runAction}
              />
            </>
          )
        }
      />
      <Sheet
        {...sheetProps}
        title={vehicle.name}
        footer={
          <SharePrintButtons
            share={share}
            print={print}
            printLabel={t('fleet.qr.print')}
          />
        }
      >
        <View style={styles.label}>
          <VehicleQrCode
            vehicle={vehicle}
            size={Math.min(
              LARGE_CODE_SIZE,
              height * MAX_WINDOW_HEIGHT_FRACTION,
            )}
          />
          <Plate plate={vehicle.plate} />
          <AppText variant="secondary" align="center">
            {t('fleet.qr.hint')}
          </AppText>
        </View>
      </Sheet>
    </Card>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    card: { gap: 0, paddingVertical: 2 },
    label: { alignItems: 'center', gap: spacing.md },
  });
}
