import { z } from 'zod';

import { emailField } from './formFields';

export const emailFormSchema = z.object({ email: emailField });
