import * as z from 'zod';
import { removeDuplicates } from '../collections.js';
import { LIMITS } from '../limits.js';
import { listMeetings } from '../schedule.js';
import { formatNumber } from '../text.js';
import {
  acceptNumericText,
  createIdSchema,
  createNameSchema,
  createRecordSaveSchema,
  createTextSchema,
  idListSchema,
  idSchema,
  timeSchema,
} from './common.js';

const END_MESSAGE = 'The end must be after the start';

const meetingSchema = z.object({
  startTime: timeSchema,
  endTime: timeSchema,
  instructorIds: idListSchema.max(
    LIMITS.batchInstructors,
    `Choose at most ${LIMITS.batchInstructors} instructors`,
  ),
  room: createTextSchema(LIMITS.nameLength),
});

function checkEndTimes(batch, context) {
  if (batch.endTime <= batch.startTime) {
    context.addIssue({ code: 'custom', path: ['endTime'], message: END_MESSAGE });
  }
  for (const { day, startTime, endTime } of listMeetings(batch)) {
    if (batch.dayOverrides[day] && endTime <= startTime) {
      context.addIssue({
        code: 'custom',
        path: ['dayOverrides', String(day), 'endTime'],
        message: END_MESSAGE,
      });
    }
  }
}

function removeUnusedOverrides(batch) {
  const usedEntries = Object.entries(batch.dayOverrides).filter(
    ([day, override]) => batch.days.includes(Number(day)) && Object.keys(override).length > 0,
  );
  return { ...batch, dayOverrides: Object.fromEntries(usedEntries) };
}

export const batchFieldsSchema = z
  .object({
    name: createNameSchema('Enter a name'),
    courseId: createIdSchema('Choose a course'),
    days: z
      .array(z.int().min(1).max(7))
      .min(1, 'Choose at least one day')
      .overwrite((days) => removeDuplicates(days).sort()),
    ...meetingSchema.shape,
    dayOverrides: z.record(z.string().regex(/^[1-7]$/), meetingSchema.partial()),
    capacity: acceptNumericText(
      z
        .int('Enter a whole number of seats')
        .min(1, 'A batch needs at least one seat')
        .max(LIMITS.batchCapacity, `A batch has at most ${formatNumber(LIMITS.batchCapacity)} seats`),
    ),
    status: z.enum(['active', 'archived']),
  })
  .superRefine(checkEndTimes)
  .overwrite(removeUnusedOverrides);

const confirmedClashKeysSchema = z.array(z.string()).default([]);

export const batchSaveSchema = createRecordSaveSchema(batchFieldsSchema).extend({
  confirmedClashKeys: confirmedClashKeysSchema,
});

export const handoverSchema = z
  .object({ fromStaffId: idSchema, toStaffId: idSchema, confirmedClashKeys: confirmedClashKeysSchema })
  .refine((input) => input.fromStaffId !== input.toStaffId, {
    path: ['toStaffId'],
    error: 'Choose someone else',
  });
