import * as z from 'zod';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '../examItems.js';
import { LIMITS } from '../limits.js';
import { sumMarks } from '../scores.js';
import {
  createIdSchema,
  createMarksSchema,
  createNameSchema,
  createTextSchema,
  dateSchema,
  idListSchema,
} from './common.js';

function checkOptions({ type, options, correctIndex }, context) {
  if (type !== 'mcq') return;
  const addIssue = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  if (options.length < MIN_OPTION_COUNT || options.length > MAX_OPTION_COUNT) {
    addIssue('options', 'Give two to six options');
  }
  if (options.includes('')) addIssue('options', 'Fill in or remove each empty option');
  if (options.some((option) => option.length > LIMITS.optionLength)) {
    addIssue('options', `Use at most ${LIMITS.optionLength} characters an option`);
  }
  if (options[correctIndex] === undefined) addIssue('correctIndex', 'Mark the correct option');
}

export const examItemFieldsSchema = z
  .object({
    topicId: createIdSchema('Choose a topic'),
    type: z.enum(['creative', 'mcq']),
    question: createTextSchema(LIMITS.longTextLength).min(1, 'Enter the question'),
    options: z.array(z.string().trim()),
    correctIndex: z.int().nullable(),
    marks: createMarksSchema(LIMITS.itemMarks),
  })
  .superRefine(checkOptions)
  .overwrite((item) => (item.type === 'mcq' ? item : { ...item, options: [], correctIndex: null }));

const totalSchema = createMarksSchema(LIMITS.itemMarks * LIMITS.examSetItems);

/** For a set with items, the server recomputes `totalMarks` and `split` from them. */
export const examSetFieldsSchema = z
  .object({
    title: createNameSchema('Enter a title'),
    batchId: createIdSchema('Choose a batch'),
    date: dateSchema,
    itemIds: idListSchema.max(LIMITS.examSetItems, `A set holds at most ${LIMITS.examSetItems} questions`),
    totalMarks: totalSchema,
    split: z.object({ creative: totalSchema, mcq: totalSchema }).nullable(),
  })
  .refine(({ split, totalMarks }) => !split || sumMarks([split.creative, split.mcq]) === totalMarks, {
    path: ['totalMarks'],
    error: 'The creative and MCQ marks must add up to the total',
  });
