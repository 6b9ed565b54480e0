import { randomUUID } from 'node:crypto';
import { buildCreateInput, buildRosterRow } from '../factories.js';
import {
  backend,
  buildEditInput,
  listDocuments,
  readDocument,
  runCommand,
  sendJoinRequest,
  updateDocument,
} from '../support/backend.js';
import { storeInstitute } from './storeInstitute.js';

function buildInvitation(email) {
  return buildCreateInput({ name: 'Joya Roy', email, role: 'teacher', grantedBatchIds: [] });
}

describe('staff', () => {
  test('an invitation creates an Auth user with a claim and no e-mail', async () => {
    const { owner, instituteId } = await storeInstitute();
    const input = buildInvitation(`${randomUUID()}@example.com`);
    await runCommand(owner, 'inviteStaff', input);
    const [{ id }] = await listDocuments('staff', { email: input.fields.email });
    expect(await backend.auth.getUser(id)).toMatchObject({
      email: undefined,
      customClaims: { role: 'teacher', instituteId },
    });
  });

  test('an invitation whose mail fails says so', async () => {
    const { owner } = await storeInstitute();
    expect(await runCommand(owner, 'inviteStaff', buildInvitation('joya@mail.invalid'))).toEqual({
      isMailSent: false,
    });
  });

  test('an address is invited once, in any letter case', async () => {
    const { owner, teacher } = await storeInstitute();
    await expect(
      runCommand(owner, 'inviteStaff', buildInvitation(teacher.email.toUpperCase())),
    ).rejects.toThrow('Imran Hossain already has this e-mail address');
  });

  test('an invitation cannot take over an existing Auth user, such as a student’s', async () => {
    const { owner } = await storeInstitute();
    const { uid } = await backend.auth.createUser({});
    await runCommand(owner, 'inviteStaff', { ...buildInvitation(`${randomUUID()}@example.com`), id: uid });
    expect(await readDocument('staff', uid)).toBeUndefined();
  });

  test('a role change sets the claim and is audited', async () => {
    const { owner, teacher } = await storeInstitute();
    await runCommand(owner, 'saveStaff', await buildEditInput('staff', teacher, { role: 'admin' }));
    expect((await backend.auth.getUser(teacher.id)).customClaims.role).toBe('admin');
    expect(await listDocuments('auditLogs', { entityId: teacher.id })).toMatchObject([
      { summary: 'changed Imran Hossain’s role from teacher to admin' },
    ]);
  });

  test('a token’s outdated claim grants nothing', async () => {
    const { assistant, batch } = await storeInstitute();
    await backend.auth.createUser({ uid: assistant.id });
    await backend.auth.setCustomUserClaims(assistant.id, { role: 'super_admin' });
    await expect(runCommand(assistant, 'deleteBatch', { id: batch.id })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('the last super admin cannot be demoted', async () => {
    const { owner } = await storeInstitute();
    await expect(
      runCommand(owner, 'saveStaff', await buildEditInput('staff', owner, { role: 'admin' })),
    ).rejects.toThrow('needs a super admin');
  });

  test('the last super admin cannot be deactivated', async () => {
    const { owner } = await storeInstitute();
    await expect(runCommand(owner, 'setStaffActive', { id: owner.id, active: false })).rejects.toThrow(
      'needs a super admin',
    );
  });
});

describe('students', () => {
  test('a removed student stays on the roster with their name and no phone', async () => {
    const { admin, batch, students, dataset } = await storeInstitute({ studentCount: 1 });
    await runCommand(admin, 'removeStudentFromBatch', { batchId: batch.id, studentId: students[0].id });
    expect(Object.values((await readDocument('rosters', batch.id)).members)).toMatchObject([
      { name: 'Ayesha Siddiqua', phone: null, leftOn: dataset.today },
    ]);
  });

  test('a returning student gets their roll back', async () => {
    const { admin, batch, students } = await storeInstitute({ studentCount: 2 });
    const input = { batchId: batch.id, studentId: students[0].id };
    await runCommand(admin, 'removeStudentFromBatch', input);
    await runCommand(admin, 'addStudentToBatch', input);
    expect((await readDocument('rosters', batch.id)).members[students[0].id]).toMatchObject({
      roll: '1',
      leftOn: null,
    });
  });

  test('a returning student’s time away is recorded', async () => {
    const { dataset, admin, batch, students } = await storeInstitute({ studentCount: 1 });
    const input = { batchId: batch.id, studentId: students[0].id };
    const leftOn = dataset.getDate(-30);
    await runCommand(admin, 'removeStudentFromBatch', input);
    await updateDocument('rosters', batch.id, { [`members.${input.studentId}.leftOn`]: leftOn });
    await runCommand(admin, 'addStudentToBatch', input);
    const { members } = await readDocument('rosters', batch.id);
    expect(members[input.studentId].gaps).toMatchObject([{ leftOn }]);
  });

  test('importing twice adds nobody', async () => {
    const { admin, batch } = await storeInstitute();
    const importRows = () =>
      runCommand(admin, 'importStudents', {
        batchId: batch.id,
        rows: [buildRosterRow('Joya Roy'), buildRosterRow('Joya Roy')],
      });
    expect([await importRows(), await importRows()]).toEqual([{ addedCount: 2 }, { addedCount: 0 }]);
  });

  test('an import past the capacity stores nothing', async () => {
    const { admin, batch, instituteId } = await storeInstitute({ batchFields: { capacity: 1 } });
    const rows = [buildRosterRow('Joya Roy'), buildRosterRow('Dipto Roy')];
    await expect(runCommand(admin, 'importStudents', { batchId: batch.id, rows })).rejects.toThrow(
      'Dipto Roy: Batch full',
    );
    expect(await listDocuments('students', { instituteId })).toEqual([]);
  });

  test('a linked request enrolls the existing student when it is accepted', async () => {
    const { admin, batch, secondBatch, students, instituteId } = await storeInstitute(
      { studentCount: 1 },
      ({ dataset, course }) => ({ secondBatch: dataset.addBatch(course) }),
    );
    const { requestId } = await sendJoinRequest(secondBatch);
    await runCommand(admin, 'linkRequestToStudent', {
      batchId: secondBatch.id,
      requestId,
      studentId: students[0].id,
    });
    await runCommand(admin, 'acceptRequests', { batchId: secondBatch.id, requestIds: [requestId] });
    expect(await listDocuments('students', { instituteId })).toMatchObject([
      { batchIds: [batch.id, secondBatch.id] },
    ]);
  });
});

test('importing a known student gives them the guardian phone that they lacked, in every roster', async () => {
  const {
    admin,
    batch,
    otherBatch,
    students: [{ id, name, phone }],
  } = await storeInstitute({ studentCount: 1 }, ({ dataset, course }) => ({
    otherBatch: dataset.addBatch(course),
  }));
  const guardianPhone = '01800000001';
  await runCommand(admin, 'importStudents', {
    batchId: otherBatch.id,
    rows: [buildRosterRow(name, { phone, guardianPhone })],
    knownStudentIds: [id],
  });
  const rosters = await Promise.all([batch, otherBatch].map((each) => readDocument('rosters', each.id)));
  const copies = [await readDocument('students', id), ...rosters.map(({ members }) => members[id])];
  expect(copies.map((copy) => copy.guardianPhone)).toEqual([guardianPhone, guardianPhone, guardianPhone]);
});
