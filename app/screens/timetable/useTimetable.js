import { useMemo, useState } from 'react';
import { findAllClashes, listActiveMeetings } from '@batchslate/functions/domain/schedule';
import { normalizeText } from '@batchslate/functions/domain/text';
import { useDocuments } from '../../hooks/useDocuments';
import { useCourseFilter, useInstructorFilter } from '../../hooks/useSharedFilters';
import { buildOptions } from '../../utils/options';

function getMeetingId(batchId, day) {
  return `${batchId}/${day}`;
}

function listClashMeetingIds({ ownBatchId, batchId, day }) {
  return [getMeetingId(ownBatchId, day), getMeetingId(batchId, day)];
}

function buildRoomFilter(batches) {
  const roomsByKey = new Map(
    listActiveMeetings(batches).map(({ room }) => [normalizeText(room), { id: room, room }]),
  );
  roomsByKey.delete('');
  return { key: 'room', label: 'Room', options: buildOptions([...roomsByKey.values()], 'room') };
}

/** Returns the filtered `meetings`, each with an `id` and `hasClash`, and the `clashes` that involve them. */
export function useTimetable() {
  const query = useDocuments('batches');
  const batches = query.documents;
  const [values, setValues] = useState({});
  const filters = [
    useCourseFilter(),
    useInstructorFilter(),
    useMemo(() => buildRoomFilter(batches), [batches]),
  ];
  const allClashes = useMemo(() => findAllClashes(batches), [batches]);

  const { meetings, clashes } = useMemo(() => {
    const { courseId, instructorId, room } = values;
    const clashingIds = new Set(allClashes.flatMap(listClashMeetingIds));
    const shownMeetings = listActiveMeetings(
      batches.filter((batch) => !courseId || batch.courseId === courseId),
    )
      .filter((meeting) => !instructorId || meeting.instructorIds.includes(instructorId))
      .filter((meeting) => !room || normalizeText(meeting.room) === normalizeText(room))
      .map((meeting) => {
        const id = getMeetingId(meeting.batchId, meeting.day);
        return { ...meeting, id, hasClash: clashingIds.has(id) };
      });
    const shownIds = new Set(shownMeetings.map(({ id }) => id));
    return {
      meetings: shownMeetings,
      clashes: allClashes.filter((clash) => listClashMeetingIds(clash).some((id) => shownIds.has(id))),
    };
  }, [batches, allClashes, values]);

  return { query, meetings, clashes, filterProps: { filters, values, onChange: setValues } };
}
