import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDefaultRates, type Pricing } from '../../../domain/defaultRates';
import { toRatesFormValues } from '../../../domain/forms/ratesForm';
import type { RentalFormValues } from '../../../domain/forms/rentalForm';
import { joinParts } from '../../../domain/text';
import { formatKilometres, formatMoney } from '../../../i18n/numberFormat';
import { CardList } from '../../../shared/components/CardList';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { RateFields } from '../../../shared/forms/RateFields';
import { useLanguage } from '../../../shared/hooks/useLanguage';

export function OwnRateFields({ defaultPricing }: { defaultPricing: Pricing }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, setValue } = useFormContext<RentalFormValues>();
  const { field } = useController({ control, name: 'hasOwnRates' });
  const currency = useWatch({ control, name: 'currency' });
  const defaultRates = getDefaultRates(defaultPricing, currency);

  function describeDefaultRates(): string {
    const { includedKmPerDay, extraKmPriceCents, fuelLitrePriceCents } =
      defaultRates;
    const formatPrice = (cents: number) =>
      formatMoney(cents, currency, language);
    const rates = joinParts([
      includedKmPerDay !== null &&
        t('rentals.rates.perDay', {
          distance: formatKilometres(includedKmPerDay, language),
        }),
      extraKmPriceCents && `${formatPrice(extraKmPriceCents)}/km`,
      fuelLitrePriceCents && `${formatPrice(fuelLitrePriceCents)}/L`,
    ]);
    return rates === ''
      ? t('rentals.rates.noDefaults')
      : t('rentals.rates.defaults', { rates });
  }

  function setHasOwnRates(hasOwnRates: boolean): void {
    field.onChange(hasOwnRates);
    // Invalid text in a hidden field would block saving with no visible error.
    setValue('rates', toRatesFormValues(defaultRates), {
      shouldValidate: true,
    });
  }

  return (
    <>
      <CardList>
        <SwitchRow
          title={t('rentals.rates.own')}
          subtitle={describeDefaultRates()}
          value={field.value}
          onChange={setHasOwnRates}
        />
      </CardList>
      {field.value && <RateFields currency={currency} />}
    </>
  );
}
