import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { STALE_MESSAGE } from '@batchslate/functions/domain/errors';
import { formatCount } from '@batchslate/functions/domain/text';
import { IconButton } from '../../components/IconButton';
import { LabelButton } from '../../components/LabelButton';
import { StatusLine } from '../../components/StatusLine';
import { LAYOUT } from '../../constants/theme';
import { useOutboxStore } from '../../stores/outboxStore';
import { joinDetails } from '../../utils/formatText';
import { ABSENT_EDIT } from './sheetEntries';
import { listSheetSaves } from './useSheetStore';

/** Returns the StatusLine props for unsaved edits, or null when there are none. */
function selectDraftStatus(store, state) {
  const { changedRows, conflictingRows, invalidRows } = store.selectTotals(state);
  if (changedRows.length === 0) return null;
  if (!state.isDraftKept) {
    return {
      tone: 'error',
      icon: 'alert-circle-outline',
      message: 'Not kept: this phone’s storage is full. Free some space, then save.',
    };
  }

  const conflictCount = conflictingRows.length;
  const isBeingCompleted = (row) => row.values.isIncomplete && row.studentId === state.activeCell?.studentId;
  const errorCount = invalidRows.filter((row) => !isBeingCompleted(row)).length;
  const problem =
    conflictCount > 0
      ? `${STALE_MESSAGE}: choose a value in ${formatCount(conflictCount, 'row')}`
      : state.saveError;
  return {
    tone: problem ? 'error' : 'warning',
    icon: 'phone-portrait-outline',
    message: joinDetails(
      'Draft kept on this phone',
      errorCount > 0 && `${formatCount(errorCount, 'score')} to fix`,
      problem,
    ),
  };
}

function SheetStatus({ store }) {
  const draftStatus = useStore(
    store,
    useShallow((state) => selectDraftStatus(store, state)),
  );
  const hasSavedRows = useStore(store, (state) => state.evaluationsByStudentId.size > 0);
  const isWaiting = useOutboxStore(({ saves }) => listSheetSaves(saves, store.getState().sheet).length > 0);
  if (draftStatus) return <StatusLine {...draftStatus} />;
  if (isWaiting) {
    return <StatusLine tone="info" icon="sync-outline" message="Saved on this phone · waiting to sync" />;
  }
  if (hasSavedRows) return <StatusLine tone="success" icon="cloud-done-outline" message="All saved" />;
  return <StatusLine tone="neutral" icon="create-outline" message="Tap a score, or Next, to start" />;
}

export function GridFooter({ store, focus, firstColumn, onSave }) {
  function markAbsent() {
    const { activeCell } = store.getState();
    if (activeCell && !store.getRow(activeCell.studentId).isLocked) {
      store.editRows([[activeCell.studentId, ABSENT_EDIT]]);
    }
    focus.moveToRow(1, firstColumn);
  }
  return (
    <>
      <SheetStatus store={store} />
      <View style={LAYOUT.wrap}>
        <LabelButton variant="secondary" label="Absent" onPress={markAbsent} style={styles.button} />
        <IconButton variant="soft" icon="chevron-up" label="Previous" onPress={() => focus.moveToRow(-1)} />
        <LabelButton variant="secondary" label="Next" onPress={focus.moveToNextCell} style={styles.button} />
        <LabelButton label="Save" onPress={onSave} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
