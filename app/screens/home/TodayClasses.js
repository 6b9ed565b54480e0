import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { listActiveMeetings, sortByStartTime } from '@batchslate/functions/domain/schedule';
import { formatCount } from '@batchslate/functions/domain/text';
import { MutedText } from '../../components/AppText';
import { LabelButton } from '../../components/LabelButton';
import { MeetingRow } from '../../components/MeetingRow';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryGate';
import { useDocuments } from '../../hooks/useDocuments';
import { useInstituteClock } from '../../hooks/useLookups';

const SHOWN_CLASS_COUNT = 3;

export function TodayClasses() {
  const navigation = useNavigation();
  const { day, time } = useInstituteClock();
  const batches = useDocuments('batches');
  const meetings = useMemo(
    () => sortByStartTime(listActiveMeetings(batches.documents).filter((meeting) => meeting.day === day)),
    [batches.documents, day],
  );
  if (batches.status !== 'ready') {
    return (
      <Panel>
        <QueryState query={batches} />
      </Panel>
    );
  }

  const shownMeetings = meetings.filter(({ endTime }) => endTime > time).slice(0, SHOWN_CLASS_COUNT);
  const nextStartTime = shownMeetings.find(({ startTime }) => startTime > time)?.startTime;
  function getBadge({ startTime }) {
    if (startTime <= time) return { label: 'Now', tone: 'selected' };
    return startTime === nextStartTime && { label: 'Next', tone: 'success' };
  }
  return (
    <>
      {shownMeetings.length === 0 && (
        <Panel>
          <MutedText>{meetings.length === 0 ? 'No classes today.' : 'Today’s classes are over.'}</MutedText>
        </Panel>
      )}
      {shownMeetings.map((meeting) => (
        <MeetingRow key={meeting.batchId} meeting={meeting} badge={getBadge(meeting)} />
      ))}
      {meetings.length > shownMeetings.length && (
        <LabelButton
          variant="secondary"
          label={`See today’s ${formatCount(meetings.length, 'class')}`}
          onPress={() => navigation.navigate('Timetable')}
        />
      )}
    </>
  );
}
