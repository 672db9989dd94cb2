import { z } from 'zod';

import { chargeSchema } from '../entities/reportEntries';
import { amountCentsField, shortTextField } from './formFields';

export const chargeFormSchema = z
  .object({
    kind: chargeSchema.shape.kind,
    description: shortTextField,
    amountCents: amountCentsField,
    isEstimate: z.boolean(),
  })
  .refine(({ isEstimate, amountCents }) => isEstimate || amountCents > 0, {
    path: ['amountCents'],
    error: 'settlement.form.amountRequired',
  })
  .refine(({ kind, description }) => kind !== 'other' || description !== '', {
    path: ['description'],
    error: 'settlement.form.descriptionRequired',
  })
  .transform(({ isEstimate, amountCents, ...charge }) => ({
    ...charge,
    amountCents: isEstimate ? null : amountCents,
  }));
