import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { AddendumDraft } from '../../../domain/entities/addendum';
import { DomainError } from '../../../domain/errors';
import { addendumFormSchema } from '../../../domain/forms/addendumForm';
import { optionalKilometresField } from '../../../domain/forms/formFields';
import { useServices } from '../../../shared/contexts';
import { useSaveTracker } from '../../../shared/forms/useSaveTracker';
import { useAction } from '../../../shared/hooks/useAction';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';
import { useToast } from '../../../shared/hooks/useToast';

const ODOMETER_ERROR_CODES = ['odometerBelowCheckin', 'odometerAboveCheckout'];

/** Starts from `draft` and saves each change to it. */
export function useAddendumForm(reportId: string, draft: AddendumDraft) {
  const { t } = useTranslation();
  const { addenda } = useServices();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const trackSave = useSaveTracker();
  const { control, handleSubmit, setError, subscribe } = useForm({
    resolver: zodResolver(addendumFormSchema),
    defaultValues: {
      text: draft.text,
      damagedZoneId: draft.damagedZoneId,
      correctedOdometerKm: String(draft.correctedOdometerKm ?? ''),
    },
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values }) {
          // Saving on any other event, such as a blur, would restore a discarded draft.
          if (type === 'change') {
            const reading = optionalKilometresField.safeParse(
              values.correctedOdometerKm,
            );
            trackSave(
              addenda.updateDraft(reportId, {
                ...values,
                correctedOdometerKm: reading.data ?? null,
              }),
            );
          }
        },
      }),
    [addenda, reportId, subscribe, trackSave],
  );

  const { runAction: openSigning } = useAction(
    handleSubmit(async values => {
      await addenda.updateDraft(reportId, values);
      try {
        await addenda.previewAddendum(reportId);
        Keyboard.dismiss();
        navigation.navigate('AddendumSigning', { reportId });
      } catch (error) {
        if (
          error instanceof DomainError &&
          ODOMETER_ERROR_CODES.includes(error.code)
        ) {
          setError(
            'correctedOdometerKm',
            { message: `errors.${error.code}` },
            { shouldFocus: true },
          );
        } else {
          throw error;
        }
      }
    }),
  );

  async function discardDraft(): Promise<void> {
    await addenda.discardDraft(reportId);
    navigation.goBack();
    showToast(t('addenda.discard.done'));
  }

  return { control, openSigning, discardDraft };
}
