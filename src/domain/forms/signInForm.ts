import { z } from 'zod';

import { emailField } from './formFields';

export const signInFormSchema = z.object({ email: emailField });
