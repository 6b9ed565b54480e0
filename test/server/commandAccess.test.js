import { randomUUID } from 'node:crypto';
import { COMMANDS } from '@batchslate/functions/commands/index';
import { buildGeneralSheet } from '@batchslate/functions/domain/sheets';
import * as factories from '../factories.js';
import { backend, buildEditInput, runCommand } from '../support/backend.js';
import { ADMINS, ALL_TEACHERS, BATCH_STAFF, BATCH_TEACHERS, buildActors, SUPER_ADMINS } from './actors.js';

const { buildCreateInput } = factories;
const DENIAL_CODES = ['unauthenticated', 'not-authorized', 'forbidden', 'not-found'];

function buildFixture() {
  const institute = factories.buildInstitute({ studentCount: 1 });
  const { dataset, course, batch, teacher } = institute;
  const topic = factories.addTopic(dataset, course);
  return {
    ...institute,
    ...buildActors(institute),
    topic,
    student: institute.students[0],
    emptyTopic: factories.addTopic(dataset, course),
    emptyCourse: dataset.addCourse(),
    emptyBatch: dataset.addBatch(course),
    request: dataset.addRequest(batch),
    examSet: dataset.addExamSet(batch),
    examItem: dataset.addExamItem(topic, teacher),
    contentItem: dataset.addContentItem(topic, teacher, { batchIds: [batch.id] }),
    banner: dataset.addBanner(),
  };
}

async function storeExtraDocument(collection, document) {
  await backend.firestore.collection(collection).doc(document.id).set(document);
  return { id: document.id, beforeId: null };
}

// Command name → [the actors who may run it, a function that builds a valid input].
const ROWS = {
  acceptRequests: [BATCH_STAFF, ({ batch, request }) => ({ batchId: batch.id, requestIds: [request.id] })],
  declineRequests: [BATCH_STAFF, ({ batch, request }) => ({ batchId: batch.id, requestIds: [request.id] })],
  saveEvaluations: [
    BATCH_STAFF,
    ({ batch, student }) =>
      factories.buildScoresInput(buildGeneralSheet({ batchId: batch.id, date: '2027-01-07' }), [
        factories.buildScoreRow(student, 50),
      ]),
  ],

  saveStudent: [BATCH_TEACHERS, ({ student }) => buildEditInput('students', student)],
  saveExamSet: [BATCH_TEACHERS, ({ examSet }) => buildEditInput('examSets', examSet)],
  saveExamItem: [ALL_TEACHERS, ({ examItem }) => buildCreateInput(examItem)],
  saveContentItem: [BATCH_TEACHERS, ({ contentItem }) => buildCreateInput(contentItem)],
  moveContentItem: [
    BATCH_TEACHERS,
    ({ dataset, topic, batch }, caller) =>
      storeExtraDocument('contentItems', dataset.addContentItem(topic, caller, { batchIds: [batch.id] })),
  ],
  saveCurriculumNode: [BATCH_TEACHERS, ({ topic }) => buildEditInput('curriculum', topic)],
  moveCurriculumNode: [BATCH_TEACHERS, ({ topic }) => ({ id: topic.id, beforeId: null })],
  sendAnnouncement: [
    BATCH_TEACHERS,
    ({ batch }) =>
      buildCreateInput({ title: 'Test', body: 'Friday', audience: 'batches', batchIds: [batch.id] }),
  ],
  retryAnnouncement: [
    BATCH_TEACHERS,
    ({ dataset, teacher, batch }) =>
      storeExtraDocument(
        'announcements',
        dataset.addAnnouncement(teacher, { status: 'failed', audience: 'batches', batchIds: [batch.id] }),
      ),
  ],

  saveBatch: [ADMINS, ({ batch }) => buildEditInput('batches', batch)],
  regenerateBatchCode: [ADMINS, ({ batch }) => ({ id: batch.id })],
  handOverBatches: [ADMINS, ({ teacher, admin }) => ({ fromStaffId: teacher.id, toStaffId: admin.id })],
  saveCourse: [ADMINS, ({ course }) => buildEditInput('courses', course)],
  linkRequestToStudent: [
    ADMINS,
    ({ batch, request, student }) => ({ batchId: batch.id, requestId: request.id, studentId: student.id }),
  ],
  addStudentToBatch: [
    ADMINS,
    ({ emptyBatch, student }) => ({ batchId: emptyBatch.id, studentId: student.id }),
  ],
  removeStudentFromBatch: [ADMINS, ({ batch, student }) => ({ batchId: batch.id, studentId: student.id })],
  importStudents: [
    ADMINS,
    ({ batch }) => ({ batchId: batch.id, rows: [factories.buildRosterRow('Joya Roy')] }),
  ],
  saveBanner: [ADMINS, ({ banner }) => buildEditInput('banners', banner)],
  setBannerActive: [ADMINS, ({ banner }) => ({ id: banner.id, active: false })],
  moveBanner: [ADMINS, ({ banner }) => ({ id: banner.id, beforeId: null })],
  deleteBanner: [ADMINS, ({ banner }) => ({ id: banner.id })],
  deleteBatch: [ADMINS, ({ emptyBatch }) => ({ id: emptyBatch.id })],
  deleteCourse: [ADMINS, ({ emptyCourse }) => ({ id: emptyCourse.id })],
  deleteCurriculumNode: [ADMINS, ({ emptyTopic }) => ({ id: emptyTopic.id })],
  deleteContentItem: [ADMINS, ({ contentItem }) => ({ id: contentItem.id })],
  deleteExamItem: [ADMINS, ({ examItem }) => ({ id: examItem.id })],
  deleteExamSet: [ADMINS, ({ examSet }) => ({ id: examSet.id })],

  inviteStaff: [
    SUPER_ADMINS,
    ({ batch }) =>
      buildCreateInput({
        name: 'Joya Roy',
        email: `${randomUUID()}@example.com`,
        role: 'teacher',
        grantedBatchIds: [batch.id],
      }),
  ],
  saveStaff: [SUPER_ADMINS, ({ teacher }) => buildEditInput('staff', teacher, { role: 'admin' })],
  setStaffActive: [SUPER_ADMINS, ({ teacher }) => ({ id: teacher.id, active: false })],
  saveInstitute: [SUPER_ADMINS, ({ dataset }) => buildEditInput('institutes', dataset.institute)],
};

async function storeFixture() {
  const fixture = buildFixture();
  await Promise.all([backend.storeDataset(fixture.dataset), backend.storeDataset(fixture.otherDataset)]);
  return fixture;
}

test('every command has a row', () => {
  expect(Object.keys(ROWS).sort()).toEqual(Object.keys(COMMANDS).sort());
});

test.each(Object.entries(ROWS))('%s runs only for its actors', async (name, [expectedLabels, buildInput]) => {
  let fixture = await storeFixture();
  const allowedLabels = [];
  for (const actorIndex of fixture.actors.keys()) {
    const { label, identity } = fixture.actors[actorIndex];
    try {
      await runCommand(identity, name, await buildInput(fixture, identity ?? fixture.teacher));
      allowedLabels.push(label);
      fixture = await storeFixture();
    } catch (error) {
      if (!DENIAL_CODES.includes(error.code)) throw error;
    }
  }
  expect(allowedLabels).toEqual(expectedLabels);
});
