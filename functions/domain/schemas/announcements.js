import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { createNameSchema, createTextSchema, idListSchema } from './common.js';

export const announcementFieldsSchema = z
  .object({
    title: createNameSchema('Enter a title', LIMITS.announcementTitleLength),
    body: createTextSchema(LIMITS.announcementBodyLength).min(1, 'Write the message'),
    audience: z.enum(['all', 'batches']),
    batchIds: idListSchema,
  })
  .refine(({ audience, batchIds }) => audience === 'all' || batchIds.length > 0, {
    path: ['batchIds'],
    error: 'Choose at least one batch',
  })
  .overwrite((fields) => (fields.audience === 'all' ? { ...fields, batchIds: [] } : fields));
