import { z } from 'zod';

import type { Renter } from '../entities/renter';
import { normaliseEmail } from '../typedInput';
import {
  addressField,
  convertEmptyToNull,
  emailField,
  identifierField,
  nameField,
} from './formFields';

const optionalEmailField = z
  .string()
  .transform(normaliseEmail)
  .refine(
    email => email === '' || emailField.safeParse(email).success,
    'validation.emailInvalid',
  );

export const renterFormSchema = z.object({
  fullName: nameField,
  email: optionalEmailField,
  phone: identifierField.transform(convertEmptyToNull),
  licenceNo: identifierField.transform(convertEmptyToNull),
  licenceExpiry: z.iso.date().nullable(),
  address: addressField.transform(convertEmptyToNull),
});
export type RenterFormValues = z.input<typeof renterFormSchema>;

export function toRenterFormValues(renter: Partial<Renter>): RenterFormValues {
  return {
    fullName: renter.fullName ?? '',
    email: renter.email ?? '',
    phone: renter.phone ?? '',
    licenceNo: renter.licenceNo ?? '',
    licenceExpiry: renter.licenceExpiry ?? null,
    address: renter.address ?? '',
  };
}
