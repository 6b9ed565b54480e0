import { useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';

// Keeps the active row in the upper part of the list, with the next rows in view below it.
const ACTIVE_ROW_POSITION = 0.35;

function getCellKey({ studentId, column }) {
  return `${studentId}/${column}`;
}

function createCellFocus(store, listRef, layoutRef) {
  const inputsByKey = new Map();
  // A cell that is scrolled or filtered out of the list takes the focus when it mounts.
  let awaitedCell = null;
  let hasReachedEnd = false;

  function scrollToRow(studentId) {
    const index = layoutRef.current.members.findIndex(({ id }) => id === studentId);
    const list = listRef.current;
    if (index < 0 || !list) return;
    // scrollToIndex measures its way to a distant row in several renders; a mounted row needs none.
    if (awaitedCell) return list.scrollToIndex({ index, viewPosition: ACTIVE_ROW_POSITION });
    const rowTop = list.getLayout(index).y + list.getFirstItemOffset();
    list.scrollToOffset({
      offset: Math.max(0, rowTop - list.getWindowSize().height * ACTIVE_ROW_POSITION),
      animated: false,
    });
  }

  function focusCell(cell) {
    const input = inputsByKey.get(getCellKey(cell));
    awaitedCell = input ? null : cell;
    store.activateCell(cell);
    input?.focus();
    scrollToRow(cell.studentId);
  }

  function registerInput(cell, input) {
    const key = getCellKey(cell);
    inputsByKey.set(key, input);
    if (awaitedCell && getCellKey(awaitedCell) === key) {
      requestAnimationFrame(() => inputsByKey.has(key) && focusCell(cell));
    }
    return () => {
      if (inputsByKey.get(key) === input) inputsByKey.delete(key);
    };
  }

  /** Moves `step` (1 or -1) rows, past those that this person cannot edit. */
  function moveToRow(step, column = store.getState().activeCell?.column) {
    const { members, columns } = layoutRef.current;
    const { activeCell } = store.getState();
    // Past the last row nothing is active, and one tap too many must not start again at the first.
    const activeIndex =
      !activeCell && hasReachedEnd
        ? members.length
        : members.findIndex(({ id }) => id === activeCell?.studentId);
    const candidates =
      step > 0 ? members.slice(activeIndex + 1) : members.slice(0, Math.max(0, activeIndex)).reverse();
    const editableRows = candidates.map(({ id }) => store.getRow(id)).filter((row) => !row.isLocked);
    const row =
      (activeIndex < 0 && editableRows.find(({ values }) => values.status === 'blank')) || editableRows[0];
    if (row) focusCell({ studentId: row.studentId, column: columns.includes(column) ? column : columns[0] });
    else if (step > 0) {
      hasReachedEnd = true;
      Keyboard.dismiss();
      store.activateCell(null);
    }
  }

  function moveToNextCell() {
    const { columns } = layoutRef.current;
    const { activeCell } = store.getState();
    const takesMarks = activeCell && store.getRow(activeCell.studentId).values.status !== 'absent';
    const nextColumn = takesMarks && columns[columns.indexOf(activeCell.column) + 1];
    if (nextColumn) focusCell({ ...activeCell, column: nextColumn });
    else moveToRow(1, columns[0]);
  }

  function handleListChange() {
    hasReachedEnd = false;
    // Absent acts on the active row, so a row that is no longer listed must not stay active.
    const { activeCell } = store.getState();
    if (activeCell && !layoutRef.current.members.some(({ id }) => id === activeCell.studentId)) {
      store.activateCell(null);
    }
    if (awaitedCell) scrollToRow(awaitedCell.studentId);
  }

  return { focusCell, registerInput, moveToRow, moveToNextCell, handleListChange };
}

/** Moves the keyboard focus among the cells of `members` × `columns` without closing the keypad. */
export function useCellFocus(store, members, columns) {
  const listRef = useRef(null);
  const layoutRef = useRef({ members, columns });
  const focus = useMemo(() => createCellFocus(store, listRef, layoutRef), [store]);

  useLayoutEffect(() => {
    layoutRef.current = { members, columns };
  }, [members, columns]);
  useEffect(() => focus.handleListChange(), [focus, members]);
  // The store outlives the grid, which comes back at its first row.
  useLayoutEffect(() => () => store.activateCell(null), [store]);

  return { listRef, focus };
}
