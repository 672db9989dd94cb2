import { z } from 'zod';

import {
  MAX_ADDRESS_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_IDENTIFIER_LENGTH,
} from '../limits';
import { nameSchema, syncedRecordSchema } from './fields';

export const renterSchema = syncedRecordSchema.extend({
  fullName: nameSchema,
  /** May be empty until a report is sent. */
  email: z.string().max(MAX_EMAIL_LENGTH),
  phone: z.string().max(MAX_IDENTIFIER_LENGTH).nullable(),
  licenceNo: z.string().max(MAX_IDENTIFIER_LENGTH).nullable(),
  licenceExpiry: z.iso.date().nullable(),
  address: z.string().max(MAX_ADDRESS_LENGTH).nullable(),
});
export type Renter = z.infer<typeof renterSchema>;
