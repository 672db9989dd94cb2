import { z } from 'zod';

import { idSchema } from './fields';

export const accountSchema = z.object({
  id: idSchema,
  providerUid: z.string(),
  email: z.string(),
  createdAt: z.string(),
});
export type Account = z.infer<typeof accountSchema>;
