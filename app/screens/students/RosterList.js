import { useMemo, useState } from 'react';
import { findSeatBlocker } from '@batchslate/functions/domain/requests';
import { listEnrolledMembers } from '@batchslate/functions/domain/rosters';
import { ActionDialog, ActionMenu } from '../../components/ActionMenu';
import { RecordList } from '../../components/RecordList';
import { SearchField } from '../../components/SearchField';
import { useRoster } from '../../hooks/useRosters';
import { useRouteAction } from '../../hooks/useRouteAction';
import { useSearch } from '../../hooks/useSearch';
import { useOfflineReason } from '../../hooks/useSession';
import { joinDetails } from '../../utils/formatText';
import { getStudentSearchText } from '../../utils/search';
import { StudentRow } from './StudentRow';
import { useRemoveAction } from './useRemoveAction';

/** `children` scroll above the roster, and make way for the results of a search. */
export function RosterList({ batch, children }) {
  const batchId = batch.id;
  // A batch that has not synced yet has no code and no roster.
  const roster = useRoster(batch.code ? batchId : null);
  const members = useMemo(() => listEnrolledMembers(roster.document?.members ?? {}), [roster.document]);
  const search = useSearch(members, getStudentSearchText);
  const createRemoveAction = useRemoveAction();
  const createRouteAction = useRouteAction();
  const disabledReason = useOfflineReason() ?? findSeatBlocker(batch);
  const [isAdding, setIsAdding] = useState(false);
  const addActions = [
    createRouteAction('Add one student', 'person-add-outline', 'NewStudentForm', { batchId }),
    createRouteAction('Import a list', 'clipboard-outline', 'RosterImport', { batchId }),
  ].filter(Boolean);

  return (
    <>
      <RecordList
        queries={[roster]}
        items={search.results}
        isFiltered={members.length > 0}
        header={
          <>
            {search.searchText === '' && children}
            {members.length > 0 && <SearchField search={search} placeholder="Name, phone or roll" />}
          </>
        }
        empty={{
          icon: 'people-outline',
          message: 'No students yet. Share the join code so that they can ask to join.',
        }}
        addAction={addActions.length > 0 && { label: 'Add students', onPress: () => setIsAdding(true) }}
        renderItem={(member) => (
          <StudentRow
            student={member}
            detail={joinDetails(`Roll ${member.roll}`, member.phone)}
            trailing={<ActionMenu title={member.name} actions={[createRemoveAction(member, batch)]} />}
          />
        )}
      />
      {isAdding && (
        <ActionDialog
          title="Add students"
          actions={addActions.map((action) => ({ ...action, disabledReason }))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
