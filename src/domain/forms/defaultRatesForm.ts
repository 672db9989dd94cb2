import { z } from 'zod';

import { currencySchema } from '../entities/fields';
import { ratesFormSchema } from './ratesForm';

export const defaultRatesFormSchema = z.object({
  currency: currencySchema,
  rates: ratesFormSchema,
});
