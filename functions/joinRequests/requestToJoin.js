import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../domain/dates.js';
import { DomainError } from '../domain/errors.js';
import { LIMITS } from '../domain/limits.js';
import { isRequestExpired } from '../domain/requests.js';
import { parseInput } from '../domain/schemas/common.js';
import { requestToJoinSchema } from '../domain/schemas/requests.js';
import { claimAttempt, getWindowKey } from '../server/attempts.js';
import { hashText } from '../server/hashText.js';
import { InstituteTransaction } from '../server/InstituteTransaction.js';
import { requireSignedIn } from '../server/requireSignedIn.js';

async function findOpenBatch(context, code) {
  const [batch] = await context.listDocuments('batches', [['code', '==', code]]);
  if (!batch) {
    throw new DomainError(
      'wrong-code',
      'No batch has this code. It may have been replaced; ask the institute for the current one.',
    );
  }
  if (batch.status === 'archived') {
    throw new DomainError('batch-archived', 'This batch is archived and takes no requests');
  }
  return batch;
}

async function createJoinRequest(context, uid, { code, name, phone }) {
  const batch = await findOpenBatch(context, code);
  const [student] = await context.listDocuments('students', [['authUserId', '==', uid]]);
  if (student?.batchIds.includes(batch.id)) {
    throw new DomainError('already-enrolled', 'You are already in this batch');
  }

  const pendingRequests = await context.listDocuments('joinRequests', [
    ['authUserId', '==', uid],
    ['batchId', '==', batch.id],
    ['status', '==', 'pending'],
  ]);
  if (pendingRequests.some((request) => !isRequestExpired(request, context.now))) {
    throw new DomainError('duplicate-request', 'You have already asked to join this batch');
  }

  const request = context.setDocument('joinRequests', randomUUID(), {
    batchId: batch.id,
    // Deterministic, so that requests to several batches lead to one Student.
    studentId: student?.id ?? hashText(`${context.instituteId}/${uid}`).slice(0, 32),
    authUserId: uid,
    name,
    phone,
    codeUsed: code,
    status: 'pending',
    reason: null,
    decidedBy: null,
    createdAt: context.timestamp,
    decidedAt: null,
  });
  return { requestId: request.id, batchName: batch.name };
}

/** The student app's callable. Only a wrong batch code counts against the hourly limit. */
export async function requestToJoin({ firestore }, { uid, data }) {
  requireSignedIn(uid);
  const input = parseInput(requestToJoinSchema, data);
  const attempt = await claimAttempt(
    firestore,
    getWindowKey(hashText(uid), HOUR_MS),
    LIMITS.wrongJoinCodesPerHour,
  );
  if (!attempt) throw new DomainError('rate-limited', 'Too many wrong codes. Try again in an hour.');

  try {
    const result = await firestore.runTransaction(async (transaction) => {
      const context = new InstituteTransaction({ firestore, transaction, instituteId: input.instituteId });
      await context.acquireLock(`join_${hashText(uid)}`);
      const created = await createJoinRequest(context, uid, input);
      await context.flushWrites();
      return created;
    });
    await attempt.delete();
    return result;
  } catch (error) {
    if (error.code !== 'wrong-code') await attempt.delete();
    throw error;
  }
}
