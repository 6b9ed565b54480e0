import { groupBy, removeDuplicates } from './collections.js';
import { normalizeText } from './text.js';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const SUGGESTION_RANGE = { startTime: '06:00', endTime: '23:00' };
const LAST_MINUTE = 24 * 60 - 1;

export function convertTimeToMinutes(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function convertMinutesToTime(minutes) {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export function getDurationMinutes({ startTime, endTime }) {
  return convertTimeToMinutes(endTime) - convertTimeToMinutes(startTime);
}

/** Returns the period of `durationMinutes` from `startTime`, cut off at the end of the day. */
export function buildPeriod(startTime, durationMinutes) {
  const endMinutes = Math.min(convertTimeToMinutes(startTime) + durationMinutes, LAST_MINUTE);
  return { startTime, endTime: convertMinutesToTime(endMinutes) };
}

export function listWeekdaysFrom(firstDay) {
  return [...WEEKDAYS.slice(firstDay - 1), ...WEEKDAYS.slice(0, firstDay - 1)];
}

/** Expands `batch` into one meeting per day, with that day's overrides applied. */
export function listMeetings(batch) {
  const { id: batchId, name: batchName, startTime, endTime, instructorIds, room } = batch;
  return batch.days.map((day) => ({
    batchId,
    batchName,
    day,
    startTime,
    endTime,
    instructorIds,
    room,
    ...batch.dayOverrides[day],
  }));
}

export function listActiveMeetings(batches) {
  return batches.filter((batch) => batch.status === 'active').flatMap(listMeetings);
}

export function sortByStartTime(meetings) {
  return [...meetings].sort(
    (first, second) => convertTimeToMinutes(first.startTime) - convertTimeToMinutes(second.startTime),
  );
}

export function sumDurationMinutes(meetings) {
  return meetings.reduce((total, meeting) => total + getDurationMinutes(meeting), 0);
}

export function listInstructorIds(batch) {
  return removeDuplicates([
    ...batch.instructorIds,
    ...listMeetings(batch).flatMap((meeting) => meeting.instructorIds),
  ]);
}

/** Reports whether an active `batch` has a meeting with no active instructor. */
export function needsInstructor(batch, staffById) {
  return listActiveMeetings([batch]).some(
    (meeting) => !meeting.instructorIds.some((id) => staffById.get(id)?.active),
  );
}

/** Returns the meeting that is running at or follows `{ day, time }`, with its `daysAhead`. */
export function findNextMeeting(batch, { day, time }) {
  const upcomingMeetings = listActiveMeetings([batch]).map((meeting) => {
    const daysAhead = (meeting.day - day + 7) % 7;
    return { ...meeting, daysAhead: daysAhead === 0 && meeting.endTime <= time ? 7 : daysAhead };
  });
  return upcomingMeetings.sort((first, second) => first.daysAhead - second.daysAhead)[0] ?? null;
}

export function getInstructorKey(staffId) {
  return `instructor:${staffId}`;
}

function listMeetingResourceKeys({ instructorIds, room }) {
  const roomName = normalizeText(room);
  return [...instructorIds.map(getInstructorKey), ...(roomName ? [`room:${roomName}`] : [])];
}

/** Stored as `resourceKeys`, so that the server reads only the batches that could clash. */
export function listResourceKeys(batch) {
  return removeDuplicates([batch, ...listMeetings(batch)].flatMap(listMeetingResourceKeys));
}

/** Returns the period that two meetings share, or null. Back-to-back meetings share none. */
export function findOverlap(first, second) {
  if (first.day !== second.day) return null;
  const startTime = first.startTime > second.startTime ? first.startTime : second.startTime;
  const endTime = first.endTime < second.endTime ? first.endTime : second.endTime;
  return startTime < endTime ? { startTime, endTime } : null;
}

function listSharedResources(meeting, otherMeeting) {
  const resources = [];
  const instructorIds = meeting.instructorIds.filter((id) => otherMeeting.instructorIds.includes(id));
  if (instructorIds.length > 0) resources.push({ kind: 'instructor', instructorIds });
  const roomName = normalizeText(meeting.room);
  if (roomName && roomName === normalizeText(otherMeeting.room)) {
    resources.push({ kind: 'room', instructorIds: [] });
  }
  return resources;
}

function findMeetingClashes(meeting, otherMeeting) {
  const overlap = findOverlap(meeting, otherMeeting);
  if (!overlap) return [];
  const { batchId: ownBatchId, batchName: ownBatchName } = meeting;
  return listSharedResources(meeting, otherMeeting).map((resource) => ({
    ...otherMeeting,
    ...resource,
    ownBatchId,
    ownBatchName,
    overlap,
  }));
}

export function listOtherMeetings(batch, otherBatches) {
  return listActiveMeetings(otherBatches.filter((other) => other.id !== batch.id));
}

/** A clash is the other batch's meeting, with its `kind`, `overlap` and the shared `instructorIds`. */
export function findClashes(batch, otherBatches) {
  const otherMeetings = listOtherMeetings(batch, otherBatches);
  return listActiveMeetings([batch]).flatMap((meeting) =>
    otherMeetings.flatMap((other) => findMeetingClashes(meeting, other)),
  );
}

/** Identifies what a person confirmed: a clash that has since changed gets another key. */
export function getClashKey({ ownBatchId, batchId, day, kind, overlap, instructorIds }) {
  return [
    [ownBatchId, batchId].sort(),
    day,
    kind,
    overlap.startTime,
    overlap.endTime,
    [...instructorIds].sort(),
  ].join('/');
}

/** Returns the clashes of `batch` that its `stored` version, if any, did not already have. */
export function findNewClashes(stored, batch, otherBatches) {
  const knownKeys = stored ? findClashes(stored, otherBatches).map(getClashKey) : [];
  return findClashes(batch, otherBatches).filter((clash) => !knownKeys.includes(getClashKey(clash)));
}

/** Returns each clash among `batches` once, comparing only meetings that share a resource. */
export function findAllClashes(batches) {
  const bookings = listActiveMeetings(batches).flatMap((meeting) =>
    listMeetingResourceKeys(meeting).map((resourceKey) => ({
      key: `${meeting.day}/${resourceKey}`,
      meeting,
    })),
  );
  const clashesByKey = new Map();
  for (const group of groupBy(bookings, (booking) => booking.key).values()) {
    group.forEach(({ meeting }, index) => {
      const clashes = group.slice(index + 1).flatMap((other) => findMeetingClashes(meeting, other.meeting));
      for (const clash of clashes) clashesByKey.set(getClashKey(clash), clash);
    });
  }
  return [...clashesByKey.values()];
}

/** Returns the days whose time moves with `day`'s: itself if it has its own, else all regular days. */
export function listDaysSharingTime(batch, day) {
  const hasOwnTime = (otherDay) =>
    Boolean(batch.dayOverrides[otherDay]?.startTime ?? batch.dayOverrides[otherDay]?.endTime);
  return hasOwnTime(day) ? [day] : batch.days.filter((otherDay) => !hasOwnTime(otherDay));
}

/**
 * Returns the nearest earlier and the nearest later period, of the same length as `day`'s
 * meeting and within SUGGESTION_RANGE, that are free on every day that shares its time.
 * Returns none when the current period is free.
 */
export function suggestFreePeriods(batch, otherBatches, day) {
  const meetings = listMeetings({ ...batch, days: listDaysSharingTime(batch, day) });
  const busyRanges = listOtherMeetings(batch, otherBatches)
    .filter((other) =>
      meetings.some((meeting) => meeting.day === other.day && listSharedResources(meeting, other).length > 0),
    )
    .map((other) => ({
      start: convertTimeToMinutes(other.startTime),
      end: convertTimeToMinutes(other.endTime),
    }));

  const duration = getDurationMinutes(meetings[0]);
  const earliestStart = convertTimeToMinutes(SUGGESTION_RANGE.startTime);
  const latestStart = convertTimeToMinutes(SUGGESTION_RANGE.endTime) - duration;
  const currentStart = convertTimeToMinutes(meetings[0].startTime);
  const isFree = (start) =>
    busyRanges.every((range) => range.end <= start || range.start >= start + duration);
  if (isFree(currentStart)) return [];

  // The nearest free start always touches a busy range or an end of the allowed range.
  const freeStarts = [
    earliestStart,
    latestStart,
    ...busyRanges.flatMap(({ start, end }) => [start - duration, end]),
  ]
    .filter((start) => start >= earliestStart && start <= latestStart)
    .filter(isFree)
    .sort((first, second) => first - second);
  return [
    freeStarts.findLast((start) => start < currentStart),
    freeStarts.find((start) => start > currentStart),
  ]
    .filter((start) => start !== undefined)
    .map((start) => buildPeriod(convertMinutesToTime(start), duration));
}

/** Returns staff id → the `meetings` that the person teaches. */
export function groupMeetingsByInstructor(meetings) {
  const bookings = meetings.flatMap((meeting) =>
    meeting.instructorIds.map((instructorId) => ({ ...meeting, instructorId })),
  );
  return groupBy(bookings, (booking) => booking.instructorId);
}
