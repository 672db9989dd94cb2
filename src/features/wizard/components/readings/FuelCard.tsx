import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { convertEighthsToLitres } from '../../../../domain/fuel';
import { getFuelLabel } from '../../../../i18n/domainText';
import { formatEighths, formatLitres } from '../../../../i18n/numberFormat';
import { AppText } from '../../../../shared/components/AppText';
import { Card } from '../../../../shared/components/Card';
import { SectionHeader } from '../../../../shared/components/SectionHeader';
import { useLanguage } from '../../../../shared/hooks/useLanguage';
import type { Theme } from '../../../../shared/theme/theme';
import { useThemedStyles } from '../../../../shared/theme/ThemeProvider';
import { useDraft } from '../../hooks/useDraft';
import { useDraftField } from '../../hooks/useDraftField';
import { FuelGauge } from './FuelGauge';

export function FuelCard() {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useThemedStyles(createStyles);
  const [eighths, setEighths] = useDraftField('fuelEighths');
  const { vehicle, checkin } = useDraft(({ document }) => ({
    vehicle: document.vehicle,
    checkin: document.checkin,
  }));
  const label = getFuelLabel(vehicle.fuelType, language);
  const litres = convertEighthsToLitres(eighths, vehicle);

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={label}
        detail={
          checkin
            ? t('wizard.valueAtCheckin', {
                value: formatEighths(checkin.fuelEighths),
              })
            : undefined
        }
      />
      <View style={styles.reading}>
        <AppText variant="readingLarge">{formatEighths(eighths)}</AppText>
        {!!litres && (
          <AppText variant="secondary">
            {t('wizard.readings.aboutLitres', {
              litres: formatLitres(litres, language),
            })}
          </AppText>
        )}
      </View>
      <FuelGauge label={label} eighths={eighths} onChange={setEighths} />
    </Card>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    card: { gap: spacing.sm },
    reading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  });
}
