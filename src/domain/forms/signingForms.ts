import { z } from 'zod';

import { declarationSchema } from '../entities/snapshot';
import { nameField, noteField } from './formFields';

export const signerFormSchema = z.object({ signerName: nameField });

export const declarationFormSchema = signerFormSchema.extend({
  reason: declarationSchema.shape.reason,
  explanation: noteField.min(1, 'signing.declaration.explanationRequired'),
});
export type DeclarationValues = z.infer<typeof declarationFormSchema>;
