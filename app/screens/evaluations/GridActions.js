import { useStore } from 'zustand';
import { formatCount } from '@batchslate/functions/domain/text';
import { ActionMenu } from '../../components/ActionMenu';
import { HeaderButton } from '../../components/ScreenHeader';
import { useRouteAction } from '../../hooks/useRouteAction';
import { showSuccessToast } from '../../utils/toasts';
import { ABSENT_EDIT } from './sheetEntries';

export function GridActions({ store, sheet, members, showsParts, onToggleParts, onImport }) {
  const createRouteAction = useRouteAction();
  const canUndo = useStore(store, (state) => state.undoSteps.length > 0);
  const listConflicts = (state) => store.selectTotals(state).conflictingRows;
  const hasConflicts = useStore(store, (state) => listConflicts(state).length > 0);
  const canKeepMine = useStore(store, (state) => listConflicts(state).some((row) => !row.isLocked));

  function resolveAll(shouldKeepMine) {
    const studentIds = listConflicts(store.getState()).map((row) => row.studentId);
    store.resolveConflicts(studentIds, { shouldKeepMine });
  }

  function markRestAbsent() {
    const rows = members.filter(({ isExpected }) => isExpected).map(({ id }) => store.getRow(id));
    const blankRows = rows.filter(({ values, isLocked }) => values.status === 'blank' && !isLocked);
    store.editRows(blankRows.map(({ studentId }) => [studentId, ABSENT_EDIT]));
    showSuccessToast(`${formatCount(blankRows.length, 'student')} marked absent`);
  }

  const actions = [
    hasConflicts && {
      label: 'Keep colleagues’ values in all conflicts',
      icon: 'people-outline',
      onPress: () => resolveAll(false),
    },
    canKeepMine && {
      label: 'Use mine in all conflicts',
      icon: 'person-outline',
      onPress: () => resolveAll(true),
    },
    { label: 'Mark the rest absent', icon: 'person-remove-outline', onPress: markRestAbsent },
    { label: 'Paste or import scores', icon: 'clipboard-outline', onPress: onImport },
    sheet.split && {
      label: showsParts ? 'Enter totals only' : 'Enter creative and MCQ',
      icon: 'git-branch-outline',
      onPress: onToggleParts,
    },
    sheet.examSetId &&
      createRouteAction('Edit test', 'create-outline', 'ExamSetForm', {
        batchId: sheet.batchId,
        examSetId: sheet.examSetId,
      }),
  ];
  return (
    <>
      <HeaderButton icon="arrow-undo" label="Undo" disabled={!canUndo} onPress={store.undoEdit} />
      <ActionMenu variant="translucent" title={sheet.title} actions={actions} />
    </>
  );
}
