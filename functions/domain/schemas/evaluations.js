import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { baseVersionSchema, createTextSchema, dateSchema, idSchema } from './common.js';

const rowSchema = z.object({
  studentId: idSchema,
  base: baseVersionSchema,
  status: z.enum(['scored', 'absent', 'blank']),
  score: z.number().nullable(),
  parts: z.object({ creative: z.number(), mcq: z.number() }).nullable(),
  remark: createTextSchema(LIMITS.remarkLength),
});

export const evaluationsSaveSchema = z.object({
  batchId: idSchema,
  examSetId: idSchema.nullable(),
  date: dateSchema,
  rows: z
    .array(rowSchema)
    .min(1, 'Enter a score first')
    .max(LIMITS.rosterMembers)
    .refine(
      (rows) => new Set(rows.map((row) => row.studentId)).size === rows.length,
      'A student is listed twice',
    ),
});
