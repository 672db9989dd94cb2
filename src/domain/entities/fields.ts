import { z } from 'zod';

import {
  FULL_TANK_EIGHTHS,
  MAX_AMOUNT_CENTS,
  MAX_LEGAL_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_ODOMETER_KM,
  MAX_QUANTITY,
} from '../limits';

export const LANGUAGES = ['en', 'fr', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const idSchema = z.uuid();
/** UTC with milliseconds, such as `2027-06-05T08:04:00.000Z`, so strings sort by time. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const utcOffsetMinutesSchema = z.int().min(-840).max(840);
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
export const languageSchema = z.enum(LANGUAGES);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);
export const legalTextSchema = z.string().max(MAX_LEGAL_TEXT_LENGTH);
export const amountCentsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
export const odometerKmSchema = z.int().min(0).max(MAX_ODOMETER_KM);
export const fuelEighthsSchema = z.int().min(0).max(FULL_TANK_EIGHTHS);
export const quantitySchema = z.int().min(0).max(MAX_QUANTITY);

export const syncedRecordSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

export const mediaReferenceSchema = z.object({
  mediaId: idSchema,
  sha256: sha256Schema,
});
export type MediaReference = z.infer<typeof mediaReferenceSchema>;
