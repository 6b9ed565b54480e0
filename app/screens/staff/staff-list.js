import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { sortByText } from '@batchslate/functions/domain/collections';
import { ROLE_LABELS } from '@batchslate/functions/domain/permissions';
import { formatCount } from '@batchslate/functions/domain/text';
import { ActionMenu } from '../../components/ActionMenu';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useDocuments } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';
import { useRouteAction } from '../../hooks/useRouteAction';
import { useSearch } from '../../hooks/useSearch';
import { useActivationAction } from './useActivationAction';

function getSearchText({ name, email }) {
  return `${name} ${email}`;
}

function StaffRow({ staff }) {
  const navigation = useNavigation();
  const { id, name, email, role, active, batchIds } = staff;
  const batchesById = useDocumentsById('batches');
  const taughtCount = staff.taughtBatchIds.filter(
    (batchId) => batchesById.get(batchId)?.status === 'active',
  ).length;
  const handoverAction = useRouteAction()('Hand over batches', 'swap-horizontal-outline', 'Handover', {
    staffId: id,
  });
  const activationAction = useActivationAction(staff, taughtCount);
  return (
    <ListRow
      title={name}
      detail={email}
      badges={[
        { label: ROLE_LABELS[role], tone: 'info' },
        batchIds.length > 0 && { label: formatCount(batchIds.length, 'batch') },
        !active && { label: 'Deactivated', tone: 'error' },
      ]}
      leading={<Avatar id={id} name={name} />}
      trailing={<ActionMenu title={name} actions={[taughtCount > 0 && handoverAction, activationAction]} />}
      onPress={() => navigation.navigate('StaffForm', { staffId: id })}
    />
  );
}

export function StaffListScreen() {
  const query = useDocuments('staff');
  const createRouteAction = useRouteAction();
  const sortedStaff = useMemo(() => sortByText(query.documents, 'name'), [query.documents]);
  const search = useSearch(sortedStaff, getSearchText);
  return (
    <Screen
      title="Staff & roles"
      subtitle={`${sortedStaff.filter(({ active }) => active).length} active`}
      headerContent={<SearchField search={search} placeholder="Name or e-mail" />}
    >
      <RecordList
        queries={[query]}
        items={search.results}
        isFiltered
        addAction={createRouteAction('Invite staff', 'add', 'StaffForm')}
        renderItem={(staff) => <StaffRow staff={staff} />}
      />
    </Screen>
  );
}
