import { useDocumentsById, useInstitute } from '../../hooks/useLookups';
import { formatShortDayName } from '../../utils/formatDates';
import { formatDays, sortDays } from '../../utils/formatSchedule';
import { formatNames } from '../../utils/formatText';
import { formatTime } from '../../utils/formatTimes';
import { BATCH_STATUS_LABELS } from './batchLabels';

function formatOverrides(dayOverrides, staffById) {
  return Object.entries(dayOverrides)
    .map(([day, { startTime, endTime, instructorIds, room }]) => {
      const period = [startTime, endTime].filter(Boolean).map(formatTime).join('–');
      const instructors = instructorIds && (formatNames(instructorIds, staffById) || 'no instructor');
      return [formatShortDayName(day), period, instructors, room === '' ? 'no room' : room]
        .filter(Boolean)
        .join(' ');
    })
    .join('; ');
}

/** Returns a function that words a `{ field, from, to }` change of a batch. */
export function useDescribeBatchChange() {
  const staffById = useDocumentsById('staff');
  const coursesById = useDocumentsById('courses');
  const { weekStartsOn } = useInstitute();
  const fields = {
    name: { label: 'Name' },
    courseId: { label: 'Course', formatValue: (id) => coursesById.get(id)?.title ?? 'a deleted course' },
    days: { label: 'Days', formatValue: (days) => formatDays(sortDays(days, weekStartsOn)) },
    startTime: { label: 'Starts', formatValue: formatTime },
    endTime: { label: 'Ends', formatValue: formatTime },
    instructorIds: { label: 'Instructors', formatValue: (ids) => formatNames(ids, staffById) },
    room: { label: 'Room' },
    dayOverrides: {
      label: 'Different days',
      formatValue: (overrides) => formatOverrides(overrides, staffById),
    },
    capacity: { label: 'Capacity' },
    status: { label: 'Status', formatValue: (status) => BATCH_STATUS_LABELS[status] },
    code: { label: 'Join code' },
  };
  return ({ field, from, to }) => {
    const { label, formatValue = String } = fields[field];
    return `${label}: from ${formatValue(from) || 'none'} to ${formatValue(to) || 'none'}`;
  };
}
