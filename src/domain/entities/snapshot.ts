import { z } from 'zod';

import { brandingSchema } from './branding';
import {
  currencySchema,
  idSchema,
  mediaReferenceSchema,
  nameSchema,
  noteSchema,
  timestampSchema,
} from './fields';
import { ratesSchema } from './rental';
import { renterSchema } from './renter';
import { vehicleSchema } from './vehicle';

export const SIGNED_CONTENT_FORMAT_VERSION = 1;

/** The records that a PDF prints, copied at signing so later edits cannot change it. */
export const snapshotSchema = z.object({
  vehicle: vehicleSchema.pick({
    id: true,
    name: true,
    plate: true,
    model: true,
    year: true,
    vin: true,
    fuelType: true,
    tankLitres: true,
  }),
  renter: renterSchema.omit({ updatedAt: true, deleted: true }),
  rental: z.object({
    id: idSchema,
    startAt: timestampSchema,
    endAt: timestampSchema,
    currency: currencySchema,
    rates: ratesSchema,
  }),
  branding: brandingSchema.pick({
    companyName: true,
    logo: true,
    contactText: true,
    termsText: true,
  }),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const signatureSchema = mediaReferenceSchema.extend({
  signerName: nameSchema,
  signedAt: timestampSchema,
});
export type Signature = z.infer<typeof signatureSchema>;

/** A staff member or witness declares why the renter did not sign a check-out. */
export const declarationSchema = z.object({
  reason: z.enum(['absent', 'declined']),
  explanation: noteSchema,
  signature: signatureSchema,
});
export type Declaration = z.infer<typeof declarationSchema>;
