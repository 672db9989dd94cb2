import { useTranslation } from 'react-i18next';

import type { VehicleSummary } from '../../domain/summaries';
import { Pill } from '../components/Pill';
import { useDeviceTime } from '../hooks/useDeviceTime';
import { useIsOverdue } from '../hooks/useIsOverdue';
import { OverduePill } from './OverduePill';

export function AvailabilityPill({ summary }: { summary: VehicleSummary }) {
  const { t } = useTranslation();
  const { formatTime } = useDeviceTime();
  const { isArchived, rentedUntil, nextPickUpAt } = summary;
  const isOverdue = useIsOverdue(rentedUntil);

  if (isOverdue) {
    return <OverduePill />;
  }
  if (rentedUntil) {
    const date = formatTime(rentedUntil, 'shortDayMonth');
    return (
      <Pill
        tone="primary"
        icon="road-variant"
        label={t('fleet.availability.rented', { date })}
      />
    );
  }
  if (isArchived) {
    return (
      <Pill icon="archive-outline" label={t('fleet.availability.archived')} />
    );
  }
  if (nextPickUpAt) {
    const date = formatTime(nextPickUpAt, 'shortDayMonth');
    return (
      <Pill
        tone="info"
        icon="calendar-blank-outline"
        label={t('fleet.availability.booked', { date })}
      />
    );
  }
  return (
    <Pill
      tone="success"
      icon="check"
      label={t('fleet.availability.available')}
    />
  );
}
