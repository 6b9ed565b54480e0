import { dequal } from 'dequal/lite';
import { createStore } from 'zustand';
import { isEntered } from '@batchslate/functions/domain/results';
import { buildEntry, createRowSelector, rebaseEntry } from './sheetEntries';

const UNDO_DEPTH = 100;

/**
 * The editing state of one open sheet. `context` is `{ sheet, staff, evaluationsByStudentId }`;
 * `entries` holds, by student id, only the rows that the person has edited.
 */
export function createSheetStore(context, initialEntries = {}) {
  const store = createStore(() => ({
    ...context,
    entries: initialEntries,
    undoSteps: [],
    activeCell: null,
    prefersParts: true,
    isDraftKept: true,
    saveError: null,
  }));
  const selectRow = createRowSelector();
  const getRow = (studentId) => selectRow(store.getState(), studentId);

  const changedRowsByState = new WeakMap();

  function selectChangedRows(state) {
    if (!changedRowsByState.has(state)) {
      const rows = Object.keys(state.entries).map((studentId) => selectRow(state, studentId));
      changedRowsByState.set(
        state,
        rows.filter((row) => row.isChanged),
      );
    }
    return changedRowsByState.get(state);
  }

  function selectEnteredCount(state) {
    const changedRows = selectChangedRows(state);
    const savedCount = [...state.evaluationsByStudentId.values()].filter(isEntered).length;
    const replacedCount = changedRows.filter(({ evaluation }) => isEntered(evaluation)).length;
    return (
      savedCount -
      replacedCount +
      changedRows.filter(({ values }) => !values.error && isEntered(values)).length
    );
  }

  /** Consecutive changes with one `undoKey`, such as the digits of a score, are undone together. */
  function replaceEntries(entries, undoKey) {
    const { entries: previousEntries, undoSteps } = store.getState();
    const isSameStep = undoKey && undoSteps.at(-1)?.undoKey === undoKey;
    const nextSteps = isSameStep
      ? undoSteps
      : [...undoSteps.slice(1 - UNDO_DEPTH), { undoKey, entries: previousEntries }];
    store.setState({ entries, undoSteps: nextSteps, saveError: null });
  }

  /** `edits` is a list of `[studentId, changed texts]`. */
  function editRows(edits, undoKey) {
    const entries = { ...store.getState().entries };
    for (const [studentId, texts] of edits) {
      const { entry, evaluation, isChanged } = getRow(studentId);
      const savedEntry = buildEntry(evaluation);
      entries[studentId] = { ...entry, ...texts, base: isChanged ? entry.base : savedEntry.base };
      if (dequal(entries[studentId], savedEntry)) delete entries[studentId];
    }
    replaceEntries(entries, undoKey);
  }

  function resolveConflicts(studentIds, { shouldKeepMine }) {
    const entries = { ...store.getState().entries };
    for (const { studentId, entry, evaluation, isLocked } of studentIds.map(getRow)) {
      if (shouldKeepMine && !isLocked) entries[studentId] = rebaseEntry(entry, evaluation);
      else if (!shouldKeepMine) delete entries[studentId];
    }
    replaceEntries(entries);
  }

  function undoEdit() {
    const { undoSteps } = store.getState();
    if (undoSteps.length > 0) {
      store.setState({ entries: undoSteps.at(-1).entries, undoSteps: undoSteps.slice(0, -1) });
    }
  }

  /** Takes over a draft that was changed elsewhere, such as in a second grid of the same sheet. */
  function adoptEntries(entries) {
    if (!dequal(entries, store.getState().entries)) store.setState({ entries, undoSteps: [] });
  }

  /** Drops `submittedEntries`. A row that was typed in meanwhile stays, on top of the save if it was in it. */
  function clearSubmitted(submittedEntries, { saveId, savedStudentIds }) {
    const retypedEntries = Object.entries(store.getState().entries)
      .filter(([studentId, entry]) => entry !== submittedEntries[studentId])
      .map(([studentId, entry]) => [
        studentId,
        savedStudentIds.includes(studentId) ? { ...entry, base: { saveId } } : entry,
      ]);
    store.setState({ entries: Object.fromEntries(retypedEntries), undoSteps: [], saveError: null });
  }

  return {
    ...store,
    selectRow,
    selectChangedRows,
    selectEnteredCount,
    getRow,
    editRows,
    resolveConflicts,
    undoEdit,
    adoptEntries,
    clearSubmitted,
  };
}
