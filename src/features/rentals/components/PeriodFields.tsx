import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RentalFormValues } from '../../../domain/forms/rentalForm';
import { movePeriod } from '../../../domain/rentalPeriod';
import { countRentalDays } from '../../../domain/settlement';
import { useAdapters } from '../../../shared/contexts';
import { useDeviceTime } from '../../../shared/hooks/useDeviceTime';
import { useFormField } from '../../../shared/hooks/useFormField';
import { DateTimeField } from './DateTimeField';

export function PeriodFields({ isNewRental }: { isNewRental: boolean }) {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { toDeviceWallTime } = useDeviceTime();
  const { control, trigger } = useFormContext<RentalFormValues>();
  const { field: startField } = useController({ control, name: 'startAt' });
  const { field: endField, error } = useFormField({ control, name: 'endAt' });
  const [isReturnChosen, setIsReturnChosen] = useState(!isNewRental);
  const period = { startAt: startField.value, endAt: endField.value };

  /** A return that the user chose stays, unless the pick-up moves past it. */
  function changeStart(startAt: string): void {
    startField.onChange(startAt);
    if (!isReturnChosen || startAt >= period.endAt) {
      endField.onChange(
        movePeriod(period, startAt, clock.getUtcOffsetMinutes).endAt,
      );
    }
    trigger('endAt');
  }

  function changeEnd(endAt: string): void {
    setIsReturnChosen(true);
    endField.onChange(endAt);
    trigger('endAt');
  }

  return (
    <>
      <DateTimeField
        label={t('domain.handover.checkin')}
        icon="arrow-top-right"
        timestamp={period.startAt}
        onChange={changeStart}
      />
      <DateTimeField
        label={t('domain.handover.checkout')}
        icon="arrow-bottom-left"
        timestamp={period.endAt}
        minDate={toDeviceWallTime(period.startAt).date}
        hint={t('rentals.dayCount', { count: countRentalDays(period) })}
        error={error}
        onChange={changeEnd}
      />
    </>
  );
}
