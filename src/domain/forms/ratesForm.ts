import { z } from 'zod';

import type { Rates } from '../entities/rental';
import { MAX_UNIT_PRICE_CENTS } from '../limits';
import { optionalKilometresField } from './formFields';

/** A money field cannot be empty, so zero stands for a rate that is not agreed. */
const unitPriceField = z
  .number()
  .max(MAX_UNIT_PRICE_CENTS, 'validation.amountTooLarge')
  .transform(cents => (cents === 0 ? null : cents));

export const ratesFormSchema = z.object({
  includedKmPerDay: optionalKilometresField,
  extraKmPriceCents: unitPriceField,
  fuelLitrePriceCents: unitPriceField,
});
export type RatesFormValues = z.input<typeof ratesFormSchema>;

export function toRatesFormValues(rates: Rates): RatesFormValues {
  return {
    includedKmPerDay: String(rates.includedKmPerDay ?? ''),
    extraKmPriceCents: rates.extraKmPriceCents ?? 0,
    fuelLitrePriceCents: rates.fuelLitrePriceCents ?? 0,
  };
}
