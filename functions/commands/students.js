import { randomUUID } from 'node:crypto';
import { getZonedDateTime } from '../domain/dates.js';
import { DomainError } from '../domain/errors.js';
import { canAccessStudent } from '../domain/permissions.js';
import { findSeatBlocker } from '../domain/requests.js';
import { isRowToEnroll, planRosterImport } from '../domain/rosterImport.js';
import { getEnrollmentId, listMembers } from '../domain/rosters.js';
import { createRecordSaveSchema } from '../domain/schemas/common.js';
import { enrollmentSchema, rosterImportSchema, studentFieldsSchema } from '../domain/schemas/students.js';
import { formatCount } from '../domain/text.js';
import { enrollStudents } from './shared/enrollStudents.js';
import { syncRosterMembers } from './shared/syncRosterMembers.js';

async function loadBatchWithRoster(context, batchId) {
  const [batch, roster, { timeZone }] = await Promise.all([
    context.getDocument('batches', batchId),
    context.getDocument('rosters', batchId),
    context.getInstitute(),
  ]);
  return { batch, roster, timeZone };
}

async function saveStudent(context, { id, base, fields }) {
  const stored = await context.loadExistingForEdit('students', { id, base });
  if (!canAccessStudent(context.staff, stored)) {
    throw new DomainError('forbidden', 'This student is not in your batches');
  }
  const student = context.saveRecord('students', { id, stored, fields, label: `the student ${fields.name}` });
  await syncRosterMembers(context, [student]);
}

async function addStudentToBatch(context, { batchId, studentId }) {
  const { batch, roster, timeZone } = await loadBatchWithRoster(context, batchId);
  const student = await context.getDocument('students', studentId);
  const blocker = student.batchIds.includes(batchId)
    ? `${student.name} is already in this batch`
    : findSeatBlocker(batch);
  if (blocker) throw new DomainError('conflict', blocker);

  enrollStudents(context, { batch, roster, timeZone, entries: [{ student, isNew: false }] });
  context.addAuditEntry({
    action: 'enroll',
    entity: 'students',
    entityId: studentId,
    summary: `added ${student.name} to ${batch.name}`,
  });
}

async function removeStudentFromBatch(context, { batchId, studentId }) {
  const { batch, roster, timeZone } = await loadBatchWithRoster(context, batchId);
  const student = await context.getDocument('students', studentId);
  if (!student.batchIds.includes(batchId)) {
    throw new DomainError('conflict', `${student.name} is not in this batch`);
  }

  // The name and roll stay, so that old results keep them and a queued sheet still saves.
  const leftOn = getZonedDateTime(context.now, timeZone).date;
  const pastMember = { ...roster.members[studentId], phone: null, guardianPhone: null, leftOn };
  context.updateDocument('rosters', batchId, { [`members.${studentId}`]: pastMember });
  context.updateDocument('batches', batchId, { enrolledCount: batch.enrolledCount - 1 });
  context.updateDocument('students', studentId, {
    batchIds: student.batchIds.filter((id) => id !== batchId),
  });
  const enrollmentId = getEnrollmentId(batchId, studentId);
  context.deleteDocument('enrollments', enrollmentId);
  context.addAuditEntry({
    action: 'delete',
    entity: 'enrollments',
    entityId: enrollmentId,
    summary: `removed ${student.name} from ${batch.name}`,
  });
}

/** A known student keeps their details, but `isCompleted` by a guardian phone that they lacked. */
function buildEnrollmentEntry({ student, name, roll, phone, guardianPhone }) {
  if (!student) {
    return { student: { id: randomUUID(), authUserId: null, name, phone, guardianPhone }, isNew: true, roll };
  }
  const isCompleted = !student.guardianPhone && guardianPhone !== null;
  return { student: isCompleted ? { ...student, guardianPhone } : student, isNew: false, isCompleted, roll };
}

/** `knownStudentIds` are the matches that the preview showed; the plan checks each one again. */
async function importStudents(context, { batchId, rows, knownStudentIds }) {
  const { batch, roster, timeZone } = await loadBatchWithRoster(context, batchId);
  if (batch.status === 'archived') throw new DomainError('conflict', findSeatBlocker(batch));
  const knownStudents = await context.getDocuments('students', knownStudentIds);

  const plannedRows = planRosterImport({
    rows,
    members: listMembers(roster.members),
    capacity: batch.capacity,
    knownStudents,
  });
  const rejected = plannedRows.find(({ outcome }) => outcome === 'rejected');
  if (rejected) throw new DomainError('conflict', `${rejected.name}: ${rejected.reason}`);

  const entries = plannedRows.filter(isRowToEnroll).map(buildEnrollmentEntry);
  const completedStudents = entries.filter(({ isCompleted }) => isCompleted).map(({ student }) => student);
  for (const student of completedStudents) {
    context.updateRecord('students', student, { guardianPhone: student.guardianPhone });
  }
  await syncRosterMembers(context, completedStudents);
  if (entries.length > 0) {
    enrollStudents(context, { batch, roster, timeZone, entries });
    const subject = entries.length === 1 ? entries[0].student.name : formatCount(entries.length, 'student');
    context.addAuditEntry({
      action: 'enroll',
      entity: 'rosters',
      entityId: batchId,
      summary: `added ${subject} to ${batch.name}`,
    });
  }
  return { addedCount: entries.length };
}

export const studentCommands = {
  saveStudent: {
    permission: 'editStudents',
    schema: createRecordSaveSchema(studentFieldsSchema),
    handler: saveStudent,
  },
  addStudentToBatch: { permission: 'enrollStudents', schema: enrollmentSchema, handler: addStudentToBatch },
  removeStudentFromBatch: {
    permission: 'deleteRecords',
    schema: enrollmentSchema,
    handler: removeStudentFromBatch,
  },
  importStudents: { permission: 'enrollStudents', schema: rosterImportSchema, handler: importStudents },
};
