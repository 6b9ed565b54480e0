import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { formatNumber, normalizeDigits } from '../text.js';
import {
  acceptEmptyText,
  createNameSchema,
  createTextSchema,
  idListSchema,
  idSchema,
  phoneSchema,
} from './common.js';

export const studentFieldsSchema = z.object({
  name: createNameSchema('Enter a name'),
  phone: phoneSchema,
  guardianPhone: phoneSchema,
});

export const rosterRowSchema = studentFieldsSchema.extend({
  roll: acceptEmptyText(createTextSchema(LIMITS.rollLength).overwrite(normalizeDigits)),
});

export const rosterImportSchema = z.object({
  batchId: idSchema,
  knownStudentIds: idListSchema.default([]),
  rows: z
    .array(rosterRowSchema)
    .min(1, 'Add a student')
    .max(LIMITS.batchCapacity, `A batch has at most ${formatNumber(LIMITS.batchCapacity)} seats`),
});

export const enrollmentSchema = z.object({ batchId: idSchema, studentId: idSchema });
