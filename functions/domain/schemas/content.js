import * as z from 'zod';
import { getContentSource } from '../content.js';
import { LIMITS } from '../limits.js';
import { findUploadError } from '../media.js';
import {
  acceptEmptyText,
  createIdSchema,
  createNameSchema,
  createTextSchema,
  fileKeySchema,
  httpsLinkSchema,
  idListSchema,
  idSchema,
} from './common.js';

export const curriculumFieldsSchema = z.object({
  courseId: idSchema,
  parentId: idSchema.nullable(),
  title: createNameSchema('Enter a title'),
});

function checkItem(item, context) {
  const addIssue = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  const [linkField, unusedField] =
    item.type === 'video' ? ['videoUrl', 'documentUrl'] : ['documentUrl', 'videoUrl'];
  if (!item[linkField] && !item.fileName) addIssue(linkField, 'Choose a file or enter a link');
  if (item[unusedField] || (item[linkField] && (item.fileName || item.fileKey))) {
    addIssue(linkField, 'Give one file or one link');
  }
  const uploadError =
    item.fileName && findUploadError(item.type, { name: item.fileName, sizeBytes: item.sizeBytes });
  if (uploadError) addIssue('fileName', uploadError);
  if (item.published && item.batchIds.length === 0) {
    addIssue('batchIds', 'Choose at least one batch to publish to');
  }
}

/** An item as its form holds it: `fileName` without `fileKey` is a file that awaits its upload. */
export const contentFormSchema = z
  .object({
    topicId: createIdSchema('Choose a topic'),
    type: z.enum(['video', 'document']),
    title: createNameSchema('Enter a title'),
    description: createTextSchema(LIMITS.longTextLength),
    fileKey: fileKeySchema.nullable(),
    fileName: acceptEmptyText(createTextSchema(500)),
    sizeBytes: z.int().min(0),
    videoUrl: acceptEmptyText(httpsLinkSchema),
    documentUrl: acceptEmptyText(httpsLinkSchema),
    batchIds: idListSchema,
    published: z.boolean(),
    order: z.int(),
  })
  .superRefine(checkItem);

export const contentFieldsSchema = contentFormSchema.refine(
  (item) => !item.published || getContentSource(item),
  {
    path: ['published'],
    error: 'Upload the file before publishing',
  },
);
