import { z } from 'zod';

import { MAX_UNIT_PRICE_CENTS } from '../limits';
import {
  amountCentsSchema,
  currencySchema,
  idSchema,
  languageSchema,
  noteSchema,
  odometerKmSchema,
  syncedRecordSchema,
  timestampSchema,
} from './fields';

export const unitPriceCentsSchema = z.int().min(0).max(MAX_UNIT_PRICE_CENTS);

/** A null rate is not agreed, so check-out proposes no charge for it. */
export const ratesSchema = z.object({
  includedKmPerDay: odometerKmSchema.nullable(),
  extraKmPriceCents: unitPriceCentsSchema.nullable(),
  fuelLitrePriceCents: unitPriceCentsSchema.nullable(),
});
export type Rates = z.infer<typeof ratesSchema>;

export const RENTAL_STATUSES = [
  'planned',
  'active',
  'closed',
  'cancelled',
] as const;
export type RentalStatus = (typeof RENTAL_STATUSES)[number];

export const rentalSchema = syncedRecordSchema
  .extend({
    vehicleId: idSchema,
    renterId: idSchema,
    startAt: timestampSchema,
    endAt: timestampSchema,
    depositCents: amountCentsSchema,
    currency: currencySchema,
    /** Only these two are stored. Active and closed derive from the reports. */
    status: z.enum(['planned', 'cancelled']),
    notes: noteSchema.nullable(),
    /** The language of the renter's signing step, PDF and mail. */
    language: languageSchema,
    /** Null uses the account's default rates. */
    rates: ratesSchema.nullable(),
  })
  .refine(rental => rental.endAt > rental.startAt, {
    path: ['endAt'],
    error: 'endAt must be after startAt',
  });
export type Rental = z.infer<typeof rentalSchema>;
