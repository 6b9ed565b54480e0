import { createFieldError } from '../../domain/errors.js';
import { saveAuthoredDocuments } from './saveAuthoredDocuments.js';

/** Stores a content or exam item through the server; a correction is audited as `label`. */
export async function saveTopicItem(context, type, input, label) {
  const topic = await context.getDocument('curriculum', input.fields.topicId);
  if (topic.level !== 'topic') throw createFieldError('topicId', 'Choose a topic');
  const { correctedIds } = await saveAuthoredDocuments(context, type, input);
  if (correctedIds.length > 0) {
    context.addAuditEntry({
      action: 'correct',
      entity: type.collection,
      entityId: input.id,
      summary: `corrected ${label} in ${topic.title}`,
    });
  }
}
