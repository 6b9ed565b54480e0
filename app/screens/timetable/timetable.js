import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { sortByStartTime } from '@batchslate/functions/domain/schedule';
import { formatCount } from '@batchslate/functions/domain/text';
import { DayChips } from '../../components/DayChips';
import { FilterButton, FilterChips } from '../../components/Filters';
import { MeetingRow } from '../../components/MeetingRow';
import { ActionDialog } from '../../components/ActionMenu';
import { QueryGate } from '../../components/QueryGate';
import { RecordList } from '../../components/RecordList';
import { Screen, Toolbar } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StatusLine } from '../../components/StatusLine';
import { useDocumentsById, useInstituteClock } from '../../hooks/useLookups';
import { useRouteAction } from '../../hooks/useRouteAction';
import { usePermission } from '../../hooks/useSession';
import { formatDayName } from '../../utils/formatDates';
import { formatBatchCount, formatClash, formatWeeklyLoad } from '../../utils/formatSchedule';
import { joinDetails } from '../../utils/formatText';
import { InstructorLoads } from './InstructorLoads';
import { useTimetable } from './useTimetable';
import { WeekGrid } from './WeekGrid';

const VIEW_LABELS = { day: 'Day', week: 'Week', instructors: 'Instructors' };

function DayList({ meetings, onAdd }) {
  const [day, setDay] = useState(useInstituteClock().day);
  return (
    <RecordList
      queries={[]}
      items={sortByStartTime(meetings.filter((meeting) => meeting.day === day))}
      header={<DayChips role="radio" selectedDays={[day]} onPressDay={setDay} />}
      empty={{ icon: 'calendar-outline', message: `No classes on ${formatDayName(day)}.` }}
      addAction={onAdd && { label: 'Add batch', onPress: () => onAdd({ day }) }}
      renderItem={(meeting) => (
        <MeetingRow meeting={meeting} badge={meeting.hasClash && { label: 'Clash', tone: 'error' }} />
      )}
    />
  );
}

function ClashSummary({ clashes }) {
  const staffById = useDocumentsById('staff');
  const createRouteAction = useRouteAction();
  const [isOpen, setIsOpen] = useState(false);
  const message = joinDetails(
    formatCount(clashes.length, 'clash'),
    clashes.length === 1 && formatClash(clashes[0], staffById),
  );
  const createClashAction = (clash) =>
    createRouteAction(formatClash(clash, staffById), 'warning-outline', 'BatchDetail', {
      batchId: clash.batchId,
    });
  return (
    <>
      <StatusLine tone="warning" icon="warning" message={message} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionDialog
          title="Clashes"
          actions={clashes.map(createClashAction)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function TimetableScreen() {
  const navigation = useNavigation();
  const canManage = usePermission('manageBatches');
  const [view, setView] = useState('day');
  const { query, meetings, clashes, filterProps } = useTimetable();
  const chosenFilters = Object.entries(filterProps.values).filter(([, value]) => value);
  const startBatch =
    canManage &&
    ((slot) => navigation.navigate('BatchForm', { ...Object.fromEntries(chosenFilters), ...slot }));

  function showInstructorWeek(instructorId) {
    filterProps.onChange({ ...filterProps.values, instructorId });
    setView('week');
  }

  return (
    <Screen
      title="Timetable"
      subtitle={
        query.status === 'ready' && joinDetails(formatBatchCount(meetings), formatWeeklyLoad(meetings))
      }
      actions={<FilterButton {...filterProps} />}
    >
      <Toolbar>
        <SegmentedControl label="Timetable views" labels={VIEW_LABELS} value={view} onChange={setView} />
        {chosenFilters.length > 0 && <FilterChips {...filterProps} />}
        {clashes.length > 0 && <ClashSummary clashes={clashes} />}
      </Toolbar>
      <QueryGate queries={[query]}>
        {view === 'day' && <DayList meetings={meetings} onAdd={startBatch} />}
        {view === 'week' && <WeekGrid meetings={meetings} onPressSlot={startBatch} />}
        {view === 'instructors' && <InstructorLoads meetings={meetings} onChoose={showInstructorWeek} />}
      </QueryGate>
    </Screen>
  );
}
