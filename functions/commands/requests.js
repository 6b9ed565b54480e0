import { DomainError } from '../domain/errors.js';
import { EXPIRED_MESSAGE, findRequestBlocker, isRequestExpired } from '../domain/requests.js';
import { requestDecisionSchema, requestLinkSchema } from '../domain/schemas/requests.js';
import { enrollStudents } from './shared/enrollStudents.js';
import { syncRosterMembers } from './shared/syncRosterMembers.js';

async function loadPendingRequests(context, { batchId, requestIds }) {
  context.requireBatchAccess(batchId);
  const [batch, requests] = await Promise.all([
    context.getDocument('batches', batchId),
    context.getDocuments('joinRequests', requestIds),
  ]);
  for (const request of requests) {
    if (request.batchId !== batchId) throw new DomainError('not-found', 'This request is for another batch');
    if (request.status !== 'pending') {
      throw new DomainError('conflict', `${request.name}’s request is already ${request.status}`);
    }
  }
  return { batch, requests };
}

function closeRequest(context, request, { reason, ...fields }) {
  context.updateDocument('joinRequests', request.id, {
    ...fields,
    reason: reason || null,
    decidedBy: context.staff.id,
    decidedAt: context.timestamp,
  });
}

function markAccepted(context, { request, batch, studentId, reason }) {
  closeRequest(context, request, { status: 'accepted', reason, studentId });
  context.addAuditEntry({
    action: 'accept',
    entity: 'joinRequests',
    entityId: request.id,
    summary: `accepted ${request.name} into ${batch.name}`,
  });
}

async function findStudentByLogin(context, authUserId) {
  const [student] = await context.listDocuments('students', [['authUserId', '==', authUserId]]);
  return student;
}

async function resolveRequester(context, { studentId, authUserId, name, phone, batchId }) {
  const student = await findStudentByLogin(context, authUserId);
  if (!student) {
    return { student: { id: studentId, authUserId, name, phone, guardianPhone: null }, isNew: true };
  }
  if (student.batchIds.includes(batchId)) {
    throw new DomainError('conflict', `${student.name} is already in this batch`);
  }
  return { student, isNew: false };
}

async function acceptRequests(context, input) {
  const { batch, requests } = await loadPendingRequests(context, input);
  const [{ timeZone }, course] = await Promise.all([
    context.getInstitute(),
    context.getDocument('courses', batch.courseId),
  ]);
  requests.forEach((request, acceptedCount) => {
    const enrolledCount = batch.enrolledCount + acceptedCount;
    const blocker = findRequestBlocker({
      request,
      batch: { ...batch, enrolledCount },
      course,
      timeZone,
      now: context.now,
    });
    if (blocker) throw new DomainError('conflict', blocker);
  });

  const roster = await context.getDocument('rosters', batch.id);
  const entries = await Promise.all(requests.map((request) => resolveRequester(context, request)));
  enrollStudents(context, { batch, roster, timeZone, entries });
  requests.forEach((request, index) => {
    markAccepted(context, { request, batch, studentId: entries[index].student.id, reason: input.reason });
  });
}

async function declineRequests(context, input) {
  const { batch, requests } = await loadPendingRequests(context, input);
  for (const request of requests) {
    closeRequest(context, request, { status: 'declined', reason: input.reason });
    context.addAuditEntry({
      action: 'decline',
      entity: 'joinRequests',
      entityId: request.id,
      summary: `declined ${request.name}’s request to join ${batch.name}`,
    });
  }
}

/** A request for a batch in which `student` already holds a seat is settled by that. */
async function transferPendingRequests(context, authUserId, { id: studentId, batchIds }) {
  const requests = await context.listDocuments('joinRequests', [
    ['authUserId', '==', authUserId],
    ['status', '==', 'pending'],
  ]);
  for (const request of requests) {
    if (batchIds.includes(request.batchId)) {
      markAccepted(context, {
        request,
        studentId,
        batch: await context.getDocument('batches', request.batchId),
      });
    } else {
      context.updateDocument('joinRequests', request.id, { studentId });
    }
  }
}

/** Gives the requester's login to a Student who has none. */
async function linkRequestToStudent(context, { batchId, requestId, studentId }) {
  const {
    requests: [request],
  } = await loadPendingRequests(context, { batchId, requestIds: [requestId] });
  if (isRequestExpired(request, context.now)) throw new DomainError('conflict', EXPIRED_MESSAGE);
  const student = await context.getDocument('students', studentId);
  if (student.authUserId) throw new DomainError('conflict', `${student.name} already has a login`);
  const { authUserId } = request;
  const linkedStudent = await findStudentByLogin(context, authUserId);
  if (linkedStudent) throw new DomainError('conflict', `This login already belongs to ${linkedStudent.name}`);

  context.updateDocument('students', studentId, { authUserId });
  await syncRosterMembers(context, [{ ...student, authUserId }]);
  context.addAuditEntry({
    action: 'link',
    entity: 'students',
    entityId: studentId,
    summary: `linked ${student.name} to a student-app login`,
  });
  await transferPendingRequests(context, authUserId, student);
}

export const requestCommands = {
  linkRequestToStudent: {
    permission: 'enrollStudents',
    schema: requestLinkSchema,
    handler: linkRequestToStudent,
  },
  acceptRequests: { permission: 'decideRequests', schema: requestDecisionSchema, handler: acceptRequests },
  declineRequests: { permission: 'decideRequests', schema: requestDecisionSchema, handler: declineRequests },
};
