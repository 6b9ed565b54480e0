import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { isEntered } from '@batchslate/functions/domain/results';
import { Meter } from '../../components/Meter';
import { VirtualList } from '../../components/VirtualList';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { LAYOUT } from '../../constants/theme';
import { useStoredDocuments } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';
import { joinDetails } from '../../utils/formatText';
import { GridActions } from './GridActions';
import { GridControls } from './GridControls';
import { GridFooter } from './GridFooter';
import { LoadProblem, RejectedTestEdit } from './GridNotices';
import { RemarkDialog } from './RemarkDialog';
import { ScoreRow } from './ScoreRow';
import { SheetTabs } from './SheetTabs';
import { useCellFocus } from './useCellFocus';
import { getSheetQuery } from './sheetKeys';
import { useVisibleMembers } from './useVisibleMembers';

// Keeps the rows before and after the active one mounted, so that Next can focus them at once.
const DRAW_DISTANCE = 250;
const TOTAL_COLUMNS = ['score'];
const PART_COLUMNS = ['creative', 'mcq'];

function EntryProgress({ store, sheet, members }) {
  const isLoading = useStoredDocuments(...getSheetQuery(sheet)).status === 'loading';
  const enteredCount = useStore(store, (state) => store.selectTotals(state).enteredCount);
  // Whoever was not in the batch on the sheet's date counts only once they are entered.
  const unexpectedMembers = useMemo(() => members.filter(({ isExpected }) => !isExpected), [members]);
  const excludedCount = useStore(
    store,
    (state) => unexpectedMembers.filter(({ id }) => !isEntered(store.selectRow(state, id).values)).length,
  );
  const total = members.length - excludedCount;
  const label = isLoading ? 'Loading saved scores…' : `${enteredCount} of ${total} entered`;
  return <Meter isInverse value={enteredCount} total={total} label={label} />;
}

export const ScoreGrid = memo(function SheetScoreGrid({
  store,
  sheet,
  context,
  maximum,
  members,
  onSave,
  onChangeView,
}) {
  const staffById = useDocumentsById('staff');
  const prefersParts = useStore(store, (state) => state.prefersParts);
  const isTyping = useStore(store, (state) => state.activeCell !== null);
  const [remarkMember, setRemarkMember] = useState(null);
  const columns = sheet.split && prefersParts ? PART_COLUMNS : TOTAL_COLUMNS;
  const { visibleMembers, showEveryone, ...controlProps } = useVisibleMembers(store, members);
  const { listRef, focus } = useCellFocus(store, visibleMembers, columns);

  function saveOrShowProblem() {
    const hasProblem = (row) => row.values.error || row.hasConflict;
    if (!store.selectTotals(store.getState()).changedRows.some(hasProblem)) return onSave();
    const problemRow = [...visibleMembers, ...members].map(({ id }) => store.getRow(id)).find(hasProblem);
    showEveryone();
    focus.focusCell({
      studentId: problemRow.studentId,
      column: columns.find((column) => column === problemRow.values.column) ?? columns[0],
    });
  }

  return (
    <Screen
      title={sheet.title}
      // A compact header is cut to one line, and the maximum must stay in it.
      subtitle={isTyping ? joinDetails(maximum, context) : joinDetails(context, maximum)}
      isCompact={isTyping}
      hidesUnsentSaves
      actions={
        <GridActions
          store={store}
          sheet={sheet}
          members={members}
          showsParts={prefersParts}
          onToggleParts={() => store.setState({ prefersParts: !prefersParts })}
          onImport={() => onChangeView('import')}
        />
      }
      headerContent={<EntryProgress store={store} members={members} sheet={sheet} />}
      footer={
        members.length > 0 && (
          <GridFooter store={store} focus={focus} firstColumn={columns[0]} onSave={saveOrShowProblem} />
        )
      }
    >
      <VirtualList
        ref={listRef}
        drawDistance={DRAW_DISTANCE}
        data={visibleMembers}
        keyboardShouldPersistTaps="always"
        ListHeaderComponent={
          <View style={LAYOUT.page}>
            <SheetTabs value="scores" onChange={onChangeView} />
            <GridControls {...controlProps} />
            <LoadProblem sheet={sheet} />
            <RejectedTestEdit sheet={sheet} />
          </View>
        }
        ListEmptyComponent={
          <StateMessage
            icon="people-outline"
            message={members.length === 0 ? 'This batch has no students yet.' : 'No student matches.'}
          />
        }
        renderItem={({ item }) => (
          <ScoreRow
            store={store}
            focus={focus}
            member={item}
            columns={columns}
            staffById={staffById}
            onOpenRemark={setRemarkMember}
          />
        )}
      />
      {remarkMember && (
        <RemarkDialog
          store={store}
          member={remarkMember}
          sheet={sheet}
          onClose={() => setRemarkMember(null)}
        />
      )}
    </Screen>
  );
});
