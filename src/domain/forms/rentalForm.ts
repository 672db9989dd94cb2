import { z } from 'zod';

import {
  currencySchema,
  languageSchema,
  timestampSchema,
} from '../entities/fields';
import type { Rates } from '../entities/rental';
import { amountCentsField, convertEmptyToNull, noteField } from './formFields';
import { ratesFormSchema, toRatesFormValues } from './ratesForm';

export const rentalFormSchema = z
  .object({
    vehicleId: z.string().min(1, 'validation.vehicleRequired'),
    renterId: z.string().min(1, 'validation.renterRequired'),
    startAt: timestampSchema,
    endAt: timestampSchema,
    depositCents: amountCentsField,
    currency: currencySchema,
    language: languageSchema,
    hasOwnRates: z.boolean(),
    rates: ratesFormSchema,
    notes: noteField.transform(convertEmptyToNull),
  })
  .refine(({ startAt, endAt }) => endAt > startAt, {
    path: ['endAt'],
    error: 'validation.endBeforeStart',
  })
  .transform(({ hasOwnRates, rates, ...rental }) => ({
    ...rental,
    rates: hasOwnRates ? rates : null,
  }));
export type RentalFormValues = z.input<typeof rentalFormSchema>;

export function toRentalFormValues(
  rental: z.output<typeof rentalFormSchema>,
  defaultRates: Rates,
): RentalFormValues {
  return {
    ...rental,
    hasOwnRates: rental.rates !== null,
    rates: toRatesFormValues(rental.rates ?? defaultRates),
    notes: rental.notes ?? '',
  };
}
