/** Schemas from typed text to stored values. Each message is a translation key. */
import { z } from 'zod';

import {
  MAX_ADDRESS_LENGTH,
  MAX_AMOUNT_CENTS,
  MAX_EMAIL_LENGTH,
  MAX_IDENTIFIER_LENGTH,
  MAX_LEGAL_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_ODOMETER_KM,
} from '../limits';
import { normaliseEmail, parseWholeNumber } from '../typedInput';

const textField = z.string().trim();

export const shortTextField = textField.max(
  MAX_NAME_LENGTH,
  'validation.nameTooLong',
);
export const nameField = shortTextField.min(1, 'validation.nameRequired');
export const identifierField = textField.max(
  MAX_IDENTIFIER_LENGTH,
  'validation.identifierTooLong',
);
export const addressField = textField.max(
  MAX_ADDRESS_LENGTH,
  'validation.addressTooLong',
);
export const noteField = textField.max(
  MAX_NOTE_LENGTH,
  'validation.noteTooLong',
);
export const legalTextField = textField.max(
  MAX_LEGAL_TEXT_LENGTH,
  'validation.legalTextTooLong',
);
export const amountCentsField = z
  .number()
  .min(0)
  .max(MAX_AMOUNT_CENTS, 'validation.amountTooLarge');

export const emailField = z
  .string()
  .transform(normaliseEmail)
  .pipe(
    z
      .email('validation.emailInvalid')
      .max(MAX_EMAIL_LENGTH, 'validation.emailInvalid'),
  );

/** Empty text gives null. */
export const optionalKilometresField = z.string().transform((text, context) => {
  const { value, error } = parseWholeNumber(text);
  if (error === 'fraction') {
    context.addIssue('validation.wholeKilometres');
  } else if (error === 'invalid' || (value ?? 0) > MAX_ODOMETER_KM) {
    context.addIssue('validation.odometerRange');
  }
  return value;
});

export const odometerField = optionalKilometresField.pipe(
  z.number('validation.odometerRequired'),
);

export function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}
