import { useCallback, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getSheetId } from '@batchslate/functions/domain/sheets';
import { useAction } from '../../hooks/useAction';
import { useCurrentStaff } from '../../hooks/useSession';
import { discardSaves, enqueueSave } from '../../services/saves/outbox';
import { listSendableSaves } from '../../services/saves/saveDependencies';
import { getDraft, removeDraft, storeDraft } from '../../services/storage/drafts';
import { useDraftStore } from '../../stores/draftStore';
import { useOutboxStore } from '../../stores/outboxStore';
import { restoreEntries } from './sheetEntries';
import { getSheetDraftKey, getSheetRoute } from './sheetKeys';
import { createSheetStore } from './sheetStore';

export function listSheetSaves(saves, { batchId, id }) {
  return saves.filter(
    ({ name, input }) => name === 'saveEvaluations' && input.batchId === batchId && getSheetId(input) === id,
  );
}

/** Returns the sheet's rejected saves, and the later ones that they hold up. */
function selectRejectedSaves({ saves }, sheet) {
  const sheetSaves = listSheetSaves(saves, sheet);
  if (!sheetSaves.some((save) => save.rejection)) return [];
  const sendableSaves = listSendableSaves(saves);
  return sheetSaves.filter((save) => !sendableSaves.includes(save));
}

async function saveChangedRows(store, label) {
  const state = store.getState();
  const { sheet } = state;
  const rows = store
    .selectTotals(state)
    .changedRows.map(({ studentId, entry, values }) => ({ studentId, base: entry.base, ...values }));
  const { batchId, examSetId, date } = sheet;
  const saveId =
    rows.length > 0 &&
    (await enqueueSave({
      name: 'saveEvaluations',
      input: { batchId, examSetId, date, rows },
      label,
      route: getSheetRoute(sheet),
    }));
  store.clearSubmitted(state.entries, { saveId, savedStudentIds: rows.map(({ studentId }) => studentId) });
}

/** Connects a sheet's editing state to its stored draft and to the outbox. */
export function useSheetStore({ sheet, batchName, evaluations, isLive }) {
  const staff = useCurrentStaff();
  const draftKey = getSheetDraftKey(sheet);
  const label = `Scores: ${sheet.title}, ${batchName}`;
  const context = useMemo(
    () => ({
      sheet,
      staff,
      isLive,
      evaluationsByStudentId: new Map(evaluations.map((evaluation) => [evaluation.studentId, evaluation])),
    }),
    [sheet, staff, evaluations, isLive],
  );
  const [store] = useState(() => createSheetStore(context, getDraft(draftKey)?.data.entries));
  const { run } = useAction(useCallback((saveError) => store.setState({ saveError }), [store]));
  useLayoutEffect(() => store.applyContext(context), [store, context]);

  const keepDraft = useCallback(
    async (entries) => {
      const isEmpty = Object.keys(entries).length === 0;
      const write = isEmpty
        ? removeDraft(draftKey)
        : storeDraft(draftKey, { label, route: getSheetRoute(sheet), data: { entries } });
      const isDraftKept = await write.then(
        () => true,
        () => false,
      );
      if (store.getState().isDraftKept !== isDraftKept) store.setState({ isDraftKept });
      return isDraftKept;
    },
    [store, draftKey, label, sheet],
  );
  useEffect(
    () => store.subscribe(({ entries }, previous) => entries !== previous.entries && keepDraft(entries)),
    [store, keepDraft],
  );
  useEffect(() => store.dropRedundantEntries(), [store, context]);

  useEffect(
    () =>
      useDraftStore.subscribe((state, previous) => {
        const draft = state.draftsByKey[draftKey];
        if (draft !== previous.draftsByKey[draftKey]) store.adoptEntries(draft?.data.entries ?? {});
      }),
    [store, draftKey],
  );

  // A rejected save becomes the draft again, and leaves the outbox only once that is stored.
  const rejectedSaves = useOutboxStore(useShallow((state) => selectRejectedSaves(state, sheet)));
  useEffect(() => {
    if (rejectedSaves.length === 0) return;
    const { code, message } = rejectedSaves.find((save) => save.rejection).rejection;
    store.setState({
      entries: restoreEntries(rejectedSaves, store.getState().entries),
      undoSteps: [],
      // Rows that differ show as conflicts, so this is read only when none does.
      saveError: code === 'stale' ? 'A colleague saved first. Tap Save again.' : message,
    });
    store.dropRedundantEntries();
    keepDraft(store.getState().entries).then((isKept) => isKept && discardSaves(rejectedSaves));
  }, [store, rejectedSaves, keepDraft]);

  return { store, save: useCallback(() => run(() => saveChangedRows(store, label)), [run, store, label]) };
}

/** Returns the entries of a sheet that are only on this phone, in its draft or in the outbox. */
export function useUnsentEntries(sheet) {
  const saves = useOutboxStore(useShallow((state) => listSheetSaves(state.saves, sheet)));
  const draft = useDraftStore((state) => state.draftsByKey[getSheetDraftKey(sheet)]);
  return restoreEntries(saves, draft?.data.entries ?? {});
}
