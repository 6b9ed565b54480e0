import crypto from 'node:crypto';
import { buildBatchFields, buildCreateInput } from '../factories.js';
import {
  buildEditInput,
  listDocuments,
  readDocument,
  runCommand,
  sendJoinRequest,
} from '../support/backend.js';
import { countOutcomes, dispatchInProcess } from './parallelCalls.js';
import { storeInstitute } from './storeInstitute.js';

async function editBatch({ admin, batch }, fields) {
  return runCommand(admin, 'saveBatch', await buildEditInput('batches', batch, fields));
}

async function readScope(staff) {
  return (await readDocument('staff', staff.id)).batchIds;
}

test('parallel creates that draw the same code end with different ones', async () => {
  const { admin, course, instituteId } = await storeInstitute();
  let drawCount = 0;
  const randomInt = jest
    .spyOn(crypto, 'randomInt')
    .mockImplementation(() => Math.floor(drawCount++ / 60) % 32);
  await Promise.all(
    [1, 2, 3].map(() =>
      dispatchInProcess(admin, 'saveBatch', buildCreateInput(buildBatchFields({ courseId: course.id }))),
    ),
  );
  randomInt.mockRestore();
  const batches = await listDocuments('batches', { instituteId, name: 'Physics B' });
  expect(batches.map(({ code }) => code).sort()).toEqual(['AAAAAA', 'BBBBBB', 'CCCCCC']);
});

test('of two parallel bookings of one instructor, the second is asked', async () => {
  const { admin, owner, course, teacher } = await storeInstitute();
  const fields = buildBatchFields({ courseId: course.id, instructorIds: [teacher.id] });
  expect(
    await countOutcomes(
      [admin, owner].map((staff) => dispatchInProcess(staff, 'saveBatch', buildCreateInput(fields))),
    ),
  ).toEqual({ success: 1, clash: 1 });
});

test('an instructor of one day gains the batch in the same save', async () => {
  const institute = await storeInstitute({}, ({ dataset }) => ({
    newcomer: dataset.addStaff({ role: 'teacher' }),
  }));
  await editBatch(institute, { dayOverrides: { 4: { instructorIds: [institute.newcomer.id] } } });
  expect(await readScope(institute.newcomer)).toEqual([institute.batch.id]);
});

test('an instructor who is taken off loses the batch', async () => {
  const institute = await storeInstitute();
  await editBatch(institute, { instructorIds: [] });
  expect(await readScope(institute.teacher)).toEqual([]);
});

test('an instructor who is taken off keeps a batch that was granted', async () => {
  const institute = await storeInstitute({}, ({ dataset, teacher, batch }) =>
    dataset.grantBatch(teacher, batch),
  );
  await editBatch(institute, { instructorIds: [] });
  expect(await readScope(institute.teacher)).toEqual([institute.batch.id]);
});

test('a handover moves access with the batches', async () => {
  const { admin, teacher, batch } = await storeInstitute();
  await runCommand(admin, 'handOverBatches', { fromStaffId: teacher.id, toStaffId: admin.id });
  expect([await readScope(teacher), await readScope(admin)]).toEqual([[], [batch.id]]);
});

test('a deactivated person cannot be made an instructor', async () => {
  const institute = await storeInstitute({}, ({ dataset }) => ({
    former: dataset.addStaff({ role: 'teacher', active: false }),
  }));
  await expect(editBatch(institute, { instructorIds: [institute.former.id] })).rejects.toThrow(
    'is no longer active',
  );
});

test.each([
  ['course', (other) => ({ courseId: other.course.id })],
  ['instructor', (other) => ({ instructorIds: [other.teacher.id] })],
])('another institute’s %s is not found', async (_label, buildFields) => {
  const [institute, other] = await Promise.all([storeInstitute(), storeInstitute()]);
  await expect(editBatch(institute, buildFields(other))).rejects.toMatchObject({ code: 'not-found' });
});

test('a save cannot set the code or the seat count', async () => {
  const institute = await storeInstitute();
  await editBatch(institute, { code: 'FORGED', enrolledCount: -5 });
  expect(await readDocument('batches', institute.batch.id)).toMatchObject({
    code: institute.batch.code,
    enrolledCount: 0,
  });
});

test('an enrollment does not make an open form stale', async () => {
  const { admin, batch } = await storeInstitute();
  const input = await buildEditInput('batches', batch, { room: 'Lab' });
  const { requestId } = await sendJoinRequest(batch);
  await runCommand(admin, 'acceptRequests', { batchId: batch.id, requestIds: [requestId] });
  await runCommand(admin, 'saveBatch', input);
  expect(await readDocument('batches', batch.id)).toMatchObject({ room: 'Lab', enrolledCount: 1 });
});

test('a new code stops the old one and leaves pending requests alone', async () => {
  const { admin, batch } = await storeInstitute();
  const { requestId } = await sendJoinRequest(batch);
  await runCommand(admin, 'regenerateBatchCode', { id: batch.id });
  await expect(sendJoinRequest(batch)).rejects.toMatchObject({ code: 'wrong-code' });
  expect(await readDocument('joinRequests', requestId)).toMatchObject({ status: 'pending' });
});

test('a batch that has had a student cannot be deleted', async () => {
  const { admin, batch, students } = await storeInstitute({ studentCount: 1 });
  await runCommand(admin, 'removeStudentFromBatch', { batchId: batch.id, studentId: students[0].id });
  await expect(runCommand(admin, 'deleteBatch', { id: batch.id })).rejects.toThrow('Archive it instead');
});

test('deleting a batch takes it out of everyone’s scope', async () => {
  const { admin, batch, teacher, assistant } = await storeInstitute();
  await runCommand(admin, 'deleteBatch', { id: batch.id });
  expect([await readScope(teacher), await readScope(assistant)]).toEqual([[], []]);
});

test('a deleted batch is not found', async () => {
  const { admin, batch } = await storeInstitute();
  const input = await buildEditInput('batches', batch);
  await runCommand(admin, 'deleteBatch', { id: batch.id });
  await expect(runCommand(admin, 'saveBatch', input)).rejects.toMatchObject({ code: 'not-found' });
});

test('a clash that the batch already had needs no second confirmation', async () => {
  const institute = await storeInstitute({}, ({ dataset, course }) => ({
    rival: dataset.addBatch(course, { room: 'Room 2' }),
  }));
  await editBatch(institute, { capacity: 50 });
  expect(await readDocument('batches', institute.batch.id)).toMatchObject({ capacity: 50 });
});
