import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportType } from '../../../domain/entities/report';
import { findNextHandover } from '../../../domain/rentalStatus';
import { countRentalDays } from '../../../domain/settlement';
import type { RentalSummary } from '../../../domain/summaries';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Divider } from '../../../shared/components/Divider';
import { Pill } from '../../../shared/components/Pill';
import { useDeviceTime } from '../../../shared/hooks/useDeviceTime';
import { useIsOverdue } from '../../../shared/hooks/useIsOverdue';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { OverduePill } from '../../../shared/lists/OverduePill';
import { VehicleRowLayout } from '../../../shared/lists/VehicleRowLayout';
import type { Theme } from '../../../shared/theme/theme';
import { useThemedStyles } from '../../../shared/theme/ThemeProvider';

export function RentalCard({ summary }: { summary: RentalSummary }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useStackNavigation();
  const { formatTime } = useDeviceTime();
  const { rental, status, vehicle, renter, cover } = summary;
  const nextHandover = findNextHandover(rental, status);
  const isOverdue = useIsOverdue(nextHandover?.dueAt);

  function renderHandover(type: ReportType, dueAt: string) {
    const dueTone = isOverdue ? 'danger' : 'onSurface';
    return (
      <View style={styles.handover}>
        <AppText variant="label">{t(`domain.handover.${type}`)}</AppText>
        <AppText
          variant="secondaryStrong"
          tone={type === nextHandover?.type ? dueTone : 'neutral'}
        >
          {formatTime(dueAt, nextHandover ? 'shortWeekdayTime' : 'shortDate')}
        </AppText>
      </View>
    );
  }

  return (
    <Card
      tone={isOverdue ? 'danger' : undefined}
      onPress={() => navigation.navigate('Rental', { rentalId: rental.id })}
    >
      <VehicleRowLayout
        cover={cover}
        title={renter?.fullName ?? t('domain.rental')}
        subtitle={vehicle?.name ?? t('rentals.notSynced')}
        plate={vehicle?.plate ?? ''}
        pill={
          isOverdue ? (
            <OverduePill />
          ) : (
            <Pill
              label={t('rentals.dayCount', { count: countRentalDays(rental) })}
            />
          )
        }
      />
      <Divider />
      <View style={styles.period}>
        {renderHandover('checkin', rental.startAt)}
        {renderHandover('checkout', rental.endAt)}
      </View>
    </Card>
  );
}

function createStyles({ spacing }: Theme) {
  return StyleSheet.create({
    period: { flexDirection: 'row', gap: spacing.sm },
    handover: { flex: 1 },
  });
}
