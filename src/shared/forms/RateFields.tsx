import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RatesFormValues } from '../../domain/forms/ratesForm';
import { MAX_UNIT_PRICE_CENTS } from '../../domain/limits';
import { FormMoneyField } from '../components/FormMoneyField';
import { FormTextField } from '../components/FormTextField';

/** Edits the `rates` value of the nearest `FormProvider`, which `ratesFormSchema` validates. */
export function RateFields({ currency }: { currency: string }) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ rates: RatesFormValues }>();
  const priceProps = { control, currency, maxCents: MAX_UNIT_PRICE_CENTS };

  return (
    <>
      <FormTextField
        control={control}
        name="rates.includedKmPerDay"
        label={t('rentals.rates.includedKmPerDay')}
        placeholder={t('rentals.rates.unlimited')}
        suffix="km"
        inputMode="numeric"
        enterKeyHint="done"
      />
      <FormMoneyField
        {...priceProps}
        name="rates.extraKmPriceCents"
        label={t('rentals.rates.extraKmPrice')}
      />
      <FormMoneyField
        {...priceProps}
        name="rates.fuelLitrePriceCents"
        label={t('rentals.rates.fuelLitrePrice')}
        hint={t('rentals.rates.zeroPriceHint')}
      />
    </>
  );
}
