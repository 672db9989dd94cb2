import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RentalStatus } from '../../../domain/entities/rental';
import { countRentalDays } from '../../../domain/settlement';
import type { RentalDetails } from '../../../services/rentalService';
import { Card } from '../../../shared/components/Card';
import { HandoverStep } from './HandoverStep';
import { TimelineStep, type StepState } from './TimelineStep';

const FINAL_STEP_STATES: Record<RentalStatus, StepState> = {
  planned: 'upcoming',
  active: 'upcoming',
  closed: 'done',
  cancelled: 'cancelled',
};

export function RentalTimeline({ details }: { details: RentalDetails }) {
  const { t } = useTranslation();
  const { rental, status } = details;
  const finalStatus = status === 'cancelled' ? status : 'closed';

  return (
    <Card style={styles.timeline}>
      <TimelineStep
        state="done"
        title={t('domain.rentalStatus.planned')}
        detail={t('rentals.dayCount', { count: countRentalDays(rental) })}
      />
      <HandoverStep details={details} type="checkin" dueAt={rental.startAt} />
      <HandoverStep details={details} type="checkout" dueAt={rental.endAt} />
      <TimelineStep
        isLast
        state={FINAL_STEP_STATES[status]}
        title={t(`domain.rentalStatus.${finalStatus}`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ timeline: { gap: 0 } });
