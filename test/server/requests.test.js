import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@batchslate/functions/domain/dates';
import { expireJoinRequests } from '@batchslate/functions/joinRequests/expireJoinRequests';
import { requestToJoin } from '@batchslate/functions/joinRequests/requestToJoin';
import {
  backend,
  listDocuments,
  readDocument,
  runCommand,
  sendJoinRequest,
  updateDocument,
} from '../support/backend.js';
import { countOutcomes, dispatchInProcess } from './parallelCalls.js';
import { storeInstitute } from './storeInstitute.js';

function acceptRequest({ admin, batch }, requestId) {
  return runCommand(admin, 'acceptRequests', { batchId: batch.id, requestIds: [requestId] });
}

async function sendAgedRequest(batch, ageDays) {
  const { requestId } = await sendJoinRequest(batch);
  await updateDocument('joinRequests', requestId, { createdAt: new Date(Date.now() - ageDays * DAY_MS) });
  return requestId;
}

test('20 parallel accepts for two seats enroll exactly two', async () => {
  const institute = await storeInstitute({ batchFields: { capacity: 2 } }, ({ dataset, batch }) => ({
    requests: Array.from({ length: 20 }, () => dataset.addRequest(batch)),
  }));
  const batchId = institute.batch.id;
  const outcomes = await countOutcomes(
    institute.requests.map(({ id }) =>
      dispatchInProcess(institute.admin, 'acceptRequests', { batchId, requestIds: [id] }),
    ),
  );
  expect(outcomes.success).toBe(2);
  expect(await listDocuments('enrollments', { batchId })).toHaveLength(2);
  expect(Object.keys((await readDocument('rosters', batchId)).members)).toHaveLength(2);
});

test('the server refuses an acceptance after the deadline', async () => {
  const institute = await storeInstitute({ courseFields: { enrollDeadline: '2020-01-01' } });
  const { requestId } = await sendJoinRequest(institute.batch);
  await expect(acceptRequest(institute, requestId)).rejects.toThrow('The enrollment deadline has passed');
});

test('a request is decided only once', async () => {
  const institute = await storeInstitute();
  const { requestId } = await sendJoinRequest(institute.batch);
  await runCommand(institute.teacher, 'declineRequests', {
    batchId: institute.batch.id,
    requestIds: [requestId],
  });
  await expect(acceptRequest(institute, requestId)).rejects.toThrow('already declined');
  expect(await listDocuments('auditLogs', { entityId: requestId })).toMatchObject([{ action: 'decline' }]);
});

test('a request for another batch cannot be decided through one’s own', async () => {
  const { teacher, batch, request } = await storeInstitute({}, ({ dataset, course }) => ({
    request: dataset.addRequest(dataset.addBatch(course)),
  }));
  await expect(
    runCommand(teacher, 'declineRequests', { batchId: batch.id, requestIds: [request.id] }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('a duplicate pending request is refused', async () => {
  const { batch } = await storeInstitute();
  const uid = randomUUID();
  await sendJoinRequest(batch, { uid, code: ` ${batch.code.toLowerCase()} ` });
  await expect(sendJoinRequest(batch, { uid })).rejects.toThrow('You have already asked to join this batch');
});

test('an enrolled student’s request is refused', async () => {
  const institute = await storeInstitute();
  const uid = randomUUID();
  await acceptRequest(institute, (await sendJoinRequest(institute.batch, { uid })).requestId);
  await expect(sendJoinRequest(institute.batch, { uid })).rejects.toThrow('You are already in this batch');
});

test('an archived batch takes no requests', async () => {
  const { batch } = await storeInstitute({ batchFields: { status: 'archived' } });
  await expect(sendJoinRequest(batch)).rejects.toMatchObject({ code: 'batch-archived' });
});

test('a signed-out caller cannot ask to join', async () => {
  const { batch } = await storeInstitute();
  await expect(sendJoinRequest(batch, { uid: null })).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('one login in two batches is one Student', async () => {
  const institute = await storeInstitute({}, ({ dataset, course }) => ({
    secondBatch: dataset.addBatch(course),
  }));
  const uid = randomUUID();
  const batches = [institute.batch, institute.secondBatch];
  for (const batch of batches) {
    await acceptRequest({ ...institute, batch }, (await sendJoinRequest(batch, { uid })).requestId);
  }
  expect(await listDocuments('students', { authUserId: uid })).toMatchObject([
    { batchIds: batches.map(({ id }) => id) },
  ]);
});

test('ten wrong codes in an hour block the student', async () => {
  const { batch, instituteId } = await storeInstitute();
  const uid = randomUUID();
  const sendCode = (code) => requestToJoin(backend, { uid, data: { instituteId, code, name: 'Rafi Ahmed' } });
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime());
  for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) {
    await expect(sendCode('000000')).rejects.toMatchObject({ code: 'wrong-code' });
  }
  await expect(sendCode(batch.code).finally(() => clock.mockRestore())).rejects.toMatchObject({
    code: 'rate-limited',
  });
});

test('a request older than 30 days cannot be accepted before the schedule has run', async () => {
  const institute = await storeInstitute();
  await expect(acceptRequest(institute, await sendAgedRequest(institute.batch, 31))).rejects.toThrow(
    'Expired after 30 days',
  );
});

test('the schedule expires only requests older than 30 days', async () => {
  const { batch } = await storeInstitute();
  const requestIds = [await sendAgedRequest(batch, 31), await sendAgedRequest(batch, 29)];
  await expireJoinRequests(backend);
  expect(await Promise.all(requestIds.map((id) => readDocument('joinRequests', id)))).toMatchObject([
    { status: 'expired' },
    { status: 'pending' },
  ]);
});

test('linking from one request settles the same student’s request for their own batch', async () => {
  const { admin, batch, otherBatch, students } = await storeInstitute(
    { studentCount: 1 },
    ({ dataset, course }) => ({ otherBatch: dataset.addBatch(course) }),
  );
  const uid = randomUUID();
  const ownRequest = await sendJoinRequest(batch, { uid });
  const { requestId } = await sendJoinRequest(otherBatch, { uid });
  await runCommand(admin, 'linkRequestToStudent', {
    batchId: otherBatch.id,
    requestId,
    studentId: students[0].id,
  });
  expect(await readDocument('joinRequests', ownRequest.requestId)).toMatchObject({ status: 'accepted' });
});
