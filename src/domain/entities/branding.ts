import { z } from 'zod';

import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '../limits';
import {
  currencySchema,
  languageSchema,
  LANGUAGES,
  legalTextSchema,
  mediaReferenceSchema,
  syncedRecordSchema,
} from './fields';
import { ratesSchema } from './rental';

/** Every account has one branding record, under this id. */
export const BRANDING_ID = '00000000-0000-4000-8000-000000000001';

const legalTranslationSchema = z.object({
  language: languageSchema,
  termsText: legalTextSchema,
  legalNoticesText: legalTextSchema,
});

export const brandingSchema = syncedRecordSchema.extend({
  companyName: z.string().max(MAX_NAME_LENGTH),
  logo: mediaReferenceSchema.nullable(),
  contactText: z.string().max(MAX_ADDRESS_LENGTH),
  termsText: legalTextSchema,
  /** Null uses the app's neutral notices in the report's language. */
  legalNoticesText: legalTextSchema.nullable(),
  /** A non-empty translation replaces the text above for its language. */
  translations: z.array(legalTranslationSchema).max(LANGUAGES.length),
  currency: currencySchema,
  rates: ratesSchema,
});
export type Branding = z.infer<typeof brandingSchema>;
