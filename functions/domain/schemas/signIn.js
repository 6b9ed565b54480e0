import * as z from 'zod';
import { emailSchema } from './common.js';

const CODE_MESSAGE = 'Enter the six digits from the e-mail';

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z.string(CODE_MESSAGE).regex(/^\d{6}$/, CODE_MESSAGE),
});
