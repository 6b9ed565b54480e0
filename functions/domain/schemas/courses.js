import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { createNameSchema, createTextSchema, dateSchema, imageSourceSchema } from './common.js';

const nameListSchema = z
  .array(z.string().trim())
  .overwrite((names) => names.filter(Boolean))
  .max(LIMITS.courseListItems, `List at most ${LIMITS.courseListItems}`)
  .refine(
    (names) => names.every((name) => name.length <= LIMITS.nameLength),
    `Use at most ${LIMITS.nameLength} characters a line`,
  );

export const courseFieldsSchema = z
  .object({
    title: createNameSchema('Enter a title'),
    details: createTextSchema(LIMITS.longTextLength),
    facilities: nameListSchema,
    startDate: dateSchema,
    enrollDeadline: dateSchema,
    coverUrl: imageSourceSchema,
    status: z.enum(['draft', 'open', 'closed']),
    newSubjects: nameListSchema.default([]),
  })
  .refine((course) => course.enrollDeadline <= course.startDate, {
    path: ['enrollDeadline'],
    error: 'The deadline must be on or before the start date',
  });
