import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DamageEvent } from '../../../domain/damageHistory';
import { formatTimestamp } from '../../../i18n/dateFormat';
import { translateZoneName } from '../../../i18n/domainText';
import { AppText } from '../../../shared/components/AppText';
import { ListRow } from '../../../shared/components/ListRow';
import { ZoneStatusPill } from '../../../shared/components/ZoneStatusPill';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { PhotoThumbnail } from '../../../shared/media/PhotoThumbnail';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

/** Opens the rental in which the damage first appeared. */
export function DamageRow({ event }: { event: DamageEvent }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useThemedStyles(createStyles);
  const navigation = useStackNavigation();
  const { rentalId, renterName, note, repairedAt, utcOffsetMinutes } = event;

  function formatDate(timestamp: string): string {
    return formatTimestamp(timestamp, 'shortDate', {
      language,
      utcOffsetMinutes,
    });
  }

  return (
    <ListRow
      chevron
      title={translateZoneName(event.zoneName, language)}
      leading={<PhotoThumbnail photo={event.photo} plate={event.plate} />}
      onPress={() => navigation.navigate('Rental', { rentalId })}
    >
      {note !== '' && (
        <AppText variant="secondary" tone="onSurface" numberOfLines={3}>
          {note}
        </AppText>
      )}
      <AppText variant="secondary" numberOfLines={3}>
        {t(`fleet.damage.source.${event.source}`, {
          name: renterName,
          date: formatDate(event.recordedAt),
        })}
      </AppText>
      {!!repairedAt && (
        <View style={styles.repair}>
          <ZoneStatusPill status="repaired" />
        </View>
      )}
    </ListRow>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({ repair: { marginTop: spacing.xs } });
}
