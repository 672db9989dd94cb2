import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProposedChargeKind } from '../../../domain/entities/reportEntries';
import { chargeFormSchema } from '../../../domain/forms/chargeForm';
import type { ChargeInput } from '../../../services/reports/inspectionService';
import { useServices } from '../../../shared/contexts';
import { useFormSubmission } from '../../../shared/forms/useFormSubmission';
import { useAction } from '../../../shared/hooks/useAction';

/** Each action closes the form once its change is stored. */
export function useChargeForm(reportId: string, charge: ChargeInput) {
  const { t } = useTranslation();
  const { inspection } = useServices();
  const form = useForm({
    resolver: zodResolver(chargeFormSchema),
    defaultValues: {
      kind: charge.kind,
      description: charge.description,
      amountCents: charge.amountCents ?? 0,
      isEstimate: charge.amountCents === null,
    },
  });
  const { control } = form;
  const submission = useFormSubmission(form, {
    async saveInput(values) {
      // Storing an untouched distance or fuel line would stop it following the readings.
      if (form.formState.isDirty) {
        await inspection.saveCharge(reportId, { ...values, id: charge.id });
      }
    },
    savedMessage: t('settlement.form.saved'),
  });
  const { runAction: restoreCharge } = useAction(
    async (kind: ProposedChargeKind) => {
      await inspection.restoreProposedCharge(reportId, kind);
      submission.closeForm(t('settlement.form.saved'));
    },
  );

  return {
    control,
    kindField: useController({ control, name: 'kind' }).field,
    estimateField: useController({ control, name: 'isEstimate' }).field,
    submission,
    restoreCharge,
    async removeCharge(chargeId: string) {
      await inspection.removeCharge(reportId, chargeId);
      submission.closeForm(t('settlement.form.removed'));
    },
  };
}
