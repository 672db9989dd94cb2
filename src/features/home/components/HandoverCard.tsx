import { useTranslation } from 'react-i18next';

import type { ReportType } from '../../../domain/entities/report';
import { joinParts } from '../../../domain/text';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import type { IconName } from '../../../shared/components/Icon';
import { Pill } from '../../../shared/components/Pill';
import { Touchable } from '../../../shared/components/Touchable';
import { useDeviceTime } from '../../../shared/hooks/useDeviceTime';
import { useReportNavigation } from '../../../shared/hooks/useReportNavigation';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { VehicleRowLayout } from '../../../shared/lists/VehicleRowLayout';
import type { Tone } from '../../../shared/theme/theme';
import type { HandoverItem } from '../agendaItems';

const PILL_APPEARANCES: Record<ReportType, { tone: Tone; icon: IconName }> = {
  checkin: { tone: 'info', icon: 'arrow-top-right' },
  checkout: { tone: 'warning', icon: 'arrow-bottom-left' },
};

/**
 * A later handover of today is one button that starts its report. The next and the
 * overdue ones also open their rental, where the owner can call the renter or cancel.
 */
export function HandoverCard({ handover }: { handover: HandoverItem }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { startReport } = useReportNavigation();
  const { formatTime } = useDeviceTime();
  const { type, dueAt, period, isNext, hasDraft } = handover;
  const { rental, vehicle, renter, cover } = handover.summary;

  const vehicleName = vehicle?.name ?? t('domain.vehicle');
  const time = formatTime(dueAt, 'time');
  const date = period !== 'today' && formatTime(dueAt, 'weekdayDayMonth');
  const subtitle = joinParts([t(`domain.handover.${type}`), renter?.fullName]);
  const startLabel = hasDraft
    ? t(`home.continue.${type}`)
    : t(`home.start.${type}`);

  function describeAction(label: string): string {
    return joinParts(
      [label, vehicleName, vehicle?.plate, renter?.fullName, date, time],
      ', ',
    );
  }

  const startProps = {
    accessibilityLabel: describeAction(startLabel),
    onPress: () => startReport(rental.id, type),
  };
  const openRentalProps = {
    accessibilityLabel: describeAction(t('home.openRental')),
    onPress: () => navigation.navigate('Rental', { rentalId: rental.id }),
  };
  const row = (
    <VehicleRowLayout
      cover={cover}
      title={vehicleName}
      subtitle={joinParts([date, subtitle], '\n')}
      plate={vehicle?.plate ?? ''}
      time={time}
      pill={
        <Pill
          {...PILL_APPEARANCES[type]}
          label={t(`domain.reportType.${type}`)}
        />
      }
    />
  );

  if (period === 'upcoming') {
    return <Card {...openRentalProps}>{row}</Card>;
  }
  if (period === 'today' && !isNext) {
    return <Card {...startProps}>{row}</Card>;
  }
  return (
    <Card>
      <Touchable {...openRentalProps}>{row}</Touchable>
      <Button
        {...startProps}
        compact
        variant={isNext ? 'primary' : 'secondary'}
        label={startLabel}
      />
    </Card>
  );
}
