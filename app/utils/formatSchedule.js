import { groupBy } from '@batchslate/functions/domain/collections';
import { listMeetings, listWeekdaysFrom, sumDurationMinutes } from '@batchslate/functions/domain/schedule';
import { formatCount } from '@batchslate/functions/domain/text';
import { formatDayName, formatShortDayName } from './formatDates';
import { formatNames, joinDetails } from './formatText';
import { formatDuration, formatPeriod } from './formatTimes';

export function sortDays(days, weekStartsOn) {
  return listWeekdaysFrom(weekStartsOn).filter((day) => days.includes(day));
}

export function formatDays(days) {
  return days.map(formatShortDayName).join(', ');
}

/** Returns text such as "Mon, Thu · 16:00–17:30 · Room 2" or "Mon 18:00–19:00 · Sat 14:00–16:00". */
export function formatSchedule(batch, weekStartsOn) {
  const meetings = listMeetings({ ...batch, days: sortDays(batch.days, weekStartsOn) });
  const sharedRoom = meetings.every(({ room }) => room === meetings[0].room) ? meetings[0]?.room : null;
  const describeMeeting = (meeting) =>
    formatPeriod(meeting) + (!sharedRoom && meeting.room ? ` (${meeting.room})` : '');
  const groups = [...groupBy(meetings, describeMeeting)];
  const separator = groups.length === 1 ? ' · ' : ' ';
  return joinDetails(
    ...groups.map(([text, group]) => formatDays(group.map(({ day }) => day)) + separator + text),
    sharedRoom,
  );
}

export function formatBatchCount(meetings) {
  return formatCount(new Set(meetings.map(({ batchId }) => batchId)).size, 'batch');
}

export function formatWeeklyLoad(meetings) {
  return `${formatDuration(sumDurationMinutes(meetings))} a week`;
}

function formatClashResource({ kind, instructorIds, room }, staffById) {
  return kind === 'room' ? room : formatNames(instructorIds, staffById);
}

export function formatClash(clash, staffById) {
  const { ownBatchName, batchName, day, overlap } = clash;
  return `${formatClashResource(clash, staffById)}: ${ownBatchName} and ${batchName} on ${formatDayName(day)}, ${formatPeriod(overlap)}`;
}
