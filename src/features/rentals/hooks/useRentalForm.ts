import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDefaultRates } from '../../../domain/defaultRates';
import {
  rentalFormSchema,
  toRentalFormValues,
} from '../../../domain/forms/rentalForm';
import { formatCalendarDate } from '../../../i18n/dateFormat';
import type {
  RentalInput,
  RentalWarning,
} from '../../../services/rentalService';
import { useServices } from '../../../shared/contexts';
import { useFormSubmission } from '../../../shared/forms/useFormSubmission';
import { useDeviceTime } from '../../../shared/hooks/useDeviceTime';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import type { RentalFormSource } from './useRentalFormSource';

/** The fields that a warning depends on. */
const CHECKED_FIELDS = ['vehicleId', 'renterId', 'startAt', 'endAt'] as const;

/** `rentalId` is the rental being edited, if any. */
export function useRentalForm(
  { rental, defaultPricing }: RentalFormSource,
  rentalId?: string,
) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatTime } = useDeviceTime();
  const { rentals } = useServices();
  const navigation = useStackNavigation();
  const form = useForm({
    resolver: zodResolver(rentalFormSchema),
    defaultValues: toRentalFormValues(
      rental,
      getDefaultRates(defaultPricing, rental.currency),
    ),
  });

  function describeWarning(warning: RentalWarning): string {
    if (warning.kind === 'licenceExpiry') {
      const date = formatCalendarDate(warning.licenceExpiry, 'date', language);
      return t('rentals.warning.licenceExpiry', { date });
    }
    const { rental: otherRental, renter } = warning.otherRental;
    return t('rentals.warning.overlap', {
      name: renter?.fullName ?? t('domain.renter'),
      start: formatTime(otherRental.startAt, 'shortDayMonthTime'),
      end: formatTime(otherRental.endAt, 'shortDayMonthTime'),
    });
  }

  async function listWarnings(input: RentalInput): Promise<string[]> {
    const isAlreadyAccepted =
      rentalId && CHECKED_FIELDS.every(name => input[name] === rental[name]);
    return isAlreadyAccepted
      ? []
      : (await rentals.listWarnings(input, rentalId)).map(describeWarning);
  }

  async function saveInput(input: RentalInput): Promise<string> {
    if (!rentalId) {
      return rentals.createRental(input);
    }
    await rentals.updateRental(rentalId, input);
    return rentalId;
  }

  const submission = useFormSubmission(form, {
    listWarnings,
    saveInput,
    savedMessage: t('rentals.form.saved'),
    onSaved: savedId =>
      rentalId
        ? navigation.goBack()
        : navigation.replace('Rental', { rentalId: savedId }),
  });
  return { form, submission };
}
