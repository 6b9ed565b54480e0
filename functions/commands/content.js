import { AUTHORED_TYPES } from '../domain/authoredDocuments.js';
import { canEditContentItem } from '../domain/content.js';
import { DomainError } from '../domain/errors.js';
import { createRecordSaveSchema, moveSchema, recordIdSchema } from '../domain/schemas/common.js';
import { contentFieldsSchema } from '../domain/schemas/content.js';
import { moveDocument } from './shared/moveDocument.js';
import { saveTopicItem } from './shared/saveTopicItem.js';

function describeItem({ type, title }) {
  return `the ${type} ${title}`;
}

async function saveContentItem(context, input) {
  const stored = await context.findDocument('contentItems', input.id);
  for (const batchId of [...input.fields.batchIds, ...(stored?.batchIds ?? [])]) {
    context.requireBatchAccess(batchId);
  }
  await context.getDocuments('batches', input.fields.batchIds);
  await saveTopicItem(context, AUTHORED_TYPES.saveContentItem, input, describeItem(input.fields));
}

async function moveContentItem(context, move) {
  const item = await context.getDocument('contentItems', move.id);
  if (!canEditContentItem(context.staff, item)) {
    throw new DomainError('forbidden', 'Only its author or an admin can move this');
  }
  await moveDocument(context, 'contentItems', [['topicId', '==', item.topicId]], move);
}

async function deleteContentItem(context, { id }) {
  context.deleteRecord('contentItems', id, describeItem(await context.getDocument('contentItems', id)));
}

export const contentCommands = {
  saveContentItem: {
    permission: 'manageContent',
    schema: createRecordSaveSchema(contentFieldsSchema),
    handler: saveContentItem,
  },
  moveContentItem: { permission: 'manageContent', schema: moveSchema, handler: moveContentItem },
  deleteContentItem: { permission: 'deleteRecords', schema: recordIdSchema, handler: deleteContentItem },
};
