import { useMemo } from 'react';
import { sortByText } from '@batchslate/functions/domain/collections';
import { groupMeetingsByInstructor, sumDurationMinutes } from '@batchslate/functions/domain/schedule';
import { ActionMenu } from '../../components/ActionMenu';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Meter } from '../../components/Meter';
import { RecordList } from '../../components/RecordList';
import { useDocuments } from '../../hooks/useDocuments';
import { useRouteAction } from '../../hooks/useRouteAction';
import { formatBatchCount, formatWeeklyLoad } from '../../utils/formatSchedule';

export function InstructorLoads({ meetings, onChoose }) {
  const staffQuery = useDocuments('staff');
  const createRouteAction = useRouteAction();
  const meetingsByInstructor = useMemo(() => groupMeetingsByInstructor(meetings), [meetings]);
  const instructors = sortByText(
    staffQuery.documents.filter(({ id }) => meetingsByInstructor.has(id)),
    'name',
  );
  const highestLoad = Math.max(0, ...[...meetingsByInstructor.values()].map(sumDurationMinutes));

  function renderInstructor({ id, name, active }) {
    const taughtMeetings = meetingsByInstructor.get(id);
    const handoverAction = createRouteAction('Hand over batches', 'swap-horizontal-outline', 'Handover', {
      staffId: id,
    });
    return (
      <ListRow
        title={name}
        detail={formatBatchCount(taughtMeetings)}
        badges={[!active && { label: 'Deactivated', tone: 'warning' }]}
        leading={<Avatar id={id} name={name} />}
        trailing={<ActionMenu title={name} actions={[handoverAction]} />}
        onPress={() => onChoose(id)}
      >
        <Meter
          value={sumDurationMinutes(taughtMeetings)}
          total={highestLoad}
          label={formatWeeklyLoad(taughtMeetings)}
        />
      </ListRow>
    );
  }
  return (
    <RecordList
      queries={[staffQuery]}
      items={instructors}
      renderItem={renderInstructor}
      empty={{ icon: 'person-outline', message: 'No instructor has a class yet.' }}
    />
  );
}
