import { z } from 'zod';

import { equipmentItemSchema } from '../entities/vehicle';
import { nameField } from './formFields';

export const zoneFormSchema = z.object({ name: nameField });

export const equipmentFormSchema = equipmentItemSchema
  .pick({ zoneId: true, expectedQty: true })
  .extend({ name: nameField });
