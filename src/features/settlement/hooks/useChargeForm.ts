import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { ProposedChargeKind } from '../../../domain/entities/reportEntries';
import { chargeFormSchema } from '../../../domain/forms/chargeForm';
import type { ChargeInput } from '../../../services/reports/inspectionService';
import { useAdapters, useServices } from '../../../shared/contexts';
import { useAction } from '../../../shared/hooks/useAction';
import { useDiscardGuard } from '../../../shared/hooks/useDiscardGuard';
import { useStackNavigation } from '../../../shared/hooks/useStackNavigation';

/** Each action closes the form once its change is stored. */
export function useChargeForm(reportId: string, charge: ChargeInput) {
  const { inspection } = useServices();
  const { random } = useAdapters();
  // One id for the life of the form, so that a repeated save adds one line.
  const [chargeId] = useState(() => charge.id ?? random.createUuid());
  const navigation = useStackNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(chargeFormSchema),
    defaultValues: {
      kind: charge.kind,
      description: charge.description,
      amountCents: charge.amountCents ?? 0,
      isEstimate: charge.amountCents === null,
    },
  });
  const { allowLeaving, discardSheetProps } = useDiscardGuard(
    formState.isDirty,
  );
  const { runAction: commitChange, isRunning } = useAction(
    async (storeChange: () => Promise<void>) => {
      await storeChange();
      allowLeaving();
      navigation.goBack();
    },
  );

  return {
    control,
    kindField: useController({ control, name: 'kind' }).field,
    estimateField: useController({ control, name: 'isEstimate' }).field,
    discardSheetProps,
    isSaving: isRunning,
    saveCharge: handleSubmit(values =>
      commitChange(() =>
        inspection.saveCharge(reportId, { ...values, id: chargeId }),
      ),
    ),
    removeCharge: () =>
      commitChange(() => inspection.removeCharge(reportId, chargeId)),
    restoreCharge: (kind: ProposedChargeKind) =>
      commitChange(() => inspection.restoreProposedCharge(reportId, kind)),
  };
}
