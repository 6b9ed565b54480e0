import { deliverAnnouncement } from '@batchslate/functions/announcements/deliverAnnouncement';
import { createLocalPushGateway } from '../../dev/localPushGateway.js';
import { buildCreateInput } from '../factories.js';
import { backend, listDocuments, readDocument, runCommand } from '../support/backend.js';
import { waitUntil } from '../support/waitUntil.js';
import { storeInstitute } from './storeInstitute.js';

jest.mock('firebase-functions/logger');

const TO_EVERYONE = { title: 'Holiday', body: 'No classes tomorrow.', audience: 'all', batchIds: [] };

/**
 * Runs the fan-out here with `pushGateway`, and returns the status that it writes. The queued
 * document is not stored, because the emulator's own trigger would deliver it first.
 */
async function deliverInProcess({ dataset, admin }, pushGateway) {
  const announcement = dataset.addAnnouncement(admin, { id: `notice-${admin.id}`, status: 'queued' });
  const update = jest.fn();
  const announcements = { doc: () => ({ get: async () => ({ data: () => announcement }), update }) };
  const firestore = {
    batch: () => backend.firestore.batch(),
    collection: (name) => (name === 'announcements' ? announcements : backend.firestore.collection(name)),
  };
  await deliverAnnouncement({ firestore, pushGateway }, announcement.id);
  return update.mock.lastCall[0];
}

test('"all" reaches every enrolled student once and all active staff, and is audited', async () => {
  const { admin, batch, students, instituteId } = await storeInstitute({ studentCount: 2 }, (institute) => {
    institute.dataset.addStaff({ role: 'teacher', active: false });
    institute.dataset.enrollStudent(institute.dataset.addBatch(institute.course), institute.students[0]);
  });
  await runCommand(admin, 'removeStudentFromBatch', { batchId: batch.id, studentId: students[1].id });
  const input = buildCreateInput(TO_EVERYONE);
  await runCommand(admin, 'sendAnnouncement', input);
  await waitUntil(async () => (await readDocument('announcements', input.id)).status === 'sent');

  const notifications = await listDocuments('notifications', { instituteId });
  expect(notifications.map(({ recipientType }) => recipientType).sort()).toEqual([
    'staff',
    'staff',
    'staff',
    'staff',
    'student',
  ]);
  expect(await listDocuments('auditLogs', { entityId: input.id })).toMatchObject([{ action: 'announce' }]);
});

test('a teacher cannot announce to everyone', async () => {
  const { teacher } = await storeInstitute();
  await expect(runCommand(teacher, 'sendAnnouncement', buildCreateInput(TO_EVERYONE))).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('a fan-out that runs twice leaves one notification for each recipient', async () => {
  const institute = await storeInstitute({ studentCount: 2 });
  await deliverInProcess(institute, null);
  await deliverInProcess(institute, null);
  expect(await listDocuments('notifications', { instituteId: institute.instituteId })).toHaveLength(6);
});

test('the push gateway receives the recipients who have a login', async () => {
  const pushGateway = createLocalPushGateway();
  await deliverInProcess(await storeInstitute({ studentCount: 2 }), pushGateway);
  expect(pushGateway.localDeliveries).toMatchObject([{ recipientUserIds: { length: 4 } }]);
});

test('without a push gateway, the announcement is sent but not pushed', async () => {
  expect(await deliverInProcess(await storeInstitute(), null)).toMatchObject({
    status: 'sent',
    isPushed: false,
  });
});

test('a push failure marks the announcement as failed', async () => {
  const pushGateway = { send: () => Promise.reject(new Error('The push service is unavailable')) };
  expect(await deliverInProcess(await storeInstitute(), pushGateway)).toEqual({ status: 'failed' });
});
