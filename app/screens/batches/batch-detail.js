import { useState } from 'react';
import { findClashes, findNextMeeting } from '@batchslate/functions/domain/schedule';
import { DetailActions } from '../../components/DetailActions';
import { IconLine } from '../../components/IconLine';
import { LabelButton } from '../../components/LabelButton';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Screen, Toolbar } from '../../components/Screen';
import { ScreenGate } from '../../components/ScreenGate';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDocument, useDocuments } from '../../hooks/useDocuments';
import { useDocumentsById, useInstitute, useInstituteClock } from '../../hooks/useLookups';
import { useRouteAction } from '../../hooks/useRouteAction';
import { formatDayName } from '../../utils/formatDates';
import { formatClash, formatSchedule } from '../../utils/formatSchedule';
import { formatPeriod } from '../../utils/formatTimes';
import { BatchContentList } from '../content/BatchContentList';
import { BatchRequestList } from '../requests/BatchRequestList';
import { RosterList } from '../students/RosterList';
import { BatchSummary } from './BatchSummary';
import { JoinCode } from './JoinCode';
import { useBatchActions } from './useBatchActions';
import { useBatchBadges } from './useBatchBadges';

function describeNextMeeting(meeting) {
  const dayName = ['today', 'tomorrow'][meeting.daysAhead] ?? formatDayName(meeting.day);
  return `Next class: ${dayName}, ${formatPeriod(meeting)}`;
}

function BatchOverview({ batch }) {
  const { weekStartsOn } = useInstitute();
  const staffById = useDocumentsById('staff');
  const listBadges = useBatchBadges();
  const nextMeeting = findNextMeeting(batch, useInstituteClock());
  const clashes = findClashes(batch, useDocuments('batches').documents);
  return (
    <>
      <Panel>
        {nextMeeting && <IconLine icon="calendar-outline">{describeNextMeeting(nextMeeting)}</IconLine>}
        <BatchSummary
          batch={batch}
          badges={listBadges(batch)}
          staffById={staffById}
          weekStartsOn={weekStartsOn}
        />
        <JoinCode batch={batch} />
      </Panel>
      {clashes.length > 0 && (
        <Notice title="Booked twice" lines={clashes.map((clash) => formatClash(clash, staffById))} />
      )}
    </>
  );
}

function AnnouncementOffer({ batch }) {
  const { weekStartsOn } = useInstitute();
  const [isUsed, setIsUsed] = useState(false);
  const action = useRouteAction()('Tell the students', 'megaphone-outline', 'AnnouncementForm', {
    batchId: batch.id,
    title: 'New class schedule',
    body: `${batch.name} now meets ${formatSchedule(batch, weekStartsOn)}.`,
  });
  if (isUsed || !action) return null;

  function openComposer() {
    setIsUsed(true);
    action.onPress();
  }
  return (
    <Notice tone="info" title="The schedule has changed">
      <LabelButton {...action} variant="plain" onPress={openComposer} />
    </Notice>
  );
}

function BatchDetail({ batch, hasNewSchedule }) {
  const [tab, setTab] = useState('roster');
  const course = useDocumentsById('courses').get(batch.courseId);
  const requestCount = useDocuments('pendingRequests').documents.filter(
    ({ batchId }) => batchId === batch.id,
  ).length;
  const editAction = useRouteAction()('Edit batch', 'create-outline', 'BatchForm', { batchId: batch.id });
  const menuActions = useBatchActions(batch);
  const tabLabels = {
    roster: 'Roster',
    requests: requestCount > 0 ? `Requests (${requestCount})` : 'Requests',
    content: 'Content',
  };

  return (
    <Screen
      title={batch.name}
      subtitle={course?.title}
      actions={<DetailActions title={batch.name} editAction={editAction} actions={menuActions} />}
    >
      <Toolbar>
        <SegmentedControl label="Batch sections" labels={tabLabels} value={tab} onChange={setTab} />
      </Toolbar>
      {tab === 'roster' && (
        <RosterList batch={batch}>
          {hasNewSchedule && <AnnouncementOffer batch={batch} />}
          <BatchOverview batch={batch} />
        </RosterList>
      )}
      {tab === 'requests' && <BatchRequestList batchId={batch.id} />}
      {tab === 'content' && <BatchContentList batchId={batch.id} />}
    </Screen>
  );
}

export function BatchDetailScreen({ batchId, hasNewSchedule }) {
  const batch = useDocument('batches', {}, batchId);
  return (
    <ScreenGate title="Batch" queries={[batch]}>
      <BatchDetail batch={batch.document} hasNewSchedule={hasNewSchedule} />
    </ScreenGate>
  );
}
