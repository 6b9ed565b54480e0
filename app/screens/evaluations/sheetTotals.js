import { isEntered } from '@batchslate/functions/domain/results';

const savedCountsByEvaluations = new WeakMap();

function countSavedScores(evaluationsByStudentId) {
  if (!savedCountsByEvaluations.has(evaluationsByStudentId)) {
    const count = [...evaluationsByStudentId.values()].filter(isEntered).length;
    savedCountsByEvaluations.set(evaluationsByStudentId, count);
  }
  return savedCountsByEvaluations.get(evaluationsByStudentId);
}

function computeTotals(state, selectRow) {
  const enteredCount = countSavedScores(state.evaluationsByStudentId);
  const totals = { enteredCount, changedRows: [], conflictingRows: [], invalidRows: [] };
  for (const studentId in state.entries) {
    const row = selectRow(state, studentId);
    if (!row.isChanged) continue;
    totals.changedRows.push(row);
    if (row.hasConflict) totals.conflictingRows.push(row);
    if (row.values.error) totals.invalidRows.push(row);
    else if (isEntered(row.values)) totals.enteredCount += 1;
    if (isEntered(row.evaluation)) totals.enteredCount -= 1;
  }
  return totals;
}

/**
 * Returns a selector of `{ enteredCount, changedRows, conflictingRows, invalidRows }`. The header,
 * menu and footer share it, so a keystroke costs one pass over the draft.
 */
export function createTotalsSelector(selectRow) {
  const totalsByState = new WeakMap();
  return (state) => {
    if (!totalsByState.has(state)) totalsByState.set(state, computeTotals(state, selectRow));
    return totalsByState.get(state);
  };
}
