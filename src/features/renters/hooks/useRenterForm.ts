import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  renterFormSchema,
  type RenterFormValues,
} from '../../../domain/forms/renterForm';
import type { RenterInput } from '../../../services/renterService';
import { useServices } from '../../../shared/contexts';
import { useFormSubmission } from '../../../shared/forms/useFormSubmission';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

export interface RenterFormOptions {
  /** The renter being edited, if any. */
  renterId?: string;
  defaultValues: RenterFormValues;
  isForRental: boolean;
}

export function useRenterForm({
  renterId,
  defaultValues,
  isForRental,
}: RenterFormOptions) {
  const { t } = useTranslation();
  const { renters } = useServices();
  const navigation = useStackNavigation();
  const form = useForm({
    resolver: zodResolver(renterFormSchema),
    defaultValues,
  });

  async function saveInput(input: RenterInput): Promise<string> {
    if (!renterId) {
      return renters.createRenter(input);
    }
    await renters.updateRenter(renterId, input);
    return renterId;
  }

  function leaveForm(savedId: string): void {
    if (renterId) {
      navigation.goBack();
    } else if (isForRental) {
      navigation.popTo('RentalForm', { renterId: savedId }, { merge: true });
    } else {
      navigation.replace('Renter', { renterId: savedId });
    }
  }

  const submission = useFormSubmission(form, {
    saveInput,
    savedMessage: t('renters.form.saved'),
    onSaved: leaveForm,
  });
  return { form, submission };
}
