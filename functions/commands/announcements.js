import { DomainError } from '../domain/errors.js';
import { announcementFieldsSchema } from '../domain/schemas/announcements.js';
import { createRecordSaveSchema, recordIdSchema } from '../domain/schemas/common.js';
import { canAnnounceTo } from '../domain/permissions.js';

function requireAudienceAccess(context, announcement) {
  if (!canAnnounceTo(context.staff, announcement)) {
    throw new DomainError('forbidden', 'You can announce only to your own batches');
  }
}

function auditAnnouncement(context, { id, title }, verb) {
  context.addAuditEntry({
    action: 'announce',
    entity: 'announcements',
    entityId: id,
    summary: `${verb} the announcement “${title}”`,
  });
}

async function sendAnnouncement(context, { id, fields }) {
  requireAudienceAccess(context, fields);
  await context.loadForEdit('announcements', { id, base: null });
  await context.getDocuments('batches', fields.batchIds);
  const announcement = context.createRecord('announcements', id, {
    ...fields,
    sentBy: context.staff.id,
    status: 'queued',
    sentAt: null,
    recipientCount: null,
    isPushed: false,
  });
  auditAnnouncement(context, announcement, 'sent');
}

async function retryAnnouncement(context, { id }) {
  const announcement = await context.getDocument('announcements', id);
  requireAudienceAccess(context, announcement);
  if (announcement.status !== 'failed') {
    throw new DomainError('conflict', 'This announcement is already on its way');
  }
  context.updateDocument('announcements', id, { status: 'queued' });
  auditAnnouncement(context, announcement, 'retried');
}

export const announcementCommands = {
  sendAnnouncement: {
    permission: 'sendAnnouncements',
    schema: createRecordSaveSchema(announcementFieldsSchema),
    handler: sendAnnouncement,
  },
  retryAnnouncement: { permission: 'sendAnnouncements', schema: recordIdSchema, handler: retryAnnouncement },
};
