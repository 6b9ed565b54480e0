import * as z from 'zod';
import { ROLES } from '../permissions.js';
import { createNameSchema, emailSchema, idListSchema } from './common.js';

export const staffFieldsSchema = z.object({
  name: createNameSchema('Enter a name'),
  role: z.enum(ROLES, 'Choose a role'),
  grantedBatchIds: idListSchema,
});

export const invitationFieldsSchema = staffFieldsSchema.extend({ email: emailSchema });
