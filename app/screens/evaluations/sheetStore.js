import { dequal } from 'dequal/lite';
import { createStore } from 'zustand';
import { isEntered } from '@batchslate/functions/domain/results';
import { getBaseVersion } from '@batchslate/functions/domain/versions';
import { buildCellEdit, buildEntry, createRowSelector, rebaseEntry } from './sheetEntries';

const UNDO_DEPTH = 100;

/** Tells a change from another device from the queueing, confirmation or rejection of this one's save. */
function isRemoteChange(previous, next) {
  return Boolean(next) && next.saveId !== previous?.saveId && !next.pendingSaveId && !previous?.isWaiting;
}

/**
 * The editing state of one open sheet. `context` is `{ sheet, staff, evaluationsByStudentId, isLive }`.
 * - entries: by student id, only the rows that the person has edited.
 * - unseenChange: `{ studentId, base }` once the active row has changed under the cursor. The person
 *   is looking at a paper, so their next edit is based on the version before it, and conflicts.
 */
export function createSheetStore(context, initialEntries = {}) {
  const store = createStore(() => ({
    ...context,
    entries: initialEntries,
    undoSteps: [],
    activeCell: null,
    unseenChange: null,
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
    const { unseenChange } = store.getState();
    const entries = { ...store.getState().entries };
    for (const [studentId, texts] of edits) {
      const { entry, evaluation, isChanged } = getRow(studentId);
      const savedEntry = buildEntry(evaluation);
      const seenBase = unseenChange?.studentId === studentId ? unseenChange.base : savedEntry.base;
      entries[studentId] = { ...entry, ...texts, base: isChanged ? entry.base : seenBase };
      if (dequal(entries[studentId], savedEntry)) delete entries[studentId];
    }
    replaceEntries(entries, undoKey);
  }

  function editCell({ studentId, column }, text) {
    editRows([[studentId, buildCellEdit(getRow(studentId), column, text)]], `${studentId}/${column}`);
  }

  /** Drops the entries that equal what the server has, as when a colleague saved the same score. */
  function dropRedundantEntries() {
    const { entries, activeCell, isLive } = store.getState();
    const keptEntries = Object.entries(entries).filter(
      ([studentId]) => studentId === activeCell?.studentId || getRow(studentId).isChanged,
    );
    if (isLive && keptEntries.length < Object.keys(entries).length) {
      store.setState({ entries: Object.fromEntries(keptEntries) });
    }
  }

  /** `cell` is `{ studentId, column }` or null. Leaving a cell ends its undo step. */
  function activateCell(cell) {
    const { activeCell, unseenChange, undoSteps } = store.getState();
    if (dequal(cell, activeCell)) return;
    store.setState({
      activeCell: cell,
      unseenChange: cell?.studentId === activeCell?.studentId ? unseenChange : null,
      undoSteps: undoSteps.map(({ entries }) => ({ entries })),
    });
    dropRedundantEntries();
  }

  function applyContext(nextContext) {
    const { activeCell, unseenChange, evaluationsByStudentId } = store.getState();
    const studentId = activeCell?.studentId;
    const previous = evaluationsByStudentId.get(studentId);
    const isUnseen = isRemoteChange(previous, nextContext.evaluationsByStudentId.get(studentId));
    store.setState({
      ...nextContext,
      unseenChange: unseenChange ?? (isUnseen ? { studentId, base: getBaseVersion(previous) } : null),
    });
  }

  function resolveConflicts(studentIds, { shouldKeepMine }) {
    const entries = { ...store.getState().entries };
    for (const { studentId, entry, evaluation, isLocked } of studentIds.map(getRow)) {
      if (shouldKeepMine && !isLocked) entries[studentId] = rebaseEntry(entry, evaluation);
      else if (!shouldKeepMine) delete entries[studentId];
    }
    replaceEntries(entries);
    if (studentIds.includes(store.getState().unseenChange?.studentId)) store.setState({ unseenChange: null });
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
    editCell,
    dropRedundantEntries,
    activateCell,
    applyContext,
    resolveConflicts,
    undoEdit,
    adoptEntries,
    clearSubmitted,
  };
}
