import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RentalFormValues } from '../../../domain/forms/rentalForm';
import { findSignedSummary } from '../../../domain/rentalProgress';
import type { ReportSummary } from '../../../domain/summaries';
import { FormMoneyField } from '../../../shared/components/FormMoneyField';
import { FieldRow } from '../../../shared/forms/FieldRow';
import { FormCurrencyField } from '../../../shared/pickers/FormCurrencyField';

/** A check-in takes over the deposit when it starts, and fixes the currency when it is signed. */
export function DepositFields({ reports }: { reports: ReportSummary[] }) {
  const { t } = useTranslation();
  const { control } = useFormContext<RentalFormValues>();
  const currency = useWatch({ control, name: 'currency' });

  if (findSignedSummary(reports, 'checkin')) {
    return null;
  }
  return (
    <FieldRow>
      {reports.length === 0 && (
        <FormMoneyField
          control={control}
          name="depositCents"
          label={t('domain.deposit')}
          currency={currency}
        />
      )}
      <FormCurrencyField control={control} name="currency" />
    </FieldRow>
  );
}
