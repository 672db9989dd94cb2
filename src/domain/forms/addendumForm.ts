import { z } from 'zod';

import { noteField, optionalKilometresField } from './formFields';

export const addendumFormSchema = z.object({
  text: noteField.min(1, 'errors.addendumTextRequired'),
  damagedZoneId: z.string().nullable(),
  correctedOdometerKm: optionalKilometresField,
});
