import * as logger from 'firebase-functions/logger';
import { indexById, splitIntoChunks } from '../domain/collections.js';
import { LIMITS } from '../domain/limits.js';

const WRITES_PER_COMMIT = 500;
const PARALLEL_COMMITS = 4;

async function listPeople(query, type) {
  const snapshot = await query.select('authUserId', 'batchIds').get();
  return snapshot.docs.map((document) => ({ id: document.id, type, ...document.data() }));
}

async function listRecipients(firestore, { instituteId, audience, batchIds }) {
  const queryCollection = (name) => firestore.collection(name).where('instituteId', '==', instituteId);
  if (audience === 'all') {
    const [students, staff] = await Promise.all([
      listPeople(queryCollection('students'), 'student'),
      listPeople(queryCollection('staff').where('active', '==', true), 'staff'),
    ]);
    return [...students.filter((student) => student.batchIds.length > 0), ...staff];
  }
  const pages = await Promise.all(
    splitIntoChunks(batchIds, LIMITS.queryValues).map((chunk) =>
      listPeople(queryCollection('students').where('batchIds', 'array-contains-any', chunk), 'student'),
    ),
  );
  return [...indexById(pages.flat()).values()];
}

/** Ids and contents are deterministic, so a repeated run rewrites the same documents. */
function commitNotifications(firestore, announcement, recipients) {
  const { id: announcementId, instituteId, title, body, createdAt } = announcement;
  const writeBatch = firestore.batch();
  for (const { id: recipientId, type: recipientType, authUserId } of recipients) {
    const id = `${announcementId}_${recipientId}`;
    const notification = {
      id,
      instituteId,
      announcementId,
      recipientId,
      recipientType,
      authUserId,
      title,
      body,
      createdAt,
    };
    writeBatch.set(firestore.collection('notifications').doc(id), notification);
  }
  return writeBatch.commit();
}

/** Moves a queued announcement to "sent" or "failed"; does nothing in any other status. */
export async function deliverAnnouncement({ firestore, pushGateway }, announcementId) {
  const reference = firestore.collection('announcements').doc(announcementId);
  const announcement = (await reference.get()).data();
  if (announcement?.status !== 'queued') return;

  try {
    const recipients = await listRecipients(firestore, announcement);
    for (const chunks of splitIntoChunks(splitIntoChunks(recipients, WRITES_PER_COMMIT), PARALLEL_COMMITS)) {
      await Promise.all(chunks.map((chunk) => commitNotifications(firestore, announcement, chunk)));
    }
    const recipientUserIds = recipients.map(({ authUserId }) => authUserId).filter(Boolean);
    await pushGateway?.send({ ...announcement, recipientUserIds });
    await reference.update({
      status: 'sent',
      sentAt: new Date(),
      recipientCount: recipients.length,
      isPushed: Boolean(pushGateway),
    });
  } catch (error) {
    logger.error(`Delivery of announcement ${announcementId} failed.`, error);
    await reference.update({ status: 'failed' });
  }
}
