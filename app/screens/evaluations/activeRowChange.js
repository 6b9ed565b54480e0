import { containsSave, getEditorId } from '@batchslate/functions/domain/authoredDocuments';
import { getBaseVersion } from '@batchslate/functions/domain/versions';

/** The queueing, confirmation or rejection of this phone's own save is not a remote change. */
function isRemoteChange(previous, next) {
  if (!next || next.pendingSaveId || next.saveId === previous?.saveId) return false;
  return !previous?.isWaiting || containsSave(next, previous.saveId);
}

/**
 * A person who is looking at a paper does not see the active row change. Returns the state for that:
 * - arrivedSaveId: its cell selects the new text, so that the next digit is not joined to it.
 * - unseenChange: `{ studentId, base }`. An edit is based on the version before a colleague's, and conflicts.
 */
export function detectActiveRowChange(state, nextContext) {
  const studentId = state.activeCell?.studentId;
  const previous = state.evaluationsByStudentId.get(studentId);
  const next = nextContext.evaluationsByStudentId.get(studentId);
  if (!isRemoteChange(previous, next)) return {};
  const isColleagues = getEditorId(next) !== state.staff.id;
  return {
    arrivedSaveId: state.entries[studentId] ? null : next.saveId,
    unseenChange: state.unseenChange ?? (isColleagues ? { studentId, base: getBaseVersion(previous) } : null),
  };
}
