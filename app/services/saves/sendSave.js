import { AUTHORED_TYPES, isCorrection } from '@batchslate/functions/domain/authoredDocuments';
import { indexById } from '@batchslate/functions/domain/collections';
import { matchesBaseVersion } from '@batchslate/functions/domain/versions';
import { getCurrentStaff } from '../../stores/sessionStore';
import { scheduleConnectionCheck } from '../connection';
import { ConnectionError } from '../errors';
import { callFunction } from '../firebase/callables';
import { commitAuthoredWrites } from '../firebase/firestoreWrites';
import { removeFiles } from '../media';
import { listCachedDocuments } from '../reads/liveQueries';
import { releaseDeliveredSaves, retainConfirmedSave } from './confirmedSaves';
import { listSaveChanges, SAVE_TYPES } from './saveTypes';

// After this long without an answer, a save shows as waiting and the connection is checked.
export const ANSWER_TIMEOUT_MS = 4000;
const SERVER_ERROR_RETRY_COUNT = 2;

// An unanswered write may still be uploading, so its repeat goes as a command, which is much smaller.
const attemptedSaves = new WeakSet();

/** Resolves to true if `save` was stored as a client write. The rules do not say why they deny one. */
async function tryDirectWrite(save, staff) {
  const type = AUTHORED_TYPES[save.name];
  if (!type || attemptedSaves.has(save)) return false;
  attemptedSaves.add(save);
  const cachedById = indexById(listCachedDocuments(type.collection));
  const writes = listSaveChanges(save).map((change) => ({
    change,
    stored: cachedById.get(change.id) ?? null,
  }));
  const isOwnAndFresh = writes.every(
    ({ change, stored }) => matchesBaseVersion(stored, change.base) && !isCorrection(type, stored, staff),
  );
  return isOwnAndFresh && commitAuthoredWrites(type, { writes, staff, saveId: save.saveId });
}

/** A server error is usually lock contention, which passes. */
async function callCommand(command, staff, retryCount = SERVER_ERROR_RETRY_COUNT) {
  // Someone else may have signed in during an earlier attempt, and the call would carry their token.
  if (getCurrentStaff()?.id !== staff.id) throw new ConnectionError();
  try {
    return await callFunction('runCommand', command);
  } catch (error) {
    if (error.code !== 'server-error' || retryCount === 0) throw error;
    return callCommand(command, staff, retryCount - 1);
  }
}

/** Sends `{ saveId, name, input }`. It is safe to send the same save again. */
export async function sendSave(save, onAnswerLate) {
  const { saveId, name, input, obsoleteFileKeys = [] } = save;
  const staff = getCurrentStaff();
  const lateTimer = setTimeout(() => {
    scheduleConnectionCheck();
    onAnswerLate?.();
  }, ANSWER_TIMEOUT_MS);
  try {
    const result = (await tryDirectWrite(save, staff))
      ? {}
      : await callCommand({ saveId, name, input }, staff);
    removeFiles(obsoleteFileKeys);
    if (SAVE_TYPES[name] && getCurrentStaff()?.id === staff.id) {
      retainConfirmedSave(save);
      releaseDeliveredSaves(listCachedDocuments(SAVE_TYPES[name].collection));
    }
    return result;
  } catch (error) {
    if (error instanceof ConnectionError) scheduleConnectionCheck();
    throw error;
  } finally {
    clearTimeout(lateTimer);
  }
}
