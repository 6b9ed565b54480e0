import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { createNameSchema, createTextSchema, idListSchema, idSchema, phoneSchema } from './common.js';

export const requestToJoinSchema = z.object({
  instituteId: idSchema,
  code: createNameSchema('Enter the batch code').overwrite((code) =>
    code.replace(/[\s-]/g, '').toUpperCase(),
  ),
  name: createNameSchema('Enter your name'),
  phone: phoneSchema,
});

export const requestDecisionSchema = z.object({
  batchId: idSchema,
  requestIds: idListSchema.min(1, 'Choose a request'),
  reason: createTextSchema(LIMITS.remarkLength).default(''),
});

export const requestLinkSchema = z.object({ batchId: idSchema, requestId: idSchema, studentId: idSchema });
