import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Meter } from '../../components/Meter';
import { FIXED_SCROLL_POSITION, getItemId } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { StatusLine } from '../../components/StatusLine';
import { LAYOUT } from '../../constants/theme';
import { useDocumentsById } from '../../hooks/useLookups';
import { GridActions } from './GridActions';
import { GridControls } from './GridControls';
import { GridFooter } from './GridFooter';
import { RemarkDialog } from './RemarkDialog';
import { ScoreRow } from './ScoreRow';
import { SheetTabs } from './SheetTabs';
import { useCellFocus } from './useCellFocus';
import { useVisibleMembers } from './useVisibleMembers';

const TOTAL_COLUMNS = ['score'];
const PART_COLUMNS = ['creative', 'mcq'];

function EntryProgress({ store, members, isLoading }) {
  const enteredCount = useStore(store, (state) => store.selectEnteredCount(state, members));
  const label = isLoading ? 'Loading saved scores…' : `${enteredCount} of ${members.length} entered`;
  return <Meter isInverse value={enteredCount} total={members.length} label={label} />;
}

/** The grid works without the saved scores; a row that turns out to exist becomes a conflict. */
function LoadProblem({ evaluations: { status, retry } }) {
  if (status === 'error')
    return (
      <StatusLine
        tone="error"
        icon="alert-circle-outline"
        message="Saved scores could not be loaded. Retry"
        trailingIcon="refresh"
        onPress={retry}
      />
    );
  if (status !== 'unavailable') return null;
  return (
    <StatusLine
      tone="info"
      icon="information-circle-outline"
      message="Scores saved earlier are not on this phone yet. You can mark anyway."
    />
  );
}

export function ScoreGrid({ store, sheet, subtitle, members, evaluations, onSave, onChangeView }) {
  const staffById = useDocumentsById('staff');
  const [prefersParts, setPrefersParts] = useState(true);
  const [remarkMember, setRemarkMember] = useState(null);
  const columns = sheet.split && prefersParts ? PART_COLUMNS : TOTAL_COLUMNS;
  const { visibleMembers, showEveryone, ...controlProps } = useVisibleMembers(store, members);
  const { listRef, focus } = useCellFocus(store, visibleMembers, columns);

  function saveOrShowProblem() {
    const problemRow = [...visibleMembers, ...members]
      .map(({ id }) => store.getRow(id))
      .find((row) => row.values.error || row.hasConflict);
    if (!problemRow) return onSave();
    showEveryone();
    focus.focusCell({
      studentId: problemRow.studentId,
      column: columns.find((column) => column === problemRow.values.column) ?? columns[0],
    });
  }

  return (
    <Screen
      title={sheet.title}
      subtitle={subtitle}
      hidesUnsentSaves
      actions={
        <GridActions
          store={store}
          sheet={sheet}
          members={members}
          showsParts={prefersParts}
          onToggleParts={() => setPrefersParts(!prefersParts)}
          onImport={() => onChangeView('import')}
        />
      }
      headerContent={
        <EntryProgress store={store} members={members} isLoading={evaluations.status === 'loading'} />
      }
      footer={
        members.length > 0 && (
          <GridFooter store={store} focus={focus} firstColumn={columns[0]} onSave={saveOrShowProblem} />
        )
      }
    >
      <FlashList
        ref={listRef}
        data={visibleMembers}
        keyExtractor={getItemId}
        keyboardShouldPersistTaps="always"
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        ListHeaderComponent={
          <View style={LAYOUT.page}>
            <SheetTabs value="scores" onChange={onChangeView} />
            <GridControls {...controlProps} />
            <LoadProblem evaluations={evaluations} />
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
          storedEvaluations={evaluations.storedDocuments}
          onClose={() => setRemarkMember(null)}
        />
      )}
    </Screen>
  );
}
