import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RentalFormValues } from '../../../domain/forms/rentalForm';
import { findSignedSummary } from '../../../domain/rentalProgress';
import type { ReportSummary } from '../../../domain/summaries';
import { FormMoneyField } from '../../../shared/components/FormMoneyField';
import { SelectField } from '../../../shared/components/SelectField';
import { FieldRow } from '../../../shared/forms/FieldRow';
import { useSheet } from '../../../shared/hooks/useSheet';
import { CurrencySheet } from '../../../shared/pickers/CurrencySheet';

/** A check-in takes over the deposit when it starts, and fixes the currency when it is signed. */
export function DepositFields({ reports }: { reports: ReportSummary[] }) {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheet();
  const { control } = useFormContext<RentalFormValues>();
  const { field: currencyField } = useController({ control, name: 'currency' });

  if (findSignedSummary(reports, 'checkin')) {
    return null;
  }
  return (
    <>
      <FieldRow>
        {reports.length === 0 && (
          <FormMoneyField
            control={control}
            name="depositCents"
            label={t('domain.deposit')}
            currency={currencyField.value}
          />
        )}
        <SelectField
          label={t('rentals.currency')}
          value={currencyField.value}
          onPress={openSheet}
        />
      </FieldRow>
      <CurrencySheet
        {...sheetProps}
        value={currencyField.value}
        onSelect={currencyField.onChange}
      />
    </>
  );
}
