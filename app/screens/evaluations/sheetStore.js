import { dequal } from 'dequal/lite';
import { createStore } from 'zustand';
import { detectActiveRowChange } from './activeRowChange';
import {
  buildCellEdit,
  buildEntry,
  createRowSelector,
  editEntry,
  omitEntries,
  rebaseEntry,
} from './sheetEntries';
import { createTotalsSelector } from './sheetTotals';

const UNDO_DEPTH = 100;

/**
 * The editing state of one open sheet. `context` is `{ sheet, staff, evaluationsByStudentId, isLive }`;
 * `entries` holds, by student id, only the rows that the person has edited.
 */
export function createSheetStore(context, initialEntries = {}) {
  const store = createStore(() => ({
    ...context,
    entries: initialEntries,
    undoSteps: [],
    activeCell: null,
    unseenChange: null,
    arrivedSaveId: null,
    prefersParts: true,
    isDraftKept: true,
    saveError: null,
  }));
  const selectRow = createRowSelector();
  const getRow = (studentId) => selectRow(store.getState(), studentId);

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
      const row = getRow(studentId);
      entries[studentId] = editEntry(row, texts, unseenChange?.studentId === studentId ? unseenChange : null);
      if (dequal(entries[studentId], buildEntry(row.evaluation))) delete entries[studentId];
    }
    replaceEntries(entries, undoKey);
  }

  function editCell({ studentId, column }, text) {
    editRows([[studentId, buildCellEdit(getRow(studentId).entry, column, text)]], `${studentId}/${column}`);
  }

  /** Drops the entries that equal what the server has, as when a colleague saved the same score. */
  function dropRedundantEntries() {
    const { entries, undoSteps, activeCell, isLive } = store.getState();
    const isRedundant = ({ isChanged, evaluation }) => !isChanged && !evaluation?.isWaiting;
    const studentIds = Object.keys(entries).filter(
      (id) => id !== activeCell?.studentId && isRedundant(getRow(id)),
    );
    if (!isLive || studentIds.length === 0) return;
    store.setState({
      entries: omitEntries(entries, studentIds),
      undoSteps: undoSteps.map((step) => ({
        ...step,
        entries: omitEntries(
          step.entries,
          studentIds.filter((id) => step.entries[id] === entries[id]),
        ),
      })),
    });
  }

  /** `cell` is `{ studentId, column }` or null. Leaving a cell ends its undo step. */
  function activateCell(cell) {
    const { activeCell, unseenChange, undoSteps } = store.getState();
    if (dequal(cell, activeCell)) return;
    store.setState({
      activeCell: cell,
      arrivedSaveId: null,
      unseenChange: cell?.studentId === activeCell?.studentId ? unseenChange : null,
      undoSteps: undoSteps.map(({ entries }) => ({ entries })),
    });
    dropRedundantEntries();
  }

  function applyContext(nextContext) {
    store.setState({ ...nextContext, ...detectActiveRowChange(store.getState(), nextContext) });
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
    selectTotals: createTotalsSelector(selectRow),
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
